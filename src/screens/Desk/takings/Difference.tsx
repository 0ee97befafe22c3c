import { Notice } from '../../../components/primitives/Notice';
import { formatMoney } from '../../../types/rules/money';

/** How the counted cash compares with what should be in the till. */
export function Difference({ cents, currency }: { cents: number; currency: string }) {
  if (cents === 0) return <Notice tone="good" message="No difference" />;
  const amount = formatMoney(Math.abs(cents), currency);
  return <Notice tone="warning" message={`${amount} ${cents < 0 ? 'short' : 'over'}`} />;
}
