import { COMPLAINT_WORDS, showComplaintSent } from '../../components/people/ComplaintDialog';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { Field } from '../../components/primitives/Field';
import { Picker, type Option } from '../../components/primitives/Picker';
import { useMe } from '../../hooks/account/useMe';
import { useComplain } from '../../hooks/people/useModeration';
import { useFinishDialog, useScreenDialog } from '../../hooks/ui/useDialog';
import { readChoice, useForm } from '../../hooks/ui/useForm';
import type { MatchPlayer } from '../../types/api/matches';
import { DELETED_PLAYER } from '../../types/rules/limits';
import { readReason } from '../../types/rules/readers';

function RosterComplaintDialog({ players }: { players: Option[] }) {
  const complain = useComplain();
  const finish = useFinishDialog();
  const { hint, ...words } = COMPLAINT_WORDS;
  const ids = players.map(({ value }) => value);
  const form = useForm(
    { userId: readChoice(ids, 'Choose a player.'), reason: readReason },
    { userId: '', reason: '' },
    ({ userId, reason }) => finish(complain(userId, reason).then(showComplaintSent)),
  );
  return (
    <Dialog title="Report a player" {...words} submission={form}>
      <Picker label="Player" options={players} {...form.field('userId')} />
      <Field label="Reason" hint={hint} {...form.field('reason')} onSubmitEditing={form.submit} />
    </Dialog>
  );
}

/** A block hides the profile and its Report. This one is there for everybody, so it gives no block away. */
export function ComplainFromRoster({ players }: { players: MatchPlayer[] }) {
  const me = useMe();
  const openDialog = useScreenDialog();
  const others = players
    .filter(({ userId, displayName }) => userId !== me.id && displayName !== DELETED_PLAYER)
    .map(({ userId, displayName }) => ({ value: userId, label: displayName }));
  if (others.length === 0) return null;
  return (
    <Button
      preset="muted"
      isCompact
      writes
      icon="report"
      label="Report a player"
      onPress={() => openDialog(<RosterComplaintDialog players={others} />)}
    />
  );
}
