import type { ComponentProps } from 'react';
import { showToast } from '../../contexts/display/toast';
import { useAction } from '../../hooks/useAction';
import { toFailure } from '../../types/failure';
import { Button } from './Button';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { action(): Promise<unknown> };

function toast(error: unknown): never {
  const { code, message } = toFailure(error);
  // A write whose screen was closed has told its own outcome.
  if (code !== 'abandoned') showToast(message);
  throw error;
}

/** A button that writes without asking. A refusal is a toast, as it often takes the button's row away. */
export function ActionButton({ action, ...button }: Props) {
  const { run, isBusy } = useAction();
  return <Button writes {...button} isBusy={isBusy} onPress={() => run(() => action().catch(toast))} />;
}
