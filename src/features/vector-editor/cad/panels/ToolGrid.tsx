import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Grid } from '../../../../ui/components/Grid';
import { Icon, type IconComponent } from '../../../../ui/components/Icon';
import { Text } from '../../../../ui/components/Text';
import { Touchable } from '../../../../ui/components/Touchable';
import { radius, spacing, useLayout, useTheme } from '../../../../ui/theme';

interface ToolAction {
  readonly label: string;
  readonly icon: IconComponent;
  readonly onPress: () => void;
}

interface ToolGridProps {
  readonly actions: readonly ToolAction[];
  readonly columnCount: number;
}

/** Labelled icon tiles. */
export function ToolGrid({ actions, columnCount }: ToolGridProps): ReactNode {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();

  return (
    <Grid columnCount={isLargeText ? 2 : columnCount}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          onPress={() => onPress()}
          style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}
        >
          <Icon icon={icon} color="accent" size={22} />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 66,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.field,
  },
});
