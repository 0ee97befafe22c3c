import { openAppSettings } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';

const promptsFor = (purpose: string) => ({
  unasked: { message: `Allow location to see ${purpose}.`, label: 'Allow' },
  denied: { message: `Allow location in your settings to see ${purpose}.`, label: 'Allow' },
  unknown: { message: 'Your position could not be found. Check that location is on.', label: 'Retry' },
});

interface Props {
  location: keyof ReturnType<typeof promptsFor>;
  /** What the user would then see. */
  purpose: string;
  ask(): Promise<void>;
}

export function LocationPrompt({ location, purpose, ask }: Props) {
  const { run, isBusy } = useAction();
  const { message, label } = promptsFor(purpose)[location];
  const act = (location === 'denied' && openAppSettings) || ask;
  return (
    <Notice icon="locate" message={message}>
      <Button
        preset="quiet"
        isCompact
        label={label}
        fullLabel={`${label} location`}
        isBusy={isBusy}
        onPress={() => run(act)}
      />
    </Notice>
  );
}
