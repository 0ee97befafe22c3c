import { Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { useCentreQuery, useCentreWrites } from '../../hooks/centres/useCentres';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { ScreenProps } from '../../types/app/routes';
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
