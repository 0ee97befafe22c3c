import { useState } from 'react';
import { Dialog } from '../../../components/primitives/Dialog';
import { Toggle } from '../../../components/primitives/Toggle';
import { useFinishDialog } from '../../../hooks/useDialog';
import { asTick, readTick, useForm } from '../../../hooks/useForm';
import { useDeskWrites } from '../../../hooks/useReservations';
import { shownOf, useShownReservation } from '../../../hooks/useShown';
import type { Reservation } from '../../../types/api/desk';
import { readNote } from '../../../types/desk-rules';
import { formatKickOff } from '../../../types/phrases';
import { priceReader } from '../../../types/readers';
import { priceAsTyped } from '../../ManageCentre/wording';
import { dotted } from '../wording';
import { useCustomerChoice } from './CustomerFields';
import { EditedCustomer } from './EditedCustomer';
import { CUSTOMER_READERS, detailsAsTyped, NoteField } from './fields';
import { KeptWeeks } from './KeptWeeks';
import { PriceField } from './money/PriceField';

/** A player's own booking keeps their name, and takes only a price and a note. */
export function EditDialog({ reservation: opened }: { reservation: Reservation }) {
  const [reservation, askAgain] = useShownReservation(opened);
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
      const isCorrected = customer.isErasable && Object.keys(details).length > 0;
      const whose = (isForAnother || isCorrected) && {
        customer: { name, phone, email },
        ...(isForAnother ? choice.said : { customerId: customer.id }),
      };
      // What is paid is shown live.
      const shown = { ...shownOf(reservation), paidCents: undefined };
      return finish(askAgain(change(id, { ...whose, priceCents, note, following, shown })));
    },
  );
  const following = asTick(form.field('following'));
  const passesCustomer =
    isForAnother || form.hasEdited('name', 'phone', 'email') || !form.hasEdited('priceCents', 'note');
  return (
    <Dialog
      title="Edit this booking"
      message={dotted(reservation.pitchName, formatKickOff(reservation))}
      confirmLabel="Save"
      closeLabel="Close"
      hasUnsavedText={form.isDirty}
      submission={form}
    >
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
