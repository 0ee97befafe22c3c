import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { isNotNull } from 'drizzle-orm';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createApp } from 'firebase-tools/lib/emulator/auth/server.js';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import { wrapFirebase } from '../providers/firebase';
import { explainListenError } from '../startup-error';

// The `demo-` prefix tells Firebase's tools that no real project stands behind the name.
const projectId = 'demo-indoor-football';

/** Runs Firebase's own Auth emulator in this process. */
export async function startEmulator(port: number, db: Db) {
  const emulator = await createApp(projectId);
  let hasUsers = false;
  const server = createServer((request, response) => {
    // An app that asked before its user was back would be told that it is signed out.
    if (hasUsers || request.headers.authorization === 'Bearer owner') emulator(request, response);
    else request.destroy();
  }).listen(port, '127.0.0.1');
  await once(server, 'listening').catch(explainListenError(port, 'AUTH_EMULATOR_PORT'));
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  process.env.FIREBASE_AUTH_EMULATOR_HOST = host;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, host);
  const auth = getAuth(app);

  // The emulator forgets its users when it stops. Bringing them back keeps them signed in.
  for (const { uid } of await db.select({ uid: users.authId }).from(users).where(isNotNull(users.authId))) {
    if (uid) await auth.createUser({ uid });
  }
  hasUsers = true;

  return {
    auth,
    firebase: wrapFirebase(auth, { apiKey: 'local', projectId, emulatorUrl: `http://${host}` }),
    async close() {
      await deleteApp(app);
      server.close().closeAllConnections();
    },
  };
}
