import { fireEvent } from '@testing-library/react-native/pure';
import { addCentre } from '../server/test/support/client';
import { admin, launchAs, newUser } from './support/app';
import { serveConfig } from './support/config';
import { device } from './support/device';

// The native map, as views that keep their props.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

const isAndroid = jest.requireActual('react-native').Platform.OS === 'android';
const mapTiles = {
  light: 'https://tiles.example.com/day/{z}/{x}/{y}',
  dark: 'https://tiles.example.com/night/{z}/{x}/{y}',
  attribution: '© Example Tiles',
};

afterEach(() => delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);

/** Opens the map on two centres at one spot, and a third across town. */
async function openMap() {
  const spots = [
    { lat: 48.86, lng: 2.35 },
    { lat: 48.86, lng: 2.35 },
    { lat: 48.9, lng: 2.39 },
  ];
  const centres = await Promise.all(spots.map((spot) => addCentre(admin, spot)));
  // Other tests add centres of their own.
  const withConfig = device.intercept;
  const items = await Promise.all(centres.map(({ id }) => admin.get(`/centres/${id}`)));
  device.intercept = (request, send) =>
    request.url.endsWith('/centres') ? Response.json({ items }) : withConfig(request, send);

  const app = await launchAs(await newUser());
  device.position = { latitude: 48.84, longitude: 2.33 };
  await app.tab('Centres');
  await app.tap('Continue with location');
  await app.see('Nearest first');
  await app.tap('Map', 'radio');
  const layout = { width: 390, height: 600 };
  fireEvent(await app.screen.findByTestId('map'), 'layout', { nativeEvent: { layout } });
  await app.screen.findByLabelText('You are here');
  const all = (type) => app.screen.UNSAFE_root.findAll((node) => node.type === type);
  return { app, centres, all };
}

async function expectBothToOpen({ app, centres: [first, second, third] }) {
  await app.screen.findByLabelText(third.name);
  fireEvent.press(app.screen.getByLabelText(/ and 1 more$/));
  await app.find('button', `Book ${first.name}`);
  await app.tap(`Book ${second.name}`);
  await app.find('heading', second.name);
}

test('with both keys, the phone’s map opens on the centres and the user, over the tiles alone', async () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = 'example-key';
  serveConfig({ mapTiles });
  const map = await openMap();
  await map.app.see('© Example Tiles');
  expect(map.all('UrlTile')[0].props).toMatchObject({
    urlTemplate: mapTiles.light,
    shouldReplaceMapContent: true,
  });
  const { mapType, initialRegion: region } = map.all('MapView')[0].props;
  expect(mapType).toBe(isAndroid ? 'none' : 'standard');
  expect(map.all('Marker')).toHaveLength(3);
  for (const { props } of map.all('Marker')) {
    expect(Math.abs(props.coordinate.latitude - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(props.coordinate.longitude - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
  expect(region.longitudeDelta).toBeLessThan(0.5);

  fireEvent(map.all('MapView')[0], 'regionChangeComplete', { longitudeDelta: 20 });
  await map.app.screen.findByText('3 centres');
  fireEvent(map.all('MapView')[0], 'regionChangeComplete', region);
  await expectBothToOpen(map);
});

test('without a Google key, Android draws the tiles itself and never makes Google’s map', async () => {
  serveConfig({ mapTiles });
  const map = await openMap();
  await map.app.see('© Example Tiles');
  expect(map.all('MapView')).toHaveLength(isAndroid ? 0 : 1);
  if (isAndroid) {
    // The tile that holds the middle of Paris.
    expect(map.all('Image').map(({ props }) => props.source.uri)).toContain(
      'https://tiles.example.com/day/12/2074/1409',
    );
    fireEvent(map.all('Image')[0], 'error');
    await map.app.see(/could not be loaded/);
  }
  await expectBothToOpen(map);
});

test('without tiles, the pins stand on a plain ground that fetches nothing', async () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = 'example-key';
  serveConfig({});
  const map = await openMap();
  expect([...map.all('MapView'), ...map.all('Image')]).toEqual([]);
  await expectBothToOpen(map);
});

test('each marker holds one native view, by which the map measures it', async () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = 'example-key';
  serveConfig({ mapTiles });
  const map = await openMap();
  for (const marker of map.all('Marker')) {
    const { props } = marker.find((node) => node.type === 'View');
    const { backgroundColor } = jest.requireActual('react-native').StyleSheet.flatten(props.style);
    // A view that only lays out is left out of the native tree.
    expect(props.collapsable === false || backgroundColor !== undefined).toBe(true);
  }
});

// Android's map overwrites the child at whose index another is inserted, which then stays on it for good.
test('no marker outlives a change to the set of markers', async () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = 'example-key';
  serveConfig({ mapTiles });
  const map = await openMap();
  const before = map.all('Marker');
  fireEvent(map.all('MapView')[0], 'regionChangeComplete', { longitudeDelta: 20 });
  await map.app.screen.findByText('3 centres');
  expect(map.all('Marker').map((marker) => before.includes(marker))).toEqual([false, false]);
});

test('with a screen reader on, the pins are buttons that it can read', async () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = 'example-key';
  serveConfig({ mapTiles });
  const map = await openMap();
  const { AccessibilityInfo } = jest.requireActual('react-native');
  for (const [event, listener] of AccessibilityInfo.addEventListener.mock.calls)
    if (event === 'screenReaderChanged') listener(true);
  await map.app.waitFor(() => expect(map.all('MapView').length).toBe(0), { timeout: 5000 });
  await map.app.find('button', map.centres[2].name);
  await expectBothToOpen(map);
});
