import { paintStroke } from '../image/paintRaster';
import { findCell, type PhotoRaster } from '../image/Raster';
import { clampValue } from '../image/statistics';
import { smoothCyclic, type EdgePath } from './EdgePath';
import { combineChannels, Q, sampleColors, scoreContrast } from './edgeProfile';
import { findBestStates } from './findBestStates';
import {
  computeBottomShares,
  computeWalls,
  isPainted,
  type PartView,
  type Walls,
} from './wallGeometry';

/** Edge refinement reaches across a narrower wall by itself. */
const MIN_WALL_WIDTH_PX = 2;
/** The two edges of a wall are fully distinct at this width. */
const RESOLVED_WALL_WIDTH_PX = 4;
/** Spacing of the samples down a wall, and distance of each sample pair from the edge. */
const SAMPLE_SPACING_PX = 1.5;
/** Bounds the time on a very thick part. */
const MAX_STEP_COUNT = 24;
/** Extra samples beyond both edges, for the error of the mask. */
const MARGIN_COUNT = 2;
/** Averaging along the boundary cancels grain, which changes sign, and keeps edges. */
const AVERAGING_PASS_COUNT = 2;
/** Radius of the stroke that erases a wall, in cells. Neighbouring strokes overlap. */
const ERASER_RADIUS = 0.6;

/**
 * Returns the colour differences across the boundary's direction, for each point at the positions
 * from one wall's length inside it to one outside it, with `stepCount` steps for each length.
 */
function sampleDifferences(
  { image, mask }: PartView,
  { pointCount, coordinates, normals }: EdgePath,
  { vectors, widthsPx }: Walls,
  stepCount: number,
): Float64Array {
  const center = stepCount + MARGIN_COUNT;
  const count = 2 * center + 1;
  const differences = new Float64Array(pointCount * count * 3);
  const sides = new Float32Array(2 * count * 3);
  for (let index = 0; index < pointCount; index++) {
    if (widthsPx[index] <= 0) {
      continue;
    }
    const stepX = vectors[index * 2] / stepCount;
    const stepY = vectors[index * 2 + 1] / stepCount;
    const startX = coordinates[index * 2] - center * stepX;
    const startY = coordinates[index * 2 + 1] - center * stepY;
    const sideX = 0.75 * SAMPLE_SPACING_PX * normals[index * 2];
    const sideY = 0.75 * SAMPLE_SPACING_PX * normals[index * 2 + 1];
    sampleColors(
      image,
      { xPx: startX - sideX, yPx: startY - sideY, stepX, stepY, count },
      sides,
      0,
    );
    sampleColors(
      image,
      { xPx: startX + sideX, yPx: startY + sideY, stepX, stepY, count },
      sides,
      count * 3,
    );
    for (let sample = 0; sample < count; sample++) {
      // The far side of a narrow gap hides the rest of the wall, and its edge is not this wall's.
      const aheadX = startX + sample * stepX + 3 * sideX;
      const aheadY = startY + sample * stepY + 3 * sideY;
      if (sample > center + MARGIN_COUNT && mask.values[findCell(mask, aheadX, aheadY)]) {
        break;
      }
      for (let offset = sample * 3; offset < sample * 3 + 3; offset++) {
        differences[index * count * 3 + offset] = sides[count * 3 + offset] - sides[offset];
      }
    }
  }
  return smoothCyclic(differences, count * 3, AVERAGING_PASS_COUNT);
}

/**
 * Returns the fraction (0–1) of the wall that the mask includes at each point: the position at
 * which the photo shows two parallel edges one wall's length apart.
 */
