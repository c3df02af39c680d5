import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';

import { spacing, useTheme } from '../theme';
import { FieldMessage } from './FieldMessage';
import { FIELD_LABEL_COLORS, fieldStyles, getFieldColors } from './fieldStyles';
import { Input } from './Input';
import { Text } from './Text';

interface TextFieldProps {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly onSubmit?: () => void;
  readonly errorMessage?: string | null;
  /** Also shows a character count. */
  readonly maxLength?: number;
  readonly autoFocus?: boolean;
}

export function TextField({
  label,
  value,
  onChangeText,
  onSubmit,
  errorMessage,
  maxLength,
  autoFocus,
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validState = isFocused ? 'selected' : 'default';
  const state = errorMessage ? 'invalid' : validState;

  return (
    <View style={styles.container}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          fieldStyles.box,
          styles.box,
          getFieldColors(state, colors),
          state !== 'default' && { backgroundColor: colors.surface },
        ]}
      >
        <Text variant="label" color={FIELD_LABEL_COLORS[state]}>
          {label}
        </Text>
        <View style={styles.inputRow}>
          <Input
            ref={inputRef}
            variant="input"
            accessibilityLabel={label}
            autoFocus={autoFocus}
            selectTextOnFocus={autoFocus}
            maxLength={maxLength}
            returnKeyType="done"
            submitBehavior="submit"
            value={value}
            onChangeText={onChangeText}
            onSubmitEditing={() => onSubmit?.()}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
          {maxLength !== undefined && (
            <Text variant="caption" color="textSecondary">{`${value.length}/${maxLength}`}</Text>
          )}
        </View>
      </Pressable>
      {errorMessage ? <FieldMessage message={errorMessage} isError /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  box: { minHeight: 60, gap: 2 },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
});
