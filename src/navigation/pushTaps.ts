import { destinationOf } from '../types/app/routes';
import type { Opens, PushData } from '../types/wording/notifications';
import { openWhenPossible } from './destination';

/** The ids that each target needs. */
const KNOWN_TARGETS = [['matchId'], ['bookingId'], ['chatOfMatchId'], ['userId'], ['centreId', 'customerId']];

/** The push may come from a newer server, or from OneSignal's own console with any data at all. */
function targetOf(data: unknown) {
  const { opens, matchId } = (data ?? {}) as Partial<PushData>;
  const ids: Record<string, unknown> = opens ?? { matchId };
  const names = KNOWN_TARGETS.find((needed) => needed.every((name) => typeof ids[name] === 'string'));
  return names && (Object.fromEntries(names.map((name) => [name, ids[name]])) as Opens);
}

export function openPush(data: unknown) {
  const target = targetOf(data);
  openWhenPossible(target ? destinationOf(target) : { name: 'Notifications', params: undefined });
}
