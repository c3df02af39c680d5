import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme';

const OPAQUE_FRACTION = 0.01;
const FADE_FRACTION = 0.14;
/** A 2.5 × 34 needle under a triangular head. */
const INDICATOR_PATH_DATA = 'M0 0H11L6.75 6.5V32.75a1.25 1.25 0 0 1-2.5 0V6.5Z';

/** The fixed parts above the ticks: the faded ends and the indicator. */
export const RulerOverlay = memo(function RulerOverlay({
  isInvalid,
}: {
  readonly isInvalid: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={styles.overlay}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset={OPAQUE_FRACTION} stopColor={colors.surface} />
            <Stop offset={FADE_FRACTION} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={1 - FADE_FRACTION} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={1 - OPAQUE_FRACTION} stopColor={colors.surface} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg width={11} height={34}>
        <Path d={INDICATOR_PATH_DATA} fill={isInvalid ? colors.danger : colors.accent} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
});
