// Loaded before a server in production mode. It sends the Admin SDK's calls to Google, for the signing
// keys and to look up or delete users, to a stand-in on loopback. The hooks are internal to the SDK.
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { Auth, getAuth } from 'firebase-admin/auth';

const standIn = process.env.GOOGLE_STAND_IN;

const app = initializeApp({ projectId: 'preload' }, 'preload');
const keyFetcher = Object.getPrototypeOf(getAuth(app).idTokenVerifier.signatureVerifier.keyFetcher);
await deleteApp(app);

const { fetchPublicKeys } = keyFetcher;
keyFetcher.fetchPublicKeys = function () {
  this.clientCertUrl = `${standIn}/keys`;
  return fetchPublicKeys.call(this);
};

Auth.prototype.deleteUser = async (uid) => {
  await (await fetch(`${standIn}/users/${uid}`, { method: 'DELETE' })).text();
};

Auth.prototype.getUsers = async (identifiers) => {
  if (identifiers.length > 100) throw new Error('The SDK looks up at most 100 users at once');
  const uids = await (await fetch(`${standIn}/users`)).json();
  return { users: identifiers.filter(({ uid }) => uids.includes(uid)) };
};
