import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { convertFromUnit, type DrawingUnit } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import { LARGE_TEXT_FONT_SCALE, useTextStyle, useTheme } from '../theme';
import type { Viewport } from './useViewport';

const MAX_BAR_WIDTH_PT = 84;
/** From the longest to the shortest. Each costs a hidden label, and a zoom beyond the shortest has none. */
const ROUND_LENGTHS = [1000, 100, 10, 1, 0.1, 0.01, 0.001].flatMap((magnitude) =>
  [5, 2, 1].map((factor) => factor * magnitude),
);

interface LengthLabelProps {
  readonly length: number;
  readonly unit: DrawingUnit;
  readonly shownLength: DerivedValue<number>;
}

const LengthLabel = memo(function LengthLabel({
  length,
  unit,
  shownLength,
}: LengthLabelProps): ReactNode {
  const { colors } = useTheme();
  const { formatMeasurement } = useFormat();
  const textStyle = useTextStyle('label');
  const displayStyle = useAnimatedStyle(() => ({
    display: shownLength.get() === length ? 'flex' : 'none',
  }));
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(length)));

  return (
    <Animated.Text
      maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
      style={[textStyle, { color: colors.textSecondary }, displayStyle]}
    >
      {formatMeasurement(length, unit, fractionDigits)}
    </Animated.Text>
  );
});

interface ScaleBarProps {
  readonly viewport: Viewport;
  readonly unit: DrawingUnit;
}

/** A bar of a round length. Every label is mounted and one is displayed, so a pinch renders nothing. */
export function ScaleBar({ viewport: { transform }, unit }: ScaleBarProps): ReactNode {
  const { colors } = useTheme();
  const unitLengthMm = convertFromUnit(1, unit);
  const shownLength = useDerivedValue(() => {
    const maxLength = MAX_BAR_WIDTH_PT / (transform.get().scale * unitLengthMm);
    return ROUND_LENGTHS.find((length) => length <= maxLength) ?? 0;
  });
  const barStyle = useAnimatedStyle(() => ({
    width: shownLength.get() * unitLengthMm * transform.get().scale,
  }));

  return (
    <View aria-hidden style={[styles.container, { backgroundColor: `${colors.canvas}E6` }]}>
      {ROUND_LENGTHS.map((length) => (
        <LengthLabel key={length} length={length} unit={unit} shownLength={shownLength} />
      ))}
      <Animated.View style={[styles.bar, { borderColor: colors.textSecondary }, barStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 1, padding: 4, borderRadius: 6, pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
});
