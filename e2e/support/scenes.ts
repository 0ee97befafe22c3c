import { times } from '../../server/test/support/client';

/** A centre, and two users whose favourite it is. */
export async function setUp(product, fields = {}) {
  const centre = await product.addCentre(fields);
  const [organiser, player] = await times(2, () => product.signIn({ favouriteCentreId: centre.id }));
  return { centre, organiser, player };
}

/** Keeps requests from the server until the returned function is called. */
export async function holdRequests(app, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await app.page.route(url, (route) => released.then(() => route.continue()));
  return release;
}

/** Edits the server's replies on their way to the app. */
export const rewriteReplies = (app, url, rewrite) =>
  app.page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: rewrite(await response.text()) });
  });

/** A match at this centre. The cards of matches elsewhere name it too, but after their pitch. */
export const cardAt = (app, centre) => app.button(new RegExp(`${centre.name}.*Pitch`));
