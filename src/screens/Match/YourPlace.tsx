import { useState } from 'react';
import { Button } from '../../components/primitives/Button';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Card, Divider, Stack } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { showToast } from '../../contexts/display/toast';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMatchWrites } from '../../hooks/useMatches';
import { useMe } from '../../hooks/useMe';
import type { Match } from '../../types/api/matches';
import { plural } from '../../types/phrases';
import { GuestStepper } from './GuestStepper';

export function YourPlace({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const { setGuests, leave } = useMatchWrites();
  const { run, running, failure } = useAction<'more' | 'fewer'>();
  const [isLeaving, setLeaving] = useState(false);
  const guestCount = match.players.find(({ userId }) => userId === me.id)?.guestCount ?? 0;

  async function leaveMatch() {
    await leave(match);
    showToast('You left the match.');
    navigation.goBack();
  }

  return (
    <>
      <Card>
        <GuestStepper
          count={guestCount}
          saving={running && guestCount + (running === 'more' ? 1 : -1)}
          onValueChange={(count) =>
            run(() => setGuests(match.id, count), count > guestCount ? 'more' : 'fewer')
          }
        />
        <FailureNotice failure={failure} />
        <Divider />
        <Stack>
          <Text preset="strong">Match link</Text>
          <Hint selectable>{match.shareUrl}</Hint>
        </Stack>
      </Card>
      {match.viewer === 'player' && (
        <Button preset="quietDanger" label="Leave match" writes onPress={() => setLeaving(true)} />
      )}
      {isLeaving && (
        <ConfirmDialog
          title="Leave this match?"
          message={`This frees ${plural(1 + guestCount, 'place')}, and the organiser is told.${match.searchPublished ? '' : ' You need the link to join again.'}`}
          confirmLabel="Yes, leave"
          closeLabel="Stay in"
          isDestructive
          onConfirm={leaveMatch}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}
