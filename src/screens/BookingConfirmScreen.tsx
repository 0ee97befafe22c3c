import { useState } from 'react';
import { DeadlineNotice, Ticket } from '../components/booking/Ticket';
import { lookUp } from '../components/format';
import { LevelChoice, useNewMatchLevel } from '../components/match/LevelChoice';
import { OverlapNotice } from '../components/match/OverlapNotice';
import { PublicMatchToggle } from '../components/match/PublicMatchToggle';
import { Button } from '../components/primitives/Button';
import { Content } from '../components/primitives/Content';
import { Card, Divider } from '../components/primitives/layout';
import { FailureNotice, Notice, OfflineReason } from '../components/primitives/Notice';
import { Footer, Screen } from '../components/primitives/Screen';
import { EmptyState, Loaded } from '../components/primitives/states';
import { Toggle } from '../components/primitives/Toggle';
import { showToast } from '../contexts/display/toast';
import { askAgainIfChanged, type SlotTerms } from '../hooks/bookings/slotTerms';
import { useBookingLimit } from '../hooks/bookings/useBookingLimit';
import { readBooking, useBookingWrites } from '../hooks/bookings/useBookings';
import { useSchedule } from '../hooks/bookings/useSchedule';
import { useAction } from '../hooks/ui/useAction';
import { useAppNavigation, useOpenTab } from '../hooks/ui/useAppNavigation';
import type { Booking } from '../types/api/bookings';
import type { Centre, Pitch } from '../types/api/centres';
import type { Deadline } from '../types/api/common';
import type { Schedule, Slot } from '../types/api/schedule';
import type { ScreenProps } from '../types/app/routes';
import { formatMoney } from '../types/rules/money';
import { formatKickOff } from '../types/wording/phrases';

interface Offer {
  centre: Centre;
  pitch: Pitch;
  slot: Slot;
  deadline: Deadline;
}

function findOffer(
  { centre, pitches, deadlines }: Schedule,
  pitchId: string,
  startAt: string,
): Offer | undefined {
  const pitch = pitches.find(({ id }) => id === pitchId);
  const row = pitch?.slots.findIndex((slot) => slot.startAt === startAt) ?? -1;
  const [slot, deadline] = [pitch?.slots[row], deadlines[row]];
  return pitch && slot && deadline && { centre, pitch, slot, deadline };
}

const GONE = {
  free: false,
  taken: 'Slot just taken. Pick another time or pitch.',
  blocked: 'The centre has just closed this slot. Pick another time or pitch.',
  past: 'This slot has already started. Pick a later one.',
} as const;

const goneReason = ({ state }: Slot) => lookUp(GONE, state) ?? 'This slot cannot be booked. Pick another.';

/** What the player agrees to. */
const termsOf = ({ slot, centre }: Offer): Terms => ({
  ...slot,
  currency: centre.currency,
  paidCents: 0,
  dueCents: slot.priceCents,
  isHeld: false,
});
type Terms = SlotTerms & Pick<Booking, 'paidCents' | 'dueCents'>;

function ConfirmOffer({ offer, reload }: { offer: Offer; reload(): Promise<Offer | undefined> }) {
  const { centre, pitch, slot, deadline } = offer;
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { book } = useBookingWrites();
  const limit = useBookingLimit();
  const { run, isBusy, failure } = useAction([slot.state, limit !== undefined]);
  // The terms that the player saw. They change only with a notice, never by a refresh.
  const [terms, setTerms] = useState(termsOf(offer));
  const [wantsMatch, setWantsMatch] = useState(false);
  const [isPublic, setPublic] = useState(false);
  const [level, setLevel] = useNewMatchLevel();

  async function readFreshTerms() {
    const fresh = await reload();
    const heldId = fresh?.slot.bookingId;
    return heldId ? { ...(await readBooking(heldId)), isHeld: true } : fresh && termsOf(fresh);
  }

  async function confirm() {
    const { startAt, endAt, priceCents, currency, isHeld } = terms;
    const match = wantsMatch ? { isPublic, level } : undefined;
    const booking = await book({
      pitchId: pitch.id,
      startAt,
      endAt,
      priceCents,
      currency,
      isHeld,
      match,
    }).catch(askAgainIfChanged(terms, readFreshTerms, setTerms));
    showToast(`Booked: ${booking.pitchName}, ${formatKickOff(booking)}`);
    if (!navigation.isFocused()) return;
    openTab('Home');
    if (booking.matchId) navigation.navigate('Match', { matchId: booking.matchId });
  }

  const isRefused = failure?.code === 'slot_taken' || failure?.code === 'slot_unavailable';
  const gone = isRefused ? failure.message : !slot.mine && goneReason(slot);

  return (
    <>
      <Content isForm>
        <Ticket {...terms} centreName={centre.name} addressText={centre.addressText} pitchName={pitch.name} />
        {!terms.isHeld && <DeadlineNotice deadline={deadline} centreId={centre.id} />}
        {!slot.mine && <OverlapNotice times={terms} pitchId={pitch.id} />}
        <Card>
          <Toggle
            label="Also create a match"
            hint={`Get a link to fill the ${pitch.capacity} places.`}
            isOn={wantsMatch}
            onValueChange={setWantsMatch}
          />
          <Divider />
          <PublicMatchToggle
            isOn={wantsMatch && isPublic}
            onValueChange={(isOn) => {
              setPublic(isOn);
              if (isOn) setWantsMatch(true);
            }}
          />
          {wantsMatch && <LevelChoice value={level} onValueChange={setLevel} />}
        </Card>
      </Content>
      {gone && !isBusy ? (
        <Footer>
          <Notice tone="danger" message={gone} />
          <Button label="Pick another slot" onPress={navigation.goBack} />
        </Footer>
      ) : (
        <Footer>
          <FailureNotice failure={failure} />
          {limit && !slot.mine && !isBusy && !failure && <Notice tone="warning" message={limit} />}
          <Button
            label={
              terms.isHeld
                ? 'Use this booking'
                : `Confirm booking · ${formatMoney(terms.priceCents, terms.currency)}`
            }
            writes
            isBusy={isBusy}
            onPress={() => run(confirm)}
          />
          <OfflineReason />
        </Footer>
      )}
    </>
  );
}

export function BookingConfirmScreen({ route }: ScreenProps<'BookingConfirm'>) {
  const { centreId, date, pitchId, startAt } = route.params;
  const navigation = useAppNavigation();
  const query = useSchedule(centreId, date);
  async function reload() {
    const { data, error } = await query.refetch();
    return data && !error ? findOffer(data, pitchId, startAt) : undefined;
  }
  return (
    <Screen title="Confirm booking">
      <Loaded query={query}>
        {(schedule) => {
          const offer = findOffer(schedule, pitchId, startAt);
          if (offer) return <ConfirmOffer offer={offer} reload={reload} />;
          return (
            <EmptyState title="This slot is gone" message="It is no longer on the centre’s schedule.">
              <Button label="Pick another slot" onPress={navigation.goBack} />
            </EmptyState>
          );
        }}
      </Loaded>
    </Screen>
  );
}
