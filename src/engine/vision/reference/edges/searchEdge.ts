import type { RgbaImage } from '../../../photos/RgbaImage';
import { shiftCurve, type EdgeCurve } from './edgeCurve';
import { computeStepHeights, sampleStrip } from './edgeStrip';

const PROFILE_COUNT = 20;
const LINES_PER_PROFILE = 4;
/** Number of trial offsets on each side of the curve, for each of its two ends. */
export const SEARCH_STEP_COUNT = 10;
/** The score that a line at the limit of the search loses, so that the nearer of two equal edges wins. */
const DISTANCE_PENALTY = 0.25;

/** Moves `curve` to the most continuous straight edge within `radiusPx` (a local Hough transform). */
export function searchEdge(image: RgbaImage, curve: EdgeCurve, radiusPx: number): EdgeCurve {
  const stepPx = radiusPx / SEARCH_STEP_COUNT;
  const radius = SEARCH_STEP_COUNT + 1;
  const profiles = sampleStrip(image, curve, {
    profileCount: PROFILE_COUNT,
    linesPerProfile: LINES_PER_PROFILE,
    radius,
    stepPx,
  });
  // The square root favours an edge that is present everywhere over one that is strong in places.
  const votes = profiles.map((profile) => computeStepHeights(profile, 1).map(Math.sqrt));
  let best = { score: 0, offset: 0, slope: 0 };
  for (let first = -SEARCH_STEP_COUNT; first <= SEARCH_STEP_COUNT; first++) {
    for (let last = -SEARCH_STEP_COUNT; last <= SEARCH_STEP_COUNT; last++) {
      const offset = (first + last) / 2;
      const slope = (last - first) / 2;
      let score = 0;
      for (let index = 0; index < PROFILE_COUNT; index++) {
        score += votes[index][(radius + offset + slope * profiles[index].position + 0.5) | 0];
      }
      score *= 1 - (DISTANCE_PENALTY * (first ** 2 + last ** 2)) / (2 * SEARCH_STEP_COUNT ** 2);
      if (score > best.score) {
        best = { score, offset, slope };
      }
    }
  }
  return shiftCurve(curve, [best.offset * stepPx, best.slope * stepPx, 0]);
}
