import { clampValue } from '../../core/clampValue';
import type { Point } from '../../core/geometry/point';
import { labelComponents, type Component } from '../vision/image/labelComponents';
import { paintPolygon } from '../vision/image/paintRaster';
import { createPhotoRaster } from '../vision/image/Raster';
import { traceBoundary } from '../vision/image/traceBoundary';
import { closeSlits } from './closeSlits';
import type { DepthMap } from './depthMap';
import type { DistanceField } from './DistanceField';
import { computeMagnification, type Placement } from './solveViewLayout';
import { normalizeSilhouette, type Silhouette } from './Silhouette';
import { VIEW_FRAMES } from './viewFrames';

/** Cells along each side of the unit square. Boundaries are interpolated to a fraction of one. */
export const GRID_SIDE = 256;
/** One cell of padding on each side keeps every boundary inside the grid. */
const PADDED_SIDE = GRID_SIDE + 2;
/** A smaller hole, in cells, is noise. */
const MIN_HOLE_CELL_COUNT = 12;

export interface PlacedField {
  readonly placement: Placement;
  readonly outlineField: DistanceField;
  /** With the holes, which bound only the near side: their walls are dark, so a trace follows the near rim. */
  readonly nearField: DistanceField;
}

/** Returns the grid mask of a silhouette in the unit square. */
export function rasterizeSilhouette(silhouette: Silhouette): Uint8Array {
  const mask = createPhotoRaster({
    width: GRID_SIDE,
    height: GRID_SIDE,
    cellSizePx: 1 / GRID_SIDE,
  });
  silhouette.forEach((points, index) =>
    paintPolygon(
      mask,
      points.map(({ x, y }) => ({ xPx: x, yPx: y })),
      Number(index === 0),
    ),
  );
  return mask.values;
}

/** Signed distances in cells over the padded grid, negative where a view shows material. */
interface ViewDistances {
  /** Of the solid's near side, which a trace always includes. */
  readonly near: Float32Array;
  /** Of its whole depth. A trace can miss a wall that is in shadow, and then this cuts too much. */
  readonly whole: Float32Array;
  /** Positive only where no depth explains material: in a hole, or outside on both sides. */
  readonly floor: Float32Array;
}

/** Measures how far each line of sight through the solid projects outside the view's outline. */
function measureView(
  { placement, outlineField, nearField }: PlacedField,
  { starts, ends }: DepthMap,
): ViewDistances {
  const [horizontal, vertical] = placement.intervals;
  const { isNearSideLow } = VIEW_FRAMES[placement.observation.label];
  const cellsPerUnit = GRID_SIDE / Math.max(horizontal.length, vertical.length);
  const near = new Float32Array(PADDED_SIDE * PADDED_SIDE);
  const whole = new Float32Array(near.length);
  const floor = new Float32Array(near.length);

  function sampleField(field: DistanceField, x: number, y: number, depth: number): number {
    // Where the other views leave no material, the middle depth continues the outline.
    const magnification = computeMagnification(placement, Number.isNaN(depth) ? 0.5 : depth);
    const distance = field.getDistance(
      (horizontal.start + x) * magnification,
      (vertical.start + y) * magnification,
    );
    return (distance / magnification) * cellsPerUnit;
  }

  for (let row = 0; row < PADDED_SIDE; row++) {
    for (let column = 0; column < PADDED_SIDE; column++) {
      const x = (horizontal.length * (column - 0.5)) / GRID_SIDE;
      const y = (vertical.length * (row - 0.5)) / GRID_SIDE;
      const cell =
        clampValue(row - 1, 0, GRID_SIDE - 1) * GRID_SIDE +
        clampValue(column - 1, 0, GRID_SIDE - 1);
      const paddedCell = row * PADDED_SIDE + column;
      const nearDepth = isNearSideLow ? starts[cell] : ends[cell];
      const boxDistance =
        cellsPerUnit * Math.max(-x, x - horizontal.length, -y, y - vertical.length);
      const nearDistance = sampleField(nearField, x, y, nearDepth);
      const farDistance = sampleField(
        outlineField,
        x,
        y,
        isNearSideLow ? ends[cell] : starts[cell],
      );
      const isAtHole =
        nearField !== outlineField && nearDistance > sampleField(outlineField, x, y, nearDepth);
      near[paddedCell] = Math.max(boxDistance, nearDistance);
      whole[paddedCell] = Math.max(boxDistance, nearDistance, farDistance);
      floor[paddedCell] = Math.max(
        boxDistance,
        isAtHole ? nearDistance : Math.min(nearDistance, farDistance),
      );
    }
  }
  return { near, whole, floor };
}

/** Any view's near side removes material. The far side does so only where all views agree. */
function combineViews(views: readonly ViewDistances[]): {
  distances: Float32Array;
  floor: Float32Array;
} {
  const { near, whole, floor } = views.reduce((first, second) => ({
    near: first.near.map((distance, cell) => Math.max(distance, second.near[cell])),
    whole: first.whole.map((distance, cell) => Math.min(distance, second.whole[cell])),
    floor: first.floor.map((distance, cell) => Math.max(distance, second.floor[cell])),
  }));
  const distances = near.map((distance, cell) => Math.max(distance, whole[cell]));
  return { distances: closeSlits(distances, floor, PADDED_SIDE), floor };
}

/** Moves each cell-edge midpoint of `boundary` to the zero of the distances on its two sides. */
function interpolateBoundary(boundary: Float64Array, distances: Float32Array): Point[] {
  return Array.from({ length: boundary.length / 2 }, (_, index) => {
    const [x, y] = [boundary[2 * index], boundary[2 * index + 1]];
    const isBetweenColumns = Number.isInteger(x);
    const cell = Math.floor(y) * PADDED_SIDE + Math.floor(x);
    const before = distances[cell - (isBetweenColumns ? 1 : PADDED_SIDE)];
    const shift = before / (before - distances[cell]) - 0.5;
    return isBetweenColumns ? { x: x + shift, y } : { x, y: y + shift };
  });
}

/**
 * Returns the orthographic silhouette, in the unit square, of the largest solid with the depths of
 * `depthMap` whose projection stays inside the outline of each of `views` (space carving). Returns
 * null when nothing remains.
 */
export function carveSilhouette(
  views: readonly PlacedField[],
  depthMap: DepthMap,
): Silhouette | null {
  const { distances, floor } = combineViews(views.map((view) => measureView(view, depthMap)));
  const mask = createPhotoRaster({ width: PADDED_SIDE, height: PADDED_SIDE, cellSizePx: 1 });
  distances.forEach((distance, cell) => (mask.values[cell] = Number(distance < 0)));

  const components = labelComponents(mask);
  const [body] = components
    .filter(({ value }) => value === 1)
    .sort((first, second) => second.cellCount - first.cellCount);
  if (!body) {
    return null;
  }
  // A corner that the intersection has and the part lacks also carves a hole, which no view shows.
  const isObserved = ({ runs }: Component): boolean =>
    runs.some(
      (start, index) =>
        index % 2 === 0 && floor.subarray(start, runs[index + 1]).some((value) => value > 0),
    );
  const holes = components.filter(
    (hole) => hole.parent === body && hole.cellCount >= MIN_HOLE_CELL_COUNT && isObserved(hole),
  );
  return normalizeSilhouette(
    [body, ...holes].map((component) =>
      interpolateBoundary(traceBoundary(mask, component), distances),
    ),
  );
}
