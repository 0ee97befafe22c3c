import { createServer } from 'node:http';
import sharp from 'sharp';
import { listen } from '../../server/test/support/ports';

const TILE_KEY = 'example-key';

const STYLES = { 'explore.day': ['#EDEAE2', '#FFFFFF'], 'explore.night': ['#1B2430', '#3A4656'] };

function drawTile([ground, street]) {
  const streets = `<path d="M0 150H512M0 400H512M120 0V512M380 0V512M0 0L512 512" stroke="${street}" stroke-width="12"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512"><rect width="512" height="512" fill="${ground}"/>${streets}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Stands in for HERE's tiles: it wants the key, a known style and a tile that exists. */
export async function startTileServer() {
  const state = { served: [], refused: [], isDown: false };
  const server = createServer(async ({ url }, response) => {
    const { pathname, searchParams } = new URL(url, 'http://tiles');
    const [, z, x, y] = /^\/v3\/base\/mc\/(\d+)\/(\d+)\/(\d+)\/png8$/.exec(pathname)?.map(Number) ?? [];
    const style = searchParams.get('style');
    const hasKey = searchParams.get('apiKey') === TILE_KEY;
    if (state.isDown) return response.writeHead(503).end();
    if (!hasKey || !STYLES[style] || !(x < 2 ** z && y < 2 ** z)) {
      state.refused.push(url);
      return response.writeHead(hasKey ? 400 : 401).end();
    }
    state.served.push({ style, z, x, y });
    response.writeHead(200, { 'content-type': 'image/png' }).end(await drawTile(STYLES[style]));
  });
  const origin = `http://127.0.0.1:${await listen(server)}`;
  return Object.assign(state, {
    settings: {
      HERE_API_KEY: TILE_KEY,
      MAP_TILE_URL: `${origin}/v3/base/mc/{z}/{x}/{y}/png8?style={style}&apiKey={apiKey}`,
    },
    close: () => server.close().closeAllConnections(),
  });
}
