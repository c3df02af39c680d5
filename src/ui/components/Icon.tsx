import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../core/rendering/colors';
import { useLayoutDirection } from '../../i18n/useLayoutDirection';
import { useTheme } from '../theme';

/** Import each icon from `lucide-react-native/icons/NAME`: the package root bundles all of them. */
export type IconComponent = LucideIcon;

interface IconProps {
  readonly icon: IconComponent;
  readonly color?: ColorToken;
  readonly size?: number;
  readonly strokeWidth?: number;
  /** Mirrors the icon in a right-to-left layout, as chevrons, undo and redo need. */
  readonly isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 1.75,
  isDirectional = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useLayoutDirection() === 'rtl' && isDirectional;

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
