import { useLingui } from '@lingui/react/macro';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/components/Button';
import { Icon } from '../../ui/components/Icon';
import { MaxFontScaleContext, Text } from '../../ui/components/Text';
import { LARGE_TEXT_FONT_SCALE, spacing, useTheme } from '../../ui/theme';
import type { ReferenceKind } from './placement';

interface TapPromptProps {
  readonly kind: ReferenceKind;
  readonly onCancel: () => void;
}

/**
 * Asks for the tap that moves the selected handle. It covers its parent instead of adding a row,
 * so that the photo neither moves nor is hidden between the two taps.
 */
export function TapPrompt({ kind, onCancel }: TapPromptProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();

  return (
    <View testID="tap-prompt" style={[styles.prompt, { backgroundColor: colors.surface }]}>
      <MaxFontScaleContext value={LARGE_TEXT_FONT_SCALE}>
        <Icon icon={Pointer} color="accent" />
        <Text variant="bodyStrong" color="accent" style={styles.message}>
          {kind === 'ruler' ? t`Tap the mark for this end` : t`Tap where this corner belongs`}
        </Text>
        <Button variant="secondary" isCompact label={t`Cancel`} onPress={onCancel} />
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.xxs,
  },
  message: { flex: 1 },
});
