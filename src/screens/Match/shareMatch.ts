import { shareLink } from '../../hooks/shareLink';
import type { Match } from '../../types/api/matches';
import { formatKickOff } from '../../types/phrases';

export const shareMatch = (match: Match) =>
  match.shareUrl &&
  shareLink(`Football at ${match.centreName}, ${formatKickOff(match)}. Join here:`, match.shareUrl);
