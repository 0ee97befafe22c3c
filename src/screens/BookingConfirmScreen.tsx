import { useState } from 'react';
import { DeadlineNotice, Ticket } from '../components/booking/Ticket';
import { PublicMatchToggle } from '../components/match/PublicMatchToggle';
import { Button } from '../components/primitives/Button';
import { Content } from '../components/primitives/Content';
import { Card, Divider } from '../components/primitives/layout';
import { FailureNotice, Notice, OfflineReason } from '../components/primitives/Notice';
import { Footer, Screen } from '../components/primitives/Screen';
import { EmptyState, Loaded } from '../components/primitives/states';
import { Toggle } from '../components/primitives/Toggle';
import { showToast } from '../contexts/display/toast';
import { useAction } from '../hooks/useAction';
import { useAppNavigation, useOpenTab } from '../hooks/useAppNavigation';
import { useBookingWrites } from '../hooks/useBookings';
import { useSchedule } from '../hooks/useSchedule';
import type { Centre, Pitch } from '../types/api/centres';
import type { Deadline } from '../types/api/common';
import type { Schedule, Slot } from '../types/api/schedule';
import { toFailure } from '../types/failure';
import { formatMoney } from '../types/money';
import { formatKickOff } from '../types/phrases';
import type { ScreenProps } from '../types/routes';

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
  taken: 'Slot just taken. Pick another time or pitch.',
  blocked: 'The centre has just blocked this slot. Pick another time or pitch.',
  past: 'This slot has already started. Pick a later one.',
};

function ConfirmOffer({ centre, pitch, slot, deadline }: Offer) {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { book } = useBookingWrites();
  const { run, isBusy, failure } = useAction();
  // The price that the player saw. It changes only with a notice, never by a refresh.
  const [priceCents, setPriceCents] = useState(pitch.pricePerSlotCents);
  const [wantsMatch, setWantsMatch] = useState(false);
  const [isPublic, setPublic] = useState(false);

  async function confirm() {
    const match = wantsMatch ? { isPublic } : undefined;
    const booking = await book({ pitchId: pitch.id, startAt: slot.startAt, priceCents, match }).catch(
      (error: unknown) => {
        setPriceCents(toFailure(error).priceCents ?? priceCents);
        throw error;
      },
    );
    showToast(`Booked: ${booking.pitchName}, ${formatKickOff(booking)}`);
    openTab('Home');
    if (booking.matchId) navigation.navigate('Match', { matchId: booking.matchId });
  }

  const isRefused = failure?.code === 'slot_taken' || failure?.code === 'slot_unavailable';
  const gone = isRefused ? failure.message : slot.state !== 'free' && !slot.mine && GONE[slot.state];
  const price = formatMoney(priceCents, centre.currency);

  return (
    <>
      <Content isForm>
        <Ticket
          {...slot}
          centreName={centre.name}
          addressText={centre.addressText}
          pitchName={pitch.name}
          priceCents={priceCents}
          currency={centre.currency}
        />
        <DeadlineNotice deadline={deadline} />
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
        </Card>
      </Content>
      {gone && !isBusy ? (
        <Footer>
          <Notice tone="danger" message={gone} />
          <Button label="Pick another slot" onPress={navigation.goBack} />
        </Footer>
      ) : (
        <Footer>
          {failure?.code === 'price_changed' ? (
            <Notice
              tone="danger"
              message={`The price has changed to ${price}. Confirm again to book at this price.`}
            />
          ) : (
            <FailureNotice failure={failure} />
          )}
          <Button label={`Confirm booking · ${price}`} writes isBusy={isBusy} onPress={() => run(confirm)} />
          <OfflineReason />
        </Footer>
      )}
    </>
  );
}

export function BookingConfirmScreen({ route }: ScreenProps<'BookingConfirm'>) {
  const { centreId, date, pitchId, startAt } = route.params;
  const navigation = useAppNavigation();
  return (
    <Screen title="Confirm booking">
      <Loaded query={useSchedule(centreId, date)}>
        {(schedule) => {
          const offer = findOffer(schedule, pitchId, startAt);
          if (offer) return <ConfirmOffer {...offer} />;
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
