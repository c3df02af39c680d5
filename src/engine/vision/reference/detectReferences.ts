import type { PhotoInfo, Quadrilateral } from '../../../core/calibration/calibration';
import { computeAreaPx2 } from '../../../core/calibration/quadrilateral';
import type { RgbaImage } from '../../photos/RgbaImage';
import type { ReferenceDetection } from '../../protocol/referenceApi';
import { reduceImage, type ReducedImage } from '../image/reduceImage';
import type { QuadrilateralProposal } from './candidates/assembleQuadrilaterals';
import { proposeQuadrilaterals } from './candidates/proposeQuadrilaterals';
import type { Candidate } from './classification/Candidate';
import { classifyQuadrilateral, isEligibleProposal } from './classification/classifyQuadrilateral';
import { computeSnapRadiusPx, snapQuadrilateral } from './edges/snapQuadrilateral';
import { isBlankImage } from './isBlankImage';
import { areCornersClose, isSameObject } from './overlap';
import { MIN_CLEAR_CONFIDENCE, rankCandidates } from './classification/rankCandidates';

/** The first search runs at this size, which finds a card down to a twelfth of the photo's length. */
const COARSE_SIDE_CELLS = 700;
/** The faintest step of an edge. The higher value discards noise; the lower one keeps a white card on paper. */
const CLEAR_STEP_LEVELS = 3;
const FAINT_STEP_LEVELS = 1.5;
/** Proposals whose corners lie this close, in cells, snap to the same edges. */
const DUPLICATE_DISTANCE_CELLS = 1.5;
/** Bounds the time on clutter: each proposal costs about a millisecond at full resolution. */
const MAX_SNAP_COUNT = 24;
/** Above this confidence, other readings of the same object are not worth snapping. */
const CONCLUSIVE_CONFIDENCE = 0.8;
/** After a conclusive candidate, a rival needs at least this much support from the segments. */
const MIN_RIVAL_SUPPORT = 0.7;
/** A card has a thirteenth of a sheet's area; the rest allows for perspective. */
const MAX_CARD_TO_SHEET_AREA_RATIO = 0.2;

/** Tells whether `candidate` makes a proposal not worth snapping. A faint card is still sought beside a sheet. */
function isSuperseded(
  { corners, support }: QuadrilateralProposal,
  { reference, confidence }: Candidate,
): boolean {
  if (confidence < CONCLUSIVE_CONFIDENCE) {
    return false;
  }
  const canBeCardOnSheet =
    reference.method === 'paper' &&
    computeAreaPx2(corners) < MAX_CARD_TO_SHEET_AREA_RATIO * computeAreaPx2(reference.corners);
  return (
    (support < MIN_RIVAL_SUPPORT && !canBeCardOnSheet) || isSameObject(corners, reference.corners)
  );
}

function findCandidates(
  image: RgbaImage,
  reduced: ReducedImage,
  minStepLevels: number,
  photoInfo: PhotoInfo,
): Candidate[] {
  const { cellSizePx } = reduced;
  const candidates: Candidate[] = [];
  const tried: Quadrilateral[] = [];
  for (const proposal of proposeQuadrilaterals(reduced, minStepLevels)) {
    const { corners } = proposal;
    if (tried.length === MAX_SNAP_COUNT) {
      break;
    }
    if (
      candidates.some((candidate) => isSuperseded(proposal, candidate)) ||
      tried.some((other) =>
        areCornersClose(corners, other, DUPLICATE_DISTANCE_CELLS * cellSizePx),
      ) ||
      !isEligibleProposal(corners, cellSizePx, photoInfo)
    ) {
      continue;
    }
    tried.push(corners);
    const snapped = snapQuadrilateral(image, corners, computeSnapRadiusPx(image, corners));
    const candidate = snapped && classifyQuadrilateral(image, snapped, photoInfo);
    if (candidate) {
      candidates.push(candidate);
    }
  }
  return candidates;
}

/** Finds the cards and sheets in `image`. `reduced` is its low-resolution copy. */
export function detectReferences(
  image: RgbaImage,
  reduced: ReducedImage,
  photoInfo: PhotoInfo,
): ReferenceDetection {
  const coarseCopy = reduceImage(reduced, COARSE_SIDE_CELLS);
  const coarse = { ...coarseCopy, cellSizePx: coarseCopy.cellSizePx * reduced.cellSizePx };
  const found = findCandidates(image, coarse, CLEAR_STEP_LEVELS, photoInfo);
  if (found.length === 0 && coarse.cellSizePx > reduced.cellSizePx) {
    found.push(...findCandidates(image, reduced, CLEAR_STEP_LEVELS, photoInfo));
  }
  if (found.every(({ confidence }) => confidence < MIN_CLEAR_CONFIDENCE)) {
    found.push(...findCandidates(image, coarse, FAINT_STEP_LEVELS, photoInfo));
  }
  const { candidates, isAmbiguous } = rankCandidates(found, photoInfo);
  return {
    candidates: candidates.map(({ reference }) => reference),
    isAmbiguous,
    isBlank: candidates.length === 0 && isBlankImage(reduced),
  };
}
