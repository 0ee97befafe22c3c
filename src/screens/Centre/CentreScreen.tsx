import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { BarePicker, centreOptions } from '../../components/primitives/Picker';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { space } from '../../components/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCentres } from '../../hooks/useCentres';
import { useIsWide } from '../../hooks/useIsWide';
import { useMe } from '../../hooks/useMe';
import type { TabParams } from '../../types/routes';
import { ReportsButton } from '../Moderation/ReportsButton';
import { CentreDay } from './CentreDay';

/** The staff's tab. An admin chooses the centre; staff have their own. */
export function CentreScreen({ route }: { route: { params?: TabParams['Centre'] } }) {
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
        {() =>
          centre ? (
            <>
              {!isWide && chooser}
              <CentreDay key={centre.id} centre={centre} params={route.params} />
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
