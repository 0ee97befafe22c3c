// A second product, whose chat is on the Tencent stand-in. Jest cannot load the server, so a test forks this
// file and calls the functions below by message.
import { startLocalProduct } from '../../server/test/support/local-product';
import { startTencent } from '../../server/test/support/tencent';

const tencent = await startTencent();
const product = await startLocalProduct(undefined, tencent.settings);
tencent.product.url = product.url;

const clients = new Map();

const calls = {
  describe: () => ({ url: product.url, adminToken: product.admin.token }),
  codeFor: product.mailbox.codeFor,
  membersOf: tencent.membersOf,
  sendersIn: (groupId) => tencent.groups.get(groupId).messages.map(({ From_Account }) => From_Account),
  /** As when a group has not caught up with its roster. */
  dropMember: (groupId, userId) => tencent.groups.get(groupId).members.delete(userId),
  logIn({ SDKAppID, userID, userSig }) {
    if (String(SDKAppID) !== tencent.settings.TENCENT_APP_ID) return 70_020;
    try {
      clients.set(userID, tencent.logIn({ userId: userID, userSig }));
      return 0;
    } catch ({ code }) {
      return code;
    }
  },
  send: ({ from, to, text, cloudCustomData = '{}', skips }) =>
    clients.get(from).send(to, text, { clientId: JSON.parse(cloudCustomData).clientId, skips }),
};

process.on('message', async ({ id, name, args }) => process.send({ id, result: await calls[name](...args) }));
process.on('disconnect', async () => {
  await product.remove();
  process.exit();
});
process.send('ready');
