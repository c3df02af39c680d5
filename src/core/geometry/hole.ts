import { computeSignedArea } from './area';
import { computeBounds, getBoundsCenter } from './bounds';
import { createLineThrough } from './carrier';
import { recognizeCircle, type Circle } from './circle';
import { createCircle, getSegments, type Contour, type Segment } from './contour';
import { computeDistance, createPolarPoint, interpolatePoints, type Point } from './point';
import { computeTotalLength, sampleSegments } from './sampleSegments';
import { computeArc, computeSegmentLength, computeSegmentPoint } from './segment';

/** How far the bulge of a traced slot's end may be from a semicircle's 1. */
const SLOT_BULGE_TOLERANCE = 0.15;
/** Largest relative radial error of a contour that counts as round. A hexagon has 0.1. */
const ROUNDNESS_TOLERANCE = 0.08;
/** A lower share accepts larger chips, and also takes a keyhole for a round one. */
const MIN_RIM_SHARE = 0.7;
/** Prime, so that the samples cannot all miss the corners of a regular polygon. */
const RIM_SAMPLE_COUNT = 61;

/** A round hole, or a slot with semicircular ends. */
export interface Hole {
  readonly center: Point;
  readonly diameter: number;
  /** From end to end. It equals `diameter` for a round hole. */
  readonly length: number;
  /** The direction of a slot, from 0 up to π. */
  readonly angleRad: number;
}

export function createRoundHole(center: Point, diameter: number): Hole {
  return { center, diameter, length: diameter, angleRad: 0 };
}

export function isSlot({ diameter, length }: Hole): boolean {
  return length > diameter;
}

export function createHoleContour(hole: Hole): Contour {
  const { center, diameter, length, angleRad } = hole;
  if (!isSlot(hole)) {
    return createCircle(center, diameter / 2);
  }
  const vertices = [angleRad, angleRad + Math.PI].flatMap((directionRad) => {
    const endCenter = createPolarPoint(center, (length - diameter) / 2, directionRad);
    return [
      { ...createPolarPoint(endCenter, diameter / 2, directionRad - Math.PI / 2), bulge: 1 },
      { ...createPolarPoint(endCenter, diameter / 2, directionRad + Math.PI / 2), bulge: 0 },
    ];
  });
  return { vertices, closed: true };
}

function recognizeSlot(contour: Contour): Hole | null {
  if (!contour.closed || contour.vertices.length !== 4) {
    return null;
  }
  const segments = getSegments(contour);
  const [first, second] = segments.filter(({ bulge }) => bulge !== 0);
  const hasSlotEnds =
    segments.filter(({ bulge }) => bulge === 0).length === 2 &&
    segments.indexOf(second) - segments.indexOf(first) === 2 &&
    first.bulge * second.bulge > 0 &&
    [first, second].every(({ bulge }) => Math.abs(Math.abs(bulge) - 1) <= SLOT_BULGE_TOLERANCE);
  if (!hasSlotEnds) {
    return null;
  }
  const widths = [first, second].map(({ start, end }) => computeDistance(start, end));
  const diameter = (widths[0] + widths[1]) / 2;
  if (Math.abs(widths[0] - widths[1]) > ROUNDNESS_TOLERANCE * diameter) {
    return null;
  }
  const tips = [first, second].map((segment) => computeSegmentPoint(segment, 0.5));
  return {
    center: interpolatePoints(tips[0], tips[1], 0.5),
    diameter,
    length: computeDistance(tips[0], tips[1]),
    angleRad: (createLineThrough(tips[1], tips[0]).angleRad + Math.PI) % Math.PI,
  };
}

/** Returns the circle or slot that `contour` is, or null for any other shape. */
export function recognizeHole(contour: Contour): Hole | null {
  const circle = recognizeCircle(contour);
  return circle ? createRoundHole(circle.center, 2 * circle.radius) : recognizeSlot(contour);
}

/** Returns the share of the length of `segments` that lies on `circle`. */
function computeRimShare(segments: readonly Segment[], { center, radius }: Circle): number {
  const samples = sampleSegments(segments, computeTotalLength(segments) / RIM_SAMPLE_COUNT);
  const rimSamples = samples.filter(
    ({ point }) =>
      Math.abs(computeDistance(point, center) - radius) <= ROUNDNESS_TOLERANCE * radius,
  );
  return rimSamples.length / samples.length;
}

/**
 * Like `recognizeHole`, but also gives a circle for a round contour with a chip or a burr, which is
 * that of its longest arc, and for a roughly round one, which has the same area.
 */
export function estimateHole(contour: Contour): Hole | null {
  const exactHole = recognizeHole(contour);
  const radius = Math.sqrt(Math.abs(computeSignedArea(contour)) / Math.PI);
  if (exactHole || !contour.closed || radius === 0) {
    return exactHole;
  }
  const segments = getSegments(contour);
  const longestArc = computeArc(
    segments.reduce((longest, segment) =>
      computeSegmentLength(segment) > computeSegmentLength(longest) ? segment : longest,
    ),
  );
  if (
    longestArc &&
    Math.abs(longestArc.sweepRad) > Math.PI &&
    computeRimShare(segments, longestArc) >= MIN_RIM_SHARE
  ) {
    return createRoundHole(longestArc.center, 2 * longestArc.radius);
  }
  const center = getBoundsCenter(computeBounds([contour]));
  return computeRimShare(segments, { center, radius }) === 1
    ? createRoundHole(center, 2 * radius)
    : null;
}
