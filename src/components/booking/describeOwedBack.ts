import type { OwedBack } from '../../types/api/owed';
import { formatMoney } from '../../types/rules/money';
import { lookUp } from '../format';

export function describeOwedBack({ kind, amountCents, currency, organiserName }: OwedBack) {
  const amount = formatMoney(amountCents, currency);
  const debts = {
    from_centre: `The centre owes you ${amount}`,
    from_organiser: `${organiserName ?? 'The organiser'} owes you ${amount}`,
    from_players: `Players owe you ${amount}`,
    to_organiser: `You owe ${organiserName ?? 'the organiser'} ${amount}`,
    to_players: `You owe players ${amount}`,
  };
  return lookUp(debts, kind) ?? `${amount} is still to be settled`;
}
