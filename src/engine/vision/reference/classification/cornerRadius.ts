import { clampValue } from '../../../../core/clampValue';
import type { Point } from '../../../../core/geometry/point';
import { computeMedian, computeQuantile } from '../../../../core/statistics';
import { computeColorDifference } from '../colorSamples';
import { sampleFace, type Face } from './face';

const CORNER_INDICES = [0, 1, 2, 3];
/** Trial corner radii, from a sharp corner to a phone's. */
const TRIAL_RADII_MM = [
  0.4, 0.8, 1.2, 1.6, 2, 2.4, 2.8, 3.2, 3.6, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5, 8, 9, 10, 11, 12,
];
/** The middle of a corner's arc, where arcs of different radii lie furthest apart. */
const ARC_ANGLES_RAD = [25, 33, 41, 49, 57, 65].map((degrees) => (degrees * Math.PI) / 180);
/** Colours are compared this far on each side of an arc. */
const MIN_ARC_REACH_MM = 0.15;
const MIN_ARC_REACH_PX = 1;
/** Distances from a corner at which its two sides are straight for any trial radius. */
const SIDE_DISTANCES_MM = [12, 14, 16, 18, 20, 22];
/** A low quantile of the steps along a curve requires an edge on most of it. */
const STEP_QUANTILE = 0.25;

/** Returns the colour step that most pairs of consecutive `points` show. They are in mm from `corner`. */
function measureStep(
  face: Face,
  sidesMm: readonly number[],
  corner: number,
  points: readonly Point[],
): number {
  const fractions: number[] = [];
  for (const { x, y } of points) {
    fractions.push(
      corner % 2 === 0 ? x / sidesMm[0] : 1 - x / sidesMm[0],
      corner < 2 ? y / sidesMm[1] : 1 - y / sidesMm[1],
    );
  }
  const colors = sampleFace(face, fractions);
  const steps: number[] = [];
  for (let index = 0; index < points.length; index += 2) {
    steps.push(computeColorDifference(colors, index, index + 1));
  }
  return computeQuantile(steps, STEP_QUANTILE);
}

function createArcPoints(radiusMm: number, reachMm: number): Point[] {
  return ARC_ANGLES_RAD.flatMap((angleRad) =>
    [radiusMm - reachMm, radiusMm + reachMm].map((distanceMm) => ({
      x: radiusMm - distanceMm * Math.cos(angleRad),
      y: radiusMm - distanceMm * Math.sin(angleRad),
    })),
  );
}

/**
 * Returns, for each corner, the evidence (0–1) for a radius within `minRadiusMm`–`maxRadiusMm`: the
 * colour step across such an arc, relative to the best arc. The face's first two sides measure `sidesMm`.
 */
export function measureCornerMatches(
  face: Face,
  sidesMm: readonly number[],
  [minRadiusMm, maxRadiusMm]: readonly [number, number],
): number[] {
  const mmPerPx = Math.sqrt((sidesMm[0] * sidesMm[1]) / face.areaPx2);
  const reachMm = Math.max(MIN_ARC_REACH_MM, MIN_ARC_REACH_PX * mmPerPx);
  const arcs = TRIAL_RADII_MM.map((radiusMm) => createArcPoints(radiusMm, reachMm));
  const firstSide = SIDE_DISTANCES_MM.flatMap((x) => [
    { x, y: reachMm },
    { x, y: -reachMm },
  ]);
  const sides = [firstSide, firstSide.map(({ x, y }) => ({ x: y, y: x }))];
  // An arc that outdoes every side follows print, or a line on the table.
  const sideStep = Math.max(
    ...CORNER_INDICES.flatMap((corner) =>
      sides.map((points) => measureStep(face, sidesMm, corner, points)),
    ),
  );
  return CORNER_INDICES.map((corner) => {
    const arcSteps = arcs.map((points) => measureStep(face, sidesMm, corner, points));
    const stepsInRange = arcSteps.filter(
      (_, index) => TRIAL_RADII_MM[index] >= minRadiusMm && TRIAL_RADII_MM[index] <= maxRadiusMm,
    );
    const bestStep = Math.min(Math.max(...arcSteps), sideStep);
    // Clutter gives every arc a step, so only the excess over the typical arc is evidence.
    const clutterStep = computeMedian(arcSteps);
    return clampValue(
      (Math.max(...stepsInRange) - clutterStep) / Math.max(1, bestStep - clutterStep),
      0,
      1,
    );
  });
}
