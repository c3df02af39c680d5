import { createCurveThrough, perturbCurve, type Curve } from '../../../contours/fit/curve';
import {
  computeDeviations,
  computeFitStep,
  type SampleRange,
} from '../../../contours/fit/fitCurve';
import { countPoints, getPoint, resamplePolyline, type Polyline } from '../../../contours/Polyline';
import { measureArc, sampleArc, type Patch } from './Patch';

/** Trial circles pass through three of this many points, which are equally spaced on the boundary. */
const TRIAL_POINT_COUNT = 48;
const TRIAL_START_STEP = 2;
const TRIAL_SPANS = [4, 7, 11, 16];
/** Edge noise and the camera's errors keep the samples of a round edge within this distance. */
const INLIER_TOLERANCE_PX = 0.9;
const REFIT_COUNT = 4;
/** A lower share repairs worse dents, and extrapolates the circle less accurately. */
const MIN_INLIER_SHARE = 0.35;
/** A shorter run of inliers is a dent that crosses the circle. */
const MIN_RUN_LENGTH_PX = 6;
/** A dent changes a boundary's length by less than this factor. */
const MAX_LENGTH_RATIO = 1.5;

function getFullRange(samples: Polyline): SampleRange {
  return { start: 0, end: countPoints(samples) - 1 };
}

/** Returns the circle through three points of `samples` that passes the most others (RANSAC). */
function findDominantCircle(samples: Polyline): Curve | null {
  const lengthPx = countPoints(samples);
  const trialPoints = resamplePolyline(samples, lengthPx / TRIAL_POINT_COUNT);
  let bestCircle: Curve | null = null;
  let bestScore = 0;
  for (let start = 0; start < TRIAL_POINT_COUNT; start += TRIAL_START_STEP) {
    for (const span of TRIAL_SPANS) {
      const circle = createCurveThrough(
        getPoint(trialPoints, start - span),
        getPoint(trialPoints, start),
        getPoint(trialPoints, start + span),
      );
      const lengthRatio = (Math.abs(circle.curvature) * lengthPx) / (2 * Math.PI);
      if (Math.max(lengthRatio, 1 / lengthRatio) > MAX_LENGTH_RATIO) {
        continue;
      }
      const score = computeDeviations(trialPoints, getFullRange(trialPoints), circle).reduce(
        (sum, deviationPx) => sum + Math.max(0, 1 - (deviationPx / INLIER_TOLERANCE_PX) ** 2),
        0,
      );
      if (score > bestScore) {
        bestScore = score;
        bestCircle = circle;
      }
    }
  }
  return bestCircle;
}

function refitCircle(samples: Polyline, initialCircle: Curve): Curve {
  let circle = initialCircle;
  for (let step = 0; step < REFIT_COUNT; step++) {
    const { change } = computeFitStep(
      samples,
      getFullRange(samples),
      circle,
      INLIER_TOLERANCE_PX / 2,
    );
    circle = perturbCurve(circle, change);
  }
  return circle;
}

function findInlierRuns(samples: Polyline, circle: Curve): SampleRange[] {
  const deviationsPx = computeDeviations(samples, getFullRange(samples), circle);
  const isInlier = (index: number): boolean =>
    deviationsPx[index % deviationsPx.length] <= INLIER_TOLERANCE_PX;
  const runs: SampleRange[] = [];
  for (let start = 1; start <= deviationsPx.length; start++) {
    if (isInlier(start) && !isInlier(start - 1)) {
      let end = start;
      while (isInlier(end + 1)) {
        end++;
      }
      runs.push({ start, end });
    }
  }
  return runs.filter(({ start, end }) => end - start >= MIN_RUN_LENGTH_PX);
}

/** Returns an arc for each stretch in which a largely round boundary leaves its circle. */
export function proposeCirclePatches(samples: Polyline): Patch[] {
  const trialCircle = findDominantCircle(samples);
  if (!trialCircle) {
    return [];
  }
  const circle = refitCircle(samples, trialCircle);
  const runs = findInlierRuns(samples, circle);
  const sampleCount = countPoints(samples);
  if (runs.reduce((sum, { start, end }) => sum + end - start, 0) < MIN_INLIER_SHARE * sampleCount) {
    return [];
  }
  return runs.map(({ end: start }, index) => {
    const end = runs.at(index + 1)?.start ?? runs[0].start + sampleCount;
    const startPoint = getPoint(samples, start);
    const lengthPx = measureArc(circle, startPoint, getPoint(samples, end));
    return { start, end, points: sampleArc(circle, startPoint, lengthPx) };
  });
}
