interface OneSignalSettings {
  appId: string;
  apiKey: string;
  apiUrl: string;
}

export interface Push {
  externalId: string;
  /** A UUID. OneSignal sends one push for it, however often it is asked within 30 days. */
  idempotencyKey: string;
  heading: string;
  text: string;
  data: object;
  ttlSeconds: number;
}

/** OneSignal will never take this request, so it must not be sent again. */
export class OneSignalRefusal extends Error {}

const TIMEOUT_MS = 8000;

/** When each app may next be called, after a 429. */
const busyUntil = new WeakMap<OneSignalSettings, number>();

async function call(settings: OneSignalSettings, method: string, path: string, body?: object) {
  if (Date.now() < (busyUntil.get(settings) ?? 0)) throw new Error('OneSignal asked for a pause');
  const response = await fetch(settings.apiUrl + path, {
    method,
    headers: { authorization: `Key ${settings.apiKey}`, ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.arrayBuffer();
  const { ok, status, headers } = response;
  if (status === 429) busyUntil.set(settings, Date.now() + 1000 * (Number(headers.get('retry-after')) || 1));
  if (ok || (method === 'DELETE' && status === 404)) return;
  const Failure = status === 429 || status === 408 || status >= 500 ? Error : OneSignalRefusal;
  throw new Failure(`OneSignal answered ${status}`);
}

/** A 200 that reached no phone is a success too: the user has none, and asking again would not change that. */
export const sendPush = (settings: OneSignalSettings, push: Push) =>
  call(settings, 'POST', '/notifications', {
    app_id: settings.appId,
    target_channel: 'push',
    include_aliases: { external_id: [push.externalId] },
    headings: { en: asPlainText(push.heading) },
    contents: { en: asPlainText(push.text) },
    data: push.data,
    idempotency_key: push.idempotencyKey,
    ttl: push.ttlSeconds,
  });

/** OneSignal reads `{{` and `{%` as Liquid templates. A word joiner between them does not show. */
const asPlainText = (text: string) => text.replace(/\{(?=[{%])/g, '{\u2060');

export const deleteUser = (settings: OneSignalSettings, externalId: string) =>
  call(settings, 'DELETE', `/apps/${settings.appId}/users/by/external_id/${externalId}`);
