// Visits every screen, scans it with axe, and leaves its picture in test-results/screens.
import { addMatch, times, unique } from '../server/test/support/client';
import { entry } from './support/desk';
import { expect, test } from './support/fixtures';
import { LOOKS, inspector } from './support/looks';

async function setScene(product, name) {
  const centre = await product.addCentre({
    name,
    addressText: '4 Example Road, Sampletown',
    pitchCount: 8,
    phone: '+33 1 99 00 12 34',
    info: 'Free parking behind the hall.\nFlat soles only, no studs.',
  });
  await product.admin.patch(`/pitches/${centre.pitches[2].id}`, { name: 'Upper Hall Competition Court 3' });
  const [host, ...others] = await times(5, (index) =>
    product.signIn({ displayName: `Sample Player ${index + 1}` }),
  );
  const open = await addMatch(host, await centre.slot('19:00', 3, 0), { guests: 2 });
  await others[0].post(`/matches/${open.id}/join`, { guestCount: 1 });
  await addMatch(others[1], await centre.slot('20:00', 4, 1), { level: 'advanced', guests: 1 });
  for (const [index, time] of ['10:00', '13:00', '22:00'].entries())
    await others[2].post('/bookings', await centre.slot(time, 3, index));
  const { startAt } = await centre.slot('12:00');
  await product.admin.post(`/pitches/${centre.pitchId}/blocks`, {
    startAt,
    endAt: new Date(Date.parse(startAt) + 3_600_000),
    reason: 'Goal repair',
  });
  return { centre, others };
}

