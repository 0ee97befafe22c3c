import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cameraOn, type Point, type Size } from '../../components/map/geometry';
import { MapGround } from '../../components/map/MapGround';
import { groupIntoPins } from '../../components/map/pins';
import { Button } from '../../components/primitives/Button';
import { Notice } from '../../components/primitives/Notice';
import { Text } from '../../components/primitives/Text';
import { column, space, useColors } from '../../components/theme';
import { useIsDark } from '../../contexts/display/ColorSchemeProvider';
import { useIsOffline } from '../../contexts/network/connectivity';
import { useAppConfig } from '../../hooks/api/useAppConfig';
import type { NearbyCentre } from '../../hooks/centres/useNearbyCentres';
import { ChosenCentres } from './ChosenCentres';

interface Props {
  items: NearbyCentre[];
  here: Point | undefined;
  showList(): void;
}

function SizedMap({ items, here, showList, size }: Props & { size: Size }) {
  const colors = useColors();
  const tiles = useAppConfig()?.mapTiles;
  const style = useIsDark() ? 'dark' : 'light';
  const isOffline = useIsOffline();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [haveTilesFailed, setTilesFailed] = useState(false);
  const centres = items.map(({ centre }) => centre);
  const chosen = items.filter(({ id }) => chosenIds.includes(id));
  return (
    <>
      <MapGround
        size={size}
        overview={cameraOn(here ? [...centres, here] : centres, size)}
        pinsAt={(zoom) => groupIntoPins(centres, zoom, chosenIds)}
        here={here}
        tileUrl={tiles?.[style]}
        onChoose={(pin) => setChosenIds(pin?.centreIds ?? [])}
        onTiles={setTilesFailed}
      />
      {tiles && (
        <Text preset="small" color="muted" style={[styles.attribution, { backgroundColor: colors.surface }]}>
          {tiles.attribution}
        </Text>
      )}
      {chosen.length > 0 ? (
        <ChosenCentres key={chosenIds.join()} items={chosen} close={() => setChosenIds([])} />
      ) : (
        tiles &&
        haveTilesFailed &&
        !isOffline && (
          <View style={[column, styles.failure]}>
            <Notice tone="warning" message="The streets could not be loaded. The pins still work.">
              <Button preset="quiet" isCompact label="Show list" onPress={showList} />
            </Notice>
          </View>
        )
      )}
    </>
  );
}

export function CentresMap(props: Props) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map"
      style={[styles.map, { backgroundColor: useColors().sunken }]}
      // A browser lays a hidden tab out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', justifyContent: 'flex-end' },
  attribution: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '80%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
  },
  failure: { padding: space.s },
});
