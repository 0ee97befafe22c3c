import { shareLink } from '../../hooks/device/shareLink';
import type { Match } from '../../types/api/matches';
import { formatKickOff } from '../../types/wording/phrases';

export const shareMatch = (match: Match) =>
  match.shareUrl &&
  shareLink(`Football at ${match.centreName}, ${formatKickOff(match)}. Join here:`, match.shareUrl);
