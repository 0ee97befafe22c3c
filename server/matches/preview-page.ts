// The page of a match's link: tags for chat apps, and a card that paints before the app has loaded.
import escape from 'escape-html';
import type { MatchPreview, PaintedLink } from '../../src/types/api/preview';
import { lineUp, LOGO, PITCH } from '../../src/types/drawings/shapes';
import { previewWording } from '../../src/types/wording/matches';
import { LINK_PICTURE } from '../http/web';

const APP_NAME = 'Indoor Football';

const logo = `<svg aria-hidden="true" width="36" height="36" viewBox="${LOGO.viewBox}">
<path d="${LOGO.lines}" fill="none" stroke="#fff" stroke-width="30"/><path d="${LOGO.ball}" fill="#fff"/></svg>`;

function pitch(preview: MatchPreview) {
  const places = lineUp(preview).map(({ x, y, isTaken }) => {
    const look = isTaken ? 'fill="#fff"' : `stroke-dasharray="${PITCH.dashes}"`;
    return `<circle cx="${x}" cy="${y}" r="${PITCH.placeRadius}" ${look}/>`;
  });
  return `<svg aria-hidden="true" viewBox="0 0 ${PITCH.length} ${PITCH.width}" fill="none" stroke="#fff" stroke-width="2">
<path d="${PITCH.lines}" opacity=".25"/>${places.join('')}</svg>`;
}

function tags(preview: MatchPreview, publicUrl: string, shareCode: string) {
  const { when, places, price, address } = previewWording(preview);
  const title = `${when} at ${preview.centreName}`;
  const graph = {
    type: 'website',
    site_name: APP_NAME,
    title,
    description: [places, price, address].filter(Boolean).join(' · '),
    url: `${publicUrl}/m/${shareCode}`,
    image: publicUrl + LINK_PICTURE,
  };
  return [
    `<title>${escape(title)}</title>`,
    ...Object.entries(graph).map(([name, text]) => `<meta property="og:${name}" content="${escape(text)}">`),
  ].join('\n');
}

/** The app takes the preview from `data-link`, so the card stays when Sign-in replaces it. */
function card(preview: MatchPreview, shareCode: string) {
  const { when, where, address, places, price = '' } = previewWording(preview);
  return `<main id="link" data-link="${escape(JSON.stringify({ shareCode, preview } satisfies PaintedLink))}">
<h1>${logo}${APP_NAME}</h1>
<article>${pitch(preview)}
<h2>${escape(when)}</h2><p><b>${escape(where)}</b></p><p><small>${escape(address)}</small></p>
<p class="terms"><b>${escape(places)}</b> <small>${escape(price)}</small></p></article>
<footer>Opening the match…</footer></main>`;
}

// Replaced by functions, since a centre's name may hold a `$`.
export const withPreview = (page: string, preview: MatchPreview, publicUrl: string, shareCode: string) =>
  page
    .replace(/<title>.*<\/title>/, () => tags(preview, publicUrl, shareCode))
    .replace('<body>', (body) => body + card(preview, shareCode));
