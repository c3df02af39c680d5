import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import {
  LARGE_TEXT_FONT_SCALE,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
  useTextStyle,
  useTheme,
} from '../../theme';
import { VARIANT_COLOR_TOKENS, type Dimension } from './dimension';
import type { DimensionLayouts } from './layoutDimension';

/** The label is centred in a box of this width, so that positioning it needs no measurement. */
const BOX_WIDTH_PT = 240;
const HIDDEN_POSITION = { x: -BOX_WIDTH_PT, y: -BOX_WIDTH_PT };

interface DimensionLabelProps extends Omit<Dimension, 'onPress'> {
  readonly layouts: DerivedValue<DimensionLayouts>;
  readonly onPress?: (id: string) => void;
  readonly onWidthChange: (id: string, width: number) => void;
}

/** A dimension's text. It is native text, so it has every script's glyphs and bidirectional order. */
export const DimensionLabel = memo(function DimensionLabel({
  id,
  label,
  variant,
  accessibilityLabel,
  layouts,
  onPress,
  onWidthChange,
}: DimensionLabelProps): ReactNode {
  const { colors } = useTheme();
  const isDefault = variant === 'default';
  const textStyle = useTextStyle('dimension', isDefault ? 500 : 600);
  const solidTextColor = variant === 'selected' ? colors.onAccent : colors.surface;
  const positionStyle = useAnimatedStyle(() => {
    const layout = layouts.get()[id];
    const { x, y } = layout?.labelCenter ?? HIDDEN_POSITION;
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${(layout?.labelAngleRad ?? 0).toFixed(4)}rad` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.origin, positionStyle]}>
      <View style={styles.box}>
        <Pressable
          accessible={onPress !== undefined}
          role={onPress && 'button'}
          accessibilityLabel={accessibilityLabel}
          disabled={!onPress}
          onPress={() => onPress?.(id)}
          hitSlop={spacing.md}
          onLayout={({ nativeEvent }) => onWidthChange(id, nativeEvent.layout.width)}
          style={[
            isDefault ? styles.plainLabel : styles.solidLabel,
            {
              backgroundColor: isDefault ? colors.canvas : colors[VARIANT_COLOR_TOKENS[variant]],
              pointerEvents: onPress ? 'auto' : 'none',
            },
          ]}
        >
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
            style={[textStyle, { color: isDefault ? colors.text : solidTextColor }]}
          >
            {label}
          </Text>
        </Pressable>
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  // It has no area, because an animated view ignores `box-none` in a browser and would block drags.
  origin: {
    position: 'absolute',
    top: 0,
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: BOX_WIDTH_PT,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  plainLabel: { paddingVertical: 1, paddingHorizontal: 5, borderRadius: radius.table },
  solidLabel: { paddingVertical: spacing.xxs, paddingHorizontal: 9, borderRadius: radius.badge },
});
