import { useState } from 'react';
import { lookUp } from '../../../components/format';
import { Notice } from '../../../components/primitives/Notice';
import { Toggle } from '../../../components/primitives/Toggle';
import type { Pitch } from '../../../types/api/centres';
import type { Quote } from '../../../types/api/desk';
import type { Failure } from '../../../types/app/failure';
import { formatDate } from '../../../types/wording/phrases';

const CAUSES = { booking: 'booked', block: 'blocked', closure: 'closed', clock_change: 'the clocks change' };

type QuotedClash = Quote['clashes'][number];
type Clash = Omit<QuotedClash, 'cause'> & Partial<QuotedClash>;

/** The clashes that a refusal named, for as long as the form asks for the same, so that only those are skipped. */
export function useRefusedClashes(failure: Failure | undefined, asked: string): Clash[] {
  const [refused, setRefused] = useState<{ asked: string; clashes: Clash[] }>();
  const named = failure?.clashes ?? [];
  if (named.length > 0 && named !== refused?.clashes) setRefused({ asked, clashes: named });
  return refused?.asked === asked ? refused.clashes : [];
}

interface Props {
  clashes: Clash[];
  pitches: Pitch[];
  /** Left out where nothing else could be done. */
  skip?: { hint?: string; isOn: boolean; onValueChange(isOn: boolean): void };
}

/** Names each date and pitch that is not free. */
export function ClashingDates({ clashes, pitches, skip }: Props) {
  if (clashes.length === 0) return null;
  const lines = [...new Set(clashes.map(({ localDate }) => localDate))].sort().map((date) => {
    const taken = clashes
      .filter(({ localDate }) => localDate === date)
      .map(({ pitchId, cause }) => {
        const name = pitches.find(({ id }) => id === pitchId)?.name ?? 'A pitch';
        const why = cause && lookUp(CAUSES, cause);
        return why ? `${name} (${why})` : name;
      });
    return `${formatDate(date)}: ${taken.join(', ')}`;
  });
  return (
    <>
      <Notice isRefusal tone="warning" message={['Not free:', ...lines].join('\n')} />
      {skip && <Toggle label="Skip these" hint="Book the rest." {...skip} />}
    </>
  );
}
