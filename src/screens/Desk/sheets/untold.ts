import type { Reservation } from '../../../types/api/desk';
import type { SeriesHolder } from '../../../types/api/till';

/** "Ann has", or "Ann, Bob and Cy have". Empty for nobody. */
export function namesThat(holders: SeriesHolder[], singular: string, plural: string) {
  const names = holders.map(({ name }) => name);
  const last = names.pop();
  if (last === undefined) return '';
  return names.length === 0 ? `${last} ${singular}` : `${names.join(', ')} and ${last} ${plural}`;
}

/** Whom staff must tell themselves. `holders` are those of "This and following". Empty for nobody. */
export function describeUntold(reservation: Reservation, holders: SeriesHolder[] = []) {
  const untold = holders.filter((one) => !one.isToldByApp);
  const who =
    holders.length > 1 ? namesThat(untold, 'has', 'have') : !reservation.isToldByApp && 'This customer has';
  return who ? `${who} no account, so tell them yourself.` : '';
}
