import type { ComponentProps } from 'react';
import { Labelled } from '../../../components/primitives/Field';
import { Notice } from '../../../components/primitives/Notice';
import { Segments } from '../../../components/primitives/Segments';
import { Hint } from '../../../components/primitives/Text';
import type { Customer } from '../../../types/api/desk';
import { CUSTOMER_DETAILS } from '../../../types/rules/desk';
import { CustomerFields } from './CustomerFields';
import { ContactFields, detailsAsTyped, NameField } from './fields';

interface Props extends ComponentProps<typeof CustomerFields> {
  customer: Customer;
  isForAnother: boolean;
  onForAnotherChange(isForAnother: boolean): void;
}

const WHOSE = [
  { value: 'same', label: 'Same customer' },
  { value: 'another', label: 'Someone else' },
];

/** Edit either corrects a desk booking's customer, on all their bookings, or gives the booking to someone else. */
export function EditedCustomer({ customer, isForAnother, onForAnotherChange, ...fields }: Props) {
  const { field, submit } = fields.form;
  const isRenamed = field('name').value.trim() !== customer.name;

  /** What staff typed stays. What is known of one person must not become the other's. */
  function choose(whose: string) {
    if ((whose === 'another') === isForAnother) return;
    const [from, to] = isForAnother ? [fields.choice.picked?.customer, customer] : [customer, undefined];
    for (const name of CUSTOMER_DETAILS)
      if (field(name).value === detailsAsTyped(from)[name] || field(name).value === '')
        field(name).onValueChange(detailsAsTyped(to)[name]);
    fields.choice.onPick(undefined);
    onForAnotherChange(!isForAnother);
  }

  return (
    <>
      <Labelled label="Booked for">
        <Segments
          label="Booked for"
          options={WHOSE}
          value={isForAnother ? 'another' : 'same'}
          onValueChange={choose}
        />
      </Labelled>
      {isForAnother && <CustomerFields {...fields} />}
      {!isForAnother && customer.isErasable && (
        <>
          <NameField {...field('name')} onSubmitEditing={submit} />
          <ContactFields phone={field('phone')} email={field('email')} />
          {isRenamed ? (
            <Notice
              tone="warning"
              message={`This renames ${customer.name} on all their bookings. For a stand-in, choose Someone else.`}
            />
          ) : (
            <Hint>A change to these holds for all their bookings.</Hint>
          )}
        </>
      )}
    </>
  );
}
