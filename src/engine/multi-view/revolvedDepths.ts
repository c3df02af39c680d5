import type { DepthMap, PlaneMasks } from './depthMap';
import { AXES, PLANE_AXES, type Axis, type Plane } from './viewFrames';

/** Mean difference between the half-widths of a turned part, relative to its diameter. */
const MAX_RADIUS_DIFFERENCE = 0.02;

/** A solid of revolution about the centre line of the unit cube along `axis`. */
export interface Revolution {
  readonly axis: Axis;
  /** For each cell along `axis`, 0–0.5. */
  readonly radii: readonly number[];
}

/** Returns, for both sides of the centre line, how far the silhouette of `plane` reaches at each cell of `axis`. */
function measureHalfWidths({ side, values }: PlaneMasks, plane: Plane, axis: Axis): number[][] {
  const [axialStride, radialStride] = PLANE_AXES[plane][0] === axis ? [1, side] : [side, 1];
  const lines = Array.from({ length: side }, (_, index) =>
    new Uint8Array(side).map(
      (__, offset) => values[plane][index * axialStride + offset * radialStride],
    ),
  );
  return [
    lines.map((line) => (line.includes(1) ? 0.5 - line.indexOf(1) / side : 0)),
    lines.map((line) => Math.max(0, (line.lastIndexOf(1) + 1) / side - 0.5)),
  ];
}

/** Recognises a turned part: round in `roundPlane`, with one symmetric outline in the other `planes`. */
export function recognizeRevolution(
  masks: PlaneMasks,
  roundPlane: Plane,
  planes: readonly Plane[],
): Revolution | null {
  const halfWidths = AXES.filter((plane) => plane !== roundPlane && planes.includes(plane)).flatMap(
    (plane) => measureHalfWidths(masks, plane, roundPlane),
  );
  const [radii] = halfWidths;
  const isTurned = halfWidths.every(
    (others) =>
      others.reduce((sum, radius, index) => sum + Math.abs(radius - radii[index]), 0) <=
      MAX_RADIUS_DIFFERENCE * masks.side,
  );
  return halfWidths.length > 0 && isTurned ? { axis: roundPlane, radii } : null;
}

/**
 * Returns the depths of `revolution` in a plane that holds its axis. The intersection of prisms
 * would make a hub square, and put its outline a radius too near to the camera. A line of sight
 * takes the largest radius within `flushRadius` cells along the axis.
 */
export function computeRevolvedDepthMap(
  { axis, radii }: Revolution,
  plane: Plane,
  flushRadius: number,
): DepthMap {
  const side = radii.length;
  const flushRadii = radii.map((_, index) =>
    Math.max(...radii.slice(Math.max(0, index - flushRadius), index + flushRadius + 1)),
  );
  const halfDepths = new Float32Array(side * side).map((_, cell) => {
    const [column, row] = [cell % side, Math.floor(cell / side)];
    const [axial, radial] = PLANE_AXES[plane][0] === axis ? [column, row] : [row, column];
    return Math.sqrt(Math.max(0, flushRadii[axial] ** 2 - ((radial + 0.5) / side - 0.5) ** 2));
  });
  return {
    starts: halfDepths.map((half) => 0.5 - half),
    ends: halfDepths.map((half) => 0.5 + half),
  };
}
