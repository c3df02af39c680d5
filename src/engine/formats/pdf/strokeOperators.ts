import { closePath, PDFOperator, PDFOperatorNames, setLineWidth, stroke } from '@cantoo/pdf-lib';

import { createPolygon, getSegments, type Contour } from '../../../core/geometry/contour';
import { createPolarPoint, type Point } from '../../../core/geometry/point';
import { computeArc, type Arc } from '../../../core/geometry/segment';
import { formatDecimal } from '../formatDecimal';

/** 0.1 µm. More digits only lengthen the file. */
const DECIMAL_COUNT = 4;
/** A fortieth of a dot at 600 dpi. */
const CURVE_TOLERANCE_MM = 0.001;
/** A cubic Bézier curve strays from an arc by this × radius × (sweep / 4)⁶, up to a quarter turn. */
const BEZIER_ERROR_FACTOR = 2 / 27;

function createPathOperator(name: PDFOperatorNames, points: readonly Point[]): PDFOperator {
  const formatPoint = ({ x, y }: Point): string =>
    `${formatDecimal(x, DECIMAL_COUNT)} ${formatDecimal(y, DECIMAL_COUNT)}`;
  return PDFOperator.of(name, points.map(formatPoint));
}

/** Returns the two control points and the end point of each cubic Bézier curve along `arc`. */
export function approximateArc({ center, radius, startAngleRad, sweepRad }: Arc): Point[][] {
  const maxSweepRad = 4 * (CURVE_TOLERANCE_MM / (BEZIER_ERROR_FACTOR * radius)) ** (1 / 6);
  // The epsilon keeps rounding from adding a curve to an exact multiple of a quarter turn.
  const curveCount = Math.ceil(Math.abs(sweepRad) / Math.min(Math.PI / 2, maxSweepRad) - 1e-9);
  const stepRad = sweepRad / Math.max(1, curveCount);
  const handleLength = (4 / 3) * Math.tan(stepRad / 4) * radius;
  return Array.from({ length: Math.max(1, curveCount) }, (_, index) => {
    const fromRad = startAngleRad + index * stepRad;
    const toRad = fromRad + stepRad;
    const end = createPolarPoint(center, radius, toRad);
    return [
      createPolarPoint(
        createPolarPoint(center, radius, fromRad),
        handleLength,
        fromRad + Math.PI / 2,
      ),
      createPolarPoint(end, handleLength, toRad - Math.PI / 2),
      end,
    ];
  });
}

export function createContourStroke(contour: Contour, widthMm: number): PDFOperator[] {
  const segmentOperators = getSegments(contour).flatMap((segment) => {
    const arc = computeArc(segment);
    return arc
      ? approximateArc(arc).map((points) =>
          createPathOperator(PDFOperatorNames.AppendBezierCurve, points),
        )
      : createPathOperator(PDFOperatorNames.LineTo, [segment.end]);
  });
  return [
    setLineWidth(widthMm),
    createPathOperator(PDFOperatorNames.MoveTo, [contour.vertices[0]]),
    ...segmentOperators,
    ...(contour.closed ? [closePath()] : []),
    stroke(),
  ];
}

export function createPolylineStroke(
  points: readonly Point[],
  widthMm: number,
  closed = false,
): PDFOperator[] {
  return createContourStroke({ ...createPolygon(points), closed }, widthMm);
}

export function createCrossStroke(center: Point, sizeMm: number, widthMm: number): PDFOperator[] {
  return [0, Math.PI / 2].flatMap((angleRad) =>
    createPolylineStroke(
      [-0.5, 0.5].map((share) => createPolarPoint(center, share * sizeMm, angleRad)),
      widthMm,
    ),
  );
}
