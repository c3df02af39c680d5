import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { duration, radius, useTheme } from '../../ui/theme';
import { LEVEL_TOLERANCE_DEG } from './level';
import type { Level } from './useLevel';

const SIZE = 72;
const RING_RADIUS = 22;
const DOT_SIZE = 14;
const TICKS_PATH = 'M0 -22v-12M0 22v12M-22 0h-12M22 0h12';
/** At the tolerance, the dot touches the ring from inside. */
const OFFSET_PER_DEGREE = (RING_RADIUS - DOT_SIZE / 2) / LEVEL_TOLERANCE_DEG;
const MAX_OFFSET = 80;
/** Keeps the white and accent strokes visible on a light table. */
const HALO_COLOR = 'rgba(0, 0, 0, 0.35)';

/** A bubble level: the dot moves toward the raised edge of the phone. */
export function LevelIndicator({ level: { isLevel, tilt } }: { readonly level: Level }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const color = isLevel ? colors.accent : colors.text;
  const dotStyle = useAnimatedStyle(() => {
    const { rollDeg, pitchDeg } = tilt.get();
    const scale = Math.min(OFFSET_PER_DEGREE, MAX_OFFSET / Math.hypot(rollDeg, pitchDeg));
    const timing = { duration: duration.selection };
    return {
      transform: [
        { translateX: withTiming(rollDeg * scale, timing) },
        { translateY: withTiming(-pitchDeg * scale, timing) },
      ],
    };
  });

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={isLevel ? t`The phone is level` : t`The phone is tilted`}
      style={styles.indicator}
    >
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {[HALO_COLOR, color].map((stroke, index) => (
          <G
            key={index}
            fill="none"
            stroke={stroke}
            strokeWidth={index === 0 ? 3.5 : 1.5}
            strokeLinecap="round"
          >
            <Circle r={RING_RADIUS} />
            <Path d={TICKS_PATH} />
          </G>
        ))}
      </Svg>
      <Animated.View style={[styles.dot, { backgroundColor: color }, dotStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.full,
    boxShadow: `0 0 0 1px ${HALO_COLOR}`,
  },
});
