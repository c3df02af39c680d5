import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { convertFromUnit, type DrawingUnit } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import { LARGE_TEXT_FONT_SCALE, useTextStyle, useTheme } from '../theme';
import type { Viewport } from './useViewport';

const MAX_BAR_WIDTH = 84;

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `limit`. */
function findRoundLength(limit: number): number {
  'worklet';
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= limit) ?? 1);
}

interface ScaleBarProps {
  readonly viewport: Viewport;
  readonly unit: DrawingUnit;
}

/** A bar of a round length. Only its label renders again, when the zoom passes to the next length. */
export function ScaleBar({ viewport: { transform }, unit }: ScaleBarProps): ReactNode {
  const { colors } = useTheme();
  const { formatMeasurement } = useFormat();
  const textStyle = useTextStyle('label');
  const [length, setLength] = useState<number | null>(null);
  const unitLengthMm = convertFromUnit(1, unit);

  useAnimatedReaction(
    () => findRoundLength(MAX_BAR_WIDTH / (transform.get().scale * unitLengthMm)),
    (roundLength) => {
      if (roundLength !== length) {
        scheduleOnRN(setLength, roundLength);
      }
    },
  );
  const barStyle = useAnimatedStyle(() => ({
    width: Math.min(MAX_BAR_WIDTH, (length ?? 0) * unitLengthMm * transform.get().scale),
  }));

  if (length === null) {
    return null;
  }
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(length)));
  return (
    <View aria-hidden style={[styles.container, { backgroundColor: `${colors.canvas}B3` }]}>
      <Text
        maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
        style={[textStyle, { color: colors.textSecondary }]}
      >
        {formatMeasurement(length, unit, fractionDigits)}
      </Text>
      <Animated.View style={[styles.bar, { borderColor: colors.textSecondary }, barStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 1, padding: 4, borderRadius: 6, pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
});
