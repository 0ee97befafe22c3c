import { map as createMap, tileLayer, type Map as LeafletMap } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../primitives/Button';
import { Card, Divider } from '../primitives/layout';
import { space } from '../theme';
import { MAX_ZOOM, PIN } from './geometry';
import { LeafletMarker } from './LeafletMarker';
import { LEAFLET_STYLES } from './leafletStyles';
import { HERE_DOT, HERE_LABEL, HereMark, PinMark } from './marks';
import type { MapProps, Pin } from './pins';
import { useOpening } from './useOpening';

function useTiles(map: LeafletMap | undefined, { tileUrl, onTiles }: MapProps) {
  useEffect(() => {
    if (!map || tileUrl === undefined) return;
    let haveFailed = false;
    const layer = tileLayer(tileUrl, { maxZoom: MAX_ZOOM })
      .on('loading', () => (haveFailed = false))
      .on('tileerror', () => (haveFailed = true))
      .on('load', () => onTiles(haveFailed))
      .addTo(map);
    return () => void layer.remove();
  }, [map, tileUrl, onTiles]);
}

export function MapGround(props: MapProps) {
  const { size, pinsAt, here, onChoose } = props;
  const opening = useOpening(props);
  const [map, setMap] = useState<LeafletMap>();
  const [zoom, setZoom] = useState(opening.zoom);

  const attach = useCallback((element: HTMLDivElement) => {
    const created = createMap(element, {
      attributionControl: false,
      zoomControl: false,
      boxZoom: false,
      trackResize: false,
      maxZoom: MAX_ZOOM,
    });
    let isZooming = false;
    created.on('zoomanim', () => (isZooming = true));
    created.on('zoomend', () => {
      isZooming = false;
      setZoom(created.getZoom());
    });
    setMap(created);
    // Leaflet throws if it is removed in the middle of a zoom.
    return () => void (isZooming ? created.once('moveend', () => created.remove()) : created.remove());
  }, []);

  const chooseNone = useEffectEvent(() => onChoose(null));
  useEffect(() => void map?.on('click', () => chooseNone()), [map]);
  useEffect(() => void map?.setView(opening.middle, opening.zoom, { animate: false }), [map, opening]);
  useEffect(() => void map?.invalidateSize(), [map, size]);
  useTiles(map, props);

  function choose(pin: Pin) {
    onChoose(pin);
    map?.panTo(pin);
  }

  return (
    <>
      <style>{LEAFLET_STYLES}</style>
      <div ref={attach} role="group" aria-label="Map of the centres" />
      {map && here && (
        <LeafletMarker map={map} at={here} size={HERE_DOT} tip={HERE_DOT.height / 2} label={HERE_LABEL}>
          <HereMark />
        </LeafletMarker>
      )}
      {map &&
        pinsAt(zoom).map((pin) => (
          <LeafletMarker
            key={pin.id}
            map={map}
            at={pin}
            size={PIN}
            tip={PIN.height}
            label={pin.fullLabel}
            onPress={() => choose(pin)}
          >
            <PinMark pin={pin} />
          </LeafletMarker>
        ))}
      <Card style={styles.zoom}>
        <IconButton icon="plus" label="Zoom in" repeats onPress={() => map?.zoomIn()} />
        <Divider />
        <IconButton icon="minus" label="Zoom out" repeats onPress={() => map?.zoomOut()} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', top: space.s, right: space.s, padding: 0, gap: 0 },
});
