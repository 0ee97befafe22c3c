import { Screen } from '../../components/primitives/Screen';
import { useCentreWrites } from '../../hooks/centres/useCentres';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { Centre } from '../../types/api/centres';
import { CentreForm } from './CentreForm';

export function NewCentreScreen() {
  const navigation = useAppNavigation();
  const { createCentre } = useCentreWrites();

  function manage({ id: centreId }: Centre) {
    navigation.popTo('Tabs', { screen: 'Centre', params: { centreId } });
    navigation.navigate('ManageCentre', { centreId });
  }

  return (
    <Screen title="New centre">
      <CentreForm submitLabel="Create centre" onSubmit={createCentre} onSaved={manage} />
    </Screen>
  );
}
