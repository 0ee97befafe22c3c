import { useEffect } from 'react';
import { useShownDialog } from '../../contexts/display/dialog';
import { useIsInView } from '../../contexts/display/InView';
import { askForPush } from '../../contexts/push/oneSignal';
import { usePushMemory, usePushPermission } from '../../contexts/push/pushState';
import { useDialog } from '../../hooks/ui/useDialog';
import { ConfirmDialog } from '../primitives/Dialog';

/** Stands wherever the user has a booking or a place. Once on each phone, it says why push helps, and asks. */
export function PushOffer() {
  const openDialog = useDialog();
  const isInView = useIsInView();
  const isCovered = useShownDialog(({ dialog }) => dialog !== null);
  const canAsk = usePushPermission(({ permission }) => permission === 'askable');
  const hasOffered = usePushMemory((memory) => memory.hasOffered);
  const isDue = canAsk && !hasOffered && isInView && !isCovered;

  useEffect(() => {
    if (!isDue) return;
    usePushMemory.setState({ hasOffered: true });
    openDialog(
      <ConfirmDialog
        isLocal
        title="Hear about your game"
        message="Get a notification when a player joins, someone writes in the chat, or the game is cancelled. You choose which in Settings."
        confirmLabel="Continue"
        closeLabel="Not now"
        onConfirm={askForPush}
      />,
    );
  }, [isDue, openDialog]);
  return null;
}
