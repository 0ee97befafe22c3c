import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { APP_VERSION, useIsTooOld } from '../../contexts/network/appVersion';
import { probeServer } from '../../contexts/network/connectivity';
import { serverUrl } from '../../contexts/network/serverUrl';
import { strayReply } from '../../contexts/network/strayReply';
import { dropRefusedSession, getIdToken } from '../../contexts/session/firebase';
import { noteSuspension, useSession } from '../../contexts/session/session';
import { Failure, noConnection } from '../../types/app/failure';
import type { RefusalBody } from '../../types/protocol/refusals';

const TIMEOUT_MS = 10_000;

const client = create({ baseURL: `${serverUrl}/api`, headers: { 'App-Version': APP_VERSION } });

/** Gives up after 10 s. The signal then keeps a request that has not left yet from leaving later. */
export function withTimeout<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(
        new Failure({ code: 'timeout', message: 'That took too long. Try again.', isOutcomeUnknown: true }),
      );
      void probeServer();
      controller.abort();
    }, TIMEOUT_MS);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

const isJson = ({ headers }: AxiosResponse) => String(headers['content-type']).startsWith('application/json');

async function send<Reply>(request: AxiosRequestConfig): Promise<AxiosResponse<Reply>> {
  const response = await client.request({ ...request, validateStatus: null }).catch(() => undefined);
  const body: unknown = response && isJson(response) && typeof response.data === 'object' && response.data;
  if (response && response.status < 300 && (body || response.status === 204)) return response;

  const refusal = (body || {}) as Partial<RefusalBody>;
  const { code, message } = refusal;
  if (!code || code === 'unavailable') void probeServer();
  if (!response) throw noConnection(true);
  if (!code || !message) throw strayReply(response.status);
  if (code === 'app_too_old') useIsTooOld.setState(true);
  throw new Failure({ ...refusal, code, message, isOutcomeUnknown: response.status >= 500 });
}

const isTokenRefused = (error: unknown) => error instanceof Failure && error.code === 'unauthenticated';

async function sendSignedIn<Reply>(request: AxiosRequestConfig): Promise<AxiosResponse<Reply>> {
  const { authId } = useSession.getState();
  const attempt = async (forceRefresh: boolean) =>
    send<Reply>({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${await getIdToken(authId, forceRefresh)}` },
    });
  try {
    return await attempt(false).catch((error: unknown) =>
      isTokenRefused(error) ? attempt(true) : Promise.reject(error),
    );
  } catch (error) {
    if (isTokenRefused(error) && authId && useSession.getState().authId === authId)
      await dropRefusedSession();
    if (error instanceof Failure && error.code === 'suspended' && useSession.getState().authId === authId)
      noteSuspension(error.message);
    throw error;
  }
}

export type Change = [
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  body?: object,
  contentType?: string,
];

/** It only has to differ from this user's other keys. */
export const newIdempotencyKey = () =>
  [Date.now(), Math.random(), Math.random()].map((part) => part.toString(36)).join('-');

function methodsOf(sender: typeof send) {
  const call = <Reply>(request: AxiosRequestConfig) =>
    withTimeout((signal) => sender<Reply>({ ...request, signal }));
  const exchange = <Reply>([method, url, body, contentType]: Change, key?: string) =>
    call<Reply>({
      method,
      url,
      data: body ?? (method === 'DELETE' ? undefined : {}),
      headers: { 'Content-Type': contentType, 'Idempotency-Key': key },
    });
  return {
    async get<Reply>(url: string, params?: object) {
      // A screen that has just opened paints what it has before it spends time on asking.
      await new Promise((resolve) => setTimeout(resolve));
      return (await call<Reply>({ url, params })).data;
    },
    /** What a user changes goes through `useWrite`, which also deals with a lost reply. */
    send: async <Reply = void>(change: Change, key?: string) => (await exchange<Reply>(change, key)).data,
    /** Like `send`, with the reply's headers. */
    exchange,
  };
}

export const api = methodsOf(sendSignedIn);
export const publicApi = methodsOf(send);

/** For a file, which may take longer and be larger than any other reply. */
export const requestForFile = async (url: string, params: object) => ({
  url: client.getUri({ url, params }),
  headers: { Authorization: `Bearer ${await getIdToken(useSession.getState().authId, false)}` },
});

/** Builds a path whose parts, which may come from a link, cannot lead to another route. */
export const path = (texts: TemplateStringsArray, ...parts: string[]) =>
  String.raw({ raw: texts }, ...parts.map((part) => encodeURIComponent(part)));
