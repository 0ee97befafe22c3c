import { useRef, useState } from 'react';
import { toFailure, type Failure } from '../types/failure';

/** Runs one write at a time for a button or a screen, and keeps how the last one failed. */
export function useAction<Name extends string = 'main'>() {
  const isRunning = useRef(false);
  const [running, setRunning] = useState<Name | 'main'>();
  const [failure, setFailure] = useState<Failure>();

  async function run(work: () => Promise<unknown>, name: Name | 'main' = 'main') {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunning(name);
    setFailure(undefined);
    try {
      await work();
    } catch (error) {
      setFailure(toFailure(error));
    } finally {
      isRunning.current = false;
      setRunning(undefined);
    }
  }

  return { run, running, isBusy: running !== undefined, failure };
}
