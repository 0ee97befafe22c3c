// What the user is told of a write whose screen could not tell them, and until when.
import { hideToast, useToast } from '../display/toast';
import { dismissAll, tell, type News } from '../session/news';
import type { PendingWrite } from '../session/session';
import { isOvertaken, overtakeEarlier } from './pendingWrites';

export const nameOf = ({ what, about }: PendingWrite) => (about ? `${what} (${about})` : what);

export const newsOf = (write: PendingWrite, isDone: boolean): News => ({
  subject: write.subject ?? write.target,
  tone: isDone ? 'good' : 'warning',
  message: `${nameOf(write)} ${isDone ? 'went' : 'did not go'} through.`,
  isOutcome: true,
});

/** A write that failed is no news once its retry has worked. */
export function tellOutcome(write: PendingWrite, isDone: boolean, why?: string) {
  const news = newsOf(write, isDone);
  if (isDone || !isOvertaken(write)) tell(why ? { ...news, message: `${news.message} ${why}` } : news);
}

/** For a write that is done: whatever was said of its earlier tries, or is yet to be, is over. */
export function overtakeEarlierTries(write: PendingWrite) {
  const isSame = (subject: string) => subject === write.subject || subject === write.target;
  dismissAll(({ subject }) => isSame(subject));
  overtakeEarlier(write, ({ subject, target }) => isSame(subject ?? target));
  if (useToast.getState().toast?.message.startsWith(newsOf(write, false).message)) hideToast();
}

/** For a write that begins: the user has seen each "went through", and may be undoing it. */
export const dismissSuccesses = () => dismissAll(({ tone, isOutcome }) => isOutcome && tone === 'good');
