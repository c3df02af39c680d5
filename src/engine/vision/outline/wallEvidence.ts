import { clampValue } from '../../../core/clampValue';
import { smoothCyclic, type EdgePath } from './EdgePath';
import { combineChannels, sampleColors, scoreContrast } from './edgeProfile';
import { findBestStates } from './findBestStates';
import {
  computeBottomShares,
  getWallVector,
  isCovered,
  isHidden,
  type PartView,
  type Walls,
} from './wallGeometry';

/** Edge refinement reaches across a narrower wall by itself. */
const MIN_WALL_WIDTH_PX = 2;
/** The two edges of a wall are fully distinct at this width. */
const DISTINCT_WALL_WIDTH_PX = 4;
const SAMPLE_SPACING_PX = 1.5;
/** Distance of the two samples of a difference from the edge that they test. */
const SIDE_DISTANCE_PX = 1.1;
/** Bounds the time on a very thick part. */
const MAX_STEP_COUNT = 24;
/** Extra samples beyond both edges, for the error of the mask. */
const MARGIN_COUNT = 2;
/** Averaging along the boundary cancels grain, which changes sign, and keeps edges. */
const AVERAGING_PASS_COUNT = 2;
/**
 * Edge score that favours a mask that includes its wall: when the outside is too light to be a wall,
 * when it is dark enough to be one, and when the bottom edge that would prove it is also hidden.
 */
const LIGHT_OUTSIDE_PRIOR = 0.6;
const DARK_OUTSIDE_PRIOR = -0.3;
const HIDDEN_BOTTOM_PRIOR = -1;
/** Edge score that a change between the two extremes costs along the widest wall, and along none. */
const MAX_SWITCH_COST = 8;
const MIN_SWITCH_COST = 0.1;
/** The top face is at least this many cells wide behind its edge. */
const MIN_FACE_WIDTH_CELLS = 1.5;

/** Samples along each wall, from one wall's length inside the path to one outside it. */
interface WallSamples {
  readonly view: PartView;
  readonly path: EdgePath;
  readonly walls: Walls;
  /** Steps for each wall's length. */
  readonly stepCount: number;
  /** Index of the sample on the path. Each point has twice as many samples, plus one. */
  readonly center: number;
}

/** Returns the colour differences across the boundary's direction at each sample. */
function sampleDifferences({ view, path, walls, stepCount, center }: WallSamples): Float64Array {
  const count = 2 * center + 1;
  const differences = new Float64Array(path.pointCount * count * 3);
  const sides = new Float32Array(2 * count * 3);
  for (let index = 0; index < path.pointCount; index++) {
    if (walls.widthsPx[index] <= 0) {
      continue;
    }
    const { x: stepX, y: stepY } = getWallVector(walls, index, 1 / stepCount);
    for (let side = 0; side < 2; side++) {
      const sidePx = (2 * side - 1) * SIDE_DISTANCE_PX;
      const xPx = path.coordinates[index * 2] - center * stepX + sidePx * path.normals[index * 2];
      const yPx =
        path.coordinates[index * 2 + 1] - center * stepY + sidePx * path.normals[index * 2 + 1];
      sampleColors(view.image, { xPx, yPx, stepX, stepY, count }, sides, side * count * 3);
    }
    // The edge at the far side of a narrow gap is not this wall's.
    let visibleCount = center + MARGIN_COUNT + 1;
    while (
      visibleCount < count &&
      !isHidden(
        view.mask,
        path,
        index,
        getWallVector(walls, index, (visibleCount - center) / stepCount),
      )
    ) {
      visibleCount++;
    }
    for (let offset = 0; offset < visibleCount * 3; offset++) {
      differences[index * count * 3 + offset] = sides[count * 3 + offset] - sides[offset];
    }
  }
  return smoothCyclic(differences, count * 3, AVERAGING_PASS_COUNT);
}

/** Writes the edge scores of point `index`. None is below the top face's grain, which proves nothing. */
function scoreSamples(
  differences: Float64Array,
  index: number,
  stepCount: number,
  scores: Float32Array,
): void {
  let grainScore = 0;
  for (let sample = 0; sample < scores.length; sample++) {
    const offset = (index * scores.length + sample) * 3;
    scores[sample] = scoreContrast(
      combineChannels(differences[offset], differences[offset + 1], differences[offset + 2]),
    );
    grainScore += sample < stepCount ? scores[sample] / stepCount : 0;
  }
  for (let sample = 0; sample < scores.length; sample++) {
    scores[sample] = Math.max(grainScore, scores[sample]);
  }
}

function convertToFraction(state: number, stepCount: number): number {
  return clampValue((state - MARGIN_COUNT) / stepCount, 0, 1);
}

/** Scores each position of the top edge (state 0 is outermost) by the edges there and one wall below. */
function scoreStates(samples: WallSamples, stateCount: number): Float32Array {
  const { view, path, walls, stepCount, center } = samples;
  const { mask } = view;
  const differences = sampleDifferences(samples);
  const bottomShares = computeBottomShares(view, path, null);
  const scores = new Float32Array(path.pointCount * stateCount);
  const edgeScores = new Float32Array(2 * center + 1);
  for (let index = 0; index < path.pointCount; index++) {
    if (walls.widthsPx[index] <= 0) {
      continue;
    }
    scoreSamples(differences, index, stepCount, edgeScores);
    const edgeWeight = Math.min(1, walls.widthsPx[index] / DISTINCT_WALL_WIDTH_PX);
    const darkPrior = isHidden(mask, path, index, getWallVector(walls, index))
      ? HIDDEN_BOTTOM_PRIOR
      : DARK_OUTSIDE_PRIOR;
    const prior = darkPrior + (LIGHT_OUTSIDE_PRIOR - darkPrior) * bottomShares[index];
    for (let state = 0; state < stateCount; state++) {
      const top = center + MARGIN_COUNT - state;
      const fraction = convertToFraction(state, stepCount);
      const shift = getWallVector(walls, index, -fraction);
      if (
        fraction === 0 ||
        isCovered(mask, path, index, shift, -MIN_FACE_WIDTH_CELLS * mask.cellSizePx)
      ) {
        scores[index * stateCount + state] =
          edgeWeight * (edgeScores[top] + edgeScores[top + stepCount]) + prior * fraction;
      }
    }
  }
  return scores;
}

/**
 * Returns the fraction (0–1) of the wall that the mask includes at each point of `path`: the
 * position at which the photo shows two parallel edges one wall's length apart.
 */
export function measureIncludedFractions(
  view: PartView,
  path: EdgePath,
  walls: Walls,
): Float64Array {
  const { widthsPx } = walls;
  const maxWidthPx = widthsPx.reduce((max, widthPx) => Math.max(max, widthPx), 0);
  if (maxWidthPx < MIN_WALL_WIDTH_PX) {
    return new Float64Array(path.pointCount);
  }
  const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil(maxWidthPx / SAMPLE_SPACING_PX));
  const stateCount = stepCount + 1 + 2 * MARGIN_COUNT;
  const scores = scoreStates(
    { view, path, walls, stepCount, center: stepCount + MARGIN_COUNT },
    stateCount,
  );
  // The fraction changes freely where the mask steps along the wall, since the width is 0 there.
  const changeCosts = widthsPx.map(
    (widthPx) =>
      (MIN_SWITCH_COST + MAX_SWITCH_COST * (Math.max(0, widthPx) / maxWidthPx) ** 2) / stepCount,
  );
  const states = findBestStates(scores, stateCount, changeCosts);
  return widthsPx.map((widthPx, index) =>
    widthPx > 0 ? convertToFraction(states[index], stepCount) : 0,
  );
}
