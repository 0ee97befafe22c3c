import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Row, Stack } from '../../components/primitives/layout';
import { Text } from '../../components/primitives/Text';
import { RADIUS, space, useColors } from '../../components/theme';
import type { MatchPreview } from '../../types/api/preview';
import { lineUp, PITCH } from '../../types/drawings/shapes';
import { previewWording } from '../../types/wording/matches';

type Places = Pick<MatchPreview, 'capacity' | 'occupied'>;

const LEAST_DRAWING = 48;
const { length, width } = PITCH;
const ACROSS = { viewBox: `0 0 ${length} ${width}`, transform: undefined };
const UPRIGHT = { viewBox: `0 0 ${width} ${length}`, transform: `translate(${width} 0) rotate(90)` };
const NEARLY_FULL = { capacity: 10, occupied: 8 };

/** It takes the room that the form leaves, and gives it back to a keyboard. */
function Poster({ places, children }: { places: Places; children: ReactNode }) {
  const { turf, turfLine, onTurf } = useColors();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const { viewBox, transform } = room.height > 1.2 * room.width ? UPRIGHT : ACROSS;
  return (
    <Stack gap="xs" style={[styles.poster, { backgroundColor: turf }]}>
      <View aria-hidden style={styles.drawing} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        {room.height >= LEAST_DRAWING && (
          <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
            <G transform={transform}>
              <Path d={PITCH.lines} fill="none" stroke={turfLine} strokeWidth={2} />
              {lineUp(places).map(({ x, y, isTaken }, index) => (
                <Circle
                  key={index}
                  cx={x}
                  cy={y}
                  r={PITCH.placeRadius}
                  fill={isTaken ? onTurf : turf}
                  stroke={onTurf}
                  strokeWidth={2}
                  strokeDasharray={isTaken ? undefined : PITCH.dashes}
                />
              ))}
            </G>
          </Svg>
        )}
      </View>
      {children}
    </Stack>
  );
}

export const WelcomePoster = () => (
  <Poster places={NEARLY_FULL}>
    <Text preset="display" color="onTurf" maxFontSizeMultiplier={1.2}>
      Book a pitch.{'\n'}Fill the match.
    </Text>
    <Text color="onTurfMuted">See what is free, share one link, and pay at the centre.</Text>
  </Poster>
);

export function MatchPoster({ preview }: { preview: MatchPreview }) {
  const { when, where, address, places, price } = previewWording(preview);
  return (
    <Poster places={preview}>
      <Text preset="display" color="onTurf" role="heading" aria-level={2} maxFontSizeMultiplier={1.2}>
        {when}
      </Text>
      <Text preset="strong" color="onTurf">
        {where}
      </Text>
      <Text preset="caption" color="onTurfMuted">
        {address}
      </Text>
      <Row wraps style={styles.terms}>
        <Text preset="strong" color="onTurf">
          {places}
        </Text>
        <Text preset="caption" color="onTurf">
          {price}
        </Text>
      </Row>
    </Poster>
  );
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, borderRadius: RADIUS, padding: space.l, paddingTop: space.xs },
  drawing: { flexGrow: 1, marginVertical: space.s },
  terms: { justifyContent: 'space-between', rowGap: 0, marginTop: space.s },
});
