// The failed reads that a screen explains in place, so that no banner repeats them.
import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import type { Failure } from '../../types/app/failure';

export const useShownFailures = create(() => ({ shown: [] as { failure: Failure }[] }));

export function useShowsFailure(failure: Failure | null) {
  useLayoutEffect(() => {
    if (!failure) return;
    const entry = { failure };
    useShownFailures.setState(({ shown }) => ({ shown: [...shown, entry] }));
    return () =>
      useShownFailures.setState(({ shown }) => ({ shown: shown.filter((other) => other !== entry) }));
  }, [failure]);
}
