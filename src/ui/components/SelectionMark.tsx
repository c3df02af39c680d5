import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme';
import { SELECTION_OUTLINE_WIDTH } from './fieldStyles';
import { Icon } from './Icon';

interface SelectionMarkProps {
  readonly kind: 'radio' | 'checkbox';
  readonly isChecked: boolean;
}

/** The graphic of a radio button or checkbox. The enclosing option has the role and the press. */
export function SelectionMark({ kind, isChecked }: SelectionMarkProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.mark,
        styles[kind],
        isChecked
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.borderStrong },
      ]}
    >
      {isChecked && <Icon icon={Check} color="onAccent" size={13} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SELECTION_OUTLINE_WIDTH,
  },
  radio: { borderRadius: radius.full },
  checkbox: { borderRadius: 6 },
});
