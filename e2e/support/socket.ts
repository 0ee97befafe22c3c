import { expect, type Page } from '@playwright/test';

/** Stands between a page and its live socket, so that a test can cut it. Call it before the page loads. */
export async function tapSocket(page: Page) {
  let isCut = false;
  let isReady = false;
  let connections = 0;
  let messages = 0;
  let hangUp = async (_code: number) => undefined;
  await page.routeWebSocket('**/api/live', async (app) => {
    if (isCut) return app.close({ code: 1011 });
    const server = app.connectToServer();
    server.onMessage((message) => {
      isReady ||= JSON.parse(String(message)).type === 'ready';
      app.send(message);
      messages++;
    });
    connections++;
    hangUp = async (code) => void (await Promise.all([app.close({ code }), server.close()]));
  });

  let requests = 0;
  let lastActiveAt = 0;
  for (const event of ['request', 'response'] as const) {
    page.on(event, (exchange) => {
      if (!exchange.url().includes('/api/')) return;
      if (event === 'request') requests++;
      lastActiveAt = Date.now();
    });
  }

  return {
    requests: () => requests,
    connections: () => connections,
    messages: () => messages,
    /** Connected, and done with the refetch that connecting causes, which would hide a missing hint. */
    async settled() {
      await expect.poll(() => isReady).toBe(true);
      lastActiveAt = Date.now();
      await expect.poll(() => Date.now() - lastActiveAt > 600, { intervals: [100] }).toBe(true);
    },
    async cut(code = 1011) {
      [isCut, isReady] = [true, false];
      await hangUp(code);
    },
    mend: () => void (isCut = false),
  };
}
