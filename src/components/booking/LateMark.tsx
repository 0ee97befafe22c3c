import type { Times } from '../../types/api/common';
import { dateParts } from '../../types/wording/phrases';
import { Text } from '../primitives/Text';

/** The true day of a time after midnight, which is listed under the day that opened. */
export function LateMark({
  times: { localDate },
  openingDay,
}: {
  times: Pick<Times, 'localDate'>;
  openingDay: string;
}) {
  if (localDate <= openingDay) return null;
  const { weekday, day } = dateParts(localDate);
  return (
    <Text preset="small" color="warning" maxFontSizeMultiplier={1.5}>
      {weekday} {day}
    </Text>
  );
}
