import { StyleSheet } from 'react-native';
import { PagedList } from '../../../components/primitives/Content';
import { DialogButton } from '../../../components/primitives/DialogButton';
import { Card, Row } from '../../../components/primitives/layout';
import { Screen } from '../../../components/primitives/Screen';
import { EmptyState } from '../../../components/primitives/states';
import { useToRefund } from '../../../hooks/money/useTakings';
import type { Reservation } from '../../../types/api/desk';
import type { ScreenProps } from '../../../types/app/routes';
import { formatKickOff } from '../../../types/wording/phrases';
import { ReservationRow } from '../ReservationRow';
import { KeepDialog } from '../sheets/money/KeepDialog';
import { RefundDialog } from '../sheets/money/RefundDialog';

function RefundCard({ reservation }: { reservation: Reservation }) {
  const { customer, status } = reservation;
  const whose = `${customer.name}, ${formatKickOff(reservation)}`;
  return (
    <Card>
      <ReservationRow reservation={reservation} hasDate />
      <Row gap="s" wraps style={styles.actions}>
        {status !== 'confirmed' && (
          <DialogButton
            preset="quiet"
            isCompact
            label="Keep"
            fullLabel={`Keep: ${whose}`}
            dialog={<KeepDialog reservation={reservation} />}
          />
        )}
        <DialogButton
          preset="secondary"
          isCompact
          label="Refund"
          fullLabel={`Refund: ${whose}`}
          dialog={<RefundDialog reservation={reservation} />}
        />
      </Row>
    </Card>
  );
}

export function ToRefundScreen({ route }: ScreenProps<'ToRefund'>) {
  const toRefund = useToRefund(route.params.centreId);
  return (
    <Screen title="To refund" subtitle="Paid, then cancelled or made cheaper">
      <PagedList
        query={toRefund}
        firstItems={5}
        renderItem={(reservation) => <RefundCard reservation={reservation} />}
        empty={<EmptyState title="Nothing to refund" message="The centre owes no customer any money." />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
