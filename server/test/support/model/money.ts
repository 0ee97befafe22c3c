// What the ledger's rules make of each booking and each day. It shares no code with the server.

export const sumOf = (items, field = 'amountCents') => items.reduce((sum, item) => sum + item[field], 0);
export const unitOf = (currency) => (currency === 'JPY' ? 100 : 1);

export const paidOn = (booking) => sumOf(booking.entries);

/** No more than was paid, in all and under a name. */
export function refundableOn(booking, payerId) {
  const own = booking.entries.filter((entry) => !payerId || entry.payerId === payerId);
  return Math.min(sumOf(own), paidOn(booking));
}

/** A waiver or a fee fixes the charge at what had been paid. It shrinks with a refund, so nothing becomes due. */
export function chargeOf(booking) {
  const { isStanding, isWaived, priceCents } = booking;
  const keptCents = Math.min(booking.keptCents, paidOn(booking));
  if (!isStanding) return keptCents;
  return isWaived ? Math.min(keptCents, priceCents) : priceCents;
}

export const dueOn = (booking) => chargeOf(booking) - paidOn(booking);

export const lastStandingPayment = (booking) =>
  booking.entries.findLast(({ kind, isUndone }) => kind === 'payment' && !isUndone);

function vatOf(cents, currency, percent) {
  const units = BigInt(Math.abs(cents) / unitOf(currency));
  const rate = BigInt(Math.round((percent ?? 0) * 100));
  const rounded = Number((2n * units * rate + 10_000n + rate) / (2n * (10_000n + rate)));
  return Math.sign(cents) * rounded * unitOf(currency) || 0;
}

export function addEntry(scene, booking, fields) {
  const {
    amountCents,
    method,
    payerId = null,
    match,
    kind = amountCents > 0 ? 'payment' : 'refund',
  } = fields;
  const { currency } = booking;
  const { vatCents = vatOf(amountCents, currency, scene.vatPercent) } = fields;
  const entry = {
    kind,
    amountCents,
    method,
    payerId,
    match,
    currency,
    vatCents,
    at: scene.now,
    date: scene.tillDate,
    isUndone: false,
  };
  booking.entries.push(entry);

  return entry;
}

export function undoEntry(scene, booking, entry) {
  entry.isUndone = true;
  addEntry(scene, booking, {
    ...entry,
    kind: 'undo',
    amountCents: -entry.amountCents,
    vatCents: 0 - entry.vatCents,
  });
}

export function cancel(scene, booking) {
  Object.assign(booking, { isStanding: false, isWaived: false, keptCents: 0 });
  for (const match of scene.matches) if (match.booking === booking) match.isCancelled = true;
}

export const entriesBetween = (scene, from, to) =>
  scene.bookings.flatMap(({ entries }) => entries).filter(({ date }) => from <= date && date <= to);

export function takingsOf(entries, currency) {
  const own = entries.filter((entry) => entry.currency === currency);
  const by = (method) => sumOf(own.filter((entry) => entry.method === method));
  return {
    cashCents: by('cash'),
    cardCents: by('card'),
    transferCents: by('transfer'),
    netCents: sumOf(own),
    vatCents: sumOf(own, 'vatCents'),
  };
}
