import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LARGE_TEXT_FONT_SCALE, spacing, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface CaptureHintProps {
  readonly icon: IconComponent;
  readonly message: string;
  readonly detail?: string;
}

/** An instruction that floats over a photo. It needs the dark theme. */
export function CaptureHint({ icon, message, detail }: CaptureHintProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      testID="capture-hint"
      accessible
      style={[styles.hint, { backgroundColor: colors.photoOverlay }]}
    >
      <Icon icon={icon} size={18} />
      <View style={styles.texts}>
        <Text variant="dimension" maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text
            variant="label"
            weight={400}
            color="textSecondary"
            maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
          >
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: 36,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: 18,
    pointerEvents: 'none',
  },
  texts: { flexShrink: 1 },
});
