import { computeDistance } from '../../core/geometry/point';
import {
  offsetPoint3,
  subtractVectors3,
  type Bounds3,
  type Vector3,
} from '../../core/geometry/vector3';
import type { DimensionAnchor } from '../../core/presets/Preset';
import { computeCameraFrame, createProjector, type OrbitCamera } from '../../core/rendering/camera';
import type {
  Dimension,
  DimensionGeometries,
  DimensionGeometry,
  LeaderGeometry,
} from '../canvas/dimensions/dimension';
import type { ScreenPoint } from '../canvas/viewTransform';

/** Between the part and a dimension line, in points. */
const LINE_GAP_PT = 26;
/** The same gap in bounding radii, as it is in a fitted view. */
const FITTED_LINE_GAP = 0.24;
/** The gap is kept on screen until foreshortening shrinks its direction below this fraction. */
const MIN_FORESHORTENING = 0.55;
/** A shorter line has no room for its arrowheads. */
const MIN_LINE_LENGTH_PT = 20;
/** A shorter line across a hole has no room for its label. */
const MIN_DIAMETER_LENGTH_PT = 100;
/** The width of a leader with its label. */
const LEADER_WIDTH_PT = 130;
/** From a leader's tip to the middle of its label. */
const LEADER_DROP_PT = 28;

export type LineAnchor = Omit<DimensionAnchor, 'name' | 'valueMm'>;

/** A label on a leader that points at `point`. */
export interface LeaderAnchor {
  readonly kind: 'leader';
  readonly point: Vector3;
}

export interface ModelDimension extends Dimension {
  readonly anchor: LineAnchor | LeaderAnchor;
}

interface View {
  readonly camera: OrbitCamera;
  readonly bounds: Bounds3;
  /** In points. */
  readonly width: number;
  /** The y below which a label would meet the toolbar. */
  readonly bottom: number;
}

function computeLineEnds(anchor: LineAnchor, gapMm: number): Vector3[] {
  return [anchor.start, anchor.end].map((point) =>
    offsetPoint3(point, anchor.outward, anchor.outlineDistanceMm + gapMm),
  );
}

function computeMidpoint([start, end]: readonly Vector3[]): Vector3 {
  return offsetPoint3(start, subtractVectors3(end, start), 0.5);
}

/** Returns the ends of the overall dimension lines, which a fitted view includes. */
export function listFramedPoints(dimensions: readonly ModelDimension[], radius: number): Vector3[] {
  return dimensions.flatMap(({ anchor }) =>
    anchor.kind !== 'leader' && anchor.isOverall
      ? computeLineEnds(anchor, FITTED_LINE_GAP * radius)
      : [],
  );
}

/** Tests the line of sight against the bounding box, by the slab method. */
function isBehindModel(point: Vector3, { camera, bounds }: View): boolean {
  const direction = subtractVectors3(computeCameraFrame(camera).eye, point);
  const slabs = direction.map((step, axis) =>
    [bounds.min[axis], bounds.max[axis]].map((limit) => (limit - point[axis]) / step),
  );
  const entry = Math.max(...slabs.map((slab) => Math.min(...slab)));
  const exit = Math.min(...slabs.map((slab) => Math.max(...slab)));
  return entry > 0 && entry < exit;
}

/** The leader leads away from the middle of the model, unless an edge of the canvas is in its way. */
function createLeader(center: ScreenPoint, { camera, width, bottom }: View): LeaderGeometry {
  const isOnRight = center.x > camera.screenX;
  const hasRoom = (isOnRight ? width - center.x : center.x) > LEADER_WIDTH_PT;
  const leadsDown = center.y > camera.screenY && center.y + LEADER_DROP_PT < bottom;
  const direction = { x: isOnRight === hasRoom ? 1 : -1, y: leadsDown ? 1 : -1 };
  return { kind: 'leader', center, radius: 0, direction };
}

function computeGapMm({ start, outward }: LineAnchor, camera: OrbitCamera): number {
  const projectPoint = createProjector(camera);
  const feature = projectPoint(start);
  const pointsPerMm = camera.focalLength / feature.depth;
  const nearbyPoint = projectPoint(offsetPoint3(start, outward, 1 / pointsPerMm));
  const foreshortening = Math.max(computeDistance(feature, nearbyPoint), MIN_FORESHORTENING);
  return LINE_GAP_PT / (pointsPerMm * foreshortening);
}

function projectDimension(dimension: ModelDimension, view: View): DimensionGeometry | undefined {
  const { anchor, variant } = dimension;
  const projectPoint = createProjector(view.camera);
  if (anchor.kind === 'leader') {
    return createLeader(projectPoint(anchor.point), view);
  }
  const isAcrossHole = anchor.kind === 'diameter' && !anchor.isOverall;
  const features = [anchor.start, anchor.endFeature ?? anchor.end];
  const lineEnds = isAcrossHole
    ? features
    : computeLineEnds(anchor, computeGapMm(anchor, view.camera));
  const [start, end] = lineEnds.map(projectPoint);
  const [startFeature, endFeature] = features.map(projectPoint);
  const isTooShort =
    computeDistance(start, end) < (isAcrossHole ? MIN_DIAMETER_LENGTH_PT : MIN_LINE_LENGTH_PT);
  if (variant === 'default' && (isTooShort || isBehindModel(computeMidpoint(lineEnds), view))) {
    return undefined;
  }
  if (isTooShort) {
    const leader = createLeader(projectPoint(computeMidpoint(features)), view);
    // The other overall dimensions lie below the model.
    return anchor.isOverall ? { ...leader, direction: { ...leader.direction, y: -1 } } : leader;
  }
  return { kind: 'linear', start, end, startFeature, endFeature, isLabelUpright: true };
}

/**
 * Places `dimensions` on the screen. One that is too short or behind the model is hidden, unless it
 * is highlighted: that one is always shown, on a leader if necessary.
 */
export function projectDimensions(
  dimensions: readonly ModelDimension[],
  view: View,
): DimensionGeometries {
  return Object.fromEntries(
    dimensions.map((dimension) => [dimension.id, projectDimension(dimension, view)]),
  );
}
