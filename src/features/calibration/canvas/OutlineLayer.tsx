import { DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { EMPTY_PATH_DATA, formatPolyline } from '../../../ui/canvas/pathData';
import type { ScreenPoint } from '../../../ui/canvas/viewTransform';

/** Keeps a light stroke visible on a light photo. */
export const HALO_COLOR = 'rgba(0, 0, 0, 0.5)';
const DASH_INTERVALS = [6, 5];

/** Formats the line between two points, or the closed polygon of more. */
export function formatOutline(points: readonly ScreenPoint[]): string {
  'worklet';
  if (points.length === 0) {
    return EMPTY_PATH_DATA;
  }
  return formatPolyline(points) + (points.length > 2 ? 'Z' : '');
}

interface OutlineLayerProps {
  /** SVG path data in screen space. */
  readonly path: DerivedValue<string>;
  readonly color: string;
  readonly isDashed?: boolean;
}

/** Skia layer that strokes `path` over a dark halo. */
export function OutlineLayer({ path, color, isDashed = false }: OutlineLayerProps): ReactNode {
  return (
    <Group style="stroke" strokeJoin="round">
      <Path path={path} strokeWidth={4} color={HALO_COLOR} />
      <Path path={path} strokeWidth={2} color={color}>
        {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
      </Path>
    </Group>
  );
}