function measureIncludedFractions(view: PartView, path: EdgePath, walls: Walls): Float64Array {
  const { vectors, widthsPx } = walls;
  const maxWidthPx = widthsPx.reduce((max, widthPx) => Math.max(max, widthPx), 0);
  if (maxWidthPx < MIN_WALL_WIDTH_PX) {
    return new Float64Array(path.pointCount);
  }
  const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil(maxWidthPx / SAMPLE_SPACING_PX));
  const center = stepCount + MARGIN_COUNT;
  const stateCount = stepCount + 1 + 2 * MARGIN_COUNT;
  const differences = sampleDifferences(view, path, walls, stepCount);
  const scoreSample = (sample: number): number =>
    scoreContrast(
      combineChannels(
        differences[sample * 3],
        differences[sample * 3 + 1],
        differences[sample * 3 + 2],
      ),
    );
  const getFraction = (state: number): number =>
    clampValue((state - MARGIN_COUNT) / stepCount, 0, 1);
  const bottomShares = computeBottomShares(view, path, null);
  const scores = new Float32Array(path.pointCount * stateCount);
  const sampleScores = new Float32Array(2 * center + 1);
  for (let index = 0; index < path.pointCount; index++) {
    if (widthsPx[index] <= 0) {
      continue;
    }
    for (let sample = 0; sample < sampleScores.length; sample++) {
      sampleScores[sample] = scoreSample(index * sampleScores.length + sample);
    }
    // A hidden bottom edge must not lose against the grain of the top face.
    let grainScore = 0;
    for (let sample = 0; sample < stepCount; sample++) {
      grainScore += sampleScores[sample] / stepCount;
    }
    const resolution = clampValue(widthsPx[index] / RESOLVED_WALL_WIDTH_PX, 0, 1);
    const prior = Q.prior0 + (Q.prior - Q.prior0) * bottomShares[index];
    for (let state = 0; state < stateCount; state++) {
      const top = center + MARGIN_COUNT - state;
      const fraction = getFraction(state);
      const behindX =
        path.coordinates[index * 2] -
        fraction * vectors[index * 2] -
        view.mask.cellSizePx * path.normals[index * 2] * 1.5;
      const behindY =
        path.coordinates[index * 2 + 1] -
        fraction * vectors[index * 2 + 1] -
        view.mask.cellSizePx * path.normals[index * 2 + 1] * 1.5;
      const hasTopFace = fraction === 0 || view.mask.values[findCell(view.mask, behindX, behindY)];
      const edgeScore =
        Math.max(grainScore, sampleScores[top]) +
        Math.max(grainScore, sampleScores[top + stepCount]);
      scores[index * stateCount + state] = hasTopFace
        ? resolution * edgeScore + prior * fraction
        : 0;
    }
  }
  // The fraction changes freely where the mask steps along the wall, since the width is 0 there.
  const changeCosts = widthsPx.map(
    (widthPx) => (Q.wchange * (Math.max(0, widthPx) / maxWidthPx) ** 2) / stepCount + 0.02,
  );
  const states = findBestStates(scores, stateCount, changeCosts);
  return widthsPx.map((widthPx, index) => (widthPx > 0 ? getFraction(states[index]) : 0));
}

/**
 * Returns the mask of the top face. The camera sees the walls that face it, so there a silhouette
 * follows the bottom edge: on the near side of an outline, and on the far side of a hole.
 */
export function removeWalls(view: PartView, paths: readonly EdgePath[]): PhotoRaster {
  const topMask = { ...view.mask, values: view.mask.values.slice() };
  const radiusPx = ERASER_RADIUS * topMask.cellSizePx;
  for (const path of paths) {
    const { coordinates, normals } = path;
    const walls = computeWalls(view.topToBottom, path);
    measureIncludedFractions(view, path, walls).forEach((fraction, index) => {
      const wallX = walls.vectors[index * 2];
      const wallY = walls.vectors[index * 2 + 1];
      const reach = fraction - radiusPx / Math.sqrt(wallX * wallX + wallY * wallY);
      if (reach > 0 && !isPainted(view, coordinates[index * 2], coordinates[index * 2 + 1])) {
        const xPx = coordinates[index * 2];
        const yPx = coordinates[index * 2 + 1];
        const start = {
          xPx: xPx + (normals[index * 2] * radiusPx) / 2,
          yPx: yPx + (normals[index * 2 + 1] * radiusPx) / 2,
        };
        const end = { xPx: xPx - reach * wallX, yPx: yPx - reach * wallY };
        paintStroke(topMask, [start, end], radiusPx, 0);
      }
    });
  }
  return topMask;
}
