import { useState, type ChangeEvent } from 'react';
import { useIsDark } from '../../contexts/display/ColorSchemeProvider';
import { RADIUS, space, useColors } from '../theme';
import type { DateChoosing } from './DatePicker';

// A year is typed digit by digit, through 0002 and 0202. Without an end it could have six.
const [FIRST_DATE, LAST_DATE] = ['2000-01-01', '2999-12-31'];

export function DateBox({ label, value, min, max, problem, onValueChange }: DateChoosing) {
  const colors = useColors();
  const [unfinished, setUnfinished] = useState<string>();
  function change({ target }: ChangeEvent<HTMLInputElement>) {
    const date = target.validity.valid ? target.value : '';
    setUnfinished(date ? undefined : target.value);
    onValueChange(date);
  }
  return (
    <input
      type="date"
      aria-label={label}
      value={unfinished ?? value}
      min={min ?? FIRST_DATE}
      max={max ?? LAST_DATE}
      onChange={change}
      onBlur={() => setUnfinished(undefined)}
      style={{
        boxSizing: 'border-box',
        minWidth: 0,
        minHeight: 48,
        padding: `0 ${space.m}px`,
        border: `1px solid ${problem ? colors.danger : colors.outline}`,
        borderRadius: RADIUS,
        font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        color: colors.text,
        background: colors.surface,
        outlineColor: colors.accent,
        colorScheme: useIsDark() ? 'dark' : 'light',
      }}
    />
  );
}
