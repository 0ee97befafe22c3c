import { sentences } from '../../../components/format';
import { describeOwnReturn } from '../../../components/match/shares';
import { ConfirmDialog } from '../../../components/primitives/Dialog';
import { showToast } from '../../../contexts/display/toast';
import { useShownMatch } from '../../../hooks/api/useShown';
import { isAhead, useMatchWrites, useOwnPlace } from '../../../hooks/matches/useMatches';
import { useAppNavigation } from '../../../hooks/ui/useAppNavigation';
import type { Match } from '../../../types/api/matches';
import { describeFreed } from '../capacity';

export function LeaveDialog({ match: opened }: { match: Match }) {
  const [match, askAgain] = useShownMatch(opened);
  const navigation = useAppNavigation();
  const { leave } = useMatchWrites();
  const own = useOwnPlace(match);
  const guestCount = own?.guestCount ?? 0;
  const consequences = [
    describeFreed(match, 1 + guestCount),
    'The organiser is told.',
    describeOwnReturn(match, own),
    match.waitingCount > 0 && 'Others are waiting, so you may not get back in.',
    match.isOwnBooking
      ? 'The booking of the pitch stays yours.'
      : !match.searchPublished && 'You need the link to join again.',
  ];
  return (
    <ConfirmDialog
      title="Leave this match?"
      message={sentences(...consequences)}
      confirmLabel="Yes, leave"
      closeLabel="Stay in"
      isDestructive
      isDisabled={!isAhead(match)}
      onConfirm={() => askAgain(leave(match, own)).then(() => showToast('You left the match.'))}
      onDone={navigation.goBack}
    />
  );
}
