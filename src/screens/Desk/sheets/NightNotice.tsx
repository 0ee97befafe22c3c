import { Notice } from '../../../components/primitives/Notice';
import type { Centre } from '../../../types/api/centres';
import type { Times } from '../../../types/api/common';
import { formatDate, formatKickOff } from '../../../types/wording/phrases';
import { openingDayOf } from '../days';

interface Props {
  centre: Pick<Centre, 'days'>;
  start: Pick<Times, 'localDate' | 'localStart'> | undefined;
}

/** Says which night a start after midnight is in. */
export function NightNotice({ centre, start }: Props) {
  const night = start && openingDayOf(centre, start);
  if (!night || night === start.localDate) return null;
  return (
    <Notice
      message={`This is after midnight, in the night of ${formatDate(night)}: ${formatKickOff(start)}.`}
    />
  );
}
