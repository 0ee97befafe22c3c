import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { ClashNotice } from '../../components/centre/ClashNotice';
import { UnlistedNotice } from '../../components/centre/UnlistedNotice';
import { Button, IconButton } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { Segments } from '../../components/primitives/Segments';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Text } from '../../components/primitives/Text';
import { space } from '../../components/theme';
import { useReservations } from '../../hooks/desk/useReservations';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useDialog } from '../../hooks/ui/useDialog';
import { useIsWide } from '../../hooks/ui/useIsWide';
import type { Centre } from '../../types/api/centres';
import type { ReservationDay } from '../../types/api/desk';
import type { TabParams } from '../../types/app/routes';
import { isDate } from '../../types/rules/dates';
import { formatShortMoney } from '../../types/rules/money';
import { formatFullDate, plural } from '../../types/wording/phrases';
import { Arrivals } from './Arrivals';
import { DayChooser } from './DayChooser';
import { Diary } from './diary/Diary';
import { EndingSeriesNotice } from './EndingSeries';
import { NewBookingSheet } from './sheets/NewBookingSheet';
import { Takings } from './takings/Takings';
import { ToRefundNotice } from './takings/ToRefundNotice';
import { dotted } from './wording';

const VIEWS = [
  { value: 'diary', label: 'Diary' },
  { value: 'list', label: 'List' },
  { value: 'takings', label: 'Takings' },
];

const summaryOf = ({ date, hours, items, totals }: ReservationDay) =>
  dotted(
    formatFullDate(date),
    !hours && 'Closed',
    plural(items.length, 'booking'),
    ...totals.map(
      ({ unpaidCents, currency }) => unpaidCents > 0 && `${formatShortMoney(unpaidCents, currency)} unpaid`,
    ),
  );

interface DayViewProps {
  view: string;
  centre: Centre;
  day: ReservationDay;
  onChooseDay: (date: string) => void;
}

function DayView({ view, centre, day, onChooseDay }: DayViewProps) {
  const navigation = useAppNavigation();
  if (view === 'takings') return <Takings centre={centre} day={day} onChooseDay={onChooseDay} />;
  if (view === 'list') return <Arrivals day={day} />;
  if (day.items.length === 0 && !day.pitches.some(({ active }) => active))
    return (
      <EmptyState title="No open pitch" message="Players can book as soon as the centre has one.">
        <Button
          label="Add a pitch"
          writes
          onPress={() => navigation.navigate('EditPitch', { centreId: centre.id })}
        />
      </EmptyState>
    );
  return <Diary centre={centre} day={day} />;
}

export function DeskDay({ centre, params }: { centre: Centre; params: TabParams['Centre'] }) {
  const centreId = centre.id;
  const navigation = useAppNavigation();
  const openDialog = useDialog();
  const isWide = useIsWide();
  // Both are in the address, which a reload keeps and anyone can edit.
  const { setParams } = useNavigation<NavigationProp<TabParams, 'Centre'>>();
  const view = VIEWS.find(({ value }) => value === params?.view)?.value ?? 'diary';
  const chosen = params?.date && isDate(params.date) ? params.date : undefined;
  const choose = (date: string | undefined) => setParams({ date });
  const today = useReservations(centreId).data?.date;
  // With no date chosen, a screen left open at the desk moves on to each new day by itself.
  const reservations = useReservations(centreId, chosen === today ? undefined : chosen);
  const { data: day } = reservations;

  const views = (
    <Segments label="View" options={VIEWS} value={view} onValueChange={(next) => setParams({ view: next })} />
  );
  const days = today && (
    <DayChooser
      today={today}
      date={chosen ?? today}
      onChoose={(date) => choose(date === today ? undefined : date)}
    />
  );
  const newBooking = {
    label: 'New booking',
    icon: 'plus' as const,
    writes: true,
    isDisabled: !day?.pitches.some(({ active }) => active),
    onPress: () => day && openDialog(<NewBookingSheet centre={centre} day={day} />),
  };
  const tools = (
    <>
      <IconButton
        icon="search"
        label="Search bookings"
        onPress={() => navigation.navigate('DeskSearch', { centreId })}
      />
      <IconButton
        icon="history"
        label="Activity"
        onPress={() => navigation.navigate('DeskFeed', { centreId })}
      />
    </>
  );

  return (
    <>
      {isWide ? (
        <Row gap="xs" style={styles.wideBar}>
          <Stack style={styles.views}>{views}</Stack>
          {days || <Stack grows />}
          {tools}
          <IconButton
            icon="chart"
            label="Report"
            onPress={() => navigation.navigate('Report', { centreId })}
          />
          <Button isCompact {...newBooking} />
        </Row>
      ) : (
        <>
          <Row gap="xs" style={styles.bar}>
            <Stack grows>{views}</Stack>
            {tools}
          </Row>
          <Row gap="xs" style={styles.days}>
            {days || <Stack grows />}
            <IconButton color="accent" {...newBooking} />
          </Row>
        </>
      )}
      <Loaded query={reservations}>
        {(shown) => (
          <>
            <ScrollView
              tabIndex={0}
              style={styles.aboveDay}
              contentContainerStyle={[styles.notices, isWide && styles.wideNotices]}
            >
              <UnlistedNotice centre={centre} />
              <ClashNotice centreId={centreId} />
              <ToRefundNotice centreId={centreId} />
              <EndingSeriesNotice centreId={centreId} />
              <Text
                preset={isWide ? 'heading' : 'label'}
                color={isWide ? 'text' : 'muted'}
                style={styles.summary}
              >
                {summaryOf(shown)}
              </Text>
            </ScrollView>
            <DayView key={shown.date} view={view} centre={centre} day={shown} onChooseDay={choose} />
          </>
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  wideBar: { paddingHorizontal: space.l },
  views: { width: 240 },
  bar: { paddingLeft: space.l, paddingRight: space.s },
  days: { paddingHorizontal: space.s },
  wideNotices: { flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'center' },
  summary: { flexGrow: 1 },
  // However many notices there are, a small phone keeps room for the day.
  aboveDay: { flexGrow: 0, flexShrink: 0, maxHeight: '25%' },
  notices: { gap: space.s, paddingHorizontal: space.l },
});
