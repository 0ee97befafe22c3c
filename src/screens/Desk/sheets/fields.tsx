// The fields that the desk's forms share.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EMAIL_INPUT, Field } from '../../../components/primitives/Field';
import { Row, Stack } from '../../../components/primitives/layout';
import { Picker } from '../../../components/primitives/Picker';
import type { FieldState } from '../../../hooks/ui/useForm';
import type { Customer } from '../../../types/api/desk';
import { DESK_STEP_MINUTES, readCustomerEmail, readCustomerName } from '../../../types/rules/desk';
import { MAX_BOOKING_MINUTES } from '../../../types/rules/limits';
import { readPhone, type Reader } from '../../../types/rules/readers';
import { formatLength } from '../wording';

export const CUSTOMER_READERS = { name: readCustomerName, phone: readPhone, email: readCustomerEmail };

export const detailsAsTyped = (customer?: Pick<Customer, 'name' | 'phone' | 'email'>) => ({
  name: customer?.name ?? '',
  phone: customer?.phone ?? '',
  email: customer?.email ?? '',
});

/** For a picker of numbers. */
export const readNumber: Reader<number> = (typed) => ({ value: Number(typed) });

export function valueOf<Value>(read: Reader<Value>, typed: string) {
  const reading = read(typed);
  return 'value' in reading ? reading.value : undefined;
}

/** Fields side by side, which wrap where they would be too narrow. */
export const FieldRow = ({ minWidth = 110, children }: { minWidth?: number; children: ReactNode[] }) => (
  <Row gap="s" wraps style={styles.row}>
    {children.map(
      (child, index) =>
        child && (
          <Stack key={index} style={{ flexGrow: 1, flexBasis: minWidth }}>
            {child}
          </Stack>
        ),
    )}
  </Row>
);

// These are a customer's details, so the browser must not offer those of the member of staff.
export const NameField = (props: FieldState & { autoFocus?: boolean; onSubmitEditing(): void }) => (
  <Field label="Name" autoCapitalize="words" autoComplete="off" autoCorrect={false} {...props} />
);

export const ContactFields = ({ phone, email }: { phone: FieldState; email: FieldState }) => (
  <FieldRow>
    <Field label="Phone" inputMode="tel" autoComplete="off" placeholder="Optional" {...phone} />
    <Field label="Email" {...EMAIL_INPUT} autoComplete="off" placeholder="Optional" {...email} />
  </FieldRow>
);

export const NoteField = (props: FieldState) => <Field label="Note" hint="Only staff see it." {...props} />;

export const StartField = (props: FieldState) => (
  <Field label="Start" inputMode="decimal" autoComplete="off" selectTextOnFocus {...props} />
);

const STEPS = Array.from(
  { length: MAX_BOOKING_MINUTES / DESK_STEP_MINUTES },
  (_, index) => (index + 1) * DESK_STEP_MINUTES,
);

/** `usual` is offered too, since a centre's slot need not be a whole number of steps. */
export function LengthPicker({ usual, ...field }: FieldState & { usual: number }) {
  const options = [...new Set([...STEPS, usual])]
    .sort((a, b) => a - b)
    .map((minutes) => ({ value: String(minutes), label: formatLength(minutes) }));
  return <Picker label="Length" options={options} {...field} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
