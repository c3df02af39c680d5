import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LengthUnit } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import { Badge } from '../../ui/components/Badge';
import { CanvasToolbar } from '../../ui/components/CanvasToolbar';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import {
  LARGE_TEXT_FONT_SCALE,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../ui/theme';

const UNITS: readonly LengthUnit[] = ['mm', 'in'];

interface DimensionsToolbarProps {
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly onUndo: () => void;
  readonly onRedo: () => void;
  readonly hasRejectedEdit: boolean;
  readonly unit: LengthUnit;
  readonly onUnitChange: (unit: LengthUnit) => void;
  readonly isCameraPanelOpen: boolean;
  readonly onToggleCameraPanel: () => void;
  readonly onZoomToFit: () => void;
}

export const DimensionsToolbar = memo(function DimensionsToolbar({
  hasRejectedEdit,
  unit,
  onUnitChange,
  isCameraPanelOpen,
  onToggleCameraPanel,
  onZoomToFit,
  ...history
}: DimensionsToolbarProps): ReactNode {
  const { t } = useLingui();
  const { colors, elevation } = useTheme();
  const { formatUnit } = useFormat();

  const viewToggle = { isOn: isCameraPanelOpen, onToggle: onToggleCameraPanel };

  return (
    <CanvasToolbar
      history={history}
      viewToggle={hasRejectedEdit ? undefined : viewToggle}
      onZoomToFit={onZoomToFit}
    >
      {hasRejectedEdit ? (
        <Badge tone="danger" label={t`Showing last valid model`} />
      ) : (
        <Touchable
          accessibilityLabel={unit === 'mm' ? t`Show inches` : t`Show millimetres`}
          onPress={() => onUnitChange(unit === 'mm' ? 'in' : 'mm')}
          style={[styles.unitToggle, elevation.control, { backgroundColor: colors.surface }]}
        >
          {UNITS.map((option) => (
            <Text
              key={option}
              variant="bodyStrong"
              weight={option === unit ? 600 : 400}
              color={option === unit ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
            >
              {formatUnit(option)}
            </Text>
          ))}
        </Touchable>
      )}
    </CanvasToolbar>
  );
});

const styles = StyleSheet.create({
  unitToggle: {
    minHeight: TOUCH_TARGET_SIZE,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginEnd: spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
});
