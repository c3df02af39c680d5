import type { ReactNode } from 'react';

import { Button } from '../../ui/components/Button';
import type { IconComponent } from '../../ui/components/Icon';
import { spacing, useLayout, useTheme } from '../../ui/theme';

interface ToolbarButtonProps {
  readonly icon: IconComponent;
  readonly label: string;
  readonly onPress: () => void;
}

/** A labelled button that floats in the canvas toolbar, beside Zoom to fit. */
export function ToolbarButton({ icon, label, onPress }: ToolbarButtonProps): ReactNode {
  const { colors, elevation } = useTheme();
  const { isSmallPhone, isLargeText } = useLayout();

  return (
    <Button
      isCompact
      variant="secondary"
      icon={isSmallPhone || isLargeText ? undefined : icon}
      label={label}
      onPress={onPress}
      style={[
        elevation.control,
        { alignSelf: 'flex-end', marginEnd: spacing.xxs, backgroundColor: colors.surface },
      ]}
    />
  );
}
