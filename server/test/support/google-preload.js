// Loaded before a server in production mode. It sends the Admin SDK's two calls to Google, for the
// signing keys and to delete a user, to a stand-in on loopback. Both hooks are internal to the SDK.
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
