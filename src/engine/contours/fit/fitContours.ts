import type { Contour } from '../../../core/geometry/contour';
import { computePolylineLength, getPoints, type Polyline } from '../Polyline';
import { createBoundary, type Boundary, type FitOptions } from './Boundary';
import { buildContour } from './buildContour';
import { partitionBoundary } from './partitionBoundary';
import { fitWholeCircle, simplifyPieces } from './simplifyPieces';
import { solveChains, type PiecewiseBoundary } from './solveChains';

/** A shorter polyline has too few samples for a fit, and is returned as it is. */
const MIN_FIT_LENGTH_PX = 6;

function divideIntoPieces(boundary: Boundary): PiecewiseBoundary {
  const circle = fitWholeCircle(boundary);
  return {
    boundary,
    pieces: circle ? [circle] : simplifyPieces(boundary, partitionBoundary(boundary)),
  };
}

function scaleContour({ vertices, closed }: Contour, factor: number): Contour {
  return {
    vertices: vertices.map(({ x, y, bulge }) => ({ x: x * factor, y: y * factor, bulge })),
    closed,
  };
}

function connectPoints(polyline: Polyline): Contour {
  return {
    vertices: getPoints(polyline).map(({ x, y }) => ({ x, y, bulge: 0 })),
    closed: polyline.closed,
  };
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
  const fitted = new Map(
    chains.map((chain, index) => [
      fittable[index],
      scaleContour(buildContour(chain, isSketch), pixelSize),
    ]),
  );
  return polylines.map((polyline) => fitted.get(polyline) ?? connectPoints(polyline));
}
