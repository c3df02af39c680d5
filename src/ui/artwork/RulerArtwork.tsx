import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../components/Text';
import { LARGE_TEXT_FONT_SCALE, radius, spacing, useTheme } from '../theme';

const WIDTH = 520;
const HEIGHT = 84;
const TICK_PITCH = 5;
const DIMENSION = { left: 135, right: 385, y: 34 };

const TICKS_PATH = Array.from({ length: WIDTH / TICK_PITCH }, (_tick, index) => {
  const x = index * TICK_PITCH;
  return `M${x} ${HEIGHT}v${-getTickHeight(x - DIMENSION.left)}`;
}).join('');

/** A dimension with the text `label`, held against a ruler. A narrower view crops the ruler. */
export function RulerArtwork({ label }: { readonly label: string }): ReactNode {
  const { colors } = useTheme();
  const { left, right, y } = DIMENSION;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.canvas }]}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={TICKS_PATH} stroke={colors.borderStrong} />
        <Path
          d={`M${left} ${y - 5}v36M${right} ${y - 5}v36`}
          stroke={colors.accent}
          strokeWidth={0.75}
          strokeOpacity={0.7}
        />
        <Path d={`M${left + 4} ${y}H${right - 4}`} stroke={colors.accent} strokeWidth={1.25} />
        <Path d={`M${left} ${y}l9 2.4v-4.8ZM${right} ${y}l-9 2.4v-4.8Z`} fill={colors.accent} />
      </Svg>
      <View style={[styles.label, { backgroundColor: colors.accent }]}>
        <Text
          variant="dimension"
          weight={600}
          color="onAccent"
          maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

function getTickHeight(offset: number): number {
  if (offset % (10 * TICK_PITCH) === 0) {
    return 16;
  }
  return offset % (5 * TICK_PITCH) === 0 ? 11 : 7;
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, alignItems: 'center', overflow: 'hidden', borderRadius: radius.field },
  label: {
    height: 26,
    justifyContent: 'center',
    marginTop: DIMENSION.y - 13,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
  },
});
