import { Image, Pressable, StyleSheet, View } from 'react-native';
import { Tap } from '../primitives/layout';
import { originOf, PIN, project, TILE_SIZE, tilesIn, type Point } from './geometry';
import { HERE_DOT, HERE_LABEL, HereMark, PinMark } from './marks';
import type { MapProps } from './pins';

/** The overview alone, drawn without the phone's own map. Every pin is in it, and can be tapped. */
export function StillMap({ size, overview, pinsAt, here, tileUrl, onChoose, onTiles }: MapProps) {
  const { zoom } = overview;
  const origin = originOf(overview, size);
  function place(point: Point, left: number, up: number) {
    const { x, y } = project(point, zoom);
    return { position: 'absolute', left: origin.x + x - left, top: origin.y + y - up } as const;
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={() => onChoose(null)}>
        {tileUrl !== undefined &&
          tilesIn(overview, size).map(({ x, y, left, top }) => {
            const uri = tileUrl.replace('{z}', `${zoom}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
            return (
              <Image
                key={uri}
                source={{ uri }}
                style={[styles.tile, { left, top }]}
                onLoad={() => onTiles(false)}
                onError={() => onTiles(true)}
              />
            );
          })}
      </Pressable>
      {here && (
        <View
          accessible
          role="img"
          aria-label={HERE_LABEL}
          style={place(here, HERE_DOT.width / 2, HERE_DOT.height / 2)}
        >
          <HereMark />
        </View>
      )}
      {pinsAt(zoom).map((pin) => (
        <Tap
          key={pin.id}
          aria-label={pin.fullLabel}
          style={place(pin, PIN.width / 2, PIN.height)}
          onPress={() => onChoose(pin)}
        >
          <PinMark pin={pin} />
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { position: 'absolute', width: TILE_SIZE, height: TILE_SIZE } });
