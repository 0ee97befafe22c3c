// A booking's receipt, as a page to print.
import escape from 'escape-html';
import type { Reservation } from '../../src/types/api/desk';
import type { Entry } from '../../src/types/api/till';
import type { Me } from '../../src/types/api/users';
import { formatMoney, sumOf } from '../../src/types/rules/money';
import { METHOD_NAMES, stands } from '../../src/types/rules/till';
import { formatFullDate, formatHours } from '../../src/types/wording/phrases';
import { readCentre } from '../centres/centres';
import type { Db } from '../db/database';
import { readReservation } from '../desk/reservations';
import { momentOf } from '../time';
import { readNamedEntries } from './booking-ledger';
import { toEntry } from './entry-view';

const STYLE = `body { font: 15px/1.4 system-ui, sans-serif; color: #000; background: #fff; max-width: 32em; margin: 1em auto; padding: 0 1em; overflow-wrap: anywhere }
h1 { font-size: 1.4em; margin: 0 } h2 { font-size: 1.1em; margin: 1.2em 0 0 } p { margin: .3em 0; white-space: pre-line }
table { width: 100%; border-collapse: collapse; margin-top: 1em; border-top: 1px solid }
th, td { padding: .3em 0; vertical-align: top } th { text-align: left; font-weight: normal } td { text-align: right; white-space: nowrap; padding-left: 1em }`;

type Line = [label: string, cents: number];

const paragraph = (...lines: (string | null)[]) => `<p>${escape(lines.filter(Boolean).join('\n'))}</p>`;

function table(lines: Line[], currency: string) {
  const rows = lines.map(
    ([label, cents]) =>
      `<tr><th scope="row">${escape(label)}</th><td>${escape(formatMoney(cents, currency))}</td></tr>`,
  );
  return rows.length > 0 ? `<table>${rows.join('')}</table>` : '';
}

function chargeLines({ status, priceCents, paidCents, dueCents }: Reservation): Line[] {
  const chargeCents = paidCents + dueCents;
  if (status !== 'confirmed')
    return [[chargeCents > 0 ? 'Cancelled, with a fee of' : 'Cancelled', chargeCents]];
  const waived: Line[] = chargeCents < priceCents ? [['Waived', chargeCents - priceCents]] : [];
  return [['Price', priceCents], ...waived];
}

const entryLine = ({ kind, method, localDate, localTime, amountCents }: Entry): Line => [
  `${kind === 'refund' ? 'Refund' : 'Payment'}, ${METHOD_NAMES[method].toLowerCase()}, ${formatFullDate(localDate)}, ${localTime}`,
  amountCents,
];

/** Sums of the entries, so that they are those of the takings and of the accountant's file. */
function totalLines({ paidCents, dueCents }: Reservation, entries: Entry[]): Line[] {
  const rates = [...new Set(entries.map(({ vatPercent }) => vatPercent))].filter((rate) => rate !== null);
  const vat = rates.map((rate): Line => [
    `VAT at ${rate}%`,
    sumOf(entries, ({ vatPercent, vatCents }) => (vatPercent === rate ? vatCents : 0)),
  ]);
  const net: Line[] = vat.length > 0 ? [['Net of VAT', paidCents - sumOf(vat, ([, cents]) => cents)]] : [];
  const left: Line[] =
    dueCents === 0 ? [] : [[dueCents > 0 ? 'Left to pay' : 'To refund', Math.abs(dueCents)]];
  return [...net, ...vat, ['Total paid', paidCents], ...left];
}

/** A mistake and its opposite add up to nothing, so the customer is shown neither. */
export async function receiptOf(db: Db, now: Date, staff: Me, id: string) {
  const booking = await readReservation(db, now, staff, id);
  const [centre, rows] = await Promise.all([readCentre(db, booking.centreId), readNamedEntries(db, id)]);
  const entries = rows.filter(stands).map((row) => toEntry(row, centre.timezone));
  const printed = momentOf(centre.timezone, now);
  const { currency } = booking;
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Receipt</title><style>${STYLE}</style></head><body><main>
<h1>${escape(centre.name)}</h1>
${paragraph(centre.addressText, centre.phone)}
${paragraph(centre.businessDetails)}
<h2>Receipt</h2>
${paragraph(booking.customer.name, `${booking.pitchName}, ${formatFullDate(booking.localDate)}, ${formatHours(booking)}`)}
${table(chargeLines(booking), currency)}
${table(entries.map(entryLine), currency)}
${table(totalLines(booking, entries), currency)}
${paragraph(`Booking ${id}`, `Printed ${formatFullDate(printed.localDate)}, ${printed.localTime}`)}
</main></body></html>`;
}
