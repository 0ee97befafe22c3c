import { CountedButton } from '../../components/primitives/CountedButton';
import { itemsOf } from '../../hooks/api/useServer';
import { useComplaints } from '../../hooks/people/useModeration';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';

export function ComplaintsButton() {
  const navigation = useAppNavigation();
  const { data, hasNextPage } = useComplaints();
  return (
    <CountedButton
      icon="report"
      label="Reports"
      count={data?.pages.flatMap(itemsOf).length ?? 0}
      counted={hasNextPage ? 'or more open' : 'open'}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
