import { openAppSettings } from '../../hooks/device/device';
import { useAction } from '../../hooks/ui/useAction';
import { permissionLabels } from '../permissionLabels';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';

const messagesFor = (purpose: string) => ({
  unasked: `Share your location to see ${purpose}.`,
  denied: `Allow location in your settings to see ${purpose}.`,
  unknown: 'Your position could not be found. Check that location is on.',
});

const RETRY = { label: 'Retry', fullLabel: 'Retry location' };

interface Props {
  location: keyof ReturnType<typeof messagesFor>;
  /** What the user would then see. */
  purpose: string;
  ask(): Promise<void>;
}

export function LocationPrompt({ location, purpose, ask }: Props) {
  const { run, isBusy } = useAction();
  const openSettings = location === 'denied' ? openAppSettings : undefined;
  const labels =
    location === 'unasked' || openSettings ? permissionLabels('location', Boolean(openSettings)) : RETRY;
  return (
    <Notice icon="locate" message={messagesFor(purpose)[location]}>
      <Button preset="quiet" isCompact {...labels} isBusy={isBusy} onPress={() => run(openSettings ?? ask)} />
    </Notice>
  );
}
