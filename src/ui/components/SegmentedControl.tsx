import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePlatform } from '../../platform/PlatformContext';
import {
  DISABLED_OPACITY,
  duration,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
  useLayout,
  useTheme,
  useTiming,
} from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INSET = 3;
/** On a small phone, more segments than this fit their translated labels only in smaller type. */
const MAX_FULL_SIZE_SEGMENT_COUNT = 3;

export interface Segment<Value extends string> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: IconComponent;
}

interface SegmentedControlProps<Value extends string> {
  readonly accessibilityLabel: string;
  readonly segments: readonly Segment<Value>[];
  /** Null selects no segment. */
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  segments,
  value,
  onChange,
  isDisabled = false,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { isLargeText, isSmallPhone } = useLayout();
  const { haptics } = usePlatform();
  const isCrowded = isSmallPhone && !isLargeText && segments.length > MAX_FULL_SIZE_SEGMENT_COUNT;

  function selectSegment(nextValue: Value): void {
    if (nextValue !== value) {
      haptics.playFeedback('selection');
      onChange(nextValue);
    }
  }

  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.track,
        isLargeText && styles.wrappingTrack,
        { backgroundColor: colors.surfaceMuted },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            accessibilityLabel={segment.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            feedback="fade"
            onPress={() => selectSegment(segment.value)}
            style={[styles.segment, isLargeText ? styles.wrappingSegment : styles.equalSegment]}
          >
            <SegmentHighlight isSelected={isSelected} />
            {segment.icon && <Icon icon={segment.icon} color={color} size={18} />}
            <Text
              variant={isCrowded ? 'caption' : 'bodyStrong'}
              color={color}
              weight={isSelected ? 600 : 500}
              align="center"
              style={styles.label}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function SegmentHighlight({ isSelected }: { readonly isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const timing = useTiming(duration.selection);
  const selectionStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, timing),
  }));

  return (
    <Animated.View
      style={[
        styles.highlight,
        { backgroundColor: colors.surfaceSelected, borderColor: colors.borderStrong },
        selectionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: INSET, borderRadius: radius.field },
  // Short labels such as PLA still share a row, and long ones get a row each.
  wrappingTrack: { flexWrap: 'wrap' },
  disabled: { opacity: DISABLED_OPACITY },
  segment: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xxs,
  },
  equalSegment: { flex: 1 },
  wrappingSegment: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
  highlight: {
    position: 'absolute',
    top: INSET,
    bottom: INSET,
    start: 0,
    end: 0,
    borderWidth: 1,
    borderRadius: radius.field - INSET,
  },
  label: { flexShrink: 1 },
});
