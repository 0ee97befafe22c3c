import type { DayClose, NewClose, Takings } from '../../src/types/api/till';
import type { Me } from '../../src/types/api/users';
import { currenciesAmong, formatMoney } from '../../src/types/rules/money';
import { requireStaffOf } from '../auth/roles';
import { requirePayable } from '../centres/pitches';
import type { StaffRead } from '../centres/staff-read';
import { statement, type Db } from '../db/database';
import { ledgerEntries } from '../db/schema';
import { appendClose, readClose } from '../ledger/closes';
import { lockTill, readTill, type Till } from '../ledger/days';
import { dayValues, readTakenOn, takenOnTheDays, takingsIn, type DayValues } from '../ledger/totals';
import { invalidField, Refusal } from '../refusal';
import { hintDesk } from '../schedule/hints';
import { addDays, hasOpenedBy, openingDay } from '../time';
import type { Write } from '../writes/write';
import { selectEntries, toEntry } from './entry-view';

const selectOfDays = statement<DayValues>('select_entries_of_days')((db) =>
  selectEntries(db).where(takenOnTheDays).orderBy(ledgerEntries.id),
);

async function isLeftToClose(db: Db, till: Till, date: string, now: Date) {
  const { centre, lastClose } = till;
  if (lastClose?.date === date || (await readClose(db, till, date))) return false;
  return hasOpenedBy(openingDay(centre, date), now) || (await readTakenOn(db, centre.id, date)).length > 0;
}

export async function readTakings({ db, now, centre: { id } }: StaffRead, asked?: string): Promise<Takings> {
  const till = await readTill(db, id, now);
  const { centre, today, tillDate, lastClose } = till;
  const date = asked ?? today;
  const hasOpened = hasOpenedBy(openingDay(centre, date), now);
  const eve = addDays(today, -1);
  const [entries, close, isEveLeft] = await Promise.all([
    selectOfDays(db, dayValues(id, { from: date, to: date })),
    readClose(db, till, date),
    date === today && !hasOpened && isLeftToClose(db, till, eve, now),
  ]);
  return {
    date,
    today,
    tillDate,
    hasOpened,
    unclosedDayBefore: isEveLeft ? eve : null,
    items: entries.map((row) => toEntry(row, centre.timezone)),
    totals: currenciesAmong(entries, centre.currency).map((currency) => takingsIn(currency, entries)),
    close: close ?? null,
    lastFloatCents: lastClose?.currency === centre.currency ? lastClose.floatCents : null,
  };
}

/** Closing it again with the same figures returns the close that is there. */
export async function closeDay(w: Write, staff: Me, centreId: string, request: NewClose): Promise<DayClose> {
  requireStaffOf(staff, centreId);
  const { date, floatCents, countedCashCents } = request;
  const till = await lockTill(w, centreId);
  const { currency } = till.centre;
  if (date > till.today) throw invalidField('date', 'This day has not begun. Close today or an earlier day.');

  const earlier = await readClose(w.tx, till, date);
  if (earlier?.floatCents === floatCents && earlier.countedCashCents === countedCashCents) return earlier;
  if (earlier) throw new Refusal('day_closed', `${earlier.byName} has already closed this day.`);

  requirePayable(floatCents, currency, 'floatCents');
  requirePayable(countedCashCents, currency, 'countedCashCents');
  const { cashCents } = takingsIn(currency, await readTakenOn(w.tx, centreId, date));
  if ((request.cashCents ?? cashCents) !== cashCents) {
    throw new Refusal(
      'money_changed',
      `The day’s cash has just changed to ${formatMoney(cashCents, currency)}. Count again, then close.`,
    );
  }
  hintDesk(w, centreId);
  return appendClose(w.tx, till, {
    centreId,
    openingDay: date,
    currency,
    floatCents,
    countedCashCents,
    differenceCents: countedCashCents - floatCents - cashCents,
    closedAt: w.now(),
    closedById: staff.id,
  });
}
