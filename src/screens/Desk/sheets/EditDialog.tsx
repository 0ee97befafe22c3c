import { useEffect, useEffectEvent, useState } from 'react';
import { Dialog } from '../../../components/primitives/Dialog';
import { Notice } from '../../../components/primitives/Notice';
import { Toggle } from '../../../components/primitives/Toggle';
import { shownOf, useShownReservation } from '../../../hooks/api/useShown';
import { useDeskWrites, useReservation } from '../../../hooks/desk/useReservations';
import { useFinishDialog } from '../../../hooks/ui/useDialog';
import { asTick, readTick, useForm } from '../../../hooks/ui/useForm';
import type { Reservation } from '../../../types/api/desk';
import { CUSTOMER_DETAILS, readNote } from '../../../types/rules/desk';
import { priceReader } from '../../../types/rules/readers';
import { formatKickOff } from '../../../types/wording/phrases';
import { priceAsTyped } from '../../ManageCentre/wording';
import { dotted } from '../wording';
import { useCustomerChoice } from './CustomerFields';
import { EditedCustomer } from './EditedCustomer';
import { CUSTOMER_READERS, detailsAsTyped, NoteField } from './fields';
import { KeptWeeks } from './KeptWeeks';
import { PriceField } from './money/PriceField';
import { PaidGoesAlong } from './PaidGoesAlong';

const isErased = ({ isDesk, customer }: Reservation) => isDesk && !customer.isErasable;

/** As it was opened, except that what a colleague erases leaves the screen at once. */
function useEdited(opened: Reservation) {
  const [shown, askAgain] = useShownReservation(opened);
  const live = useReservation(opened);
  const isErasedSince = isErased(live) && live.customer.id === shown.customer.id;
  return [isErasedSince ? { ...shown, customer: live.customer, note: live.note } : shown, askAgain] as const;
}

function describeNewCustomer(opened: Reservation, now: Reservation) {
  if (isErased(now) && !isErased(opened)) return 'Its customer has been erased, with their details and note.';
  if (now.customer.id === opened.customer.id) return undefined;
  return `Its customer has changed to ${now.customer.name}. Check the details before you save.`;
}

/** A player's own booking keeps their name, and takes only a price and a note. */
export function EditDialog({ reservation: opened }: { reservation: Reservation }) {
  const [reservation, askAgain] = useEdited(opened);
  const { id, centreId, customer, currency, isDesk, series } = reservation;
  const { change } = useDeskWrites();
  const finish = useFinishDialog();
  const [isForAnother, setForAnother] = useState(false);
  const choice = useCustomerChoice();
  const form = useForm(
    { ...CUSTOMER_READERS, priceCents: priceReader(currency), note: readNote, following: readTick },
    {
      ...detailsAsTyped(isForAnother ? undefined : customer),
      priceCents: priceAsTyped(reservation.priceCents, currency),
      note: reservation.note ?? '',
      following: 'false',
    },
    ({ name, phone, email }, { priceCents, note, following, ...details }) => {
      const corrected = CUSTOMER_DETAILS.filter((detail) => detail in details);
      const isCorrected = customer.isErasable && corrected.length > 0;
      const whose = (isForAnother || isCorrected) && {
        customer: { name, phone, email },
        ...(isForAnother ? choice.said : { customerId: customer.id, corrected }),
      };
      // What is paid is shown live. A cancelled booking is refused each time.
      const shown = { ...shownOf(reservation), status: opened.status, paidCents: undefined };
      return finish(askAgain(change(id, { ...whose, priceCents, note, following, shown })));
    },
  );
  // What was typed about one customer must not land on the next, nor outlast an erase.
  const dropTyped = useEffectEvent(() => {
    if (!isForAnother)
      for (const detail of CUSTOMER_DETAILS)
        form.field(detail).onValueChange(detailsAsTyped(customer)[detail]);
    if (isErased(reservation)) form.field('note').onValueChange(reservation.note ?? '');
  });
  useEffect(() => dropTyped(), [customer.id, customer.isErasable]);

  const newCustomer = describeNewCustomer(opened, reservation);
  const following = asTick(form.field('following'));
  const passesCustomer =
    isForAnother || form.hasEdited(...CUSTOMER_DETAILS) || !form.hasEdited('priceCents', 'note');
  return (
    <Dialog
      title="Edit this booking"
      message={dotted(reservation.pitchName, formatKickOff(reservation))}
      confirmLabel="Save"
      closeLabel="Close"
      hasUnsavedText={form.isDirty}
      isDisabled={reservation.status !== 'confirmed'}
      submission={form}
    >
      {newCustomer && !form.failure && <Notice tone="warning" message={newCustomer} />}
      {isDesk && (
        <EditedCustomer
          centreId={centreId}
          customer={customer}
          form={form}
          choice={choice}
          isForAnother={isForAnother}
          onForAnotherChange={setForAnother}
        />
      )}
      {(isForAnother || (following.isOn && passesCustomer)) && (
        <PaidGoesAlong
          reservation={reservation}
          toId={isForAnother ? choice.said.customerId : customer.id}
          isWithRest={following.isOn}
        />
      )}
      <PriceField
        reservation={reservation}
        following={following.isOn ? 'edit' : undefined}
        {...form.field('priceCents')}
      />
      <NoteField {...form.field('note')} />
      {series && (
        <Toggle
          label="This and following"
          hint={
            passesCustomer
              ? `The rest of the series follows this one, and is booked for ${form.field('name').value.trim() || customer.name}.`
              : 'The rest of the series takes this change, and keeps its customer.'
          }
          {...following}
        />
      )}
      {following.isOn && <KeptWeeks reservation={reservation} of="keptInEdit" />}
    </Dialog>
  );
}
