import fc from 'fast-check';
import {
  bookingsOf,
  callerOf,
  customerOfPlayer,
  knownCustomers,
  noteCaller,
  planFollowing,
  wouldLoseMatch,
} from '../customers';
import { pick, rarely, which } from '../inputs';

export const customerActions = {
  giveToAnother: {
    weight: 3,
    input: { booking: which, customer: which, hasAccount: fc.boolean() },
    async run(scene, input) {
      const known = knownCustomers(scene);
      const booking = pick(
        scene.bookings.filter(({ customer, isStanding }) => isStanding && known.includes(customer)),
        input.booking,
      );
      const caller = callerOf(scene, input);
      if (!booking || caller.known === booking.customer) return false;
      const player = caller.player ?? caller.known?.player;
      const outcome = wouldLoseMatch(scene, booking, player) ? 'invalid_input' : 'ok';
      const body = { customerId: null, ...caller.body };
      const reply = await scene.send(scene.staff, 'PATCH', `/bookings/${booking.id}`, body, [outcome]);
      if (!reply) return false;
      Object.assign(booking, { customer: noteCaller(scene, caller, reply.customer), holder: player });
      booking.own?.[booking.customer === booking.series.customer ? 'delete' : 'add']('customer');
      return true;
    },
  },

  correctCustomer: {
    weight: 3,
    input: { customer: which, player: which, losesEmail: rarely },
    async run(scene, input) {
      const customer = pick(knownCustomers(scene), input.customer);
      if (!customer) return false;
      const player = input.losesEmail ? undefined : pick(scene.players, input.player);
      const isChanged = player !== customer.player;
      const { outcomes, moving } = planFollowing(scene, isChanged ? bookingsOf(scene, customer) : [], player);
      const isTaken = isChanged && player && customerOfPlayer(scene, player);
      const path = `/customers/${customer.id}`;
      const { phone } = await scene.staff.get(path);
      const body = { name: `Corrected ${scene.diary.length}`, phone, email: player?.email };
      if (!(await scene.send(scene.staff, 'PATCH', path, body, isTaken ? ['invalid_input'] : outcomes)))
        return false;
      for (const booking of moving) booking.holder = player;
      return Object.assign(customer, { name: body.name, player });
    },
  },

  mergeCustomers: {
    weight: 3,
    input: { kept: which, other: which },
    async run(scene, input) {
      const kept = pick(knownCustomers(scene), input.kept);
      const other = pick(
        knownCustomers(scene).filter((one) => one !== kept),
        input.other,
      );
      if (!other) return false;
      const player = kept.player ?? other.player;
      const theirs = [kept, other].flatMap((one) => bookingsOf(scene, one));
      const { outcomes, moving } = planFollowing(scene, player ? theirs : [], player);
      const allowed = kept.player && other.player ? ['invalid_input'] : outcomes;
      const path = `/customers/${kept.id}/merge`;
      if (!(await scene.send(scene.staff, 'POST', path, { otherId: other.id }, allowed))) return false;

      for (const { series } of scene.bookings) if (series?.customer === other) series.customer = kept;
      for (const booking of theirs) {
        booking.customer = kept;
        if (booking.series?.customer === kept) booking.own.delete('customer');
      }
      for (const booking of moving) booking.holder = player;
      return Object.assign(kept, {
        player,
        numbers: [...kept.numbers, ...other.numbers],
        earlierIds: [...(kept.earlierIds ?? []), other.id, ...(other.earlierIds ?? [])],
      });
    },
  },

  eraseCustomer: {
    weight: 1,
    input: { customer: which },
    async run(scene, input) {
      const customer = pick(knownCustomers(scene), input.customer);
      if (!customer) return false;
      await scene.send(scene.staff, 'DELETE', `/customers/${customer.earlierIds?.[0] ?? customer.id}`);
      return Object.assign(customer, { isErased: true, player: undefined });
    },
  },
};
