import { computeBounds, getBoundsCenter } from '../../core/geometry/bounds';
import { recognizeCircle } from '../../core/geometry/circle';
import { computeDistance } from '../../core/geometry/point';
import type { DepthMap, PlaneMasks } from './depthMap';
import type { Interval } from './solveViewLayout';
import type { Profile } from './Profile';
import { getPlaneOfAxes, PLANE_AXES, type Axis, type Plane } from './viewFrames';

/** Relative to a section's diameter. It covers the error of taking a round section for a square. */
const MAX_RELATIVE_OFFSET = 0.1;
/** A section that spans more of the solid's size has the shape of the outline itself. */
const MAX_BOSS_FRACTION = 0.95;

interface Section {
  /** For each axis of the plane, the extent as a share of the solid's size. */
  readonly spans: readonly Interval[];
  readonly isRound: boolean;
}

interface RoundSections {
  readonly axis: Axis;
  /** The solid's cross-section at each cell along `axis`. */
  readonly sections: readonly Section[];
}

/** Returns the extent on `radialAxis` of the silhouette that shows it, at cell `index` of `axis`. */
function measureSpan(
  { side, values }: PlaneMasks,
  axis: Axis,
  radialAxis: Axis,
  index: number,
): Interval {
  const plane = getPlaneOfAxes(axis, radialAxis);
  const [axialStride, radialStride] = PLANE_AXES[plane][0] === axis ? [1, side] : [side, 1];
  const line = new Uint8Array(side).map(
    (_, offset) => values[plane][index * axialStride + offset * radialStride],
  );
  return {
    start: line.indexOf(1) / side,
    length: (line.lastIndexOf(1) + 1 - line.indexOf(1)) / side,
  };
}

/**
 * Silhouettes cannot tell a round boss from a square one. A cross-section counts as round when it
 * is as wide as it is deep, and concentric with a round outline or a round hole of `profile`.
 */
export function findRoundSections(
  masks: PlaneMasks,
  { plane, contours }: Profile,
  size: readonly number[],
): RoundSections {
  const axes = PLANE_AXES[plane];
  const [outline, ...holes] = contours;
  const isOutlineRound = recognizeCircle(outline) !== null;
  const centers = (isOutlineRound ? contours : holes)
    .filter(({ vertices }) => vertices.some(({ bulge }) => bulge !== 0))
    .map((contour) => getBoundsCenter(computeBounds([contour])));
  const sections = Array.from({ length: masks.side }, (_, index) => {
    const spans = axes.map((radialAxis) => measureSpan(masks, plane, radialAxis, index));
    const [width, depth] = spans.map(({ length }, order) => length * size[axes[order]]);
    const [x, y] = spans.map(
      ({ start, length }, order) => (start + length / 2) * size[axes[order]],
    );
    const tolerance = MAX_RELATIVE_OFFSET * width;
    const isRound =
      Math.abs(width - depth) <= tolerance &&
      (isOutlineRound || spans.every(({ length }) => length <= MAX_BOSS_FRACTION)) &&
      centers.some((center) => computeDistance(center, { x, y }) <= tolerance);
    return { spans, isRound };
  });
  return { axis: plane, sections };
}

function measureArea({ spans }: Section): number {
  return spans[0].length * spans[1].length;
}

/**
 * Narrows the depths of `plane` to the chords of the round sections. A square section would put the
 * outline of a boss one radius too near to the camera. A line of sight takes the widest section
 * within `flushRadius` cells along the axis, and keeps its depths when that one is not round.
 */
export function applyRoundSections(
  depthMap: DepthMap,
  plane: Plane,
  { axis, sections }: RoundSections,
  flushRadius: number,
): void {
  if (plane === axis) {
    return;
  }
  const side = sections.length;
  const [axialStride, radialStride] = PLANE_AXES[plane][0] === axis ? [1, side] : [side, 1];
  for (let index = 0; index < side; index++) {
    const nearby = sections.slice(Math.max(0, index - flushRadius), index + flushRadius + 1);
    const { spans, isRound } = nearby.reduce((widest, section) =>
      measureArea(section) > measureArea(widest) ? section : widest,
    );
    if (!isRound) {
      continue;
    }
    const [first, second] = spans;
    const [across, along] = PLANE_AXES[axis][0] === plane ? [second, first] : [first, second];
    for (let offset = 0; offset < side; offset++) {
      const sine = (2 * ((offset + 0.5) / side - across.start)) / across.length - 1;
      const cosine = Math.sqrt(Math.max(0, 1 - sine * sine));
      const cell = index * axialStride + offset * radialStride;
      depthMap.starts[cell] = along.start + (along.length * (1 - cosine)) / 2;
      depthMap.ends[cell] = along.start + (along.length * (1 + cosine)) / 2;
    }
  }
}
