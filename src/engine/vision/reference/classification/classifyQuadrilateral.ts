import {
  CARD_SIZE,
  PAPER_SIZES,
  type PhotoInfo,
  type Quadrilateral,
} from '../../../../core/calibration/calibration';
import type { RgbaImage } from '../../../photos/RgbaImage';
import type { SnappedQuadrilateral } from '../edges/snapQuadrilateral';
import type { Candidate } from './Candidate';
import { classifyCard, hasCardArea } from './classifyCard';
import { classifyPaper, hasPaperArea } from './classifyPaper';
import { computeShapeMisfit, MAX_SHAPE_MISFIT } from './shapeMisfit';

/** A looser shape tolerance snaps more false proposals; a tighter one loses shadowed cards. */
const PROPOSAL_RELATIVE_SIGMA = 0.018;
const PROPOSAL_CORNER_SIGMA_CELLS = 0.25;
/** A reference may reach this fraction of the photo's size beyond its border. */
const MAX_OVERHANG_FRACTION = 0.03;

/** Tells whether `corners`, found on cells of `cellSizePx`, are close enough to a reference to be worth snapping. */
export function isEligibleProposal(
  corners: Quadrilateral,
  cellSizePx: number,
  photoInfo: PhotoInfo,
): boolean {
  const tolerance = {
    relativeSigma: PROPOSAL_RELATIVE_SIGMA,
    cornerSigmaPx: PROPOSAL_CORNER_SIGMA_CELLS * cellSizePx,
  };
  const isInPhoto = corners.every(
    ({ xPx, yPx }) =>
      Math.max(Math.abs(xPx / photoInfo.widthPx - 0.5), Math.abs(yPx / photoInfo.heightPx - 0.5)) <
      0.5 + MAX_OVERHANG_FRACTION,
  );
  const sizes = [
    ...(hasCardArea(corners, photoInfo) ? [CARD_SIZE] : []),
    ...(hasPaperArea(corners, photoInfo) ? Object.values(PAPER_SIZES) : []),
  ];
  return (
    isInPhoto &&
    sizes.some((size) => computeShapeMisfit(corners, size, photoInfo, tolerance) < MAX_SHAPE_MISFIT)
  );
}

/** Returns the card or sheet that `snapped` shows, or null. */
export function classifyQuadrilateral(
  image: RgbaImage,
  snapped: SnappedQuadrilateral,
  photoInfo: PhotoInfo,
): Candidate | null {
  return classifyCard(image, snapped, photoInfo) ?? classifyPaper(image, snapped, photoInfo);
}
