import { useState } from 'react';
import { Chips } from '../../components/primitives/Chips';
import { Dialog } from '../../components/primitives/Dialog';
import { Labelled } from '../../components/primitives/Field';
import { useCustomerRecord, useCustomerWrites } from '../../hooks/desk/useCustomer';
import { useFinishDialog } from '../../hooks/ui/useDialog';
import { useForm } from '../../hooks/ui/useForm';
import type { Customer } from '../../types/api/desk';
import { ContactFields, CUSTOMER_READERS, detailsAsTyped, NameField } from '../Desk/sheets/fields';

export function DetailsDialog({ centreId, customer }: { centreId: string; customer: Customer }) {
  const { correct } = useCustomerWrites();
  const { data: record } = useCustomerRecord(centreId, customer);
  const finish = useFinishDialog();
  const [forget, setForget] = useState<string[]>([]);
  const form = useForm(CUSTOMER_READERS, detailsAsTyped(record ?? customer), (details) =>
    finish(correct(customer.id, { ...details, forget })),
  );
  const others = record ? [...record.otherNames, ...record.otherPhones] : [];
  return (
    <Dialog
      title="Edit details"
      message="A change holds for all their bookings at this centre."
      confirmLabel="Save"
      closeLabel="Close"
      hasUnsavedText={form.isDirty}
      submission={form}
    >
      <NameField {...form.field('name')} onSubmitEditing={form.submit} />
      <ContactFields phone={form.field('phone')} email={form.field('email')} />
      {others.length > 0 && (
        <Labelled label="Also keep">
          <Chips
            label="Also keep"
            options={others.map((value) => ({ value, label: value }))}
            values={others.filter((one) => !forget.includes(one))}
            onValuesChange={(kept) => setForget(others.filter((one) => !kept.includes(one)))}
          />
        </Labelled>
      )}
    </Dialog>
  );
}
