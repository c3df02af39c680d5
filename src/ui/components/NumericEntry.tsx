import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type KeyboardTypeOptions,
  type TextInput,
} from 'react-native';

import { clampValue } from '../../core/clampValue';
import { useFormat } from '../../i18n/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing, useTheme } from '../theme';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import { FIELD_LABEL_COLORS, fieldStyles, getFieldColors } from './fieldStyles';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Text } from './Text';
import { useAndroidBack } from './useAndroidBack';
import { useEntryDraft } from './useEntryDraft';
import { useNumericValidation, type NumericRules } from './useNumericValidation';

const MAX_TEXT_LENGTH = 16;

/** Enough for 1/32 in and for 1.588 mm. More would lengthen values that were measured, not typed. */
const EXTRA_FRACTION_DIGIT_COUNTS = [1, 2];

/** Above the residue of a unit conversion, and below any typed difference. */
const ROUNDING_TOLERANCE = 1e-9;

/** Room for the caret after the last character. */
const CARET_WIDTH = 2;

interface NumericEntryProps extends NumericRules {
  readonly label: string;
  /** The initial value, in `unit`. It is shown rounded, and applied unrounded until it is edited. */
  readonly value: number | null;
  /** Shown while the text has no error. It defaults to the limits. */
  readonly hint?: string;
  readonly onApply: (value: number) => void;
  /** Makes the value optional: called when an empty text is applied. */
  readonly onClear?: () => void;
  readonly onCancel: () => void;
}

/** The typing state of a panel: one field, its message and Apply. An invalid value keeps it open. */
export function NumericEntry({
  label,
  value,
  hint,
  onApply,
  onClear,
  onCancel,
  ...rules
}: NumericEntryProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const format = useFormat();
  const { rangeText, validateText } = useNumericValidation(rules);
  const inputRef = useRef<TextInput>(null);
  const [{ typedText, wasRejected }, setDraft] = useEntryDraft([label, value].join());
  const text =
    typedText ??
    (value === null ? '' : format.formatNumber(value, countInitialDigits(value, rules)));
  const rejection = wasRejected ? validateText(text) : null;
  const errorMessage = rejection?.isValid === false ? rejection.message : null;
  useAndroidBack(true, onCancel);

  function applyText(): void {
    if (onClear !== undefined && text.trim() === '') {
      onClear();
      return;
    }
    const validation = validateText(text);
    if (validation.isValid) {
      const isUnedited = typedText === null && value !== null;
      onApply(isUnedited ? clampValue(value, rules.min, rules.max) : validation.value);
      return;
    }
    setDraft({ typedText, wasRejected: true });
    haptics.playFeedback('error');
    inputRef.current?.focus();
  }

  const state = errorMessage === null ? 'selected' : 'invalid';
  const message = errorMessage ?? hint ?? rangeText;

  return (
    <View style={styles.entry}>
      <View style={styles.row}>
        <View style={[fieldStyles.box, styles.box, getFieldColors(state, colors)]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => inputRef.current?.focus()}
            style={styles.field}
          >
            <Text variant="label" color={FIELD_LABEL_COLORS[state]}>
              {label}
            </Text>
            <View style={fieldStyles.valueRow}>
              <View style={styles.inputFrame}>
                {/* An invisible copy of the text sizes the input, so that the unit follows it. */}
                <Text aria-hidden variant="numeric" numberOfLines={1} style={styles.sizer}>
                  {text.replaceAll(' ', '\u00a0') || '0'}
                </Text>
                <Input
                  ref={inputRef}
                  variant="numeric"
                  accessibilityLabel={label}
                  accessibilityHint={message}
                  autoFocus
                  selectTextOnFocus
                  autoCapitalize="none"
                  keyboardType={getKeyboardType(rules)}
                  maxLength={MAX_TEXT_LENGTH}
                  submitBehavior="submit"
                  value={text}
                  onChangeText={(nextText) => setDraft({ typedText: nextText, wasRejected: false })}
                  onSubmitEditing={applyText}
                  style={styles.input}
                />
              </View>
              {rules.unit !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {format.formatUnit(rules.unit)}
                </Text>
              )}
            </View>
          </Pressable>
          <IconButton variant="plain" icon={X} accessibilityLabel={t`Cancel`} onPress={onCancel} />
        </View>
        <Button label={t`Apply`} onPress={applyText} style={styles.apply} />
      </View>
      {message !== undefined && <FieldMessage message={message} isError={errorMessage !== null} />}
    </View>
  );
}

/** Adds the decimals that a typed value such as 1/16 in needs to be shown exactly. */
function countInitialDigits(value: number, { fractionDigits }: NumericRules): number {
  const extraCounts = fractionDigits === 0 ? [] : EXTRA_FRACTION_DIGIT_COUNTS;
  const exactCount = [0, ...extraCounts]
    .map((extraCount) => fractionDigits + extraCount)
    .find((count) => Math.abs(Number(value.toFixed(count)) - value) < ROUNDING_TOLERANCE);
  return exactCount ?? fractionDigits;
}

function getKeyboardType({ min, unit, fractionDigits }: NumericRules): KeyboardTypeOptions {
  // Decimal pads have no minus sign, and no slash or space for inch fractions.
  if (min < 0 || unit === 'in') {
    return Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' });
  }
  return fractionDigits === 0 ? 'number-pad' : 'decimal-pad';
}

const styles = StyleSheet.create({
  entry: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xxs,
    paddingVertical: spacing.xxs,
  },
  field: { flex: 1 },
  inputFrame: { flexShrink: 1 },
  sizer: { opacity: 0, paddingEnd: CARET_WIDTH },
  input: { ...StyleSheet.absoluteFill, writingDirection: 'ltr' },
  apply: { minWidth: 104 },
});
