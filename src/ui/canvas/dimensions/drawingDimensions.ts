import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Circle } from '../../../core/geometry/circle';
import type { Extremes } from '../../../core/geometry/extremes';
import type { Point } from '../../../core/geometry/point';
import { RING_RADIUS_PT } from '../RingLayer';
import type { Viewport } from '../useViewport';
import {
  mapToScreen,
  type ScreenPoint,
  type ScreenRect,
  type ViewTransform,
} from '../viewTransform';
import type { Dimension, DimensionGeometries, DimensionGeometry } from './dimension';

/** Distance between the part and its overall dimension lines. */
const DIMENSION_OFFSET_PT = 27;
/** Room that a leader and its label need. With less on the left, the leader goes to the right. */
const LEADER_CLEARANCE_PT = 110;
/** How far a slanted leader and its label reach above or below their circle. */
const LEADER_REACH_PT = 36;

/** What a dimension measures, in drawing space. */
export type DimensionAnchor =
  | { readonly kind: 'width' | 'height'; readonly extremes: Extremes }
  | { readonly kind: 'diameter'; readonly circle: Circle; readonly hasLeader: boolean }
  | { readonly kind: 'distance'; readonly start: Point; readonly end: Point }
  | { readonly kind: 'marker'; readonly point: Point };

export interface DrawingDimension extends Dimension {
  readonly anchor: DimensionAnchor;
}

/** Returns the overall width and height, labelled by `formatLength`. */
export function createOverallDimensions(
  extremes: Extremes,
  formatLength: (lengthMm: number) => string,
): DrawingDimension[] {
  const { left, right, top, bottom } = extremes;
  const lengthsMm = { width: right.x - left.x, height: top.y - bottom.y };
  return (['width', 'height'] as const).map((kind) => ({
    id: kind,
    label: formatLength(lengthsMm[kind]),
    variant: 'default',
    anchor: { kind, extremes },
  }));
}

/**
 * Leaders go down and to the left, away from the overall dimensions. Where the label would leave
 * `frame` and meet the toolbar, they go up, or level when there is no room above either.
 */
export function chooseLeaderDirection(
  center: ScreenPoint,
  radius: number,
  frame: ScreenRect,
): ScreenPoint {
  'worklet';
  const x = center.x - radius < LEADER_CLEARANCE_PT ? 1 : -1;
  const reach = radius + LEADER_REACH_PT;
  if (center.y + reach <= frame.y + frame.height) {
    return { x, y: 1 };
  }
  return { x, y: center.y - reach >= frame.y ? -1 : 0 };
}

function projectAnchor(
  anchor: DimensionAnchor,
  transform: ViewTransform,
  frame: ScreenRect,
): DimensionGeometry {
  'worklet';
  if (anchor.kind === 'marker') {
    const center = mapToScreen(transform, anchor.point);
    const direction = chooseLeaderDirection(center, RING_RADIUS_PT, frame);
    return { kind: 'leader', center, radius: RING_RADIUS_PT, direction, hasRing: true };
  }
  if (anchor.kind === 'distance') {
    const start = mapToScreen(transform, anchor.start);
    const end = mapToScreen(transform, anchor.end);
    // A label that does not fit on the line moves away from the features: up, or right of a steep line.
    const isSteep = Math.abs(end.y - start.y) > Math.abs(end.x - start.x);
    const startFeature = isSteep ? { ...start, x: start.x - 1 } : { ...start, y: start.y + 1 };
    return { kind: 'linear', start, end, startFeature, endFeature: end, isLabelUpright: true };
  }
  if (anchor.kind === 'diameter') {
    const center = mapToScreen(transform, anchor.circle.center);
    const radius = anchor.circle.radius * transform.scale;
    const leaderDirection = anchor.hasLeader ? chooseLeaderDirection(center, radius, frame) : null;
    return { kind: 'diameter', center, radius, leaderDirection };
  }
  const top = mapToScreen(transform, anchor.extremes.top);
  const right = mapToScreen(transform, anchor.extremes.right);
  if (anchor.kind === 'width') {
    const left = mapToScreen(transform, anchor.extremes.left);
    const y = top.y - DIMENSION_OFFSET_PT;
    const ends = { start: { x: left.x, y }, end: { x: right.x, y } };
    return { kind: 'linear', ...ends, startFeature: left, endFeature: right };
  }
  const bottom = mapToScreen(transform, anchor.extremes.bottom);
  const x = right.x + DIMENSION_OFFSET_PT;
  const ends = { start: { x, y: bottom.y }, end: { x, y: top.y } };
  return { kind: 'linear', ...ends, startFeature: bottom, endFeature: top };
}

/** Projects the anchors of `dimensions` through `viewport` on the UI thread. */
export function useProjectedDimensions(
  { transform, fitFrame }: Viewport,
  dimensions: readonly DrawingDimension[],
): DerivedValue<DimensionGeometries> {
  const anchors = dimensions.map(({ id, anchor }) => ({ id, anchor }));
  return useDerivedValue<DimensionGeometries>(() => {
    const geometries: Record<string, DimensionGeometry> = {};
    for (const { id, anchor } of anchors) {
      geometries[id] = projectAnchor(anchor, transform.get(), fitFrame.get());
    }
    return geometries;
  });
}
