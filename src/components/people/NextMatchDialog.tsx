import { useState } from 'react';
import { showToast } from '../../contexts/display/toast';
import { useInviteWrites, useUninvitable, wasDeclined } from '../../hooks/matches/useInvites';
import { useMyMatches } from '../../hooks/matches/useMatches';
import type { Invite } from '../../types/api/invites';
import type { Player } from '../../types/api/users';
import { placesHeadline } from '../../types/wording/matches';
import { formatKickOff } from '../../types/wording/phrases';
import { ConfirmDialog, Sheet } from '../primitives/Dialog';
import { Stack } from '../primitives/layout';
import { Pending } from '../primitives/states';
import { Text } from '../primitives/Text';
import { Toggle } from '../primitives/Toggle';

export function NextMatchDialog({ friend }: { friend: Player }) {
  const query = useMyMatches();
  const { query: uninvitable, isUninvitable } = useUninvitable();
  const { invite } = useInviteWrites();
  const name = friend.displayName;
  const title = `Invite ${name}`;
  const upcoming = uninvitable.data && query.data?.filter(({ hasStarted }) => !hasStarted);
  const without = upcoming?.filter(({ players }) => !players.some(({ userId }) => userId === friend.id));
  const choices = without?.filter((match) => !isUninvitable(match, friend));
  // Once chosen it stays so: another match never takes the place of one that has gone.
  const [chosenId, setChosenId] = useState<string>();
  if (!chosenId && choices?.[0]) setChosenId(choices[0].id);

  function whyNone() {
    if (without?.length) return `${name} cannot be invited to the matches that you have coming up.`;
    return upcoming?.length
      ? `${name} is already in every match that you have coming up.`
      : 'You have no match coming up. Book a pitch or join a match, then invite your friends.';
  }

  if (!chosenId)
    return (
      <Sheet title={title} closeLabel="Close">
        {upcoming ? (
          <Text color="muted">{whyNone()}</Text>
        ) : (
          <Pending query={query.data ? uninvitable : query} />
        )}
      </Sheet>
    );

  const tellOutcome = (sent: Invite) =>
    showToast(wasDeclined(sent) ? `${name} has already declined that match.` : `You invited ${name}.`);
  return (
    <ConfirmDialog
      title={title}
      message="An invite holds no place until it is accepted."
      confirmLabel="Send invite"
      closeLabel="Not now"
      onConfirm={() => invite(chosenId, friend)}
      onDone={tellOutcome}
    >
      <Stack role="radiogroup" aria-label="Match" gap="s">
        {choices?.map((match) => (
          <Toggle
            key={match.id}
            role="radio"
            label={`${formatKickOff(match)} · ${match.centreName}`}
            hint={`${match.pitchName} · ${placesHeadline(match)}`}
            isOn={match.id === chosenId}
            onValueChange={() => setChosenId(match.id)}
          />
        ))}
      </Stack>
    </ConfirmDialog>
  );
}
