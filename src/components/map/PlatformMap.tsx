import { Fragment, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, UrlTile } from 'react-native-maps';
import { useIsDark } from '../../contexts/display/ColorSchemeProvider';
import { MAX_ZOOM, PIN, regionOf, zoomOf, type Point } from './geometry';
import { HERE_LABEL, HereMark, PinMark } from './marks';
import type { MapProps } from './pins';
import { useOpening } from './useOpening';

const TILE_PIXELS = 512;

const coordinateOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** Apple's or Google's map, with its own ground replaced by the tiles. */
export function PlatformMap({
  size,
  overview,
  pinsAt,
  here,
  tileUrl,
  onChoose,
}: MapProps & { tileUrl: string }) {
  const map = useRef<MapView>(null);
  const isDark = useIsDark();
  const opening = useOpening({ overview, here });
  const [zoom, setZoom] = useState(opening.zoom);
  const region = regionOf(opening, size);
  const goToOpening = useEffectEvent(() => map.current?.animateToRegion(region));
  // The first is `initialRegion`: Google's map throws if it is moved before it has a size.
  const first = useRef(opening);
  useEffect(() => {
    if (opening !== first.current) goToOpening();
  }, [opening]);
  const pins = pinsAt(zoom);
  // Android's map overwrites the child at whose index another is inserted, and can then never remove it.
  // So whenever any child comes or goes, all the markers are removed first.
  const childrenKey = [tileUrl, Boolean(here), ...pins.map(({ id }) => id)].join();

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      // Apple's map has no such type, and is hidden by the tiles' own setting.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={({ longitudeDelta }) => setZoom(zoomOf(longitudeDelta, size))}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onChoose(null)}
    >
      <UrlTile
        key={tileUrl}
        urlTemplate={tileUrl}
        tileSize={TILE_PIXELS}
        maximumNativeZ={MAX_ZOOM}
        shouldReplaceMapContent
      />
      <Fragment key={childrenKey}>
        {here && (
          <Marker coordinate={coordinateOf(here)} anchor={{ x: 0.5, y: 0.5 }} accessibilityLabel={HERE_LABEL}>
            <HereMark />
          </Marker>
        )}
        {pins.map((pin) => (
          <Marker
            key={pin.id}
            coordinate={coordinateOf(pin)}
            // Google's map stands a marker on its lower edge, and Apple's centres it.
            centerOffset={{ x: 0, y: -PIN.height / 2 }}
            accessibilityRole="button"
            accessibilityLabel={pin.fullLabel}
            stopPropagation
            onPress={() => {
              onChoose(pin);
              map.current?.animateCamera({ center: coordinateOf(pin) });
            }}
          >
            <PinMark pin={pin} />
          </Marker>
        ))}
      </Fragment>
    </MapView>
  );
}
