import { useRef, useState } from 'react';
import { useAction } from '../ui/useAction';

/**
 * A value that is saved as it is changed, as by a stepper. Each change shows at once; one write is under way
 * at a time, and the last value is saved last. After a failure it shows what the server holds.
 */
export function useSavedValue<Value>(
  saved: Value,
  save: (value: Value) => Promise<unknown>,
  facts?: Parameters<typeof useAction>[0],
) {
  const { run, failure } = useAction(facts);
  const [wanted, setWanted] = useState<{ value: Value }>();
  const unsent = useRef<{ value: Value }>(undefined);

  async function sendAll() {
    try {
      for (let next = unsent.current; next; next = unsent.current) {
        unsent.current = undefined;
        await save(next.value);
      }
    } finally {
      setWanted(undefined);
    }
  }

  function change(value: Value) {
    unsent.current = { value };
    setWanted({ value });
    void run(sendAll);
  }

  return { value: wanted ? wanted.value : saved, change, failure };
}
