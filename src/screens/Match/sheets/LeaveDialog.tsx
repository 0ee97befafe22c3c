import { sentences } from '../../../components/format';
import { describeOwnReturn } from '../../../components/match/shares';
import { ConfirmDialog } from '../../../components/primitives/Dialog';
import { showToast } from '../../../contexts/display/toast';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMatchWrites, useOwnPlace } from '../../../hooks/useMatches';
import type { Match } from '../../../types/api/matches';
import { plural } from '../../../types/phrases';

export function LeaveDialog({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const { leave } = useMatchWrites();
  const own = useOwnPlace(match);
  const guestCount = own?.guestCount ?? 0;
  const consequences = [
    `This frees ${plural(1 + guestCount, 'place')}, and the organiser is told.`,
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
      onConfirm={() => leave(match).then(() => showToast('You left the match.'))}
      onDone={navigation.goBack}
    />
  );
}
