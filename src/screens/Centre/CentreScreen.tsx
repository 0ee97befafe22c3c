import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { BarePicker, centreOptions } from '../../components/primitives/Picker';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { column, space } from '../../components/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCentres } from '../../hooks/useCentres';
import { useMe } from '../../hooks/useMe';
import type { TabParams } from '../../types/routes';
import { ReportsButton } from '../Moderation/ReportsButton';
import { CentreDay } from './CentreDay';

/** The staff's tab. An admin chooses the centre; staff have their own. */
export function CentreScreen({ route }: { route: { params?: TabParams['Centre'] } }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const query = useCentres();
  const isAdmin = me.role === 'admin';
  const wantedId = isAdmin
    ? (route.params?.centreId ?? me.staffCentreId ?? me.favouriteCentreId)
    : me.staffCentreId;
  const centre = query.data?.find(({ id }) => id === wantedId) ?? (isAdmin ? query.data?.[0] : undefined);
  const createCentre = () => navigation.navigate('NewCentre');
  const choose = (centreId: string) =>
    navigation.navigate('Tabs', { screen: 'Centre', params: { centreId } });

  return (
    <Screen
      title={isAdmin ? 'Centre' : (centre?.name ?? 'Centre')}
      action={
        <>
          {isAdmin && <ReportsButton />}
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
        {(centres) =>
          centre ? (
            <>
              {isAdmin && (
                <Row gap="s" style={[column, styles.chooser]}>
                  <Stack grows>
                    <BarePicker
                      label="Centre"
                      options={centreOptions(centres)}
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
              )}
              <CentreDay key={centre.id} centreId={centre.id} />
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

const styles = StyleSheet.create({ chooser: { paddingHorizontal: space.l, paddingBottom: space.s } });
