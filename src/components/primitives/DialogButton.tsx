import type { ComponentProps, ReactNode } from 'react';
import { useDialog } from '../../hooks/ui/useDialog';
import { Button } from './Button';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { dialog: ReactNode };

/** A button that asks before it writes. When it is no longer offered, its dialog goes with it. */
export function DialogButton({ dialog, ...button }: Props) {
  const openDialog = useDialog();
  return <Button writes {...button} onPress={() => openDialog(dialog)} />;
}
