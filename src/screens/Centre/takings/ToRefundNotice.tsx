import { ReviewButton } from '../../../components/centre/ClashNotice';
import { Notice } from '../../../components/primitives/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToRefund } from '../../../hooks/useTakings';
import { formatMoney } from '../../../types/money';
import { plural } from '../../../types/phrases';

export function ToRefundNotice({ centreId }: { centreId: string }) {
  const navigation = useAppNavigation();
  const { count = 0, totals = [] } = useToRefund(centreId).data?.pages[0] ?? {};
  if (count === 0) return null;
  const amounts = totals.map(({ cents, currency }) => formatMoney(Math.abs(cents), currency)).join(' and ');
  return (
    <Notice tone="warning" icon="cash" message={`To refund: ${amounts} on ${plural(count, 'booking')}.`}>
      <ReviewButton what="refunds" onPress={() => navigation.navigate('ToRefund', { centreId })} />
    </Notice>
  );
}
