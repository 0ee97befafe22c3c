import type { ComponentProps } from 'react';
import type { Fixture } from '../../hooks/bookings/useUpcoming';
import { openEventFile, openGoogleEvent } from '../../hooks/calendar/openCalendar';
import { useCalendarFeed } from '../../hooks/calendar/useCalendar';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useFinishDialog } from '../../hooks/ui/useDialog';
import { formatKickOff } from '../../types/wording/phrases';
import { Button } from '../primitives/Button';
import { Sheet } from '../primitives/Dialog';
import { DialogButton } from '../primitives/DialogButton';
import { Stack } from '../primitives/layout';
import { LinkRow } from '../primitives/LinkRow';
import { FailureNotice } from '../primitives/Notice';
import { Text } from '../primitives/Text';

export function CalendarSheet({ fixture }: { fixture: Fixture }) {
  const navigation = useAppNavigation();
  const { data: feed, error } = useCalendarFeed();
  const closeAfter = useFinishDialog();
  const goToFeed = useFinishDialog(() => navigation.navigate('Calendar'));
  return (
    <Sheet title="Add to calendar" closeLabel="Close">
      <Text color="muted">{`${formatKickOff(fixture)} · ${fixture.centreName}`}</Text>
      <Stack gap="s">
        <Button
          preset="secondary"
          icon="download"
          label="Apple, Outlook or other"
          isBusy={!feed && !error}
          isDisabled={!feed && error !== null}
          onPress={() => feed && closeAfter(openEventFile(feed, fixture))}
        />
        <Button
          preset="secondary"
          icon="calendar"
          label="Google Calendar"
          onPress={() => closeAfter(openGoogleEvent(fixture))}
        />
      </Stack>
      {!feed && <FailureNotice failure={error ?? undefined} />}
      <LinkRow
        title="Add all your games"
        detail="Subscribe once, and your calendar follows every move and cancellation"
        onPress={() => goToFeed(undefined)}
      />
    </Sheet>
  );
}

type Props = { fixture: Fixture } & Pick<ComponentProps<typeof Button>, 'preset' | 'isCompact'>;

export const AddToCalendar = ({ fixture, ...look }: Props) => (
  <DialogButton
    preset="secondary"
    icon="addToCalendar"
    label="Add to calendar"
    {...look}
    dialog={<CalendarSheet fixture={fixture} />}
  />
);
