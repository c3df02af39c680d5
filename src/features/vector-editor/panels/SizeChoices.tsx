import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { fieldStyles, getFieldColors } from '../../../ui/components/fieldStyles';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { radius, spacing, TOUCH_TARGET_SIZE, useLayout, useTheme } from '../../../ui/theme';

/** Covers the rounding of a size that was typed in the other unit. */
const SIZE_TOLERANCE_MM = 0.005;
/** Leaves a choice cut off at the edge of common phones, which shows that the row scrolls. */
const MIN_CHOICE_WIDTH = 62;

interface SizeChoicesProps {
  readonly accessibilityLabel: string;
  readonly choices: readonly { readonly label: string; readonly sizeMm: number }[];
  readonly sizeMm: number;
  readonly onChange: (sizeMm: number) => void;
}

/** Standard sizes in one row, which scrolls when they do not fit. */
export function SizeChoices({
  accessibilityLabel,
  choices,
  sizeMm,
  onChange,
}: SizeChoicesProps): ReactNode {
  const { colors } = useTheme();
  const { panelPadding } = useLayout();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -panelPadding }}
      contentContainerStyle={[styles.row, { paddingHorizontal: panelPadding }]}
    >
      {choices.map((choice) => {
        const isSelected = Math.abs(choice.sizeMm - sizeMm) <= SIZE_TOLERANCE_MM;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            accessibilityLabel={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.sizeMm)}
            style={[
              fieldStyles.box,
              styles.choice,
              getFieldColors(isSelected ? 'selected' : 'default', colors),
            ]}
          >
            <Text variant="dimension" color={isSelected ? 'accent' : 'text'} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: spacing.xs },
  choice: {
    flexGrow: 1,
    minWidth: MIN_CHOICE_WIDTH,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: radius.full,
  },
});
