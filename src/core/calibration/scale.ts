import type { Calibration, PhotoInfo } from './calibration';
import { computeSideLengthsPx, validateQuadrilateral } from './quadrilateral';
import { getReferenceHeightMm, getReferenceSides } from './referenceSize';
import { solveCamera } from './solveCamera';

/** Returns the true length of the ruler line or the long sides, divided by their length in px. */
function computeReferenceMmPerPx({ reference }: Calibration, photoInfo: PhotoInfo): number | null {
  if (reference.method === 'none') {
    return null;
  }
  if (reference.method === 'ruler') {
    const [start, end] = reference.endpoints;
    const lengthPx = Math.hypot(end.xPx - start.xPx, end.yPx - start.yPx);
    return lengthPx > 0 && reference.lengthMm > 0 ? reference.lengthMm / lengthPx : null;
  }
  if (validateQuadrilateral(reference.corners) !== 'valid') {
    return null;
  }
  const sidesMm = getReferenceSides(reference, photoInfo);
  const sidesPx = computeSideLengthsPx(reference.corners);
  const longIndex = sidesMm[0] >= sidesMm[1] ? 0 : 1;
  return (2 * sidesMm[longIndex]) / (sidesPx[longIndex] + sidesPx[longIndex + 2]);
}

/**
 * Returns the scale at the reference, raised to the part's top face when its thickness is known.
 * Returns null without a reference, and for points that `solveCamera` rejects.
 */
export function computeMmPerPx(calibration: Calibration, photoInfo: PhotoInfo): number | null {
  const { reference, thicknessMm } = calibration;
  const mmPerPx = computeReferenceMmPerPx(calibration, photoInfo);
  if (mmPerPx === null || thicknessMm === null) {
    return mmPerPx;
  }
  const camera = solveCamera(reference, photoInfo);
  return (
    camera &&
    (mmPerPx * (camera.heightMm - thicknessMm)) /
      (camera.heightMm - getReferenceHeightMm(reference))
  );
}
