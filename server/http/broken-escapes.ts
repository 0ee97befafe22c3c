import type { IncomingMessage } from 'node:http';

function decodes(escapes: string) {
  try {
    return Boolean(decodeURIComponent(escapes));
  } catch {
    return false;
  }
}

/**
 * The router refuses an address that does not decode, such as a share link to which a chat app stuck a `%`.
 * A page's address ends where it breaks. A program that calls the API is still told of its mistake.
 */
export function endAtBrokenEscape({ url = '/' }: IncomingMessage) {
  if (!url.includes('%') || url.startsWith('/api/')) return url;
  const broken = [...url.matchAll(/(%[\da-f]{2})+|%/gi)].find(([escapes]) => !decodes(escapes));
  return url.slice(0, broken?.index);
}
