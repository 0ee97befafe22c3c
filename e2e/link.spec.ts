import { addMatch, newEmail } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { holdRequests, setUp } from './support/scenes';

for (const [look, options] of Object.entries(LOOKS)) {
  test(`a link paints its match before the app, and sign-in keeps it in view, ${look}`, async ({
    openPhone,
    product,
  }) => {
    const { centre, organiser } = await setUp(product);
    const { shareUrl } = await addMatch(organiser, await centre.slot(), { isPublic: false, guests: 3 });
    const [app, email] = [await openPhone(undefined, options), newEmail()];
    const see = inspector(app, look);
    async function seeTheCard() {
      for (const text of [/^\w{3} \d+ \w{3}, 18:00$/, centre.name, '6 places free', '€8.00 if full'])
        await expect(app.text(text)).toBeInViewport();
      expect(await app.page.content()).not.toContain(organiser.displayName);
    }

    const release = await holdRequests(app, /\/(_expo|assets)\//);
    await app.page.route('**/preview', (route) => route.abort());
    const reply = await app.page.goto(shareUrl, { waitUntil: 'commit' });
    expect((await reply.body()).length).toBeLessThan(30_000);
    await seeTheCard();
    await see('link-painted', app.text('Opening the match'));

    release();
    await expect(app.text('Opening the match')).toHaveCount(0);
    await seeTheCard();
    await see('link-sign-in', app.field('Email'));

    await app.page.unroute('**/preview');
    await app.askForCode(email);
    await app.page.goto('/');
    await seeTheCard();
    await see('link-code', app.field('Code'));
  });
}

test('a dead link says so before anyone signs in for it', async ({ openPhone }) => {
  const app = await openPhone();
  await app.page.goto('/m/aaaaaaaaaa');
  await expect(app.text('No match has this link.')).toBeVisible();
  await expect(app.text('Sign in to open')).toHaveCount(0);
  await expect(app.field('Email')).toBeVisible();
});

test('the card goes when its link is replaced during sign-in', async ({ openPhone, product }) => {
  const { centre, organiser } = await setUp(product);
  const { id, shareUrl } = await addMatch(organiser, await centre.slot());
  const app = await openPhone();
  await app.page.clock.install();
  await app.page.goto(shareUrl);
  await app.field('Email').waitFor();
  await organiser.post(`/matches/${id}/link`);
  await app.page.clock.fastForward(70_000);
  await expect(app.text('No match has this link.')).toBeVisible();
  await expect(app.text('9 places free')).toHaveCount(0);
});
