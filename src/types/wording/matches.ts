// What a match's card says, in the app and on the page of its link.
import type { Match } from '../api/matches';
import type { MatchPreview } from '../api/preview';
import { formatMoney } from '../rules/money';
import { formatKickOff, plural } from './phrases';

const CLOSED = new Map([
  ['full', 'Full'],
  ['cancelled', 'Cancelled'],
  ['played', 'Played'],
]);

export const placesHeadline = ({ status, freePlaces }: Pick<Match, 'status' | 'freePlaces'>) =>
  status === 'open' ? `${plural(freePlaces, 'place')} free` : (CLOSED.get(status) ?? 'Not open');

type Priced = Pick<Match, 'pricePerHeadCents' | 'pricePerHeadNowCents' | 'currency' | 'hasStarted'>;

/** A share falls with each player who joins, until kick-off. */
export function priceLine({ pricePerHeadCents, pricePerHeadNowCents, currency, hasStarted }: Priced) {
  const each = `${formatMoney(pricePerHeadNowCents, currency)} each`;
  if (hasStarted || pricePerHeadNowCents === pricePerHeadCents) return each;
  return `${each} now, ${formatMoney(pricePerHeadCents, currency)} if full`;
}

export function previewWording(preview: MatchPreview) {
  const isOn = preview.status === 'open' || preview.status === 'full';
  const places = isOn && preview.hasStarted ? 'Kicked off' : placesHeadline(preview);
  return {
    when: formatKickOff(preview),
    where: `${preview.centreName} · ${preview.pitchName}`,
    address: preview.addressText,
    places,
    price: isOn && !preview.hasStarted ? priceLine(preview) : undefined,
  };
}
