import { useState } from 'react';
import { LEVEL_OPTIONS } from '../../components/match/levelOptions';
import { PublicMatchToggle } from '../../components/match/PublicMatchToggle';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Labelled } from '../../components/primitives/Field';
import { Segments } from '../../components/primitives/Segments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMatchWrites } from '../../hooks/useMatches';
import { useMe } from '../../hooks/useMe';

export function CreateMatchDialog({ bookingId, onClose }: { bookingId: string; onClose(): void }) {
  const navigation = useAppNavigation();
  const { createMatch } = useMatchWrites();
  const [level, setLevel] = useState(useMe().level ?? 'intermediate');
  const [isPublic, setPublic] = useState(false);

  async function create() {
    const match = await createMatch(bookingId, { isPublic, level });
    navigation.popTo('Match', { matchId: match.id });
  }

  return (
    <ConfirmDialog
      title="Create a match"
      message="You get a link for your friends to join with."
      confirmLabel="Create"
      closeLabel="Not now"
      onConfirm={create}
      onClose={onClose}
    >
      <Labelled label="Level">
        <Segments label="Level" options={LEVEL_OPTIONS} value={level} onValueChange={setLevel} />
      </Labelled>
      <PublicMatchToggle isOn={isPublic} onValueChange={setPublic} />
    </ConfirmDialog>
  );
}
