import { lookUp } from '../../components/format';
import { PagedList } from '../../components/primitives/Content';
import { Card, Stack } from '../../components/primitives/layout';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState } from '../../components/primitives/states';
import { Hint, Text } from '../../components/primitives/Text';
import { useFeed } from '../../hooks/desk/useReservations';
import type { FeedItem } from '../../types/api/desk';
import type { ScreenProps } from '../../types/app/routes';
import { formatDate } from '../../types/wording/phrases';
import { ReservationRow } from './ReservationRow';
import { dotted } from './wording';

const DEEDS: Record<FeedItem['kind'], (item: FeedItem) => string> = {
  booked: ({ byName }) => `Booked by ${byName}`,
  cancelled: ({ byName, reservation }) =>
    [`Cancelled by ${byName}`, reservation.cancelReason].filter(Boolean).join(': '),
  left_account: () => 'Still booked, but the account was deleted or suspended',
};
const COLORS = { booked: 'accent', cancelled: 'danger', left_account: 'warning' } as const;

function FeedCard({ item }: { item: FeedItem }) {
  const { kind, count, byName, localDate, localTime, reservation } = item;
  return (
    <Card>
      <Stack>
        <Text preset="label" color={lookUp(COLORS, kind) ?? 'accent'}>
          {lookUp(DEEDS, kind)?.(item) ?? `Changed by ${byName}`}
        </Text>
        <Hint>
          {dotted(`${formatDate(localDate)}, ${localTime}`, count > 1 && `this and ${count - 1} more`)}
        </Hint>
      </Stack>
      <ReservationRow reservation={reservation} hasDate />
    </Card>
  );
}

export function FeedScreen({ route }: ScreenProps<'DeskFeed'>) {
  const feed = useFeed(route.params.centreId);
  return (
    <Screen title="Activity" subtitle="New and cancelled bookings, latest first">
      <PagedList
        query={feed}
        firstItems={5}
        renderItem={(item) => <FeedCard item={item} />}
        empty={<EmptyState title="Nothing yet" message="Each booking and cancellation will show here." />}
      />
    </Screen>
  );
}
