import { Share } from 'react-native';
import { showToast } from '../../contexts/display/toast';
import { copyText } from './device';

export function copyLink(url: string) {
  return copyText(url).then(
    () => showToast('Link copied'),
    () => showToast(`Could not copy. The link is ${url}`),
  );
}

/** Copies the link where there is no share sheet, as in many browsers. */
export async function shareLink(invitation: string, url: string) {
  try {
    await Share.share({ message: `${invitation} ${url}` });
  } catch (error) {
    const wasDismissed = error instanceof Error && error.name === 'AbortError';
    if (!wasDismissed) await copyLink(url);
  }
}
