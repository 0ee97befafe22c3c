import { DateBox } from './DateBox';
import { Labelled, type Labelling } from './Field';

export interface DateChoosing {
  label: string;
  /** `YYYY-MM-DD`, as are `min` and `max`. It is empty while no date is chosen. */
  value: string;
  min?: string;
  max?: string;
  problem?: string;
  onValueChange(date: string): unknown;
}

/** A form's field. A date that is half typed or out of range counts as empty, so no earlier one is saved unseen. */
export const DatePicker = (props: DateChoosing & Labelling) => (
  <Labelled {...props}>
    <DateBox {...props} />
  </Labelled>
);

/** Chooses what a screen shows, so it reports only whole dates within the range. */
export const BareDatePicker = ({ onValueChange, ...props }: DateChoosing) => (
  <DateBox {...props} onValueChange={(date) => date && onValueChange(date)} />
);
