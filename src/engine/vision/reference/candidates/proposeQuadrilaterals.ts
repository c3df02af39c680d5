import { createQuadrilateral } from '../../../../core/calibration/quadrilateral';
import type { ReducedImage } from '../../image/reduceImage';
import { assembleQuadrilaterals, type QuadrilateralProposal } from './assembleQuadrilaterals';
import { detectSegments } from './detectSegments';

/** Returns the quadrilaterals that straight edges of `image` bound, best first, in photo pixels. */
export function proposeQuadrilaterals(
  image: ReducedImage,
  minStepLevels: number,
): QuadrilateralProposal[] {
  return assembleQuadrilaterals(detectSegments(image, minStepLevels)).map(
    ({ corners, support }) => ({
      corners: createQuadrilateral((index) => ({
        xPx: corners[index].xPx * image.cellSizePx,
        yPx: corners[index].yPx * image.cellSizePx,
      })),
      support,
    }),
  );
}
