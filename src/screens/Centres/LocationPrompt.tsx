import { Button } from '../../components/primitives/Button';
import { Notice } from '../../components/primitives/Notice';
import { openAppSettings } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';

const PROMPTS = {
  unasked: { message: 'Allow location to see the nearest centres first.', label: 'Allow' },
  denied: { message: 'Allow location in your settings to see the nearest centres first.', label: 'Allow' },
  unknown: { message: 'Your position could not be found. Check that location is on.', label: 'Retry' },
};

export function LocationPrompt({ location, ask }: { location: keyof typeof PROMPTS; ask(): Promise<void> }) {
  const { run, isBusy } = useAction();
  const { message, label } = PROMPTS[location];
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
