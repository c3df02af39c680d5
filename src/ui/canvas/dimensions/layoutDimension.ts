import { EMPTY_PATH_DATA, formatCircle, formatPolyline } from '../pathData';
import type { ScreenPoint } from '../viewTransform';
import type {
  DiameterGeometry,
  DimensionGeometry,
  DimensionVariant,
  LeaderGeometry,
  LinearGeometry,
} from './dimension';

// Worklets capture the functions that they call when they are defined, so callees come first.

const ARROW_LENGTH_PT = 9;
const ARROW_HALF_WIDTH_PT = 2.4;
const EXTENSION_GAP_PT = 4;
const EXTENSION_OVERSHOOT_PT = 5;
/** Distance between a line and the centre of a label that does not fit on it. */
const LABEL_SIDE_OFFSET_PT = 16;
const LABEL_HEIGHT_PT = 26;
const LEADER_LENGTH_PT = 40;
const LEADER_SHOULDER_LENGTH_PT = 16;

/** Everything needed to draw one dimension, as SVG path data in screen space. */
export interface DimensionLayout {
  readonly line: string;
  readonly leader: string;
  readonly ring: string;
  readonly extensions: string;
  readonly arrowheads: string;
  /** Null when the dimension is hidden. */
  readonly labelCenter: ScreenPoint | null;
  readonly labelAngleRad: number;
}

export type DimensionLayouts = Readonly<Record<string, DimensionLayout | undefined>>;

export const HIDDEN_LAYOUT: DimensionLayout = {
  line: EMPTY_PATH_DATA,
  leader: EMPTY_PATH_DATA,
  ring: EMPTY_PATH_DATA,
  extensions: EMPTY_PATH_DATA,
  arrowheads: EMPTY_PATH_DATA,
  labelCenter: null,
  labelAngleRad: 0,
};

function offsetPoint(point: ScreenPoint, angleRad: number, distance: number): ScreenPoint {
  'worklet';
  return { x: point.x + Math.cos(angleRad) * distance, y: point.y + Math.sin(angleRad) * distance };
}

function computeAngle(start: ScreenPoint, end: ScreenPoint): number {
  'worklet';
  return Math.atan2(end.y - start.y, end.x - start.x);
}

function formatArrowhead(tip: ScreenPoint, angleRad: number): string {
  'worklet';
  const base = offsetPoint(tip, angleRad, -ARROW_LENGTH_PT);
  const normalRad = angleRad + Math.PI / 2;
  return `${formatPolyline([
    tip,
    offsetPoint(base, normalRad, ARROW_HALF_WIDTH_PT),
    offsetPoint(base, normalRad, -ARROW_HALF_WIDTH_PT),
  ])}Z`;
}

function formatExtension(feature: ScreenPoint, lineEnd: ScreenPoint): string {
  'worklet';
  if (Math.hypot(lineEnd.x - feature.x, lineEnd.y - feature.y) <= EXTENSION_GAP_PT) {
    return EMPTY_PATH_DATA;
  }
  const angleRad = computeAngle(feature, lineEnd);
  return formatPolyline([
    offsetPoint(feature, angleRad, EXTENSION_GAP_PT),
    offsetPoint(lineEnd, angleRad, EXTENSION_OVERSHOOT_PT),
  ]);
}

function fitsBetweenArrowheads(labelWidth: number, lineLength: number): boolean {
  'worklet';
  return labelWidth + 2 * ARROW_LENGTH_PT <= lineLength;
}

/** Returns the length that a horizontal label covers along the direction `angleRad`. */
function measureUprightLabel(labelWidth: number, angleRad: number): number {
  'worklet';
  return Math.min(
    labelWidth / Math.abs(Math.cos(angleRad)),
    LABEL_HEIGHT_PT / Math.abs(Math.sin(angleRad)),
  );
}

function layoutLinear(geometry: LinearGeometry, labelWidth: number): DimensionLayout {
  'worklet';
  const { start, end, startFeature, endFeature } = geometry;
  const angleRad = computeAngle(start, end);
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const middle = offsetPoint(start, angleRad, length / 2);
  // Text reads from the left, or from the bottom on a vertical line.
  const isReversed = end.x < start.x || (end.x === start.x && end.y > start.y);
  const readingAngleRad = isReversed ? computeAngle(end, start) : angleRad;
  const outwardRad = computeAngle(startFeature, start);
  const labelLength = geometry.isLabelUpright
    ? measureUprightLabel(labelWidth, angleRad)
    : labelWidth;
  const sideOffset = geometry.isLabelUpright
    ? measureUprightLabel(labelWidth, outwardRad) / 2 + EXTENSION_OVERSHOOT_PT
    : LABEL_SIDE_OFFSET_PT;
  return {
    ...HIDDEN_LAYOUT,
    line: formatPolyline([start, end]),
    extensions: formatExtension(startFeature, start) + formatExtension(endFeature, end),
    arrowheads: formatArrowhead(start, angleRad + Math.PI) + formatArrowhead(end, angleRad),
    labelCenter: fitsBetweenArrowheads(labelLength, length)
      ? middle
      : offsetPoint(middle, outwardRad, sideOffset),
    labelAngleRad: geometry.isLabelUpright ? 0 : readingAngleRad,
  };
}

function layoutLeader(geometry: LeaderGeometry, labelWidth: number): DimensionLayout {
  'worklet';
  const { center, radius, direction, hasRing } = geometry;
  const angleRad = Math.atan2(direction.y, direction.x);
  const tip = offsetPoint(center, angleRad, radius);
  const elbow = offsetPoint(tip, angleRad, LEADER_LENGTH_PT);
  const shoulderEnd = { x: elbow.x + direction.x * LEADER_SHOULDER_LENGTH_PT, y: elbow.y };
  return {
    ...HIDDEN_LAYOUT,
    leader: formatPolyline([tip, elbow, shoulderEnd]),
    ring: hasRing ? formatCircle(center, radius) + formatCircle(center, 1) : EMPTY_PATH_DATA,
    arrowheads: formatArrowhead(tip, angleRad + Math.PI),
    labelCenter: { x: shoulderEnd.x + (direction.x * labelWidth) / 2, y: elbow.y },
  };
}

function layoutDiameter(
  { center, radius, leaderDirection }: DiameterGeometry,
  labelWidth: number,
  variant: DimensionVariant,
): DimensionLayout {
  'worklet';
  if (!fitsBetweenArrowheads(labelWidth, 2 * radius)) {
    return leaderDirection
      ? layoutLeader({ kind: 'leader', center, radius, direction: leaderDirection }, labelWidth)
      : HIDDEN_LAYOUT;
  }
  if (variant === 'selected') {
    return { ...HIDDEN_LAYOUT, labelCenter: center };
  }
  const start = offsetPoint(center, -Math.PI / 4, -radius);
  const end = offsetPoint(center, -Math.PI / 4, radius);
  return layoutLinear(
    { kind: 'linear', start, end, startFeature: start, endFeature: end, isLabelUpright: true },
    labelWidth,
  );
}

export function layoutDimension(
  geometry: DimensionGeometry,
  labelWidth: number,
  variant: DimensionVariant,
): DimensionLayout {
  'worklet';
  switch (geometry.kind) {
    case 'linear':
      return layoutLinear(geometry, labelWidth);
    case 'leader':
      return layoutLeader(geometry, labelWidth);
    case 'diameter':
      return layoutDiameter(geometry, labelWidth, variant);
  }
}
