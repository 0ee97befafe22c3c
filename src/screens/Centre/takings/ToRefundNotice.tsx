import { ReviewButton } from '../../../components/centre/ClashNotice';
import { Notice } from '../../../components/primitives/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToRefund } from '../../../hooks/useTakings';
import { plural } from '../../../types/phrases';
import { formatAmounts } from '../wording';

export function ToRefundNotice({ centreId }: { centreId: string }) {
  const navigation = useAppNavigation();
  const { count = 0, totals = [] } = useToRefund(centreId).data?.pages[0] ?? {};
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cash"
      message={`To refund: ${formatAmounts(totals)} on ${plural(count, 'booking')}.`}
    >
      <ReviewButton what="refunds" onPress={() => navigation.navigate('ToRefund', { centreId })} />
    </Notice>
  );
}
