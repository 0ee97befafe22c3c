import { useState } from 'react';
import { showToast } from '../../../contexts/display/toast';
import { useDeskWrites, useQuote } from '../../../hooks/desk/useReservations';
import { useFinishDialog } from '../../../hooks/ui/useDialog';
import { readTick, useForm } from '../../../hooks/ui/useForm';
import type { Centre } from '../../../types/api/centres';
import type { List } from '../../../types/api/common';
import type { QuoteRequest, Reservation } from '../../../types/api/desk';
import { addDays, readDate } from '../../../types/rules/dates';
import { aYearAfter, readNote } from '../../../types/rules/desk';
import { optional, priceReader, readClockTime, type Reader } from '../../../types/rules/readers';
import { formatKickOff, plural } from '../../../types/wording/phrases';
import { priceAsTyped } from '../../ManageCentre/wording';
import { calendarDateOf, openingDayOf } from '../days';
import type { Space } from '../diary/lanes';
import { useCustomerChoice } from './CustomerFields';
import { CUSTOMER_READERS, detailsAsTyped, readNumber, valueOf } from './fields';

export const USUAL_WEEKS = 10;

const readPitchIds: Reader<string[]> = (typed) =>
  typed === '' ? { problem: 'Choose a pitch.' } : { value: typed.split(',') };

export function announceBooked({ items, typedName }: List<Reservation> & { typedName?: string }) {
  const [first] = items;
  if (!first) return;
  const what = items.length > 1 ? `${plural(items.length, 'booking')} from` : `${first.pitchName},`;
  const { name } = first.customer;
  const why = typedName && typedName !== name ? ` The phone or email typed for ${typedName} is theirs.` : '';
  showToast(`Booked ${name}: ${what} ${formatKickOff(first)}.${why}`);
}

/** The form of a desk booking, with what the server would make of it as it stands. */
export function useNewBooking(centre: Centre, today: string, start: Omit<Space, 'startAt'>) {
  const { reserve } = useDeskWrites();
  const finish = useFinishDialog(announceBooked);
  const choice = useCustomerChoice();
  // The form proposes an end from its date, and a price from its quote, so both come back round to it.
  const [proposed, propose] = useState({ until: '', priceCents: '' });
  const lastDate = aYearAfter(today);
  // The form's dates are the diary's pages, and the server's are the calendar's.
  const page = start.localStart ? openingDayOf(centre, start) : start.localDate;
  function onCalendar(firstPage: string, localStart: string, lastPage: string) {
    const localDate = calendarDateOf(centre, firstPage, localStart);
    const isNextDay = localDate !== firstPage && lastPage !== '' && lastPage < lastDate;
    return { localDate, until: isNextDay ? addDays(lastPage, 1) : lastPage };
  }
  const form = useForm(
    {
      ...CUSTOMER_READERS,
      pitchIds: readPitchIds,
      localDate: readDate,
      localStart: readClockTime,
      minutes: readNumber,
      priceCents: optional(priceReader(centre.currency)),
      note: readNote,
      everyWeeks: readNumber,
      until: (typed): ReturnType<Reader<string>> => (isSeries ? readDate(typed) : { value: '' }),
      skipClashes: readTick,
    },
    {
      ...detailsAsTyped(),
      pitchIds: start.pitchId,
      localDate: page,
      localStart: start.localStart,
      minutes: String(start.minutes),
      note: '',
      everyWeeks: '0',
      skipClashes: 'false',
      ...proposed,
    },
    ({ name, phone, email, everyWeeks, until: lastPage, ...booking }, { priceCents }) => {
      const { localDate, until } = onCalendar(booking.localDate, booking.localStart, lastPage);
      return finish(
        reserve(centre.id, {
          ...booking,
          localDate,
          customer: { name, phone, email },
          ...choice.said,
          priceCents: priceCents ?? undefined,
          repeat: everyWeeks > 0 ? { everyWeeks, until } : undefined,
        }).then((reply) => ({ ...reply, typedName: name })),
      );
    },
    ['priceCents', 'until'],
  );

  const typed = (name: Parameters<typeof form.field>[0]) => form.field(name).value;
  const everyWeeks = Number(typed('everyWeeks'));
  const isSeries: boolean = everyWeeks > 0;
  const pitchIds = valueOf(readPitchIds, typed('pitchIds'));
  const localDate = valueOf(readDate, typed('localDate'));
  const localStart = valueOf(readClockTime, typed('localStart'));
  const until = valueOf(readDate, typed('until'));
  const dates = localDate && localStart && onCalendar(localDate, localStart, until ?? '');
  const request: QuoteRequest | undefined =
    pitchIds && dates && (until || !isSeries)
      ? {
          pitchIds,
          localDate: dates.localDate,
          localStart,
          minutes: Number(typed('minutes')),
          ...(isSeries && { everyWeeks, until: dates.until }),
        }
      : undefined;
  const { data: quote, error } = useQuote(centre.id, request);

  const [price, ...otherPrices] = new Set(quote?.items.map(({ priceCents }) => priceCents));
  const proposal = {
    until: [addDays(localDate ?? page, 7 * (USUAL_WEEKS - 1)), lastDate].sort()[0] ?? '',
    priceCents: price === undefined || otherPrices.length > 0 ? '' : priceAsTyped(price, centre.currency),
  };
  if (proposal.until !== proposed.until || proposal.priceCents !== proposed.priceCents) propose(proposal);

  const ownPrice = valueOf(priceReader(centre.currency), typed('priceCents'));
  return {
    form,
    choice,
    request,
    quote,
    isSeries,
    lastDate,
    refusal: error?.code === 'invalid_input' ? error : undefined,
    totalCents: quote?.items.reduce((sum, { priceCents }) => sum + (ownPrice ?? priceCents), 0),
  };
}
