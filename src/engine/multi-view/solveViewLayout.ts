import type { Point } from '../../core/geometry/point';
import type { Observation } from './Observation';
import type { Silhouette } from './Silhouette';
import { AXES, getPlaneOfAxes, PLANE_AXES, VIEW_FRAMES, type Axis, type Plane } from './viewFrames';

/** Each round corrects the parallax with the last sizes, which cuts the error about tenfold. */
const SIZE_ROUND_COUNT = 6;
const INTERVAL_ROUND_COUNT = 4;
/** Alternating least squares over at most three sizes and four scales converges well within this. */
const SCALE_ROUND_COUNT = 100;
/** Keeps a mistyped depth from reaching the camera. */
const MAX_HEIGHT_FRACTION = 0.6;

/** The current estimate of the solid: for each plane, its silhouette in the unit square. */
export type Shape = Readonly<Record<Plane, Silhouette>>;

export interface Interval {
  readonly start: number;
  readonly length: number;
}

/** Where the solid's bounding box lies under the camera of one view. */
export interface Placement {
  readonly observation: Observation;
  /** Along the plane's x and y, in the observation's unit. */
  readonly intervals: readonly Interval[];
  /** The box's height above the table, divided by the camera's. */
  readonly heightFraction: number;
}

interface Layout {
  readonly placements: readonly Placement[];
  /** Width, depth and height in the front view's unit. */
  readonly size: readonly number[];
  /** The largest relative difference between one view's extent and the reconciled size. */
  readonly maxExtentError: number;
}

/** Returns how much the camera enlarges a point at `depth` (0–1 along the viewing axis) on the table. */
export function computeMagnification(
  { observation, heightFraction }: Omit<Placement, 'intervals'>,
  depth: number,
): number {
  return (
    1 / (1 - heightFraction * (VIEW_FRAMES[observation.label].isNearSideLow ? 1 - depth : depth))
  );
}

function getCoordinate(point: Point, plane: Plane, axis: Axis): number {
  return PLANE_AXES[plane][0] === axis ? point.x : point.y;
}

function findRange(values: readonly number[]): [min: number, max: number] {
  return [
    values.reduce((min, value) => Math.min(min, value)),
    values.reduce((max, value) => Math.max(max, value)),
  ];
}

/**
 * Finds the interval on `axis` at which the solid's projection has the observed extent. Only the
 * silhouette that holds `axis` and the viewing axis decides which points are outermost in the photo.
 */
function fitInterval(view: Omit<Placement, 'intervals'>, axis: Axis, shape: Shape): Interval {
  const { plane } = VIEW_FRAMES[view.observation.label];
  const profilePlane = getPlaneOfAxes(axis, plane);
  const profile = shape[profilePlane][0].map((point) => ({
    fraction: getCoordinate(point, profilePlane, axis),
    magnification: computeMagnification(view, getCoordinate(point, profilePlane, plane)),
  }));
  const [observedMin, observedMax] = findRange(
    view.observation.silhouette[0].map((point) => getCoordinate(point, plane, axis)),
  );
  const gain = 1 / computeMagnification(view, 0.5);
  let start = observedMin * gain;
  let end = observedMax * gain;
  for (let round = 0; round < INTERVAL_ROUND_COUNT; round++) {
    const [min, max] = findRange(
      profile.map(
        ({ fraction, magnification }) => (start + (end - start) * fraction) * magnification,
      ),
    );
    start += (observedMin - min) * gain;
    end += (observedMax - max) * gain;
  }
  return { start, length: Math.max(end - start, Number.EPSILON) };
}

function computeGeometricMean(values: readonly number[]): number {
  return Math.exp(values.reduce((sum, value) => sum + Math.log(value), 0) / values.length);
}

/**
 * Solves for the three sizes, and for the scale of each view that does not share the front view's
 * unit, by least squares on the logarithms of the extents.
 */
function reconcileExtents(
  placements: readonly Placement[],
  assumedDepth: number,
): Omit<Layout, 'placements'> & { readonly scales: readonly number[] } {
  const isFrontCalibrated = placements.some(
    ({ observation }) => observation.label === 'front' && observation.isCalibrated,
  );
  const extents = placements.flatMap(({ observation, intervals }, viewIndex) =>
    PLANE_AXES[VIEW_FRAMES[observation.label].plane].map((axis, index) => ({
      viewIndex,
      axis,
      length: intervals[index].length,
    })),
  );
  let scales = placements.map(() => 1);
  let size = [0, 0, 0];
  for (let round = 0; round < SCALE_ROUND_COUNT; round++) {
    size = AXES.map((axis) => {
      const lengths = extents
        .filter((extent) => extent.axis === axis)
        .map(({ viewIndex, length }) => length * scales[viewIndex]);
      return lengths.length > 0 ? computeGeometricMean(lengths) : assumedDepth;
    });
    scales = placements.map(({ observation }, viewIndex) =>
      observation.label === 'front' || (isFrontCalibrated && observation.isCalibrated)
        ? 1
        : computeGeometricMean(
            extents
              .filter((extent) => extent.viewIndex === viewIndex)
              .map(({ axis, length }) => size[axis] / length),
          ),
    );
  }
  const errors = extents.map(({ viewIndex, axis, length }) =>
    Math.abs(Math.log((length * scales[viewIndex]) / size[axis])),
  );
  return { size, scales, maxExtentError: Math.max(...errors) };
}

/**
 * Sizes a solid of `shape` so that its projection fills the bounds of each observation.
 * `observations` include the front view. `assumedDepth` serves when none of them shows the depth.
 */
export function solveViewLayout(
  observations: readonly Observation[],
  shape: Shape,
  assumedDepth: number,
): Layout {
  let heightFractions = observations.map(() => 0);
  for (let round = 1; ; round++) {
    const placements = observations.map((observation, index): Placement => {
      const view = { observation, heightFraction: heightFractions[index] };
      const axes = PLANE_AXES[VIEW_FRAMES[observation.label].plane];
      return { ...view, intervals: axes.map((axis) => fitInterval(view, axis, shape)) };
    });
    const { size, scales, maxExtentError } = reconcileExtents(placements, assumedDepth);
    if (round === SIZE_ROUND_COUNT) {
      return { placements, size, maxExtentError };
    }
    heightFractions = observations.map(({ label, cameraHeight }, index) =>
      Math.min(
        MAX_HEIGHT_FRACTION,
        size[VIEW_FRAMES[label].plane] / (cameraHeight * scales[index]),
      ),
    );
  }
}
