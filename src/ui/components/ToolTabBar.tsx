import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  DISABLED_OPACITY,
  duration,
  LARGE_TEXT_FONT_SCALE,
  spacing,
  useLayout,
  useTheme,
  useTiming,
} from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TOOL_TAB_BAR_HEIGHT = 56;
const DIVIDER_WIDTH = 1;

interface ToolTab<Value extends string> {
  readonly value: Value;
  readonly label: string;
  readonly icon: IconComponent;
}

interface ToolTabBarProps<Value extends string> {
  readonly tabs: readonly ToolTab<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly isDisabled?: boolean;
}

export function ToolTabBar<Value extends string>({
  tabs,
  value,
  onChange,
  isDisabled = false,
}: ToolTabBarProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { isTablet } = useLayout();

  return (
    <View
      // iOS has no trait for `tablist` or `tab`. It treats the children of a `tabbar` as tabs.
      accessibilityRole={Platform.select({ ios: 'tabbar', default: 'tablist' })}
      style={[
        styles.bar,
        isTablet ? styles.barAboveRows : styles.barBelowRows,
        { borderColor: colors.border },
        isDisabled && styles.disabled,
      ]}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={tab.value}
            role="tab"
            accessibilityLabel={tab.label}
            aria-selected={isSelected}
            disabled={isDisabled}
            feedback="fade"
            onPress={() => onChange(tab.value)}
            style={styles.tab}
          >
            <TabIndicator isSelected={isSelected} edge={isTablet ? 'bottom' : 'top'} />
            <Icon icon={tab.icon} color={color} size={22} />
            <Text
              variant="label"
              color={color}
              weight={isSelected ? 600 : 500}
              align="center"
              maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface TabIndicatorProps {
  readonly isSelected: boolean;
  readonly edge: 'top' | 'bottom';
}

function TabIndicator({ isSelected, edge }: TabIndicatorProps): ReactNode {
  const { colors } = useTheme();
  const timing = useTiming(duration.selection);
  const selectionStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0, timing) }],
  }));

  return (
    <Animated.View
      style={[
        styles.indicator,
        { [edge]: -DIVIDER_WIDTH, backgroundColor: colors.accent },
        selectionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  barBelowRows: { borderTopWidth: DIVIDER_WIDTH },
  barAboveRows: { borderBottomWidth: DIVIDER_WIDTH, paddingTop: spacing.xxs },
  disabled: { opacity: DISABLED_OPACITY },
  tab: {
    flex: 1,
    minHeight: TOOL_TAB_BAR_HEIGHT - DIVIDER_WIDTH,
    alignItems: 'center',
    gap: 2,
    paddingTop: 9,
    paddingBottom: spacing.xs,
  },
  indicator: { position: 'absolute', width: 32, height: 2, borderRadius: 1 },
});
