import type { PhotoInfo } from '../../../../core/calibration/calibration';
import { solveCamera } from '../../../../core/calibration/solveCamera';
import type { Candidate } from './Candidate';
import { isSameObject } from '../overlap';

/** The user confirms a best candidate below this confidence. */
export const MIN_CLEAR_CONFIDENCE = 0.67;
/** A rival with at least this fraction of the best confidence makes the result ambiguous. */
const RIVAL_CONFIDENCE_RATIO = 0.7;
/** A sheet that contradicts a card's scale is usually a plate or a window in the part, so it needs more. */
const SHEET_RIVAL_CONFIDENCE_RATIO = 0.9;
/** Two references on one table imply the same camera height, within this relative difference. */
const MAX_HEIGHT_DISAGREEMENT = 0.08;

interface Ranking {
  readonly candidates: readonly Candidate[];
  readonly isAmbiguous: boolean;
}

function agreeOnScale(first: Candidate, second: Candidate, photoInfo: PhotoInfo): boolean {
  const [firstDistance, secondDistance] = [first, second].map(({ reference }) => {
    const camera = solveCamera(reference, photoInfo);
    return camera ? camera.heightMm / camera.focalLengthPx : NaN;
  });
  return Math.abs(Math.log(firstDistance / secondDistance)) < MAX_HEIGHT_DISAGREEMENT;
}

/** Halves the doubt about each card whose scale a sheet confirms. */
function confirmCards(candidates: readonly Candidate[], photoInfo: PhotoInfo): Candidate[] {
  const sheets = candidates.filter(({ reference }) => reference.method === 'paper');
  return candidates.map((candidate) =>
    candidate.reference.method === 'card' &&
    sheets.some((sheet) => agreeOnScale(candidate, sheet, photoInfo))
      ? { ...candidate, confidence: (1 + candidate.confidence) / 2 }
      : candidate,
  );
}

function isRival(best: Candidate, other: Candidate, photoInfo: PhotoInfo): boolean {
  const ratio = other.confidence / best.confidence;
  return other.reference.method === best.reference.method
    ? ratio > RIVAL_CONFIDENCE_RATIO
    : ratio > SHEET_RIVAL_CONFIDENCE_RATIO && !agreeOnScale(best, other, photoInfo);
}

/**
 * Orders `candidates` by confidence and merges duplicates. A convincing card precedes any sheet,
 * because nobody puts a card into the photo by accident.
 */
export function rankCandidates(candidates: readonly Candidate[], photoInfo: PhotoInfo): Ranking {
  const getPriority = ({ reference, confidence }: Candidate): number =>
    confidence + (reference.method === 'card' && confidence >= MIN_CLEAR_CONFIDENCE ? 1 : 0);
  const ranked = confirmCards(candidates, photoInfo)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .filter(
      (candidate, index, all) =>
        !all
          .slice(0, index)
          .some((other) => isSameObject(other.reference.corners, candidate.reference.corners)),
    );
  const [best, ...others] = ranked;
  const isAmbiguous =
    ranked.length > 0 &&
    (best.confidence < MIN_CLEAR_CONFIDENCE ||
      others.some((other) => isRival(best, other, photoInfo)));
  return { candidates: ranked, isAmbiguous };
}
