import type { Quadrilateral } from '../../../core/calibration/calibration';
import { computeBounds, getBoundsCenter } from '../../../core/geometry/bounds';
import { createPolygon } from '../../../core/geometry/contour';
import { mapImageToDrawing } from '../../../core/geometry/matrix3';
import { containsPoint } from '../../../core/geometry/nesting';
import type { VectorDocument, VectorPath } from '../../../core/vector/vectorDocument';

/**
 * Disables the paths of `outline` that are centred on the card at `cardCorners`. When that would
 * leave none, the rectangle was the part itself, and `outline` is returned.
 */
export function disableCardPaths(
  outline: VectorDocument,
  cardCorners: Quadrilateral,
): VectorDocument {
  const { imageToDrawing } = outline.traceSummary;
  const card = createPolygon(
    cardCorners.map((corner) => mapImageToDrawing(imageToDrawing, corner)),
  );
  const isOnCard = ({ contour }: VectorPath): boolean =>
    containsPoint(card, getBoundsCenter(computeBounds([contour])));
  const paths = outline.paths.map((path) => (isOnCard(path) ? { ...path, enabled: false } : path));
  return paths.some(({ enabled }) => enabled) ? { ...outline, paths } : outline;
}
