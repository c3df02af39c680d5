import type { Quadrilateral } from '../../../../core/calibration/calibration';
import { createQuadrilateral } from '../../../../core/calibration/quadrilateral';
import type { ReducedImage } from '../../image/reduceImage';
import { assembleQuadrilaterals } from './assembleQuadrilaterals';
import { detectSegments } from './detectSegments';

/** Proposals whose corners lie this close, in cells, snap to the same edges. */
const DUPLICATE_DISTANCE_CELLS = 2.5;
/** Each proposal costs about a millisecond at full resolution. */
const MAX_PROPOSAL_COUNT = 12;

/** Tells whether each corner of `first` has a corner of `second` within `tolerancePx`. */
export function areCornersClose(
  first: Quadrilateral,
  second: Quadrilateral,
  tolerancePx: number,
): boolean {
  return first.every(({ xPx, yPx }) =>
    second.some((other) => (other.xPx - xPx) ** 2 + (other.yPx - yPx) ** 2 < tolerancePx ** 2),
  );
}

/** Returns the best supported distinct quadrilaterals that `isEligible` accepts, clockwise, in photo pixels. */
export function proposeQuadrilaterals(
  image: ReducedImage,
  isEligible: (corners: Quadrilateral) => boolean,
): Quadrilateral[] {
  const { cellSizePx } = image;
  const accepted: Quadrilateral[] = [];
  for (const proposal of assembleQuadrilaterals(detectSegments(image))) {
    const corners = createQuadrilateral((index) => ({
      xPx: proposal.corners[index].xPx * cellSizePx,
      yPx: proposal.corners[index].yPx * cellSizePx,
    }));
    const isDuplicate = accepted.some((other) =>
      areCornersClose(corners, other, DUPLICATE_DISTANCE_CELLS * cellSizePx),
    );
    if (!isDuplicate && isEligible(corners) && accepted.push(corners) === MAX_PROPOSAL_COUNT) {
      break;
    }
  }
  return accepted;
}
