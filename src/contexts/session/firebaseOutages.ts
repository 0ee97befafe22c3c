const FIREBASE_AUTH_HOST = /(identitytoolkit|securetoken)\.googleapis\.com/;

let isInstalled = false;

/**
 * At start the Firebase SDK drops its stored user on any error but a network error, a 503 included.
 * It has no option for this, so its failed requests are made to look like network errors.
 */
export function treatOutagesAsNetworkErrors() {
  if (isInstalled) return;
  isInstalled = true;
  const send = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    const response = await send(input, init);
    const isOutage = response.status >= 500 || response.status === 429;
    if (isOutage && FIREBASE_AUTH_HOST.test(String(input)))
      throw new TypeError(`Firebase answered ${response.status}`);
    return response;
  };
}
