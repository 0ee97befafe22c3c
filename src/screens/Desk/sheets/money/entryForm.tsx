// The form that a payment and a refund share.
import { useEffect, useState } from 'react';
import { Field, Labelled } from '../../../../components/primitives/Field';
import { Picker } from '../../../../components/primitives/Picker';
import { Segments } from '../../../../components/primitives/Segments';
import { readChoice, useForm } from '../../../../hooks/ui/useForm';
import type { NewEntry, Payer } from '../../../../types/api/till';
import { amountReader } from '../../../../types/rules/readers';
import { METHOD_NAMES, PAYMENT_METHODS, type PaymentMethod } from '../../../../types/rules/till';
import { priceAsTyped } from '../../../ManageCentre/wording';
import { valueOf } from '../fields';

const NOBODY = { value: 'nobody', label: 'Nobody by name' };
const METHODS = PAYMENT_METHODS.map((value) => ({ value, label: METHOD_NAMES[value] }));

interface EntryRules {
  currency: string;
  payers: Payer[];
  /** Who is named until someone else is chosen. */
  proposedPayer?: Payer;
  /** What the fields hold until they are edited. */
  propose(payer: Payer | undefined): { amountCents: number; method: PaymentMethod | undefined };
  save(entry: NewEntry): Promise<unknown>;
}

export function useEntryForm({ currency, payers, proposedPayer, propose, save }: EntryRules) {
  const [payerId, choosePayer] = useState<string>();
  const payer = payerId ? payers.find(({ userId }) => userId === payerId) : proposedPayer;
  const proposal = propose(payer);
  const proposedAmount = proposal.amountCents > 0 ? priceAsTyped(proposal.amountCents, currency) : '';
  const readAmount = amountReader(currency);
  const form = useForm(
    { amountCents: readAmount, method: readChoice(PAYMENT_METHODS, 'Choose a method.') },
    { amountCents: proposedAmount, method: proposal.method ?? '' },
    async (entry) => {
      await save({ ...entry, payerId: payer?.userId });
      choosePayer(undefined);
    },
    ['amountCents'],
  );
  const { saved, reset } = form;
  useEffect(() => {
    if (saved) reset();
  }, [saved, reset]);
  const typed = form.field('amountCents').value;
  return {
    ...form,
    currency,
    payers,
    payer,
    choosePayer,
    amountCents: valueOf(readAmount, typed),
    hasTypedAmount: typed !== proposedAmount,
  };
}

interface Props {
  form: ReturnType<typeof useEntryForm>;
  payerLabel: string;
  describePayer(payer: Payer): string;
  hint?: string;
}

export function EntryFields({ form, payerLabel, describePayer, hint }: Props) {
  const method = form.field('method');
  const payers = form.payers.map((payer) => ({
    value: payer.userId,
    label: payer.name,
    detail: describePayer(payer),
  }));
  return (
    <>
      {payers.length > 0 && (
        <Picker
          label={payerLabel}
          options={[NOBODY, ...payers]}
          value={form.payer?.userId ?? NOBODY.value}
          onValueChange={form.choosePayer}
        />
      )}
      <Field
        label={`Amount, in ${form.currency}`}
        hint={hint}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        {...form.field('amountCents')}
        // After a part, the field proposes the rest, which a second Enter must not take.
        onSubmitEditing={form.hasTypedAmount ? form.submit : undefined}
      />
      <Labelled label="Method" problem={method.problem}>
        <Segments label="Method" options={METHODS} {...method} />
      </Labelled>
    </>
  );
}
