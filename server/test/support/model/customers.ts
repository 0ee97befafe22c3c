// The model keeps one object for each person whom the desk knows, and decides by itself whom a booking means.
import assert from 'node:assert/strict';
import { pick } from './inputs';

export const bookingsOf = (scene, customer) => scene.bookings.filter((one) => one.customer === customer);

/** What becomes of a customer whose player has gone is for other tests. */
export const knownCustomers = (scene) =>
  scene.customers.filter(
    (customer) =>
      !customer.isErased &&
      !customer.player?.isGone &&
      scene.bookings.some((one) => one.customer === customer || one.series?.customer === customer),
  );

export const customerOfPlayer = (scene, player) => knownCustomers(scene).find((one) => one.player === player);

/** Each two differ only in their first digit after the zero. */
const newNumber = ({ customers }) => {
  const count = customers.filter(({ firstNumber }) => firstNumber).length;
  return `${6 + (count % 2)}3998${1000 + Math.floor(count / 2)}`;
};

/** What the desk types for someone, and the known customer, if any, that this must mean. */
export function callerOf(scene, { customer: number, hasAccount }) {
  if (hasAccount) {
    const player = pick(scene.players, number);
    const customer = { name: player.displayName, email: player.email };
    return { body: { customer }, known: customerOfPlayer(scene, player), player };
  }
  const name = `Caller ${number % 3}`;
  const known = pick(knownCustomers(scene), Math.floor(number / 4));
  if (number % 4 === 0) return { body: { customer: { name } } };
  if (number % 4 === 1 && known) return { body: { customer: { name }, customerId: known.id }, known };
  if (number % 4 === 2 && known?.numbers.length)
    return { body: { customer: { name, phone: `+33 ${pick(known.numbers, number)}` } }, known };
  const firstNumber = newNumber(scene);
  return { body: { customer: { name, phone: `0${firstNumber}` } }, firstNumber };
}

/** The customer that a write for this caller has found or made. */
export function noteCaller(scene, { body, known, player, firstNumber }, { id }) {
  assert.equal(
    scene.customers.find((one) => one.id === id),
    known,
    `whom ${JSON.stringify(body)} means`,
  );
  if (known) return known;
  const customer = {
    id,
    name: body.customer.name,
    player,
    firstNumber,
    numbers: firstNumber ? [firstNumber] : [],
  };
  scene.customers.push(customer);
  return customer;
}

export const wouldLoseMatch = (scene, booking, player) =>
  booking.holder &&
  booking.holder !== player &&
  scene.matches.some((match) => match.booking === booking && !match.isCancelled);

/** Which of these bookings go to a player's account, or to none. A match that is still ahead stops them all. */
export function planFollowing(scene, bookings, player) {
  const staying = bookings.filter((one) => wouldLoseMatch(scene, one, player));
  return {
    outcomes: [staying.some(({ end }) => end > scene.now) ? 'invalid_input' : 'ok'],
    moving: bookings.filter((one) => !staying.includes(one)),
  };
}

/** Whose bookings a page that is opened from this one shows. */
export function personOf(scene, booking) {
  const customer = booking.customer ?? customerOfPlayer(scene, booking.holder);
  const player = booking.customer ? booking.customer.player : booking.holder;
  return { player, isTheirs: (one) => (one.customer ? one.customer === customer : one.holder === player) };
}

export function expectedHolder({ customer, holder }) {
  if (!customer || holder?.isGone || customer.player?.isGone) return {};
  return {
    customerId: customer.id,
    name: customer.isErased ? 'Erased customer' : customer.name,
    userId: (!customer.isErased && holder?.id) || null,
  };
}

export async function checkCustomers(scene) {
  for (const customer of knownCustomers(scene)) {
    const numbersOf = ({ phone, otherPhones }) =>
      (phone ? [phone, ...otherPhones] : otherPhones).map((one) => one.slice(-9)).sort();
    for (const id of [customer.id, ...(customer.earlierIds ?? [])]) {
      const shown = await scene.staff.get(`/customers/${id}`);
      assert.deepEqual(
        [shown.id, shown.email, numbersOf(shown), shown.bookingCount],
        [
          customer.id,
          customer.player?.email ?? null,
          customer.numbers.toSorted(),
          bookingsOf(scene, customer).length,
        ],
      );
    }
  }
}
