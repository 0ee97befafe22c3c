import { generateKeyPairSync, sign, type KeyObject } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listen } from './ports';

const PROJECT_ID = 'football-test';
export const WITH_GOOGLE_STAND_IN = ['--import', './server/test/support/google-preload.js'];

export const newKeyPair = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');

/** A made-up Firebase project: a service account, a key server on loopback, and ID tokens that it signs. */
export async function startGoogle() {
  const { publicKey, privateKey } = newKeyPair();
  // `users` are the uids that the project has. Without them a look-up fails.
  const state = { areKeysDown: false, isSilent: false, users: undefined as string[] | undefined };
  const keys = JSON.stringify({ key1: publicKey.export({ type: 'spki', format: 'pem' }) });
  const server = createServer((request, response) => {
    if (state.isSilent) return;
    if (request.url === '/users')
      response.writeHead(state.users ? 200 : 500).end(JSON.stringify(state.users));
    else if (state.areKeysDown) response.writeHead(500).end();
    else
      response
        .writeHead(200, { 'content-type': 'application/json', 'cache-control': 'max-age=3600' })
        .end(keys);
  });
  const url = `http://127.0.0.1:${await listen(server)}`;

  const folder = mkdtempSync(join(tmpdir(), 'football-google-'));
  const keyFile = join(folder, 'service-account.json');
  const serviceAccount = {
    type: 'service_account',
    project_id: PROJECT_ID,
    client_email: 'api@football-test.example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  writeFileSync(keyFile, JSON.stringify(serviceAccount));

  return {
    state,
    settings: {
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      FIREBASE_PROJECT_ID: PROJECT_ID,
      FIREBASE_API_KEY: 'test-key',
      GOOGLE_APPLICATION_CREDENTIALS: keyFile,
      GOOGLE_STAND_IN: url,
      METADATA_SERVER_DETECTION: 'none',
      PUBLIC_URL: 'https://play.example.com',
      TRUST_PROXY: 'none',
      ADMIN_EMAILS: 'admin@example.com',
    },
    /** With a `key` of null the token is unsigned, as the emulator's are. */
    idToken(uid: string, claims: object = {}, key: KeyObject | null = privateKey) {
      const now = Math.floor(Date.now() / 1000);
      const usual = {
        iss: `https://securetoken.google.com/${PROJECT_ID}`,
        aud: PROJECT_ID,
        sub: uid,
        user_id: uid,
        auth_time: now,
        iat: now,
        exp: now + 3600,
      };
      const header = key ? { alg: 'RS256', kid: 'key1', typ: 'JWT' } : { alg: 'none', typ: 'JWT' };
      const signed = `${encode(header)}.${encode({ ...usual, ...claims })}`;
      return `${signed}.${key ? sign('sha256', Buffer.from(signed), key).toString('base64url') : ''}`;
    },
    close() {
      server.close().closeAllConnections();
      rmSync(folder, { recursive: true });
    },
  };
}
