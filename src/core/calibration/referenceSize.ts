import {
  CARD_SIZE,
  PAPER_SIZES,
  type CardReference,
  type PaperReference,
  type PhotoInfo,
  type RectangleReference,
  type Reference,
} from './calibration';
import { getLensPrior } from './camera';
import { rectifyQuadrilateral } from './quadrilateral';

export type RectangularReference = CardReference | PaperReference | RectangleReference;

export interface ReferenceSize {
  readonly longSideMm: number;
  readonly shortSideMm: number;
}

export function getReferenceSize(reference: RectangularReference): ReferenceSize {
  switch (reference.method) {
    case 'card':
      return CARD_SIZE;
    case 'paper':
      return PAPER_SIZES[reference.paperSize];
    case 'rectangle':
      return {
        longSideMm: Math.max(reference.widthMm, reference.heightMm),
        shortSideMm: Math.min(reference.widthMm, reference.heightMm),
      };
  }
}

/** Returns the true length in mm of each side. Side `index` runs from corner `index` to the next. */
export function getReferenceSides(
  reference: RectangularReference,
  photoInfo: PhotoInfo,
): readonly [number, number, number, number] {
  const { longSideMm, shortSideMm } = getReferenceSize(reference);
  const { aspectRatio } = rectifyQuadrilateral(reference.corners, getLensPrior(photoInfo).lens);
  return aspectRatio < 1
    ? [shortSideMm, longSideMm, shortSideMm, longSideMm]
    : [longSideMm, shortSideMm, longSideMm, shortSideMm];
}

/** Returns the height of the reference's measured face above the table. */
export function getReferenceHeightMm(reference: Reference): number {
  return reference.method === 'card' ? CARD_SIZE.thicknessMm : 0;
}
