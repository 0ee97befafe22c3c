// Visits a match in each of its states, scans each with axe, and leaves its picture.
import { addMatch, times } from '../server/test/support/client';
import { LOOKS, inspector } from './support/looks';
import { test } from './support/time-travel';

async function setScene(product, isNarrow) {
  const centre = await product.addCentre({
    name: isNarrow ? 'Example Indoor Football and Futsal Centre' : 'Example Hall',
    phone: '+33 1 99 00 12 34',
    pitchCount: 3,
  });
  const [user, other, ...players] = await times(7, (index) =>
    product.signIn({
      displayName: isNarrow && index % 2 ? `Sample Player With Long Name ${index}` : `Sample Player ${index}`,
    }),
  );
  const own = await addMatch(user, await centre.slot('19:00'), { isPublic: false, guests: 1 });
  for (const [index, player] of players.entries()) {
    const guests = index === 0 && { guestCount: 2, guestNames: ['Spare Keeper'] };
    await player.post(`/matches/${own.id}/join`, { shareCode: own.shareCode, ...guests });
  }
  await user.put(`/matches/${own.id}/players/${players[1].id}/paid`, { isPaid: true });
  const inTheWay = await other.post('/bookings', await centre.slot('19:00', 10));
  const full = await addMatch(other, await centre.slot('20:00', 2), { guests: 4 });
  await players[0].post(`/matches/${full.id}/join`, { guestCount: 4 });
  const joined = await addMatch(other, await centre.slot('18:00', 1), { guests: 3 });
  await user.post(`/matches/${joined.id}/join`, {});
  return { user, other, own, full, joined, inTheWay };
}

for (const [look, options] of Object.entries(LOOKS)) {
  test(`the weekly game’s screens pass axe and fit: ${look}`, async ({ openPhone, product, travelTo }) => {
    test.setTimeout(300_000);
    const { user, other, own, full, joined, inTheWay } = await setScene(product, look === 'narrow');
    const app = await openPhone(user, { ...options, deviceScaleFactor: 2 });
    const see = inspector(app, look);
    async function seeSheet(screen, taps, close) {
      for (const name of taps) await app.tap(name);
      await see(screen, app.page.getByRole('dialog').last().getByRole('button', { name: close }));
      await app.tap(close);
    }

    await app.page.goto('/past-matches');
    await see('past-matches-empty', app.heading('Nothing played yet'));
    await app.page.goto(`/matches/${full.id}`);
    await see('match-full', app.button('Join waiting list'));
    await app.tap('Join waiting list');
    await see('match-waiting', app.text('You are number 1'));

    await app.page.goto(`/matches/${own.id}`);
    await see('match-organiser', app.heading('Players · 9 of 10'));
    await seeSheet('match-centre', [/Getting there/], 'Close');
    await seeSheet('same-again-taken', [/^Same again/], 'Not now');
    await other.post(`/bookings/${inTheWay.id}/cancel`, {});
    await seeSheet('match-more', ['More'], 'Close');
    await seeSheet('match-paid-ahead', ['More', 'Who has paid'], 'Done');
    await seeSheet('match-hand-over', ['More', 'Hand over'], 'Keep organising');
    await seeSheet('match-guest-names', ['Name your guests'], 'Cancel');
    await see('match-end', app.button('Name your guests'));

    await travelTo(own.endAt, app);
    await app.page.goto(`/matches/${joined.id}`);
    await see('match-played-player', app.text(/^Played$/));
    await app.page.goto('/past-matches');
    await see('past-matches', app.button(/to come/));
    await app.tap(/to come/);
    await see('match-played', app.heading('Who has paid'));
    await seeSheet('same-again', ['Same again'], 'Not now');
    await app.tap('Same again');
    await app.tap(/^Confirm booking/);
    await app.heading('Invited players').scrollIntoViewIfNeeded();
    await see('match-answers', app.text('5 no answer'));
  });
}
