import { useState } from 'react';
import { DeadlineNotice } from '../../../components/booking/Ticket';
import { OverlapNotice } from '../../../components/match/OverlapNotice';
import { Button } from '../../../components/primitives/Button';
import { Sheet } from '../../../components/primitives/Dialog';
import { FindingOutNotice } from '../../../components/primitives/FindingOutNotice';
import { Row, Stack } from '../../../components/primitives/layout';
import { FailureNotice, Notice, OfflineReason } from '../../../components/primitives/Notice';
import { Pending } from '../../../components/primitives/states';
import { Hint, Text } from '../../../components/primitives/Text';
import { Toggle } from '../../../components/primitives/Toggle';
import { showToast } from '../../../contexts/display/toast';
import { askAgainIfChanged } from '../../../hooks/bookings/slotTerms';
import { useAgainOffer, usePlayAgain } from '../../../hooks/matches/useSameAgain';
import { useAction } from '../../../hooks/ui/useAction';
import { useAppNavigation } from '../../../hooks/ui/useAppNavigation';
import { useFinishDialog } from '../../../hooks/ui/useDialog';
import type { AgainOffer, AgainPitch, Match } from '../../../types/api/matches';
import { formatMoney } from '../../../types/rules/money';
import { formatDate, plural } from '../../../types/wording/phrases';

const priceOf = ({ priceCents, currency }: AgainPitch) => formatMoney(priceCents, currency);
const termsOf = (pitch: AgainPitch) => (pitch.isHeld ? 'Already booked by you' : 'Pay at the centre');
const pitchIn = (offer: AgainOffer | undefined, chosen: AgainPitch | undefined) =>
  offer?.pitches.find(({ pitchId }) => pitchId === chosen?.pitchId);

const ChosenPitch = ({ pitch }: { pitch: AgainPitch }) => (
  <Row>
    <Stack grows>
      <Text preset="strong">{pitch.pitchName}</Text>
      <Hint>{termsOf(pitch)}</Hint>
    </Stack>
    <Text preset="title">{priceOf(pitch)}</Text>
  </Row>
);

interface ChoiceProps {
  pitches: AgainPitch[];
  chosen: AgainPitch | undefined;
  onChosen(pitch: AgainPitch): void;
}

const PitchChoice = ({ pitches, chosen, onChosen }: ChoiceProps) => (
  <Stack role="radiogroup" aria-label="Pitch" gap="s">
    {pitches.map((pitch) => (
      <Toggle
        key={pitch.pitchId}
        role="radio"
        label={`${pitch.pitchName} · ${priceOf(pitch)}`}
        hint={termsOf(pitch)}
        isOn={pitch.pitchId === chosen?.pitchId}
        onValueChange={() => onChosen(pitch)}
      />
    ))}
  </Stack>
);

export function SameAgainSheet({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const query = useAgainOffer(match);
  const playAgain = usePlayAgain();
  const openMatch = useFinishDialog<Pick<Match, 'id'>>(({ id }) => navigation.push('Match', { matchId: id }));
  // The terms that the organiser saw. They change only by a tap or with a notice, never by a refresh.
  const [chosen, setChosen] = useState<AgainPitch>();
  const { run, isBusy, failure } = useAction([chosen?.pitchId ?? '']);
  const offer = query.data;
  if (!chosen && offer?.pitches[0]) setChosen(offer.pitches[0]);

  const readFresh = async () => pitchIn((await query.refetch()).data, chosen);

  async function confirm(pitch: AgainPitch) {
    const next = await playAgain(match.id, pitch).catch(askAgainIfChanged(pitch, readFresh, setChosen));
    showToast(`The match on ${formatDate(next.localDate)} is on.`);
    return next;
  }

  function content({ nextMatchId, pitches, problem, inviteCount, deadline }: AgainOffer) {
    // While the write is under way, its own booking takes the pitch out of the offer.
    const pitch = isBusy || pitchIn(offer, chosen) ? chosen : undefined;
    if (!pitch && nextMatchId)
      return <Button label="Open next match" onPress={() => openMatch({ id: nextMatchId })} />;
    if (!pitch && pitches.length === 0)
      return <Notice tone="warning" isRefusal message={problem ?? 'No pitch is free at that time.'} />;
    const isUsual = pitch && (pitch.isHeld || pitch.pitchId === match.pitchId);
    return (
      <>
        {isUsual ? (
          <ChosenPitch pitch={pitch} />
        ) : (
          <>
            <Notice
              tone="warning"
              isRefusal
              message={`${pitch ? match.pitchName : chosen?.pitchName} is not free then. Choose another pitch.`}
            />
            <PitchChoice pitches={pitches} chosen={pitch} onChosen={setChosen} />
          </>
        )}
        <Text color="muted">
          {inviteCount > 0
            ? `${plural(inviteCount, 'player')} from this match will be invited. No place is held until they accept.`
            : 'There is nobody to invite yet. You get a new link to share.'}
        </Text>
        {pitch && !pitch.isHeld && deadline && (
          <DeadlineNotice deadline={deadline} centreId={match.centreId} />
        )}
        {pitch && <OverlapNotice times={pitch} pitchId={pitch.pitchId} />}
        <FindingOutNotice />
        {pitch && <FailureNotice failure={failure} />}
        <Button
          label={
            pitch?.isHeld
              ? 'Use this booking'
              : pitch
                ? `Confirm booking · ${priceOf(pitch)}`
                : 'Confirm booking'
          }
          writes
          isDisabled={!pitch}
          isBusy={isBusy}
          onPress={() => pitch && run(() => openMatch(confirm(pitch)))}
        />
        {!isBusy && <OfflineReason />}
      </>
    );
  }

  return (
    <Sheet title="Same again" closeLabel={isBusy ? 'Close' : 'Not now'}>
      {offer ? (
        <>
          <Stack>
            <Text preset="heading">
              {formatDate(offer.localDate)}, {offer.localStart}
            </Text>
            <Hint>{match.centreName}</Hint>
          </Stack>
          {content(offer)}
        </>
      ) : (
        <Pending query={query} />
      )}
    </Sheet>
  );
}
