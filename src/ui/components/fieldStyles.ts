import { StyleSheet, type ViewStyle } from 'react-native';

import type { Colors, ColorToken } from '../../core/rendering/colors';
import { radius, spacing } from '../theme';

export const SELECTION_OUTLINE_WIDTH = 1.5;

type FieldState = 'default' | 'selected' | 'invalid';

export const FIELD_LABEL_COLORS: Readonly<Record<FieldState, ColorToken>> = {
  default: 'textSecondary',
  selected: 'accent',
  invalid: 'danger',
};

export function getFieldColors(state: FieldState, colors: Colors): ViewStyle {
  switch (state) {
    case 'default':
      return { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted };
    case 'selected':
      return { backgroundColor: colors.accentSubtle, borderColor: colors.accent };
    case 'invalid':
      return { backgroundColor: colors.dangerSubtle, borderColor: colors.danger };
  }
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 58,
    justifyContent: 'center',
    paddingHorizontal: spacing.md - SELECTION_OUTLINE_WIDTH,
    paddingVertical: spacing.xs,
    borderWidth: SELECTION_OUTLINE_WIDTH,
    borderRadius: radius.field,
  },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
  /** Removes the platform's own padding and focus outline: the enclosing box draws both. */
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
