import { askForPush } from '../../contexts/push/oneSignal';
import { usePushPermission } from '../../contexts/push/pushState';
import { openAppSettings } from '../../hooks/device/device';
import { useAction } from '../../hooks/ui/useAction';
import { permissionLabels } from '../permissionLabels';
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
  const openSettings = permission === 'refused' ? openAppSettings : undefined;
  return (
    <Notice icon="bell" message={PROMPTS[permission]}>
      <Button
        preset="quiet"
        isCompact
        {...permissionLabels('notifications', Boolean(openSettings))}
        isBusy={isBusy}
        onPress={() => run(openSettings ?? askForPush)}
      />
    </Notice>
  );
}
