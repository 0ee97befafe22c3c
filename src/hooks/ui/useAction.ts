import { useRef, useState } from 'react';
import { logError } from '../../contexts/errors/logError';
import { useIsOffline } from '../../contexts/network/connectivity';
import { toFailure, type Failure } from '../../types/app/failure';

/**
 * Runs one write at a time for a button or a screen, and keeps how the last one failed for as long as that
 * can be true: until one of the `facts` that it rested on changes, or a lost connection is back.
 */
export function useAction(facts: (string | number | boolean)[] = []) {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  const now = { facts: JSON.stringify(facts), isOffline: useIsOffline() };
  const [seen, setSeen] = useState(now);
  if (seen.facts !== now.facts || seen.isOffline !== now.isOffline) {
    setSeen(now);
    if (seen.facts !== now.facts || (seen.isOffline && failure?.code === 'unreachable'))
      setFailure(undefined);
  }

  async function run(work: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await work();
    } catch (error) {
      logError(error);
      setFailure(toFailure(error));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, isBusy, failure };
}
