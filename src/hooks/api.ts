import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { probeServer } from '../contexts/network/connectivity';
import { serverUrl } from '../contexts/network/serverUrl';
import { getIdToken, signOut } from '../contexts/session/firebase';
import { useSession } from '../contexts/session/session';
import { Failure } from '../types/failure';
import type { RefusalBody } from '../types/refusals';

const TIMEOUT_MS = 10_000;

const client = create({ baseURL: `${serverUrl}/api` });

/** Gives up after 10 s. The signal then keeps a request that has not left yet from leaving later. */
export function withTimeout<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Failure({ code: 'timeout', message: 'That took too long. Try again.' }));
      controller.abort();
    }, TIMEOUT_MS);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  try {
    return (await client.request<Reply>(request)).data;
  } catch (error) {
    // A proxy or a hotspot may answer with a page of its own, which is no refusal.
    const refusal = isAxiosError<RefusalBody | undefined>(error) ? error.response?.data : undefined;
    if (!refusal?.code || refusal.code === 'unavailable') void probeServer();
    throw new Failure(
      refusal?.code
        ? refusal
        : { code: 'unreachable', message: 'No connection. Check your signal and try again.' },
    );
  }
}

const isTokenRefused = (error: unknown) => error instanceof Failure && error.code === 'unauthenticated';

async function sendSignedIn<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  const { authId } = useSession.getState();
  const attempt = async (forceRefresh: boolean) =>
    send<Reply>({
      ...request,
      headers: { Authorization: `Bearer ${await getIdToken(authId, forceRefresh)}` },
    });
  try {
    return await attempt(false).catch((error: unknown) =>
      isTokenRefused(error) ? attempt(true) : Promise.reject(error),
    );
  } catch (error) {
    if (isTokenRefused(error) && authId && useSession.getState().authId === authId) await signOut();
    throw error;
  }
}

function methodsOf(sender: typeof send) {
  const call = <Reply>(request: AxiosRequestConfig) =>
    withTimeout((signal) => sender<Reply>({ ...request, signal }));
  const write =
    (method: string) =>
    <Reply = void>(url: string, data: object = {}) =>
      call<Reply>({ method, url, data });
  return {
    get: <Reply>(url: string, params?: object) => call<Reply>({ url, params }),
    delete: <Reply = void>(url: string) => call<Reply>({ method: 'DELETE', url }),
    post: write('POST'),
    put: write('PUT'),
    patch: write('PATCH'),
  };
}

export const api = methodsOf(sendSignedIn);
export const publicApi = methodsOf(send);

/** Builds a path whose parts, which may come from a link, cannot lead to another route. */
export const path = (texts: TemplateStringsArray, ...parts: string[]) =>
  String.raw({ raw: texts }, ...parts.map((part) => encodeURIComponent(part)));
