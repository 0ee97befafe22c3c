// Runs the screens' tests against the real server and Auth emulator, and lets them read its mail.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { startLocalProduct } from '../../server/test/support/local-product';
import { listen } from '../../server/test/support/ports';
import { serveTencentProduct } from './tencent-product';

const product = await startLocalProduct();
const tencentProduct = await serveTencentProduct();
const inbox = createServer(({ url }, response) =>
  response.end(product.mailbox.codeFor(decodeURIComponent(url.slice(1)))),
);

const jest = spawn(process.execPath, ['node_modules/jest/bin/jest.js', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_PUBLIC_SERVER_URL: product.url,
    // Keeps Expo from putting its native fetch in place of the one that the tests provide.
    EXPO_PUBLIC_USE_RN_FETCH: '1',
    TEST_INBOX_URL: `http://127.0.0.1:${await listen(inbox)}`,
    TEST_TENCENT_URL: tencentProduct.url,
    TEST_ADMIN_TOKEN: product.admin.token,
  },
});
const [status] = await once(jest, 'exit');
await Promise.all([product.remove(), tencentProduct.remove()]);
process.exit(status ?? 1);
