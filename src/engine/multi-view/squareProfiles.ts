import { orientCounterClockwise } from '../../core/geometry/area';
import { recognizeCircle } from '../../core/geometry/circle';
import {
  createPolygon,
  getSegments,
  reverseContour,
  type Segment,
  type Vertex,
} from '../../core/geometry/contour';
import { computeDistance, type Point } from '../../core/geometry/point';
import { computeSegmentLength, computeSegmentPoint } from '../../core/geometry/segment';
import type { Profile } from './Profile';
import { AXES, PLANE_AXES, type Axis, type Plane } from './viewFrames';

/** Relative to the solid's largest size. A larger value removes more ledges, and more real detail. */
const RELATIVE_TOLERANCE = 0.018;
/** A segment that strays from an axis by more than this share of its length is a slope or a curve. */
const MAX_RELATIVE_DEVIATION = 0.07;
/** In tolerances. A shorter run of segments between two flats is their blurred corner. */
const MAX_CORNER_LENGTH = 3;
/** In tolerances. Carving leaves such a notch in a flat where the depth behind it changes. */
const MAX_NOTCH_WIDTH = 2;
const MAX_NOTCH_DEPTH = 4;
const COORDINATES = ['x', 'y'] as const;

/** A segment that is perpendicular to a model axis. */
interface Flat {
  readonly coordinate: 'x' | 'y';
  readonly axis: Axis;
  /** The sign of the outward normal on `axis`. */
  readonly facing: number;
  readonly level: number;
  readonly length: number;
}

interface Side {
  readonly segment: Segment;
  readonly flat: Flat | null;
}

/** The material lies to the left of `segment`. */
function recognizeFlat(segment: Segment, plane: Plane, tolerance: number): Flat | null {
  const { start, end } = segment;
  const length = computeDistance(start, end);
  const middle = computeSegmentPoint(segment, 0.5);
  const index = Math.abs(end.x - start.x) < Math.abs(end.y - start.y) ? 0 : 1;
  const coordinate = COORDINATES[index];
  const levels = [start, middle, end].map((point) => point[coordinate]);
  if (
    Math.max(...levels) - Math.min(...levels) >
    Math.min(tolerance, MAX_RELATIVE_DEVIATION * length)
  ) {
    return null;
  }
  return {
    coordinate,
    axis: PLANE_AXES[plane][index],
    facing: Math.sign(index === 0 ? end.y - start.y : start.x - end.x),
    // Simpson's rule gives the mean of a shallow arc.
    level: (levels[0] + 4 * levels[1] + levels[2]) / 6,
    length,
  };
}

/** Gives the flats near the longest remaining one their mean level, or the extent when that is near. */
function mergeLevels(flats: readonly Flat[], extent: number, tolerance: number): [Flat, number][] {
  const levels: [Flat, number][] = [];
  let remaining = [...flats].sort((first, second) => second.length - first.length);
  while (remaining.length > 0) {
    const seed = remaining[0];
    const group = remaining.filter(({ level }) => Math.abs(level - seed.level) <= tolerance);
    const mean =
      group.reduce((sum, { level, length }) => sum + level * length, 0) /
      group.reduce((sum, { length }) => sum + length, 0);
    const level = Math.abs(mean - extent) <= tolerance ? extent : mean;
    levels.push(...group.map((flat): [Flat, number] => [flat, level]));
    remaining = remaining.filter((flat) => !group.includes(flat));
  }
  return levels;
}

/** Returns how many of `following` form a notch, after which the flat of `side` continues. */
function countNotchSides(
  { flat, segment: { end } }: Side,
  following: readonly Side[],
  tolerance: number,
): number {
  const isNear = (point: Point, limit: number): boolean =>
    computeDistance(point, end) <= limit * tolerance;
  const exitIndex = following.findIndex(({ segment }) => !isNear(segment.end, MAX_NOTCH_DEPTH));
  const exit = following[exitIndex];
  const continuesFlat =
    flat !== null &&
    exit?.flat?.axis === flat.axis &&
    exit.flat.facing === flat.facing &&
    Math.abs(exit.flat.level - flat.level) <= tolerance &&
    isNear(exit.segment.start, MAX_NOTCH_WIDTH);
  return continuesFlat ? exitIndex : 0;
}

