import { Dialog } from '../../../components/primitives/Dialog';
import { Field } from '../../../components/primitives/Field';
import { useMatchWrites } from '../../../hooks/matches/useMatches';
import { useFinishDialog } from '../../../hooks/ui/useDialog';
import { useForm } from '../../../hooks/ui/useForm';
import { readGuestName } from '../../../types/rules/matches';

interface Props {
  matchId: string;
  guestCount: number;
  guestNames: string[];
}

export function GuestNamesDialog({ matchId, guestCount, guestNames }: Props) {
  const { setGuests } = useMatchWrites();
  const finish = useFinishDialog();
  const fields = Array.from({ length: guestCount }, (_, index) => `guest${index + 1}`);
  const form = useForm<Record<string, string | null>, void>(
    Object.fromEntries(fields.map((field) => [field, readGuestName])),
    Object.fromEntries(fields.map((field, index) => [field, guestNames[index] ?? ''])),
    (names) =>
      finish(setGuests(matchId, { guestCount, guestNames: fields.flatMap((field) => names[field] ?? []) })),
  );
  return (
    <Dialog
      title="Your guests"
      message="Only the players in this match see these names. You can leave one empty."
      confirmLabel="Save names"
      closeLabel="Cancel"
      submission={form}
    >
      {fields.map((field, index) => (
        <Field
          key={field}
          label={`Guest ${index + 1}`}
          autoCapitalize="words"
          autoComplete="off"
          {...form.field(field)}
          onSubmitEditing={form.submit}
        />
      ))}
    </Dialog>
  );
}
