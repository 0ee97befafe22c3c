import { useFormik } from 'formik';
import { useState } from 'react';
import { object, string } from 'yup';
import type { Reader } from '../types/readers';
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

/** Holds the text as typed, checks it with the server's own readers, and submits the clean values. */
export function useForm<Values extends object, Reply>(
  readers: Readers<Values>,
  initial: NoInfer<Record<keyof Values, string>>,
  onSubmit: (values: Values, changes: Partial<Values>) => Promise<Reply>,
) {
  const action = useAction();
  const [submitted, setSubmitted] = useState<Texts>();
  const [saved, setSaved] = useState<{ reply: Reply }>();
  const entries = Object.entries<Reader<unknown>>(readers);

  const formik = useFormik<Texts>({
    initialValues: initial,
    validationSchema: object(Object.fromEntries(entries.map(([name, read]) => [name, ruleOf(read)]))),
    onSubmit: (texts): Promise<void> => {
      const clean = entries.flatMap(([name, read]) => {
        const reading = read(texts[name] ?? '');
        return 'value' in reading ? [[name, reading.value] as const] : [];
      });
      // Sending only what changed leaves a colleague's edits to the other fields alone.
      const changed = clean.filter(([name]) => texts[name] !== formik.initialValues[name]);
      setSubmitted(texts);
      return action.run(async () =>
        setSaved({
          reply: await onSubmit(
            Object.fromEntries(clean) as Values,
            Object.fromEntries(changed) as Partial<Values>,
          ),
        }),
      );
    },
  });

  function field(name: keyof Values & string): FieldState {
    const value = formik.values[name] ?? '';
    const fromServer = submitted?.[name] === value ? action.failure?.fields[name] : undefined;
    return {
      value,
      problem: (formik.touched[name] ? formik.errors[name] : undefined) ?? fromServer,
      onValueChange: (text) => formik.setFieldValue(name, text),
    };
  }

  const isShownAtField = entries.some(([name]) => action.failure?.fields[name]);
  return {
    field,
    submit: () => void formik.submitForm(),
    reset: formik.resetForm,
    saved,
    isBusy: action.isBusy,
    isDirty: formik.dirty,
    hasProblems: entries.some(([name]) => field(name as keyof Values & string).problem),
    failure: isShownAtField ? undefined : action.failure,
  };
}

export type FormState<Reply> = Omit<ReturnType<typeof useForm<object, Reply>>, 'field'>;
