import type { PhotoInfo } from '../../../core/calibration/calibration';
import type { RgbaImage } from '../../photos/RgbaImage';
import type { ReferenceDetection } from '../../protocol/referenceApi';
import { reduceImage, type ReducedImage } from '../image/reduceImage';
import { proposeQuadrilaterals } from './candidates/proposeQuadrilaterals';
import { classifyQuadrilateral, isEligibleProposal, type Candidate } from './classifyQuadrilateral';
import { snapQuadrilateral } from './edges/snapQuadrilateral';
import { isBlankImage } from './isBlankImage';
import { rankCandidates } from './rankCandidates';

/** The first search runs at this size, which finds a card down to a twelfth of the photo's length. */
const COARSE_SIDE_CELLS = 700;
/** The error of a proposal's sides. */
const SNAP_RADIUS_CELLS = 2.5;

function findCandidates(
  image: RgbaImage,
  reduced: ReducedImage,
  photoInfo: PhotoInfo,
): Candidate[] {
  return proposeQuadrilaterals(reduced, (corners) =>
    isEligibleProposal(corners, photoInfo),
  ).flatMap((corners) => {
    const snapped = snapQuadrilateral(image, corners, SNAP_RADIUS_CELLS * reduced.cellSizePx);
    return (snapped && classifyQuadrilateral(image, snapped, photoInfo)) ?? [];
  });
}

/** Finds the cards and sheets in `image`. `reduced` is its low-resolution copy. */
export function detectReferences(
  image: RgbaImage,
  reduced: ReducedImage,
  photoInfo: PhotoInfo,
): ReferenceDetection {
  if (isBlankImage(reduced)) {
    return { candidates: [], isAmbiguous: false, isBlank: true };
  }
  const coarse = reduceImage(reduced, COARSE_SIDE_CELLS);
  const cellSizePx = coarse.cellSizePx * reduced.cellSizePx;
  let found = findCandidates(image, { ...coarse, cellSizePx }, photoInfo);
  if (found.length === 0 && cellSizePx > reduced.cellSizePx) {
    found = findCandidates(image, reduced, photoInfo);
  }
  const { candidates, isAmbiguous } = rankCandidates(found, photoInfo);
  return { candidates: candidates.map(({ reference }) => reference), isAmbiguous, isBlank: false };
}
