import type { ComponentProps } from 'react';
import { toastFailure } from '../../contexts/display/toast';
import { useAction } from '../../hooks/ui/useAction';
import { Button } from './Button';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { action(): Promise<unknown> };

/** A button that writes without asking. A refusal is a toast, as it often takes the button's row away. */
export function ActionButton({ action, ...button }: Props) {
  const { run, isBusy } = useAction();
  return (
    <Button writes {...button} isBusy={isBusy} onPress={() => run(() => action().catch(toastFailure))} />
  );
}
