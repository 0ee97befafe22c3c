// A second product, whose chat is on the Tencent stand-in. Jest cannot load the server, so tests call the
// functions below over HTTP.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { startLocalProduct } from '../../server/test/support/local-product';
import { listen } from '../../server/test/support/ports';
import { startTencent } from '../../server/test/support/tencent';

async function start() {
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

  return { calls, product };
}

/** The product starts at the first call, and serves both platforms. */
export async function serveTencentProduct() {
  let started;
  const server = createServer(async (request, response) => {
    const [name, args] = await json(request);
    try {
      const { calls } = await (started ??= start());
      response.end(JSON.stringify({ result: await calls[name](...args) }));
    } catch (error) {
      response.writeHead(500).end(error.stack);
    }
  });
  return {
    url: `http://127.0.0.1:${await listen(server)}`,
    remove: async () => (await started)?.product.remove(),
  };
}
