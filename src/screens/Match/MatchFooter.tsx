import { Button } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { Notice } from '../../components/primitives/Notice';
import { Footer } from '../../components/primitives/Screen';
import { hasPlace, isAhead, isMember } from '../../hooks/matches/useMatches';
import { useOpenTab } from '../../hooks/ui/useAppNavigation';
import { useDialog } from '../../hooks/ui/useDialog';
import type { Match } from '../../types/api/matches';
import { JoinBar } from './JoinBar';
import { mainActionOf } from './mainAction';
import { shareMatch } from './shareMatch';
import { MoreSheet } from './sheetsOnDemand';

function cancellation({ cancelledBy, cancelReason, viewer, organiserId, bookerId }: Match) {
  if (cancelledBy === 'centre') return `The centre cancelled it${cancelReason ? `: ${cancelReason}` : '.'}`;
  // After a hand-over it may have been the booker, by cancelling the pitch.
  const hasOtherBooker = (viewer === 'organiser' || viewer === 'player') && bookerId !== organiserId;
  if (cancelledBy !== 'organiser' || hasOtherBooker) return '';
  return viewer === 'organiser' ? 'You called it off.' : 'The organiser called it off.';
}

/** What went wrong for this user, if anything. That a match was played is nothing to warn of. */
function warningOf(match: Match) {
  if (match.status === 'cancelled') return `This match was cancelled. ${cancellation(match)}`.trim();
  if (match.viewer === 'removed') return 'The organiser removed you from this match.';
  return isAhead(match) && !isMember(match) ? 'This match is not open to join.' : undefined;
}

export function FindMatchesButton() {
  const openTab = useOpenTab();
  return <Button label="Find matches" onPress={() => openTab('Find')} />;
}

function MoreButton({ match }: { match: Match }) {
  const openDialog = useDialog();
  return (
    <Button
      preset="secondary"
      label="More"
      onPress={() => openDialog(<MoreSheet match={match} openDialog={openDialog} />)}
    />
  );
}

interface Props {
  match: Match;
  shareCode?: string;
  onNextWeek(): void;
}

export function MatchFooter({ match, shareCode, onNextWeek }: Props) {
  const action = mainActionOf(match);
  if (action === 'join')
    return (
      <Footer>
        <JoinBar match={match} shareCode={shareCode} />
      </Footer>
    );
  const warning = warningOf(match);
  const hasMore = match.isOwnBooking || hasPlace(match);
  return (
    <Footer>
      {warning && <Notice tone="warning" message={warning} />}
      <Row gap="s">
        <Stack grows>
          {action === 'share' && <Button icon="share" label="Share link" onPress={() => shareMatch(match)} />}
          {action === 'again' && <Button icon="repeat" label="Same again" writes onPress={onNextWeek} />}
          {action === 'next' && <Button label="Open next match" onPress={onNextWeek} />}
          {action === 'find' && <FindMatchesButton />}
        </Stack>
        {/* A new key closes whatever question no longer applies. */}
        {hasMore && <MoreButton key={`${match.viewer} ${isAhead(match)}`} match={match} />}
      </Row>
    </Footer>
  );
}
