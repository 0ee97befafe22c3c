import { useFormik, validateYupSchema, yupToFormErrors } from 'formik';
import { useState } from 'react';
import { object, string } from 'yup';
import { repeatRefusals } from '../../contexts/display/refusals';
import { Failure } from '../../types/app/failure';
import type { Reader } from '../../types/rules/readers';
import { useAction } from './useAction';

type Texts = Record<string, string>;
type Readers<Values> = { [Name in keyof Values]: Reader<Values[Name]> };

export interface FieldState {
  value: string;
  problem: string | undefined;
  onValueChange(value: string): unknown;
}

const ruleOf = (read: Reader<unknown>) =>
  string().test((typed = '', { createError }) => {
    const reading = read(typed);
    // As a function, so that yup does not read `${…}` in typed text as a template.
    return 'value' in reading || createError({ message: () => reading.problem });
  });

/** For a picker, whose value is one of a fixed set. */
export const readChoice =
  <Choice extends string>(choices: readonly Choice[], problem: string): Reader<Choice> =>
  (typed) => {
    const value = choices.find((choice) => choice === typed);
    return value === undefined ? { problem } : { value };
  };

/** For a tick box, which a form holds as `true` or `false` in text. */
export const readTick: Reader<boolean> = (typed) => ({ value: typed === 'true' });

export const asTick = ({ value, onValueChange }: FieldState) => ({
  isOn: value === 'true',
  onValueChange: (isOn: boolean) => onValueChange(String(isOn)),
});

/** For chips, whose values a form holds with commas between them. */
const choicesIn = (text: string) => text.split(',').filter(Boolean);

export const readChoices: Reader<string[]> = (typed) => ({ value: choicesIn(typed) });

export const asChoices = ({ value, onValueChange }: FieldState) => ({
  values: choicesIn(value),
  onValuesChange: (values: string[]) => onValueChange(values.join()),
});

/** For a rule that spans fields: called on submitting, it shows any of these problems beside their fields. */
export function refuseFields(problems: Record<string, string | undefined>) {
  const fields = Object.fromEntries(
    Object.entries(problems).flatMap(([name, problem]) => (problem ? [[name, problem]] : [])),
  );
  const [message] = Object.values(fields);
  if (message) throw new Failure({ code: 'invalid_input', message, fields });
}

/**
 * Holds the text that the user has edited, checks it with the server's own readers, and submits the clean
 * values. Every other field follows `current`, and is left out of `changes`, so others' edits to it stand.
 * For the fields in `proposed`, `current` is only a proposal, so what is typed stays even if it is the same.
 */
export function useForm<Values extends object, Reply>(
  readers: Readers<Values>,
  current: NoInfer<Record<keyof Values, string>>,
  onSubmit: (values: Values, changes: Partial<Values>) => Promise<Reply>,
  proposed: NoInfer<keyof Values>[] = [],
) {
  const stored: Texts = current;
  const [saved, setSaved] = useState<{ reply: Reply }>();
  const entries = Object.entries<Reader<unknown>>(readers);
  const isOwn = (name: string, text: string) => text !== stored[name] || proposed.some((one) => one === name);
  const isEdited = (edits: Texts, name: string) => edits[name] !== undefined && isOwn(name, edits[name]);

  const formik = useFormik<Texts>({
    initialValues: {},
    validate(edits) {
      // What is stored stands, even a value that only a newer server knows.
      const checked = entries.filter(([name]) => isEdited(edits, name) || stored[name] === '');
      const schema = object(Object.fromEntries(checked.map(([name, read]) => [name, ruleOf(read)])));
      return validateYupSchema(edits, schema).then(() => ({}), yupToFormErrors);
    },
    onSubmit(edits): Promise<void> {
      const clean = entries.flatMap(([name, read]) => {
        const reading = read(edits[name] ?? stored[name] ?? '');
        return 'value' in reading ? [[name, reading.value] as const] : [];
      });
      const values = Object.fromEntries(clean) as Values;
      const changes = Object.fromEntries(clean.filter(([name]) => isEdited(edits, name))) as Partial<Values>;
      return action.run(async () => setSaved({ reply: await onSubmit(values, changes) }));
    },
  });
  const action = useAction([JSON.stringify(formik.values)]);

  function field(name: keyof Values & string): FieldState {
    return {
      value: formik.values[name] ?? current[name],
      problem: (formik.submitCount > 0 ? formik.errors[name] : undefined) ?? action.failure?.fields[name],
      onValueChange: (text) => formik.setFieldValue(name, isOwn(name, text) ? text : undefined),
    };
  }

  const isShownAtField = entries.some(([name]) => action.failure?.fields[name]);
  const hasProblems = entries.some(([name]) => field(name as keyof Values & string).problem);
  return {
    field,
    submit() {
      if (hasProblems) repeatRefusals();
      void formik.submitForm();
    },
    reset: formik.resetForm,
    saved,
    isBusy: action.isBusy,
    isDirty: entries.some(([name]) => isEdited(formik.values, name)),
    hasEdited: (...names: (keyof Values & string)[]) => names.some((name) => isEdited(formik.values, name)),
    /** Whether the readers accept what is typed, even before any problem is shown. */
    isValid: formik.isValid,
    hasProblems,
    failure: isShownAtField ? undefined : action.failure,
  };
}

export type FormState<Reply> = Omit<ReturnType<typeof useForm<object, Reply>>, 'field' | 'hasEdited'>;
