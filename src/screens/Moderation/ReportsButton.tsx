import { CountedButton } from '../../components/primitives/CountedButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReports } from '../../hooks/useModeration';
import { itemsOf } from '../../hooks/useServer';

export function ReportsButton() {
  const navigation = useAppNavigation();
  const { data, hasNextPage } = useReports();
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
