import { expect, test } from './support/fixtures';
import { rewriteReplies, setUp } from './support/scenes';

test('Confirm asks again when the slot’s length or currency has changed', async ({ openPhone, product }) => {
  const { centre, player } = await setUp(product);
  const app = await openPhone(player);
  await app.openSlot('10:00');
  await app.button(/^Confirm booking/).waitFor();
  await product.admin.patch(`/centres/${centre.id}`, { slotMinutes: 30 });
  await app.tap('Confirm booking · €80.00');
  await expect(app.text('This slot is now 10:00–10:30, for €80.00.')).toBeVisible();
  await product.admin.patch(`/centres/${centre.id}`, { currency: 'GBP' });
  await app.tap('Confirm booking · €80.00');
  await expect(app.text('The price has changed to £80.00.')).toBeVisible();
  expect((await player.get('/me/bookings')).items).toEqual([]);
  await app.tap('Confirm booking · £80.00');
  await expect(app.heading('Coming up')).toBeVisible();
  expect((await player.get('/me/bookings')).items).toMatchObject([{ localEnd: '10:30', currency: 'GBP' }]);
});

test('the limit is told before Confirm, and each refusal goes when it stops being true', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const held = [];
  for (const time of ['10:00', '11:00', '12:00'])
    held.push(await player.post('/bookings', await centre.slot(time)));
  const app = await openPhone(player);
  const limit = app.text('at most 3 upcoming bookings');
  await app.tap(/^Your centre/);
  await expect(limit).toBeVisible();
  await app.tap('Back');
  await app.openSlot('18:00');
  await expect(limit).toBeVisible();
  await app.tap(/^Confirm booking/);
  await expect(app.page.getByRole('alert')).toContainText('at most 3');
  await player.post(`/bookings/${held[0].id}/cancel`);
  await expect(limit).toHaveCount(0);

  const rival = await organiser.post('/bookings', await centre.slot('18:00'));
  await expect(app.text('Slot just taken')).toBeVisible();
  await organiser.post(`/bookings/${rival.id}/cancel`);
  await app.tap(/^Confirm booking/);
  await expect(app.heading('Coming up')).toBeVisible();
});

test('a reload keeps the day, late slots are marked, and Yours opens the booking', async ({
  openPhone,
  product,
}) => {
  const { centre, player } = await setUp(product, { openTime: '22:00', closeTime: '02:00' });
  const booking = await player.post('/bookings', await centre.slot('23:00'));
  const app = await openPhone(player);
  await app.tap(/^Your centre/);
  await app.day(3).click();
  await app.page.reload();
  await expect(app.day(3)).toBeChecked();
  await expect(app.button(/^Pitch A, .*after midnight$/)).toHaveCount(2);
  await expect(app.page.getByText(/^\w{3} \d+$/).and(app.page.locator('[aria-hidden] *'))).toHaveCount(2);
  await app.tap('Pitch A, 23:00, Yours');
  await expect(app.page).toHaveURL(`/bookings/${booking.id}`);
});

test('the grid shows each slot’s own price, and pitch names to their end', async ({ openPhone, product }) => {
  const { centre, player } = await setUp(product, { pitchCount: 4 });
  const name = 'Main Hall Championship Court 1';
  await product.admin.patch(`/pitches/${centre.pitchId}`, { name });
  const app = await openPhone(player);
  await rewriteReplies(app, '**/schedule?date=*', (text) =>
    text.replaceAll('"priceCents":8000', '"priceCents":6500'),
  );
  await app.tap(/^Your centre/);
  await app.day(3).click();
  await expect(app.button('Pitch B, 18:00, free, €65')).toBeVisible();
  expect(await app.text(name).evaluate((header) => header.scrollHeight - header.clientHeight)).toBe(0);
  await app.tap(/^Pitch B, 18:00/);
  await expect(app.button('Confirm booking · €65.00')).toBeVisible();
});
