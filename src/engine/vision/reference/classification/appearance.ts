import type { Quadrilateral } from '../../../../core/calibration/calibration';
import { computeAreaPx2 } from '../../../../core/calibration/quadrilateral';
import type { Matrix3 } from '../../../../core/geometry/matrix3';
import type { RgbaImage } from '../../../photos/RgbaImage';
import { computeMedian, computeQuantile } from '../../image/statistics';
import { accumulateColor, computeColorDifference } from '../colorSamples';

/** Trial corner radii, from a sharp corner to a phone's. */
const TRIAL_RADII_MM = [
  0.4, 0.8, 1.2, 1.6, 2, 2.4, 2.8, 3.2, 3.6, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5, 8, 9, 10, 11, 12,
];
/** The middle of a corner's arc, where arcs of different radii lie furthest apart. */
const ARC_ANGLES_RAD = [25, 33, 41, 49, 57, 65].map((degrees) => (degrees * Math.PI) / 180);
/** Colours are compared this far on each side of an arc. */
const MIN_ARC_REACH_MM = 0.15;
const MIN_ARC_REACH_PX = 1;
const GRID_SIZE = 40;
/** A step between neighbouring grid samples above this many levels is print or an object. */
const MIN_DETAIL_LEVELS = 20;
/** Distance of the margin and surround samples from the edge, as a fraction of the side. */
const MARGIN_FRACTION = 0.025;
/** A step across the edge below this fraction of the typical one does not continue it. */
const MIN_RELATIVE_MARGIN_STEP = 0.15;
const MARGIN_SAMPLES_PER_SIDE = 64;

/** A quadrilateral of the photo, addressed by fractions of its first and last sides. */
export interface Face {
  readonly image: RgbaImage;
  readonly squareToImage: Matrix3;
  readonly areaPx2: number;
}

export interface MarginAppearance {
  readonly luma: number;
  /** The luma just outside the face. */
  readonly surroundLuma: number;
  /** The fraction of the band that differs from the surround in the same direction as most of it. */
  readonly uniformity: number;
  /** 0 for grey, 1 for a pure hue. */
  readonly saturation: number;
  /** The fraction of neighbouring samples that differ visibly. */
  readonly detail: number;
}

/** Builds the face from the homography of the unit square (Heckbert's closed form). */
export function createFace(image: RgbaImage, [a, b, c, d]: Quadrilateral): Face {
  const sumX = a.xPx - b.xPx + c.xPx - d.xPx;
  const sumY = a.yPx - b.yPx + c.yPx - d.yPx;
  const determinant = (b.xPx - c.xPx) * (d.yPx - c.yPx) - (d.xPx - c.xPx) * (b.yPx - c.yPx);
  const g = (sumX * (d.yPx - c.yPx) - (d.xPx - c.xPx) * sumY) / determinant;
  const h = ((b.xPx - c.xPx) * sumY - sumX * (b.yPx - c.yPx)) / determinant;
  // prettier-ignore
  const squareToImage: Matrix3 = [
    b.xPx * (1 + g) - a.xPx, d.xPx * (1 + h) - a.xPx, a.xPx,
    b.yPx * (1 + g) - a.yPx, d.yPx * (1 + h) - a.yPx, a.yPx,
    g, h, 1,
  ];
  return { image, squareToImage, areaPx2: computeAreaPx2([a, b, c, d]) };
}

/** Returns the RGB triples at `points`, each a pair of fractions. */
function sampleFace({ image, squareToImage: m }: Face, points: readonly number[]): Float32Array {
  const colors = new Float32Array((points.length / 2) * 3);
  for (let index = 0; index < points.length / 2; index++) {
    const u = points[index * 2];
    const v = points[index * 2 + 1];
    const weight = m[6] * u + m[7] * v + m[8];
    const xPx = (m[0] * u + m[1] * v + m[2]) / weight;
    accumulateColor(image, xPx, (m[3] * u + m[4] * v + m[5]) / weight, colors, index * 3);
  }
  return colors;
}

function measureDetail(colors: Float32Array): number {
  const sampleCount = colors.length / 3;
  let stepCount = 0;
  for (let index = 1; index < sampleCount; index++) {
    stepCount += computeColorDifference(colors, index - 1, index) > MIN_DETAIL_LEVELS ? 1 : 0;
  }
  return stepCount / sampleCount;
}

