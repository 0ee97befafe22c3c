import { ReviewButton } from '../../../components/centre/ClashNotice';
import { Notice } from '../../../components/primitives/Notice';
import { useToRefund } from '../../../hooks/money/useTakings';
import { useAppNavigation } from '../../../hooks/ui/useAppNavigation';
import { plural } from '../../../types/wording/phrases';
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
