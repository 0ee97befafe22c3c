import { downloadFailed, type Download } from '../../types/app/download';

// The browser may ask where to save the file before it reads it.
const KEPT_MS = 60_000;

/** What a browser has saved is the user's own. */
export const wipeDownloads = () => undefined;

export async function saveCsv({ url, headers, name }: Download) {
  const file = await fetch(url, { headers })
    .then((response) => (response.ok ? response.blob() : downloadFailed()))
    .catch(downloadFailed);
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
