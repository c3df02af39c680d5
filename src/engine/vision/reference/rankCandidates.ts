import type { PhotoInfo } from '../../../core/calibration/calibration';
import { computeSideLengthsPx } from '../../../core/calibration/quadrilateral';
import { solveCamera } from '../../../core/calibration/solveCamera';
import { areCornersClose } from './candidates/proposeQuadrilaterals';
import type { Candidate } from './classifyQuadrilateral';

/** Candidates whose corners differ by less than this fraction of the short side are one object. */
const DUPLICATE_DISTANCE_FRACTION = 0.15;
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

function isSameObject({ reference: first }: Candidate, { reference: second }: Candidate): boolean {
  const shortSidePx = Math.min(...computeSideLengthsPx(first.corners));
  return areCornersClose(first.corners, second.corners, shortSidePx * DUPLICATE_DISTANCE_FRACTION);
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
