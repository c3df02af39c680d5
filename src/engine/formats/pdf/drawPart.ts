import type { PDFDocument, PDFOperator, PDFRef } from '@cantoo/pdf-lib';

import { computeBounds, type Bounds } from '../../../core/geometry/bounds';
import { recognizeCircle, type Circle } from '../../../core/geometry/circle';
import type { Contour } from '../../../core/geometry/contour';
import { createPolarPoint, type Point } from '../../../core/geometry/point';
import { convertToUnit, type LengthUnit } from '../../../core/units';
import type { PdfPen } from './PdfPen';
import { createContourStroke, createCrossStroke } from './strokeOperators';

/** The part's edge is the centre of this line. A thinner one drops out on some printers. */
export const CONTOUR_WIDTH_MM = 0.2;
export const ANNOTATION_WIDTH_MM = 0.1;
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

function drawOverallDimensions(pen: PdfPen, bounds: Bounds, unit: LengthUnit): void {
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

/** A form is clipped to its box, which must include the lines' width and the centre marks. */
function embedForm(
  { context }: PDFDocument,
  operators: PDFOperator[],
  { minX, minY, maxX, maxY }: Bounds,
): PDFRef {
  const marginMm = CENTER_MARK_SIZE_MM;
  const box = [minX - marginMm, minY - marginMm, maxX + marginMm, maxY + marginMm];
  return context.register(context.formXObject(operators, { BBox: box, Resources: {} }));
}

/** Stores `contours` and their centre marks once, and returns the function that draws the part. */
export function embedPart(
  pdf: PDFDocument,
  contours: readonly Contour[],
  unit: LengthUnit,
): (pen: PdfPen) => void {
  const bounds = computeBounds(contours);
  const circles = contours.map(recognizeCircle).filter((circle) => circle !== null);
  const operators = [
    ...contours.flatMap((contour) => createContourStroke(contour, CONTOUR_WIDTH_MM)),
    ...circles.flatMap(({ center, radius }) =>
      createCrossStroke(center, Math.min(CENTER_MARK_SIZE_MM, radius), ANNOTATION_WIDTH_MM),
    ),
  ];
  const form = embedForm(pdf, operators, bounds);
  const labelledCircles = circles.length <= MAX_DIAMETER_LABEL_COUNT ? circles : [];
  return (pen) => {
    pen.drawForm(form);
    labelledCircles.forEach((circle) => drawDiameterLabel(pen, circle, unit));
    drawOverallDimensions(pen, bounds, unit);
  };
}
