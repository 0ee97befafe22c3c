import type { ReactNode } from 'react';
import { Button } from '../../components/primitives/Button';
import { useScreenDialog } from '../../hooks/ui/useDialog';

/** Its dialog outlasts the profile, which the reported player can hide at any moment. */
export function ComplainButton({ dialog }: { dialog: ReactNode }) {
  const openDialog = useScreenDialog();
  return (
    <Button preset="muted" icon="report" label="Report player" writes onPress={() => openDialog(dialog)} />
  );
}
