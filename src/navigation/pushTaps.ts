import type { Opens, PushData } from '../types/notification-wording';
import { destinationOf } from '../types/routes';
import { openWhenPossible } from './destination';

const KNOWN_TARGETS = ['matchId', 'bookingId', 'chatOfMatchId', 'userId'];

/** The push may come from a newer server, or from OneSignal's own console with any data at all. */
function targetOf(data: unknown) {
  const { opens, matchId } = (data ?? {}) as Partial<PushData>;
  const known = Object.entries(opens ?? { matchId }).find(
    ([name, id]) => KNOWN_TARGETS.includes(name) && typeof id === 'string',
  );
  return known && ({ [known[0]]: known[1] } as Opens);
}

export function openPush(data: unknown) {
  const target = targetOf(data);
  openWhenPossible(target ? destinationOf(target) : { name: 'Notifications', params: undefined });
}
