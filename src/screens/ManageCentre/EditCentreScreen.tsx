import { Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCentreQuery, useCentreWrites } from '../../hooks/useCentres';
import type { ScreenProps } from '../../types/routes';
import { CentreForm } from './CentreForm';

export function EditCentreScreen({ route }: ScreenProps<'EditCentre'>) {
  const navigation = useAppNavigation();
  const { updateCentre } = useCentreWrites();
  return (
    <Screen title="Hours and details">
      <Loaded query={useCentreQuery(route.params.centreId)}>
        {(centre) => (
          <CentreForm
            centre={centre}
            submitLabel="Save"
            onSubmit={(_, changes) => updateCentre(centre.id, changes)}
            onSaved={navigation.goBack}
          />
        )}
      </Loaded>
    </Screen>
  );
}
