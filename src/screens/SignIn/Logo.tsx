import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, space, useColors } from '../../components/theme';
import { LOGO } from '../../types/drawings/shapes';

const SIZE = 36;

export function Logo() {
  const { turf, onTurf } = useColors();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: turf }]}>
      <Svg width={SIZE} height={SIZE} viewBox={LOGO.viewBox}>
        <Path d={LOGO.lines} fill="none" stroke={onTurf} strokeWidth={30} />
        <Path d={LOGO.ball} fill={onTurf} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: RADIUS, marginRight: space.s } });
