import { computeBounds } from '../../core/geometry/bounds';
import type { Contour } from '../../core/geometry/contour';
import { MM_PER_INCH, type DrawingUnit } from '../../core/units';
import { transformToOutputSpace } from '../formats/transformToOutputSpace';
import type { RgbaImage } from '../photos/RgbaImage';
import { computeFillCoverage, computeStrokeCoverage } from './coverage';
import { paintLayers } from './paintLayers';

/** Densities that JPEG (per inch) and PNG (per metre) both store exactly: 50, 20, 10 and 5 px/mm. */
const EXACT_PIXELS_PER_INCH = [1270, 508, 254, 127];
/** The long side of a true-size drawing. A larger value is sharper and slower to encode. */
const MAX_DRAWING_SIDE_PX = 2400;
/** An uncalibrated drawing keeps the photo's scale up to this size, which bounds memory. */
const MAX_UNCALIBRATED_SIDE_PX = 6000;
const MARGIN_PX = 20;
const STROKE_WIDTH_PX = 4;
const INK_COLOR = '#000000';

interface RenderedDrawing {
  readonly image: RgbaImage;
  /** Absent for an uncalibrated drawing. */
  readonly pixelsPerInch?: number;
}

function choosePixelsPerInch(longSideMm: number): number {
  const maxPixelsPerInch = (MAX_DRAWING_SIDE_PX * MM_PER_INCH) / longSideMm;
  return (
    EXACT_PIXELS_PER_INCH.find((pixelsPerInch) => pixelsPerInch <= maxPixelsPerInch) ??
    Math.max(1, Math.floor(maxPixelsPerInch))
  );
}

/**
 * Draws `contours` in black on a transparent image: as a silhouette when all are closed, and
 * otherwise as lines, because a fill would hide the open ones.
 */
export function renderDrawing(contours: readonly Contour[], unit: DrawingUnit): RenderedDrawing {
  const { width, height } = computeBounds(contours);
  const longSide = Math.max(width, height);
  const pixelsPerInch = unit === 'px' ? undefined : choosePixelsPerInch(longSide);
  const scale = pixelsPerInch
    ? pixelsPerInch / MM_PER_INCH
    : Math.min(1, MAX_UNCALIBRATED_SIDE_PX / longSide);
  const size = {
    width: Math.round(width * scale) + 2 * MARGIN_PX,
    height: Math.round(height * scale) + 2 * MARGIN_PX,
  };
  const offset = { x: MARGIN_PX, y: MARGIN_PX };
  const imageContours = transformToOutputSpace(contours, { scale, isYDown: true, offset });
  const coverage = contours.every(({ closed }) => closed)
    ? computeFillCoverage(imageContours, size)
    : computeStrokeCoverage(imageContours, size, STROKE_WIDTH_PX);
  return { image: paintLayers(size, [{ coverage, color: INK_COLOR }]), pixelsPerInch };
}
