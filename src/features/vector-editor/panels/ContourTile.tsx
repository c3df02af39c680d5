import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { computeBounds, getBoundsCenter } from '../../../core/geometry/bounds';
import type { Contour } from '../../../core/geometry/contour';
import { formatSvgPathData } from '../../../core/geometry/svgPathData';
import { transformContour } from '../../../core/geometry/transformContour';
import type { VectorPath } from '../../../core/vector/vectorDocument';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { radius, spacing, useTheme } from '../../../ui/theme';

export const TILE_SIZE = 52;
const SHAPE_SIZE = { min: 10, max: 36 };

/** Centres `contour` in a tile. Its size hints at its share of the drawing, on a compressed scale. */
function formatTilePathData(contour: Contour, drawingExtent: number): string {
  const bounds = computeBounds([contour]);
  const extent = Math.max(bounds.width, bounds.height) || 1;
  const share = Math.min(1, extent / drawingExtent);
  const scale = Math.max(SHAPE_SIZE.min, SHAPE_SIZE.max * Math.cbrt(share)) / extent;
  const { x, y } = getBoundsCenter(bounds);
  const offsetX = TILE_SIZE / 2 - x * scale;
  const offsetY = TILE_SIZE / 2 + y * scale;
  return formatSvgPathData(
    transformContour(contour, [scale, 0, offsetX, 0, -scale, offsetY, 0, 0, 1]),
    (value) => value.toFixed(2),
  );
}

interface ContourTileProps {
  readonly path: VectorPath;
  readonly accessibilityLabel: string;
  /** The longer side of the whole drawing. */
  readonly drawingExtent: number;
  readonly isSelected: boolean;
  readonly isCollapsed: boolean;
  readonly onPress: () => void;
}

export function ContourTile({
  path: { contour, enabled },
  accessibilityLabel,
  drawingExtent,
  isSelected,
  isCollapsed,
  onPress,
}: ContourTileProps): ReactNode {
  const { colors } = useTheme();
  const pathData = useMemo(
    () => formatTilePathData(contour, drawingExtent),
    [contour, drawingExtent],
  );
  const color = enabled && !isCollapsed ? colors.accent : colors.borderStrong;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: isSelected ? colors.accentSubtle : colors.surfaceMuted },
      ]}
    >
      <Svg width={TILE_SIZE} height={TILE_SIZE}>
        <Path
          d={pathData}
          fill={contour.closed ? color : 'none'}
          fillOpacity={0.14}
          stroke={color}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      {isSelected && <View style={[styles.outline, { borderColor: colors.accent }]} />}
      <View style={styles.status}>
        {isCollapsed && <Icon icon={TriangleAlert} color="warning" size={14} />}
        {!enabled && <Icon icon={EyeOff} color="textSecondary" size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.field },
  outline: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: radius.field },
  status: { position: 'absolute', top: spacing.xxs, end: spacing.xxs },
});
