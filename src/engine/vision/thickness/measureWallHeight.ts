import type { WallProfile } from './findParallelEdges';

export const MAX_WALL_HEIGHT_MM = 15;
const HEIGHT_STEP_MM = 0.05;
const HEIGHT_COUNT = Math.round(MAX_WALL_HEIGHT_MM / HEIGHT_STEP_MM) + 1;
/** The two edges of a narrower wall are one maximum of the contrast. */
export const MIN_MEASURABLE_WALL_PX = 2.5;
/** Scatter of a wall's measured width: a constant, and a share of the width. */
const WIDTH_SIGMA_PX = 0.6;
const WIDTH_SIGMA_SHARE = 0.02;
/** A vote is subtracted again over this many times its width, so that random edges sum to 0. */
const SURROUND_FACTOR = 3;
/** A Gaussian is negligible beyond this many standard deviations. */
const VOTE_REACH_SIGMAS = 2.5;
/** A shadow can only lie outside the part, so an edge there proves less. */
const OUTSIDE_WEIGHT = 0.6;
/** Added to the number of profiles, so that a few of them cannot reach a high support. */
const PRIOR_PROFILE_COUNT = 15;
/** A lower value measures fainter walls, and mistakes more grain for one. */
const MIN_SUPPORT = 0.075;
/** Another height with this share of the best one's support may be the true one. */
const MIN_RIVAL_SHARE = 0.6;

interface WallHeight {
  readonly heightMm: number;
  /** The largest distance to another height that the photo supports nearly as well. */
  readonly ambiguityMm: number;
}

/** A difference of Gaussians with an integral of 0. `deviation` is in standard deviations. */
function computeVote(deviation: number): number {
  const exponent = (-deviation * deviation) / 2;
  return Math.exp(exponent) - Math.exp(exponent / SURROUND_FACTOR ** 2) / SURROUND_FACTOR;
}

/** Returns, for each height, the mean vote of the `profiles` in which such a wall is measurable. */
function computeSupports(profiles: readonly WallProfile[]): Float64Array {
  const votes = new Float64Array(HEIGHT_COUNT);
  const profileCounts = new Float64Array(HEIGHT_COUNT).fill(PRIOR_PROFILE_COUNT);
  for (const { widthPxPerMm, edges } of profiles) {
    const stepPx = widthPxPerMm * HEIGHT_STEP_MM;
    const firstIndex = Math.ceil(MIN_MEASURABLE_WALL_PX / stepPx);
    for (let index = firstIndex; index < HEIGHT_COUNT; index++) {
      profileCounts[index]++;
    }
    for (const { offsetPx, strength } of edges) {
      const widthPx = Math.abs(offsetPx);
      const sigmaPx = WIDTH_SIGMA_PX + WIDTH_SIGMA_SHARE * widthPx;
      const reachPx = VOTE_REACH_SIGMAS * SURROUND_FACTOR * sigmaPx;
      const weight = strength * (offsetPx > 0 ? OUTSIDE_WEIGHT : 1);
      const startIndex = Math.max(firstIndex, Math.ceil((widthPx - reachPx) / stepPx));
      const endIndex = Math.min(HEIGHT_COUNT, (widthPx + reachPx) / stepPx);
      for (let index = startIndex; index < endIndex; index++) {
        votes[index] += weight * computeVote((index * stepPx - widthPx) / sigmaPx);
      }
    }
  }
  return votes.map((vote, index) => vote / profileCounts[index]);
}

/**
 * Returns the wall height for which most `profiles` show a second edge (Hough transform), or null
 * when there is none. A shadow falls along the light and not along the view, so its width gives
 * different heights on the left-facing and right-facing edges. Both must therefore agree.
 */
export function measureWallHeight(profiles: readonly WallProfile[]): WallHeight | null {
  const leftSupports = computeSupports(profiles.filter(({ facesLeft }) => facesLeft));
  const rightSupports = computeSupports(profiles.filter(({ facesLeft }) => !facesLeft));
  const supports = leftSupports.map((support, index) => Math.min(support, rightSupports[index]));
  const maxSupport = Math.max(...supports);
  if (maxSupport < MIN_SUPPORT) {
    return null;
  }
  const bestIndex = supports.indexOf(maxSupport);
  const rivalDistances = supports.map((support, index) =>
    support > MIN_RIVAL_SHARE * maxSupport ? Math.abs(index - bestIndex) : 0,
  );
  return {
    heightMm: bestIndex * HEIGHT_STEP_MM,
    ambiguityMm: Math.max(...rivalDistances) * HEIGHT_STEP_MM,
  };
}
