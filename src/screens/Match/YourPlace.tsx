import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Card, Divider, Row, Stack } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { showToast } from '../../contexts/display/toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMatchWrites } from '../../hooks/useMatches';
import { useMe } from '../../hooks/useMe';
import { useSavedValue } from '../../hooks/useSavedValue';
import type { Match } from '../../types/api/matches';
import { plural } from '../../types/phrases';
import { GuestStepper } from './GuestStepper';

function MatchLink({ match }: { match: Match }) {
  const { replaceLink } = useMatchWrites();
  return (
    <Row gap="xs">
      <Stack grows>
        <Text preset="strong">Match link</Text>
        <Hint selectable>{match.shareUrl}</Hint>
      </Stack>
      {match.viewer === 'organiser' && (
        <DialogButton
          preset="quiet"
          isCompact
          label="Replace"
          fullLabel="Replace link"
          dialog={
            <ConfirmDialog
              title="Replace the link?"
              message="The old link stops working. Everyone who has joined stays in."
              confirmLabel="Yes, replace link"
              closeLabel="Keep link"
              onConfirm={() => replaceLink(match.id)}
              onDone={() => showToast('The match has a new link.')}
            />
          }
        />
      )}
    </Row>
  );
}

export function YourPlace({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const { setGuests, leave } = useMatchWrites();
  const guestCount = match.players.find(({ userId }) => userId === me.id)?.guestCount ?? 0;
  const room = guestCount + match.freePlaces;
  const guests = useSavedValue(guestCount, (count) => setGuests(match.id, count), [room]);

  return (
    <>
      <Card>
        <GuestStepper count={guests.value} room={room} onValueChange={guests.change} />
        <FailureNotice failure={guests.failure} />
        <Divider />
        <MatchLink match={match} />
      </Card>
      {match.viewer === 'player' && (
        <DialogButton
          preset="quietDanger"
          label="Leave match"
          dialog={
            <ConfirmDialog
              title="Leave this match?"
              message={`This frees ${plural(1 + guests.value, 'place')}, and the organiser is told.${match.searchPublished ? '' : ' You need the link to join again.'}`}
              confirmLabel="Yes, leave"
              closeLabel="Stay in"
              isDestructive
              onConfirm={() => leave(match).then(() => showToast('You left the match.'))}
              onDone={navigation.goBack}
            />
          }
        />
      )}
    </>
  );
}