function removeNotches(sides: readonly Side[], tolerance: number): Side[] {
  const notchSides = new Set(
    sides.flatMap((side, index) => {
      const following = [...sides.slice(index + 1), ...sides.slice(0, index)];
      return following.slice(0, countNotchSides(side, following, tolerance));
    }),
  );
  return sides.filter((side) => !notchSides.has(side));
}

/** Removes each short run of other segments between two flats, unless it is the end of a thin wall. */
function removeCorners(sides: readonly Side[], tolerance: number): Side[] {
  const flatIndices = sides.flatMap(({ flat }, index) => (flat ? [index] : []));
  if (flatIndices.length < 2) {
    return [...sides];
  }
  return flatIndices.flatMap((index, order) => {
    const nextIndex = flatIndices[order + 1] ?? flatIndices[0] + sides.length;
    const [side, ...run] = [...sides, ...sides].slice(index, nextIndex);
    const next = sides[nextIndex % sides.length];
    const isReversal =
      side.flat?.axis === next.flat?.axis && side.flat?.facing !== next.flat?.facing;
    const runLength = run.reduce((sum, { segment }) => sum + computeSegmentLength(segment), 0);
    return !isReversal && runLength < MAX_CORNER_LENGTH * tolerance ? [side] : [side, ...run];
  });
}

/** Returns the vertices that lead from `previous` into `side`: none where one flat continues. */
function joinSides(previous: Side, side: Side, levels: ReadonlyMap<Flat, number>): Vertex[] {
  const snapPoint = (point: Point, { flat }: Side): Point =>
    flat ? { ...point, [flat.coordinate]: levels.get(flat) } : point;
  const { start, bulge } = side.segment;
  const entry = snapPoint(start, side);
  if (previous.flat && previous.flat.axis === side.flat?.axis) {
    return levels.get(previous.flat) === levels.get(side.flat)
      ? []
      : [...createPolygon([snapPoint(start, previous), entry]).vertices];
  }
  const { x, y } = snapPoint(entry, previous);
  return [{ x, y, bulge: side.flat ? 0 : bulge }];
}

/**
 * Makes the nearly axis-parallel segments of `profiles` exactly so, and gives those that show the
 * same face one level, also across profiles. The profiles span 0 to `size` on each axis.
 */
export function squareProfiles(profiles: readonly Profile[], size: readonly number[]): Profile[] {
  const tolerance = RELATIVE_TOLERANCE * Math.max(...size);
  const sidesByProfile = profiles.map(({ plane, contours }) =>
    contours.map((contour, index) => {
      const counterClockwise = orientCounterClockwise(contour);
      return getSegments(index === 0 ? counterClockwise : reverseContour(counterClockwise)).map(
        (segment): Side => ({ segment, flat: recognizeFlat(segment, plane, tolerance) }),
      );
    }),
  );
  const flats = sidesByProfile.flat(2).flatMap(({ flat }) => flat ?? []);
  const levels = new Map(
    AXES.flatMap((axis) =>
      [-1, 1].flatMap((facing) =>
        mergeLevels(
          flats.filter((flat) => flat.axis === axis && flat.facing === facing),
          facing > 0 ? size[axis] : 0,
          tolerance,
        ),
      ),
    ),
  );
  return profiles.map(({ plane, contours }, profileIndex) => ({
    plane,
    contours: contours.map((contour, index) => {
      const sides = removeCorners(
        removeNotches(sidesByProfile[profileIndex][index], tolerance),
        tolerance,
      );
      const vertices = sides.flatMap((side, sideIndex) =>
        joinSides(sides[(sideIndex + sides.length - 1) % sides.length], side, levels),
      );
      return recognizeCircle(contour) || vertices.length < 3 ? contour : { vertices, closed: true };
    }),
  }));
}
