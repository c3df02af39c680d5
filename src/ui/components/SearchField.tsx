import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../theme';
import { SELECTION_OUTLINE_WIDTH } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** The placeholder, which is also the accessibility label. */
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.surfaceMuted,
          borderColor: isFocused ? colors.accent : colors.surfaceMuted,
        },
      ]}
    >
      <Icon icon={Search} color="textSecondary" />
      <Input
        variant="input"
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        autoCapitalize="none"
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          accessibilityLabel={t`Clear text`}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingEnd: 2,
    borderWidth: SELECTION_OUTLINE_WIDTH,
    borderRadius: radius.button,
  },
  input: { flex: 1, alignSelf: 'stretch', marginStart: spacing.sm },
});
