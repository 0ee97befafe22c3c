import type { Pitch } from '../../types/api/centres';
import { smallestUnitOf } from '../../types/rules/money';
import { formatDate } from '../../types/wording/phrases';

export const namePitches = (ids: string[] | null | undefined, pitches: Pitch[]) =>
  ids ? pitches.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(', ') : 'All pitches';

export const priceAsTyped = (cents: number, currency: string) =>
  (cents / 100).toFixed(smallestUnitOf(currency) === 1 ? 2 : 0);

/** Names the year where it is not today's. */
export function formatDateIn(date: string, today: string) {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatDate(date) : `${formatDate(date)} ${year}`;
}