for (const [look, options] of Object.entries(LOOKS)) {
  test(`every screen passes axe and fits: ${look}`, async ({ openPhone, product }) => {
    test.setTimeout(300_000);
    const isNarrow = look === 'narrow';
    const name = isNarrow
      ? 'Example Indoor Football and Futsal Centre by the Old Harbour'
      : `Example ${look === 'dark' ? 'Park' : 'Dome'}`;
    const { centre, others } = await setScene(product, name);
    const app = await openPhone(undefined, { ...options, deviceScaleFactor: 2 });

    const see = inspector(app, look);

    const email = `sample-${unique()}@example.com`;
    await app.page.goto('/');
    await see('sign-in', app.field('Email'));
    await app.askForCode(email);
    await see('code', app.field('Code'));
    await app.enterCode(email);
    await see('setup', app.button(/^Favourite centre/));
    await app.tap(/^Level: /);
    await see('picker', app.button(/^Beginner/));
    await app.tap(/^Beginner/);
    await app.pick('Favourite centre', name);
    await app.setUpProfile(isNarrow ? 'Sample Player With A Long Name' : 'Sample Player');
    await see('home-empty', app.heading('No matches yet'));
    await app.tab('Centres');
    await see('centres', app.button('Continue with location'));
    await app.tab('Find');
    await see('find', app.button(/places free/));
    await app.tap(/5 places free/);
    await see('match-visitor', app.button('Join match'));
    await app.tap('Back');

    await app.tab('Home');
    await app.openSlot('11:00', 'Pitch B');
    await app.role('checkbox', 'Make match public').click();
    await see('confirm', app.button(/^Confirm booking/));
    await app.tap(/^Confirm booking/);
    await expect(app.button('Share link')).toBeVisible();
    const matchId = app.page.url().split('/').at(-1);
    for (const [guestCount, player] of others.slice(0, 2).entries())
      await player.post(`/matches/${matchId}/join`, { guestCount: guestCount * 2 });
    await app.page.reload();
    await see('match', app.heading('Players · 5 of 10'));
    await app.tap('More');
    await see('match-tools', app.button('Cancel match'));
    await app.tap('Cancel match');
    await see('cancel-match', app.button('Keep match'));
    await app.tap('Keep match');
    await app.tap('More');
    await app.tap('Change level');
    await see('change-level', app.button('Keep level'));
    await app.tap('Keep level');
    await app.tap('More');
    await app.tap('Replace link');
    await see('replace-link', app.button('Keep link'));
    await app.tap('Keep link');
    await app.tap('Back');
    await app.openSlot('17:00');
    await app.tap(/^Confirm booking/);
    await app.tap(/Booked/);
    await app.page.reload();
    await see('booking', app.button('Create match'));
    await app.button('Cancel booking').scrollIntoViewIfNeeded();
    await see('booking-contact', app.button('Call'));
    await app.tap('Create match');
    await see('create-match', app.button('Not now'));
    await app.tap('Not now');
    await app.tap('Back');
    await see('home', app.button('Notifications, 2 unread'));
    await app.tap(/^Your centre/);
    await app.day(3).click();
    await see('schedule', app.role('img', 'Pitch A, 12:00, Closed'));
    await app.tap(/^Pitch B, 19:00, free/);
    await app.tap(/^Confirm booking/);
    await app.heading('Coming up').waitFor();
    await expect(app.text('Booked: ')).toHaveCount(0);
    await app.tab('Find');
    await app.tap(/19:00.*5 places free/);
    await see('match-overlap', app.text('You already have a booking'));
    await app.tap('Back');
    await app.tab('Home');
    await app.openSlot('17:00', 'Pitch B');
    await see('confirm-limit', app.text('at most 3'));
    await app.tap('Back');
    await see('schedule-limit', app.text('at most 3'));
    await app.tap('Back');
    await app.tap(/^Notifications/);
    await see('notifications', app.text('joined with 2 guests'));
    await app.tap('Back');
    await app.tab('Settings');
    await see('settings', app.button('Sign out'));
    await app.tap('Delete my account and data');
    await see('delete', app.text(/Your booking on/));
    await app.tap('Keep my account');
    await app.tap('Edit profile');
    await see('edit-profile', app.button('Save'));
    await app.tap('Back');
    await app.page.context().setOffline(true);
    await app.tab('Centres');
    await see('offline', app.text('You are offline.'));
    await app.page.context().setOffline(false);
    await app.page.goto('/m/aaaaaaaaaa');
    await see('dead-link', app.heading('Match not found'));
    await app.tap('Back');

    const admin = await product.newAdmin();
    const { bookingId } = await admin.get(`/matches/${matchId}`);
    await admin.post(`/bookings/${bookingId}/cancel`, { reason: 'The roof is leaking over this pitch.' });
    await app.page.goto(`/matches/${matchId}`);
    await see('match-cancelled', app.text('The centre cancelled it'));
    const late = await product.addCentre({
      name: 'Example Night Hall',
      openTime: '21:00',
      closeTime: '03:00',
    });
    await app.page.goto(`/centres/${late.id}`);
    await see('schedule-late', app.button(/after midnight/));
    await app.tap('Back');

    await admin.patch('/me', { favouriteCentreId: centre.id });
    await admin.patch(`/centres/${centre.id}`, { closeTime: '22:00', hidden: true });
    await admin.post(`/centres/${centre.id}/staff`, { email });
    await app.tab('Settings');
    await app.tap('Sign out');
    await app.signIn(admin.email);
    await app.tab('Centre');
    await app.day(7 + 3).click();
    await see('desk', app.text('Goal repair'));
    await entry(app, 'Pitch A', '10:00').click();
    await app.tap('Block');
    await see('desk-booked', app.field('Reason'));
    await app.tap('Leave as it is');
    await app.tap('Manage centre');
    await see('manage', app.button(/^Pitch A/));
    const forms = {
      clashes: ['Review clashes', /Outside opening/],
      'edit-centre': [/^Hours and details/, 'Slot length'],
      staff: [/^Staff/, email],
      'edit-pitch': [/^Pitch A/, 'Open for booking'],
    };
    for (const [screen, [button, text]] of Object.entries(forms)) {
      await app.tap(button);
      await see(screen, app.text(text));
      await app.tap('Back');
    }
    await app.tap(/^Hours and details/);
    await app.role('checkbox', 'Hide this centre').scrollIntoViewIfNeeded();
    await see('edit-centre-players', app.field('Phone'));
    await app.tap('Back');
    await app.tap('Back');
    await app.tap('New centre');
    await app.tap('Create centre');
    await see('new-centre', app.text('Check the marked fields.'));
  });
}