/** Returns the fraction (0–1) of the face's interior that shows print or objects. */
export function measureInteriorDetail(face: Face): number {
  const points: number[] = [];
  for (let row = 2; row < GRID_SIZE - 1; row++) {
    for (let column = 2; column < GRID_SIZE - 1; column++) {
      // Alternate rows run backwards, so that consecutive samples are always neighbours.
      points.push((row % 2 === 0 ? column : GRID_SIZE - column) / GRID_SIZE, row / GRID_SIZE);
    }
  }
  return measureDetail(sampleFace(face, points));
}

function sampleRing(face: Face, inset: number): Float32Array {
  const fractions = Array.from(
    { length: MARGIN_SAMPLES_PER_SIDE },
    (_, index) => inset + ((1 - 2 * inset) * index) / MARGIN_SAMPLES_PER_SIDE,
  );
  return sampleFace(face, [
    ...fractions.flatMap((fraction) => [fraction, inset]),
    ...fractions.flatMap((fraction) => [1 - inset, fraction]),
    ...fractions.flatMap((fraction) => [1 - fraction, 1 - inset]),
    ...fractions.flatMap((fraction) => [inset, 1 - fraction]),
  ]);
}

function computeMedianColor(colors: Float32Array): number[] {
  return [0, 1, 2].map((channel) =>
    computeMedian(colors.filter((_, index) => index % 3 === channel)),
  );
}

/** Describes the band just inside the face's edge, which is blank on a sheet. */
export function measureMargin(face: Face): MarginAppearance {
  const colors = sampleRing(face, MARGIN_FRACTION);
  const surroundColors = sampleRing(face, -MARGIN_FRACTION);
  const color = computeMedianColor(colors);
  const surroundColor = computeMedianColor(surroundColors);
  const computeLuma = ([red, green, blue]: number[]): number => (red + 2 * green + blue) / 4;
  const direction = color.map((level, channel) => level - surroundColor[channel]);
  const minProjection = MIN_RELATIVE_MARGIN_STEP * Math.hypot(...direction) ** 2;
  let agreeingCount = 0;
  for (let offset = 0; offset < colors.length; offset += 3) {
    const projection = direction.reduce(
      (sum, step, channel) =>
        sum + step * (colors[offset + channel] - surroundColors[offset + channel]),
      0,
    );
    agreeingCount += projection > minProjection ? 1 : 0;
  }
  return {
    luma: computeLuma(color),
    surroundLuma: computeLuma(surroundColor),
    uniformity: agreeingCount / (colors.length / 3),
    saturation: 1 - Math.min(...color) / Math.max(1, ...color),
    detail: measureDetail(colors),
  };
}

/** Returns, for each trial radius, how consistently the colour changes across that arc of one corner. */
function scoreCornerArcs(face: Face, sidesMm: readonly number[], corner: number): number[] {
  const reachMm = Math.max(
    MIN_ARC_REACH_MM,
    MIN_ARC_REACH_PX * Math.sqrt((sidesMm[0] * sidesMm[1]) / face.areaPx2),
  );
  return TRIAL_RADII_MM.map((radiusMm) => {
    const points: number[] = [];
    for (const angleRad of ARC_ANGLES_RAD) {
      for (const distanceMm of [radiusMm - reachMm, radiusMm + reachMm]) {
        const u = (radiusMm - distanceMm * Math.cos(angleRad)) / sidesMm[0];
        const v = (radiusMm - distanceMm * Math.sin(angleRad)) / sidesMm[1];
        points.push(corner % 2 === 0 ? u : 1 - u, corner < 2 ? v : 1 - v);
      }
    }
    const colors = sampleFace(face, points);
    const steps = ARC_ANGLES_RAD.map((_, index) =>
      computeColorDifference(colors, 2 * index, 2 * index + 1),
    );
    return computeQuantile(steps, 0.25);
  });
}

/**
 * Returns, for each corner, the evidence for a radius within `minRadiusMm`–`maxRadiusMm`, relative to
 * that of the best radius: 1 when the best lies in the range. The face's first two sides measure `sidesMm`.
 */
export function measureCornerMatches(
  face: Face,
  sidesMm: readonly number[],
  [minRadiusMm, maxRadiusMm]: readonly [number, number],
): number[] {
  return [0, 1, 2, 3].map((corner) => {
    const scores = scoreCornerArcs(face, sidesMm, corner);
    const scoresInRange = scores.filter(
      (_, index) => TRIAL_RADII_MM[index] >= minRadiusMm && TRIAL_RADII_MM[index] <= maxRadiusMm,
    );
    return Math.max(...scoresInRange) / Math.max(1, ...scores);
  });
}
