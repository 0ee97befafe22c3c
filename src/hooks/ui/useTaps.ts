import { useState } from 'react';
import { useAction } from './useAction';

/** For buttons that write at one tap. Only one runs at a time, and only that one looks busy. */
export function useTaps(...subject: Parameters<typeof useAction>) {
  const { run, isBusy, failure } = useAction(...subject);
  const [pressed, setPressed] = useState<string>();
  const tapFor = (key: string, work: () => Promise<unknown>) => ({
    writes: true,
    isBusy: isBusy && pressed === key,
    onPress: () =>
      run(() => {
        setPressed(key);
        return work();
      }),
  });
  return { tapFor, failure };
}
