import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/components/Button';
import type { IconComponent } from '../../ui/components/Icon';
import { IconButton } from '../../ui/components/IconButton';
import { spacing, useLayout, useTheme } from '../../ui/theme';

interface ToolbarButtonProps {
  readonly icon: IconComponent;
  readonly label: string;
  readonly onPress: () => void;
}

/** A button that floats in the canvas toolbar. Where its label has no room, it shows its icon. */
export function ToolbarButton({ icon, label, onPress }: ToolbarButtonProps): ReactNode {
  const { colors, elevation } = useTheme();
  const { isSmallPhone } = useLayout();

  return (
    <View style={styles.container}>
      {isSmallPhone ? (
        <IconButton icon={icon} accessibilityLabel={label} onPress={onPress} />
      ) : (
        <Button
          isCompact
          variant="secondary"
          label={label}
          onPress={onPress}
          style={[elevation.control, { backgroundColor: colors.surface }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-end', maxWidth: '100%', paddingEnd: spacing.xxs },
});
