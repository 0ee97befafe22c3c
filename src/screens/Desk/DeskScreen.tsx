import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { BarePicker, centreOptions } from '../../components/primitives/Picker';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { space } from '../../components/theme';
import { useMe } from '../../hooks/account/useMe';
import { useCentres } from '../../hooks/centres/useCentres';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useIsWide } from '../../hooks/ui/useIsWide';
import type { TabParams } from '../../types/app/routes';
import { ComplaintsButton } from '../Moderation/ComplaintsButton';
import { DeskDay } from './DeskDay';

/** The staff's tab. An admin chooses the centre; staff have their own. */
export function DeskScreen({ route }: { route: { params?: TabParams['Centre'] } }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const isWide = useIsWide();
  const query = useCentres();
  const isAdmin = me.role === 'admin';
  const wantedId = isAdmin
    ? (route.params?.centreId ?? me.staffCentreId ?? me.favouriteCentreId)
    : me.staffCentreId;
  const centre = query.data?.find(({ id }) => id === wantedId) ?? (isAdmin ? query.data?.[0] : undefined);
  const createCentre = () => navigation.navigate('NewCentre');
  const choose = (centreId: string) =>
    navigation.navigate('Tabs', { screen: 'Centre', params: { ...route.params, centreId } });
  const chooser = isAdmin && centre && (
    <Row gap="s" style={isWide ? styles.inHeader : styles.chooser}>
      <Stack grows>
        <BarePicker
          label="Centre"
          options={centreOptions(query.data ?? [])}
          value={centre.id}
          onValueChange={choose}
        />
      </Stack>
      <Button
        preset="secondary"
        isCompact
        icon="plus"
        label="New"
        fullLabel="New centre"
        writes
        onPress={createCentre}
      />
    </Row>
  );

  return (
    <Screen
      isWide
      title={isAdmin ? 'Centre' : (centre?.name ?? 'Centre')}
      action={
        <>
          {isWide && chooser}
          {isAdmin && <ComplaintsButton />}
          {centre && (
            <IconButton
              icon="manage"
              label="Manage centre"
              onPress={() => navigation.navigate('ManageCentre', { centreId: centre.id })}
            />
          )}
        </>
      }
    >
      <Loaded query={query}>
        {() =>
          centre ? (
            <>
              {!isWide && chooser}
              <DeskDay key={centre.id} centre={centre} params={route.params} />
            </>
          ) : (
            <EmptyState
              title="No centre yet"
              message="An admin creates the centre, then adds its pitches and staff."
            >
              {isAdmin && <Button label="New centre" writes onPress={createCentre} />}
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inHeader: { width: 420 },
  chooser: { paddingHorizontal: space.l, paddingBottom: space.s },
});
