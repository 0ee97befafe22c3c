import { useState } from 'react';
import { LevelChoice, useNewMatchLevel } from '../../components/match/LevelChoice';
import { PublicMatchToggle } from '../../components/match/PublicMatchToggle';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { useMatchWrites } from '../../hooks/matches/useMatches';

export function CreateMatchDialog({
  bookingId,
  onDone,
}: {
  bookingId: string;
  onDone(matchId: string): void;
}) {
  const { createMatch } = useMatchWrites();
  const [level, setLevel] = useNewMatchLevel();
  const [isPublic, setPublic] = useState(false);

  return (
    <ConfirmDialog
      title="Create a match"
      message="You get a link for your friends to join with."
      confirmLabel="Create"
      closeLabel="Not now"
      onConfirm={() => createMatch(bookingId, { isPublic, level })}
      onDone={({ id }) => onDone(id)}
    >
      <LevelChoice value={level} onValueChange={setLevel} />
      <PublicMatchToggle isOn={isPublic} onValueChange={setPublic} />
    </ConfirmDialog>
  );
}
