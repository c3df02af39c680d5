import { computeSignedArea } from '../../../core/geometry/area';
import { createPolygon, type Contour } from '../../../core/geometry/contour';
import type { Point } from '../../../core/geometry/point';
import {
  computePolylineLength,
  findSalientIndices,
  getPoint,
  getPoints,
  type Polyline,
} from '../Polyline';
import { createBoundary, type Boundary, type FitOptions } from './Boundary';
import { buildContour } from './buildContour';
import { fitCleanCircle, fitRoughCircle } from './fitCircle';
import { partitionBoundary } from './partitionBoundary';
import type { Chain } from './Primitive';
import { removeCrossings } from './removeCrossings';
import { simplifyPieces } from './simplifyPieces';
import { solveChains, type PiecewiseBoundary } from './solveChains';

/** A shorter polyline has too few samples for a fit, and is returned as it is. */
const MIN_FIT_LENGTH_PX = 6;
/** A closed fit with less area has collapsed, and a polygon of this tolerance replaces it. */
const MIN_AREA_PX2 = 1;
const POLYGON_TOLERANCE_PX = 0.2;

function divideIntoPieces(boundary: Boundary): PiecewiseBoundary {
  const cleanCircle = fitCleanCircle(boundary);
  if (cleanCircle) {
    return { boundary, pieces: [cleanCircle] };
  }
  const pieces = simplifyPieces(boundary, partitionBoundary(boundary));
  const roughCircle = fitRoughCircle(boundary, pieces);
  return { boundary, pieces: roughCircle ? [roughCircle] : pieces };
}

/** Returns the contour of a part's `chain`: without crossings, and never collapsed to a line. */
function buildSimpleContour(chain: Chain): Contour {
  const { samples } = chain.boundary;
  const contour = removeCrossings(buildContour(chain));
  if (contour && !(samples.closed && Math.abs(computeSignedArea(contour)) < MIN_AREA_PX2)) {
    return contour;
  }
  const points = findSalientIndices(samples, POLYGON_TOLERANCE_PX).map((index) =>
    getPoint(samples, index),
  );
  const polygon = connectPoints(samples.closed ? points.slice(0, -1) : points, samples.closed);
  return removeCrossings(polygon) ?? polygon;
}

function scaleContour({ vertices, closed }: Contour, factor: number): Contour {
  return {
    vertices: vertices.map(({ x, y, bulge }) => ({ x: x * factor, y: y * factor, bulge })),
    closed,
  };
}

function connectPoints(points: readonly Point[], closed: boolean): Contour {
  return { ...createPolygon(points), closed };
}

/**
 * Fits lines, arcs and circles to measured `polylines`, and makes the relations between them exact
 * where they hold within the measurement's uncertainty. Returns one contour for each polyline, in
 * the same order and direction, except that a circle is always counter-clockwise. Only a pen
 * stroke can cross itself. Throws a RangeError unless `pixelSize` is positive.
 */
export function fitContours(polylines: readonly Polyline[], options: FitOptions): Contour[] {
  const { pixelSize, isSketch = false } = options;
  if (!(pixelSize > 0 && Number.isFinite(pixelSize))) {
    throw new RangeError(`pixelSize must be positive and finite, received ${pixelSize}`);
  }
  const fittable = polylines.filter(
    (polyline) => computePolylineLength(polyline) >= MIN_FIT_LENGTH_PX * pixelSize,
  );
  const chains = solveChains(
    fittable.map((polyline) => divideIntoPieces(createBoundary(polyline, options))),
  );
  const contours = chains.map(isSketch ? buildContour : buildSimpleContour);
  const fitted = new Map(
    fittable.map((polyline, index) => [polyline, scaleContour(contours[index], pixelSize)]),
  );
  return polylines.map(
    (polyline) => fitted.get(polyline) ?? connectPoints(getPoints(polyline), polyline.closed),
  );
}
