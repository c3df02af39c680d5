import type { Bounds } from '../../../core/geometry/bounds';
import { recognizeCircle, type Circle } from '../../../core/geometry/circle';
import type { Contour } from '../../../core/geometry/contour';
import { flattenContour } from '../../../core/geometry/flatten';
import { createPolarPoint, type Point } from '../../../core/geometry/point';
import { convertToUnit, type LengthUnit } from '../../../core/units';
import type { PdfPen } from './PdfPen';

/** The part's edge is the centre of this line. A thinner one drops out on some printers. */
export const CONTOUR_WIDTH_MM = 0.2;
export const ANNOTATION_WIDTH_MM = 0.1;
/** An eighth of a dot at 600 dpi. */
const CHORD_TOLERANCE_MM = 0.005;
const DIMENSION_OFFSET_MM = 7;
const EXTENSION_MM = { start: 1.5, end: 8.5 };
const LABEL_GAP_MM = 1.2;
const ARROW = { lengthMm: 2.5, halfAngleRad: 0.26 };
const CENTER_MARK_SIZE_MM = 3;
/** The labels of a perforated plate would cover each other. */
const MAX_DIAMETER_LABEL_COUNT = 40;

function formatLength(lengthMm: number, unit: LengthUnit): string {
  return convertToUnit(lengthMm, unit).toFixed(unit === 'in' ? 3 : 2);
}

/** Dimensions the side of the bounds from `start` to `end`, which faces `outwardRad`. */
function drawSideDimension(pen: PdfPen, start: Point, end: Point, outwardRad: number): void {
  const alongRad = Math.atan2(end.y - start.y, end.x - start.x);
  const tips = [start, end].map((point) =>
    createPolarPoint(point, DIMENSION_OFFSET_MM, outwardRad),
  );
  pen.strokePolyline(tips, ANNOTATION_WIDTH_MM);
  [start, end].forEach((point, index) => {
    const extension = [EXTENSION_MM.start, EXTENSION_MM.end].map((distance) =>
      createPolarPoint(point, distance, outwardRad),
    );
    const [left, right] = [1, -1].map((side) =>
      createPolarPoint(
        tips[index],
        ARROW.lengthMm,
        alongRad + index * Math.PI + side * ARROW.halfAngleRad,
      ),
    );
    pen.strokePolyline(extension, ANNOTATION_WIDTH_MM);
    pen.strokePolyline([left, tips[index], right], ANNOTATION_WIDTH_MM);
  });
}

export function drawOverallDimensions(pen: PdfPen, bounds: Bounds, unit: LengthUnit): void {
  const { minX, minY, maxX, maxY, width, height } = bounds;
  const topRight = { x: maxX, y: maxY };
  drawSideDimension(pen, { x: minX, y: maxY }, topRight, Math.PI / 2);
  drawSideDimension(pen, { x: maxX, y: minY }, topRight, 0);
  pen.drawText(
    `${formatLength(width, unit)} ${unit}`,
    { x: minX + width / 2, y: maxY + DIMENSION_OFFSET_MM + LABEL_GAP_MM },
    { anchor: 0.5 },
  );
  pen.drawText(
    `${formatLength(height, unit)} ${unit}`,
    { x: maxX + DIMENSION_OFFSET_MM - LABEL_GAP_MM, y: minY + height / 2 },
    { anchor: 0.5, isVertical: true },
  );
}

/** The label goes inside a circle that has room for it, and above any other. */
function drawDiameterLabel(pen: PdfPen, { center, radius }: Circle, unit: LengthUnit): void {
  const label = `Ø ${formatLength(2 * radius, unit)}`;
  const clearanceMm = pen.measureText(label) < radius ? CENTER_MARK_SIZE_MM / 2 : radius;
  pen.drawText(label, { x: center.x, y: center.y + clearanceMm + LABEL_GAP_MM }, { anchor: 0.5 });
}

/** Draws `contours`, with a centre mark and the diameter of each circle. */
export function drawContours(pen: PdfPen, contours: readonly Contour[], unit: LengthUnit): void {
  for (const contour of contours) {
    const points = flattenContour(contour, { tolerance: CHORD_TOLERANCE_MM });
    pen.strokePolyline(points, CONTOUR_WIDTH_MM, contour.closed);
  }
  const circles = contours.map(recognizeCircle).filter((circle) => circle !== null);
  for (const circle of circles) {
    const sizeMm = Math.min(CENTER_MARK_SIZE_MM, circle.radius);
    pen.strokeCross(circle.center, sizeMm, ANNOTATION_WIDTH_MM);
    if (circles.length <= MAX_DIAMETER_LABEL_COUNT) {
      drawDiameterLabel(pen, circle, unit);
    }
  }
}
