import type { Page, Request } from '@playwright/test';

const isWrite = (request: Request) => request.method() !== 'GET' && request.method() !== 'HEAD';

/** A network that loses one write's request or its reply, and then keeps the app from asking until `mend`. */
export async function lossyNetwork(page: Page) {
  const writes: Request[] = [];
  let loses: 'request' | 'reply' | undefined;
  let isBroken = false;
  await page.route('**/api/**', async (route, request) => {
    if (request.url().endsWith('/writes/settle')) return isBroken ? route.abort() : route.fallback();
    if (!isWrite(request)) return route.fallback();
    writes.push(request);
    const lost = loses;
    loses = undefined;
    if (!lost) return route.fallback();
    isBroken = true;
    if (lost === 'reply') await route.fetch();
    return route.abort();
  });
  return {
    writes,
    loseNext: (part: typeof loses) => void (loses = part),
    mend: () => void (isBroken = false),
    /** Delivers a lost request after all, as a slow network may. */
    deliverLate: (request: Request) => page.request.fetch(request),
  };
}
