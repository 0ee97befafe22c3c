import { askForPush } from '../../contexts/push/oneSignal';
import { usePushPermission } from '../../contexts/push/pushState';
import { openAppSettings } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';

const PROMPTS = {
  askable: 'Notifications are off on this phone.',
  refused: 'Notifications are off for this app in your phone’s settings.',
};

/** The way back for someone who said no, or not now. */
export function PushOffNotice() {
  const { permission } = usePushPermission();
  const { run, isBusy } = useAction();
  if (permission === null || permission === 'granted') return null;
  const act = (permission === 'refused' && openAppSettings) || askForPush;
  return (
    <Notice icon="bell" message={PROMPTS[permission]}>
      <Button
        preset="quiet"
        isCompact
        label="Turn on"
        fullLabel="Turn on notifications"
        isBusy={isBusy}
        onPress={() => run(act)}
      />
    </Notice>
  );
}
