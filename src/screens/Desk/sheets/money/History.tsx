import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lookUp } from '../../../../components/format';
import { Button } from '../../../../components/primitives/Button';
import { Divider, Row, Stack } from '../../../../components/primitives/layout';
import { Notice } from '../../../../components/primitives/Notice';
import { Hint, Text } from '../../../../components/primitives/Text';
import { usePaymentWrites } from '../../../../hooks/money/usePayments';
import { useDialogWork } from '../../../../hooks/ui/useDialog';
import type { useTaps } from '../../../../hooks/ui/useTaps';
import type { Reservation } from '../../../../types/api/desk';
import type { Adjustment, BookingLedger, Entry } from '../../../../types/api/till';
import { formatMoney } from '../../../../types/rules/money';
import type { AdjustmentKind } from '../../../../types/rules/till';
import { lastPaymentOf, stands } from '../../../../types/rules/till';
import { formatFullDate } from '../../../../types/wording/phrases';
import { dotted, methodName } from '../../wording';

type TapFor = ReturnType<typeof useTaps>['tapFor'];

const ENTRY_NAMES: Record<Entry['kind'], string> = {
  payment: 'payment',
  refund: 'refund',
  undo: 'correction',
};
const OTHER_METHOD = { cash: 'card', card: 'cash', transfer: undefined } as const;

const ADJUSTMENTS: Record<AdjustmentKind, (amount: string, before: string) => string> = {
  price: (amount, before) => `Price changed from ${before} to ${amount}`,
  fee: (amount) => `Fee set to ${amount}`,
  waived: (amount) => `${amount} waived`,
  waived_undone: () => 'Waiver undone',
  no_show: () => 'Marked as a no-show',
  no_show_undone: () => 'No-show undone',
};

const whenAndWho = ({ localDate, localTime, byName }: Entry | Adjustment) =>
  dotted(`${formatFullDate(localDate)}, ${localTime}`, byName && `by ${byName}`);

function AdjustmentLine({ adjustment, currency }: { adjustment: Adjustment; currency: string }) {
  const money = (cents: number | null) => formatMoney(cents ?? 0, currency);
  const { kind, cents, fromCents } = adjustment;
  return (
    <Stack role="listitem">
      <Text>{lookUp(ADJUSTMENTS, kind)?.(money(cents), money(fromCents)) ?? 'Changed'}</Text>
      <Hint>{whenAndWho(adjustment)}</Hint>
    </Stack>
  );
}

/** It asks in place, so that the right amount can be entered straight after. */
function EntryLine({ entry, tapFor, children }: { entry: Entry; tapFor: TapFor; children: ReactNode }) {
  const { undo } = usePaymentWrites();
  const watch = useDialogWork();
  const [isAsking, setAsking] = useState(false);
  const { id, bookingId, amountCents, currency, payerName, isUndone } = entry;
  const kind = lookUp(ENTRY_NAMES, entry.kind) ?? 'entry';
  const title = dotted(formatMoney(amountCents, currency), `${methodName(entry.method)} ${kind}`);
  return (
    <Stack role="listitem" gap="s">
      <Row gap="s">
        <Stack grows>
          <Text preset="strong" color={stands(entry) ? 'text' : 'muted'}>
            {dotted(title, isUndone && 'Undone')}
          </Text>
          {payerName && <Text preset="caption">{`${amountCents > 0 ? 'From' : 'To'} ${payerName}`}</Text>}
          <Hint>{whenAndWho(entry)}</Hint>
        </Stack>
        {stands(entry) && !isAsking && (
          <Button
            preset="quiet"
            isSmall
            writes
            label="Undo"
            fullLabel={`Undo: ${title}`}
            onPress={() => setAsking(true)}
          />
        )}
      </Row>
      {stands(entry) && isAsking ? (
        <>
          <Notice
            tone="warning"
            message={`Was this ${kind} entered by mistake? It stays in the list, and an opposite entry cancels it.`}
          />
          <Row gap="s" wraps>
            <Button
              preset="danger"
              isCompact
              label={`Undo ${kind}`}
              {...tapFor(id, () => watch(undo(bookingId, id)))}
            />
            <Button preset="quiet" isCompact label="Leave it" onPress={() => setAsking(false)} />
          </Row>
        </>
      ) : (
        children
      )}
    </Stack>
  );
}

interface Props {
  reservation: Reservation;
  ledger: BookingLedger;
  tapFor: TapFor;
}

/** A booking's entries and adjustments, in the order in which they were made. */
export function History({ reservation, ledger: { entries, adjustments }, tapFor }: Props) {
  const { correctMethod } = usePaymentWrites();
  const watch = useDialogWork();
  const { id, currency, status, dueCents, isWaived } = reservation;
  const lines = [...entries, ...adjustments].sort((a, b) => Number(a.id) - Number(b.id));
  if (lines.length === 0) return <Hint>Nothing has been paid.</Hint>;

  const correctable =
    status === 'confirmed' && dueCents === 0 && !isWaived ? lastPaymentOf(entries) : undefined;
  const other = correctable && lookUp(OTHER_METHOD, correctable.method);
  return (
    <Stack role="list" aria-label="History" gap="s">
      {lines.map((line) => (
        <Fragment key={line.id}>
          <Divider />
          {'method' in line ? (
            <EntryLine entry={line} tapFor={tapFor}>
              {line === correctable && other && (
                <Stack style={styles.correction}>
                  <Button
                    preset="secondary"
                    isCompact
                    icon={other}
                    label={`Change to ${other}`}
                    {...tapFor('method', () => watch(correctMethod(id, line.id, other)))}
                  />
                </Stack>
              )}
            </EntryLine>
          ) : (
            <AdjustmentLine adjustment={line} currency={currency} />
          )}
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ correction: { alignSelf: 'flex-start' } });
