import { useLingui } from '@lingui/react/macro';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { useLayout, useTheme } from '../../../ui/theme';

/** Opens the CAD tools from the toolbar. It drops its label where that has no room. */
export function ToolsButton({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const { colors, elevation } = useTheme();
  const { isSmallPhone, isLargeText } = useLayout();

  return isSmallPhone || isLargeText ? (
    <IconButton icon={PencilRuler} accessibilityLabel={t`Tools`} onPress={onPress} />
  ) : (
    <Button
      variant="secondary"
      isCompact
      icon={PencilRuler}
      label={t`Tools`}
      onPress={onPress}
      style={[elevation.control, { backgroundColor: colors.surface }]}
    />
  );
}
