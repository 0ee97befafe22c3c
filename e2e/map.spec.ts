import { expect, test as plainTest } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { testWith } from './support/services';
import { startTileServer } from './support/tiles';

const test = testWith(startTileServer);

const MARKUP = '<img src=x onerror=alert(1)> & Sons';
// East of the sample centres.
const SHARED_SPOT = { lat: 47.3, lng: 9.5 };

async function openMap(app) {
  await app.tab('Centres');
  await app.role('radio', 'Map').click();
  await app.button('Zoom in').waitFor();
}

const pins = (app) => app.role('group', 'Map of the centres').getByRole('button');

plainTest(
  'with no settings the pins stand on a plain ground, and the map’s code loads only when asked for',
  async ({ openPhone, product }) => {
    const app = await openPhone(await product.signIn());
    const requested = [];
    app.page.on('request', (request) => requested.push(request.url()));
    await openMap(app);
    await pins(app).first().click();
    await expect(app.button(/^Book /).first()).toBeVisible();
    expect(requested.filter((url) => url.includes('/CentresMap'))).toHaveLength(1);
    expect(requested.filter((url) => !url.startsWith(product.url))).toEqual([]);
    await expect(app.text(/©/)).toHaveCount(0);
  },
);

test.describe('with tiles', () => {
  let tiles, product;
  test.beforeAll(async ({ standIn, product: started }) => {
    [tiles, product] = [standIn, started];
    await product.addCentre({ name: 'Example Upper Hall', ...SHARED_SPOT });
    await product.addCentre({ name: 'Example Lower Hall', ...SHARED_SPOT });
    await product.addCentre({ name: MARKUP, lat: 41.9, lng: 9 });
  });
  test.beforeEach(() => Object.assign(tiles, { served: [], refused: [], isDown: false }));

  async function open(openPhone, options = {}) {
    const app = await openPhone(await product.signIn(), options);
    await openMap(app);
    return app;
  }

  for (const [look, options] of Object.entries(LOOKS)) {
    test(`it opens on every centre and the user, in its style, and passes axe: ${look}`, async ({
      openPhone,
    }) => {
      const geolocation = { latitude: 44.8, longitude: 0.5 };
      const app = await open(openPhone, {
        ...options,
        geolocation,
        permissions: ['geolocation'],
        deviceScaleFactor: 2,
      });
      const see = inspector(app, look);
      await expect(app.role('img', 'You are here')).toBeInViewport({ ratio: 1 });
      await see('map', app.text(/^© \d{4} HERE$/));
      for (const pin of await pins(app).all()) await expect(pin).toBeInViewport({ ratio: 1 });
      expect(new Set(tiles.served.map(({ style }) => style))).toEqual(
        new Set([look === 'dark' ? 'explore.night' : 'explore.day']),
      );
      expect(tiles.refused).toEqual([]);
      await app
        .button(/ and \d more$/)
        .first()
        .click();
      await see('map-cards', app.button(/^Book /));
    });
  }

  test('two centres at one spot can both be opened, and the map is as it was after Back', async ({
    openPhone,
  }) => {
    const app = await open(openPhone, { viewport: { width: 900, height: 900 } });
    const shared = app.button(/^Example .* Hall and 1 more$/);
    await expect(shared).toHaveText('2 centres');
    await shared.click();
    for (const name of ['Example Upper Hall', 'Example Lower Hall']) {
      await app.tap(`Book ${name}`);
      await expect(app.heading(name)).toBeVisible();
      await app.tap('Back');
    }
    await app.tap('Close');
    await expect(app.button(/^Book /)).toHaveCount(0);
    await expect(shared).toBeInViewport();
  });

  test('a name stays text, a pin opens by keyboard, and zooming out joins pins', async ({ openPhone }) => {
    const app = await open(openPhone);
    await expect(app.button(MARKUP)).toHaveText(MARKUP);
    await app.button(MARKUP).press('Enter');
    await expect(app.button(`Book ${MARKUP}`)).toBeVisible();
    await expect(async () => {
      await app.tap('Zoom out');
      expect(await pins(app).count()).toBe(1);
    }).toPass();
  });

  test('leaving in the middle of a zoom is no error, and code that failed to load can be tried again', async ({
    openPhone,
  }) => {
    const app = await openPhone(await product.signIn());
    await app.page.route('**/CentresMap*', (route) => route.abort());
    await app.tab('Centres');
    await app.role('radio', 'Map').click();
    await expect(app.heading('Could not load this')).toBeVisible();
    await app.page.unroute('**/CentresMap*');
    await app.tap('Try again');

    await app.page.clock.install();
    await app.button('Zoom in').evaluate(async (zoomIn) => {
      zoomIn.click();
      while (!document.querySelector('.leaflet-zoom-anim')) await new Promise(requestAnimationFrame);
      document.querySelector('[aria-label="View"] [role="radio"]').click();
    });
    // Past the timer with which the map ends a zoom.
    await app.page.clock.runFor(500);
    await expect(app.button('Book Example Upper Hall')).toBeVisible();
  });

  test('when tiles fail it says so, the pins and the list remain, and it recovers', async ({ openPhone }) => {
    tiles.isDown = true;
    const app = await open(openPhone);
    await expect(app.text(/could not be loaded/)).toBeVisible();
    await app.page.screenshot({ path: 'test-results/screens/light-map-failed.png' });
    await app.tap(MARKUP);
    await expect(app.button(`Book ${MARKUP}`)).toBeVisible();
    await app.tap('Close');
    await app.tap('Show list');
    await expect(app.button('Book Example Upper Hall')).toBeVisible();

    await app.role('radio', 'Map').click();
    await expect(app.text(/could not be loaded/)).toBeVisible();
    tiles.isDown = false;
    await app.tap('Zoom in');
    await expect(app.text(/could not be loaded/)).toBeHidden();
  });
});
