import { Card, Stack } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { Heading, Hint } from '../../components/primitives/Text';
import { Toggle } from '../../components/primitives/Toggle';
import { useIsOffline } from '../../contexts/network/connectivity';
import { useMe, useSaveNotify } from '../../hooks/account/useMe';
import { useSavedValue } from '../../hooks/api/useSavedValue';
import type { NotifySwitches } from '../../types/api/users';

const SWITCHES: [name: keyof NotifySwitches, label: string, hint: string][] = [
  ['matches', 'Matches', 'Reminders, free places, who comes or goes, and changes of plan.'],
  ['friends', 'Friends and invites', 'Pushes for requests and invites.'],
  ['chat', 'Chat', 'One push a match, until you have read it.'],
  ['email', 'Email', 'Confirmations, changes of plan, and a place that you waited for.'],
];

export function NotifyToggles() {
  const { notify } = useMe();
  const saveNotify = useSaveNotify();
  const isOffline = useIsOffline();
  // Only what was touched is sent, so a change made on another phone stands.
  const touched = useSavedValue<Partial<NotifySwitches>>({}, saveNotify);
  return (
    <Card>
      <Stack>
        <Heading>Notify me</Heading>
        <Hint>The list behind the bell always fills.</Hint>
      </Stack>
      {SWITCHES.map(([name, label, hint]) => (
        <Toggle
          key={name}
          label={label}
          hint={hint}
          isOn={touched.value[name] ?? notify[name]}
          isDisabled={isOffline}
          onValueChange={(isOn) => touched.change({ ...touched.value, [name]: isOn })}
        />
      ))}
      <FailureNotice failure={touched.failure} />
    </Card>
  );
}
