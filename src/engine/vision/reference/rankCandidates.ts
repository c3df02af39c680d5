import type { PhotoInfo, Quadrilateral } from '../../../core/calibration/calibration';
import { computeAreaPx2, computeSideLengthsPx } from '../../../core/calibration/quadrilateral';
import { solveCamera } from '../../../core/calibration/solveCamera';
import type { ImagePoint } from '../../../core/geometry/point';
import type { Candidate } from './classifyQuadrilateral';
import { createEdgeCurves, measureOffsetPx } from './edges/edgeCurve';

/** A corner this close to a side, as a fraction of the short side, lies on the same edge. */
const SHARED_EDGE_DISTANCE_FRACTION = 0.03;
/** A card has a thirteenth of a sheet's area. Rivals for one object differ far less. */
const MAX_DUPLICATE_AREA_RATIO = 4;
/** The user confirms a best candidate below this confidence. */
const MIN_CLEAR_CONFIDENCE = 0.55;
/** A rival with at least this fraction of the best confidence makes the result ambiguous. */
const RIVAL_CONFIDENCE_RATIO = 0.7;
/** Two references on one table imply the same camera height, within this relative difference. */
const MAX_HEIGHT_DISAGREEMENT = 0.08;

export interface Ranking {
  readonly candidates: readonly Candidate[];
  readonly isAmbiguous: boolean;
}

/** Returns the distance of `point` inside each side of clockwise `corners`; negative outside. */
function measureInsets(corners: Quadrilateral, point: ImagePoint): number[] {
  return createEdgeCurves(corners).map((side) => -measureOffsetPx(side, point));
}

/** Tells whether two candidates overlap and share an edge, as two readings of one object do. */
function isSameObject({ reference: first }: Candidate, { reference: second }: Candidate): boolean {
  const [smaller, larger] = [first.corners, second.corners].sort(
    (one, other) => computeAreaPx2(one) - computeAreaPx2(other),
  );
  const tolerancePx = Math.min(...computeSideLengthsPx(smaller)) * SHARED_EDGE_DISTANCE_FRACTION;
  const insets = smaller.map((corner) => measureInsets(larger, corner));
  const sideInsets = [0, 1, 2, 3].map((side) => insets.map((inset) => inset[side]));
  return (
    computeAreaPx2(larger) < MAX_DUPLICATE_AREA_RATIO * computeAreaPx2(smaller) &&
    sideInsets.every((values) => Math.max(...values) > tolerancePx) &&
    sideInsets.some((values) => values.filter((value) => value < tolerancePx).length >= 2)
  );
}

function agreeOnScale(first: Candidate, second: Candidate, photoInfo: PhotoInfo): boolean {
  const [firstDistance, secondDistance] = [first, second].map(({ reference }) => {
    const camera = solveCamera(reference, photoInfo);
    return camera ? camera.heightMm / camera.focalLengthPx : NaN;
  });
  return Math.abs(Math.log(firstDistance / secondDistance)) < MAX_HEIGHT_DISAGREEMENT;
}

/**
 * Orders `candidates` by confidence and merges duplicates. A convincing card precedes any sheet,
 * because nobody puts a card into the photo by accident.
 */
export function rankCandidates(candidates: readonly Candidate[], photoInfo: PhotoInfo): Ranking {
  const getPriority = ({ reference, confidence }: Candidate): number =>
    confidence + (reference.method === 'card' && confidence >= MIN_CLEAR_CONFIDENCE ? 1 : 0);
  const ranked = [...candidates]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .filter(
      (candidate, index, all) =>
        !all.slice(0, index).some((other) => isSameObject(other, candidate)),
    );
  const [best, ...others] = ranked;
  const isAmbiguous =
    ranked.length > 0 &&
    (best.confidence < MIN_CLEAR_CONFIDENCE ||
      others.some(
        (other) =>
          other.confidence > best.confidence * RIVAL_CONFIDENCE_RATIO &&
          (other.reference.method === best.reference.method ||
            !agreeOnScale(best, other, photoInfo)),
      ));
  return { candidates: ranked, isAmbiguous };
}
