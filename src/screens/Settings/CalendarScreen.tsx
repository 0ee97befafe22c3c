import { StyleSheet } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Card, Stack } from '../../components/primitives/layout';
import { Footer, Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { Heading, Hint, Text } from '../../components/primitives/Text';
import { RADIUS, space, useColors } from '../../components/theme';
import { showToast } from '../../contexts/display/toast';
import { subscribeTo } from '../../hooks/calendar/openCalendar';
import { useCalendarFeed, useReplaceCalendarFeed } from '../../hooks/calendar/useCalendar';
import { copyLink } from '../../hooks/device/shareLink';
import type { CalendarFeed } from '../../types/api/calendar';

function Feed({ feed }: { feed: CalendarFeed }) {
  const colors = useColors();
  const replace = useReplaceCalendarFeed();
  return (
    <>
      <Content>
        <Card>
          <Stack gap="xs">
            <Heading>All your games</Heading>
            <Text color="muted">
              Subscribe once, and your bookings and matches appear in your calendar. Moves and cancellations
              follow when it next refreshes, which can take some hours.
            </Text>
          </Stack>
          <Hint>
            For Google Calendar, copy the address and add it on the web, under Other calendars, From URL.
          </Hint>
        </Card>
        <Card>
          <Stack>
            <Heading>Your private address</Heading>
            <Hint>Whoever has it can see when and where you play.</Hint>
          </Stack>
          <Text preset="caption" selectable style={[styles.address, { backgroundColor: colors.sunken }]}>
            {feed.url}
          </Text>
          <Stack gap="xs">
            <Button preset="secondary" icon="copy" label="Copy address" onPress={() => copyLink(feed.url)} />
            <DialogButton
              preset="muted"
              label="Replace address"
              dialog={
                <ConfirmDialog
                  title="Replace the address?"
                  message="The old one stops working at once. Subscribe again in each calendar that you want to keep."
                  confirmLabel="Replace"
                  closeLabel="Keep this address"
                  isDestructive
                  onConfirm={replace}
                  onDone={() => showToast('The old address no longer works')}
                />
              }
            />
          </Stack>
        </Card>
      </Content>
      <Footer>
        <Button icon="addToCalendar" label="Subscribe" onPress={() => subscribeTo(feed)} />
      </Footer>
    </>
  );
}

export function CalendarScreen() {
  return (
    <Screen title="Calendar">
      <Loaded query={useCalendarFeed()}>{(feed) => <Feed feed={feed} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ address: { borderRadius: RADIUS, padding: space.m } });
