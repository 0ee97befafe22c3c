import { Notice } from '../../../components/primitives/Notice';
import type { Pitch } from '../../../types/api/centres';
import type { MovePreview } from '../../../types/api/move';
import { weekdayName, weekdayOf } from '../../../types/rules/hours';
import { formatMoney } from '../../../types/rules/money';
import { formatKickOff, plural } from '../../../types/wording/phrases';
import { namePitches } from '../../ManageCentre/wording';
import { dotted } from '../wording';

interface Props {
  preview: MovePreview;
  pitches: Pitch[];
  everyWeeks: number;
  start: { localDate: string; localStart: string };
}

/** What a series will be after its move, and the weeks that keep their own price. */
export function SeriesMoveNotices({ preview, pitches, everyWeeks, start }: Props) {
  const { pitchIds, movedCount, keptPrices } = preview;
  const rhythm = everyWeeks === 1 ? 'Every' : `Every ${everyWeeks} weeks on`;
  const slot = `${weekdayName(weekdayOf(start.localDate))} at ${start.localStart}`;
  const moving = plural(movedCount, 'booking moves', 'bookings move');
  const heading = keptPrices.length === 1 ? 'This one keeps its own price:' : 'These keep their own prices:';
  const lines = keptPrices.map((one) =>
    dotted(
      formatKickOff(one),
      namePitches([one.pitchId], pitches),
      formatMoney(one.priceCents, one.currency),
    ),
  );
  return (
    <>
      <Notice icon="repeat" message={`${rhythm} ${slot} on ${namePitches(pitchIds, pitches)}. ${moving}.`} />
      {lines.length > 0 && <Notice tone="warning" message={[heading, ...lines].join('\n')} />}
    </>
  );
}
