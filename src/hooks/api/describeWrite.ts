// What a write is about. Its request holds ids and instants, and the screen's data has their names.
import type { QueryClient } from '@tanstack/react-query';
import type { PendingWrite } from '../../contexts/session/session';
import { formatDate } from '../../types/wording/phrases';
import type { Change } from './client';

type Thing = Record<string, unknown>;

const isThing = (value: unknown): value is Thing => typeof value === 'object' && value !== null;
const texts = (...values: unknown[]) =>
  values.filter((value): value is string => typeof value === 'string' && value !== '');

/** As a booking, a match, a slot, a closure, a centre, a pitch or a person is spoken of. */
const wordsFor = (thing: Thing) =>
  texts(
    thing.displayName ?? thing.name,
    isThing(thing.customer) && thing.customer.name,
    thing.pitchName,
    ...texts(thing.localDate ?? thing.fromDate).map(formatDate),
    thing.localStart,
  );

/** The shallowest first. */
function thingsIn(data: unknown[]): Thing[] {
  const things = data.filter(isThing);
  return things.length > 0 ? things.concat(thingsIn(things.flatMap(Object.values))) : [];
}

/** A key is an id, or the instant at which a slot starts. */
const wordsForKey = (things: Thing[], key: string) =>
  things
    .filter(({ id, userId, startAt }) => (id ?? userId ?? startAt) === key)
    .map(wordsFor)
    .find(({ length }) => length > 0) ?? [];

/** A post to one of these acts on it. Any other makes something new, which only its body tells from the next. */
const ACTS_ON_ITS_PATH = /^\/(bookings|matches|series|customers)\//;

export function describeWrite(
  client: QueryClient,
  what: string,
  [method, url, body]: Change,
): Pick<PendingWrite, 'target' | 'subject' | 'about'> {
  const made: Thing = method === 'POST' && !ACTS_ON_ITS_PATH.test(url) && isThing(body) ? body : {};
  const madeKeys = texts(made.pitchId, ...[made.pitchIds].flat(), made.userId, made.startAt);
  const queries = client
    .getQueryCache()
    .findAll({ type: 'active', predicate: ({ meta }) => Boolean(meta?.follows.length) });
  const shown = thingsIn(queries.map(({ state }) => state.data));
  const words = [...texts(...url.split('/')), ...madeKeys].flatMap((key) => wordsForKey(shown, key));
  const target = `${method} ${url}`;
  return {
    target,
    subject: [target, what, ...madeKeys, ...wordsFor(made), ...texts(made.email)].join(' '),
    about: [...new Set([...words, ...wordsFor(made)])].filter((word) => !what.includes(word)).join(', '),
  };
}
