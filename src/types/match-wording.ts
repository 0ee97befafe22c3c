// What a match's card says, in the app and on the page of its link.
import type { Match } from './api/matches';
import { formatMoney } from './money';
import { plural } from './phrases';

const CLOSED = new Map([
  ['full', 'Full'],
  ['cancelled', 'Cancelled'],
  ['played', 'Played'],
]);

export const placesHeadline = ({ status, freePlaces }: Pick<Match, 'status' | 'freePlaces'>) =>
  status === 'open' ? `${plural(freePlaces, 'place')} free` : (CLOSED.get(status) ?? 'Not open');

/** While places are free, it is the least that a player will pay. */
export const priceAHead = (match: Pick<Match, 'pricePerHeadCents' | 'currency' | 'freePlaces'>) =>
  `${formatMoney(match.pricePerHeadCents, match.currency)} a head${match.freePlaces > 0 ? ' if full' : ''}`;
