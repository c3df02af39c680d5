import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import { fieldStyles, getFieldColors, SELECTION_OUTLINE_WIDTH } from './fieldStyles';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FormatOptionProps {
  readonly title: string;
  readonly detail: string;
  readonly kind: 'radio' | 'checkbox';
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function FormatOption({
  title,
  detail,
  kind,
  isSelected,
  onPress,
}: FormatOptionProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      role={kind}
      accessibilityLabel={title}
      accessibilityHint={detail}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        fieldStyles.box,
        styles.option,
        isSelected
          ? getFieldColors('selected', colors)
          : {
              backgroundColor: colors.surface,
              borderColor: 'transparent',
              outlineColor: colors.border,
            },
        !isSelected && styles.hairline,
      ]}
    >
      <View style={styles.titleRow}>
        <Text variant="headline" color={isSelected ? 'accent' : 'text'}>
          {title}
        </Text>
        <SelectionMark kind={kind} isChecked={isSelected} />
      </View>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minHeight: 60,
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: 9 - SELECTION_OUTLINE_WIDTH,
  },
  // An outline, unlike a thinner border, leaves the content where it is when the selection changes.
  hairline: { outlineWidth: 1, outlineOffset: -1, outlineStyle: 'solid' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
