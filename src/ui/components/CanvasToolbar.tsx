import { useLingui } from '@lingui/react/macro';
import Focus from 'lucide-react-native/icons/focus';
import ImageIcon from 'lucide-react-native/icons/image';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LARGE_TEXT_FONT_SCALE, radius, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { MaxFontScaleContext } from './Text';

interface CanvasToolbarProps {
  readonly history?: {
    readonly canUndo: boolean;
    readonly canRedo: boolean;
    readonly onUndo: () => void;
    readonly onRedo: () => void;
  };
  readonly photoToggle?: { readonly isOn: boolean; readonly onToggle: () => void };
  /** Opens the buttons that turn, move and zoom a 3D view. */
  readonly viewToggle?: { readonly isOn: boolean; readonly onToggle: () => void };
  readonly onZoomToFit: () => void;
  /** The scale bar or legend between the two button groups. */
  readonly children?: ReactNode;
}

export function CanvasToolbar({
  history,
  photoToggle,
  viewToggle,
  onZoomToFit,
  children,
}: CanvasToolbarProps): ReactNode {
  const { t } = useLingui();
  const { colors, elevation } = useTheme();
  const groupStyle = [styles.group, elevation.control, { backgroundColor: colors.surface }];

  return (
    <View testID="canvas-toolbar" style={styles.toolbar}>
      {history && (
        <View style={groupStyle}>
          <IconButton
            variant="plain"
            icon={Undo2}
            accessibilityLabel={t`Undo`}
            onPress={history.onUndo}
            isDisabled={!history.canUndo}
            isDirectional
          />
          <IconButton
            variant="plain"
            icon={Redo2}
            accessibilityLabel={t`Redo`}
            onPress={history.onRedo}
            isDisabled={!history.canRedo}
            isDirectional
          />
        </View>
      )}
      <View style={styles.center}>
        <MaxFontScaleContext value={LARGE_TEXT_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
      <View style={groupStyle}>
        {photoToggle && (
          <IconButton
            variant="plain"
            icon={ImageIcon}
            accessibilityLabel={t`Show photo`}
            onPress={photoToggle.onToggle}
            isSelected={photoToggle.isOn}
          />
        )}
        {viewToggle && (
          <IconButton
            variant="plain"
            icon={Rotate3d}
            accessibilityLabel={t`View controls`}
            onPress={viewToggle.onToggle}
            isSelected={viewToggle.isOn}
          />
        )}
        <IconButton
          variant="plain"
          icon={Focus}
          accessibilityLabel={t`Zoom to fit`}
          onPress={onZoomToFit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    pointerEvents: 'box-none',
  },
  group: { flexDirection: 'row', borderRadius: radius.full },
  center: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
