// Scans each state of the chat with axe, and leaves its picture in test-results/screens.
import { addMatch, times } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { LOOKS, inspector } from './support/looks';
import { rewriteReplies } from './support/scenes';

for (const [look, options] of Object.entries(LOOKS)) {
  test(`the chat passes axe and fits: ${look}`, async ({ openPhone, product }) => {
    test.setTimeout(180_000);
    const centre = await product.addCentre({ name: 'Example Hall' });
    const names = ['Sample Host', 'Sample Player With A Long Name', 'Sample Leaver', 'Sample Player'];
    const [host, other, leaver, player] = await times(4, (index) =>
      product.signIn({ displayName: names[index] }),
    );
    const url = `/matches/${(await addMatch(host, await centre.slot())).id}`;
    for (const user of [other, leaver, player]) await user.post(`${url}/join`, { guestCount: 0 });
    for (const [user, text] of [
      [leaver, 'Hello'],
      [host, 'Pitch A is ours from six.'],
      [host, 'Bring a light shirt and a dark one, so that we can pick teams when we get there.'],
      [player, 'I have a ball.'],
      [other, `https://example.com/${'directions'.repeat(6)}`],
      [player, 'Thanks. I will be there ten minutes early to warm up.'],
      [host, 'Great'],
    ])
      await user.post(`${url}/messages`, { text });
    await leaver.delete('/me');

    const app = await openPhone(player, { ...options, deviceScaleFactor: 2 });
    const see = inspector(app, look);
    await see('chat-home', app.text(/new message/));
    await app.tap(/18:00/);
    await see('chat-match', app.button(/^Chat, /));
    await app.tap(/^Chat/);
    await see('chat', app.text('Great'));

    await app.page.route('**/messages', (route, request) =>
      request.method() === 'POST' ? route.abort() : route.fallback(),
    );
    await app.field('Message').fill('Is there parking?');
    await app.tap('Send');
    await app.tap(/Great/);
    await app.field('Message').fill('Far too long. '.repeat(72));
    await see('chat-failed', app.button('Send again'));
    await app.tap('Report message');
    await see('chat-report', app.field('Reason'));
    await app.tap('Cancel');
    await app.tap('Delete my copy');
    await expect.poll(app.storage).not.toContain('Is there parking?');

    await rewriteReplies(app, `**/api${url}/chat`, (text) => text.replace('"isOpen":true', '"isOpen":false'));
    await app.page.reload();
    await see('chat-closed', app.text(/This chat has closed/));
    await expect(app.field('Message')).toHaveCount(0);
    await host.delete(`${url}/players/${player.id}`);
    await see('chat-no-access', app.heading('No access'));
  });
}
