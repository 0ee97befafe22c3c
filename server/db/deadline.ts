import { unavailable } from '../refusal';

// The app gives up after 10 s. A commit that starts in time still has 2 s to be answered before the server does.
export const COMMIT_WITHIN_MS = 7000;
export const ANSWER_WITHIN_MS = 9000;

export const deadlineFromNow = () => performance.now() + COMMIT_WITHIN_MS;

export const tookTooLong = (cause?: unknown) =>
  unavailable('That took too long, so nothing was changed. Try again.', cause);

export function requireTimeLeft(deadline: number) {
  if (performance.now() > deadline) throw tookTooLong();
}

/** Waits until `started` ends, well or badly, or until the deadline if that comes first. */
export async function outlasts(deadline: number, started: Promise<unknown>) {
  let timer;
  const isDue = await new Promise<boolean>((resolve) => {
    if (deadline < Infinity) timer = setTimeout(resolve, deadline - performance.now(), true);
    const end = () => resolve(false);
    started.then(end, end);
  });
  clearTimeout(timer);
  return isDue;
}

/** Fails at the deadline if `work` is still going, once `stop` has ended its transaction. */
export async function untilDeadline<Result>(
  deadline: number,
  work: Promise<Result>,
  stop: () => Promise<void> | void,
) {
  // A query builder runs each time that it is awaited.
  const started = Promise.resolve(work);
  if (await outlasts(deadline, started)) {
    await stop();
    throw tookTooLong();
  }
  requireTimeLeft(deadline);
  return started;
}
