import { getSegments, reverseContour, type Contour } from './contour';
import { computeCrossProduct } from './point';
import { computeArc } from './segment';

/** Returns the exact enclosed area (shoelace formula plus circular segments); positive when counter-clockwise. */
export function computeSignedArea(contour: Contour): number {
  let doubledArea = 0;
  for (const segment of getSegments(contour)) {
    doubledArea += computeCrossProduct(segment.start, segment.end);
    const arc = computeArc(segment);
    if (arc) {
      doubledArea += arc.radius ** 2 * (arc.sweepRad - Math.sin(arc.sweepRad));
    }
  }
  return doubledArea / 2;
}

export function orientCounterClockwise(contour: Contour): Contour {
  return computeSignedArea(contour) < 0 ? reverseContour(contour) : contour;
}
