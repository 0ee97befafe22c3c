import { lookUp } from '../../components/format';
import type { Tone } from '../../components/primitives/Notice';
import type { Customer, Reservation } from '../../types/api/desk';
import type { SettlementState } from '../../types/desk-rules';
import { formatDate, plural } from '../../types/phrases';

export const SETTLEMENTS: Record<SettlementState, { label: string; tone: Tone }> = {
  unpaid: { label: 'Unpaid', tone: 'warning' },
  cash: { label: 'Paid cash', tone: 'good' },
  card: { label: 'Paid card', tone: 'good' },
  waived: { label: 'Waived', tone: 'info' },
  no_show: { label: 'No-show', tone: 'danger' },
};

export const settlementOf = ({ settlement }: Reservation) =>
  lookUp(SETTLEMENTS, settlement.state) ?? { label: 'Settled', tone: 'info' as const };

const CLASHES = { outside_hours: 'Outside opening hours', pitch_inactive: 'Pitch is closed' };

export const clashOf = ({ clash }: Reservation) =>
  clash && (lookUp(CLASHES, clash) ?? 'Clashes with the schedule');

export const noShowsOf = ({ noShows }: Customer) => noShows > 0 && plural(noShows, 'no-show');

export const rhythmOf = (everyWeeks: number) => (everyWeeks === 1 ? 'Weekly' : `Every ${everyWeeks} weeks`);

export const formatLength = (minutes: number) =>
  [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');

/** The desk looks a year ahead and any way back, so its dates need their year. */
export const formatFullDate = (date: string) => `${formatDate(date)} ${date.slice(0, 4)}`;

export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');
