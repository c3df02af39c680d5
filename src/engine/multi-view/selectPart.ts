import type { ManifoldToplevel } from 'manifold-3d';

import { computeSignedArea, orientCounterClockwise } from '../../core/geometry/area';
import { computeBounds, getBoundsCenter } from '../../core/geometry/bounds';
import { createPolygon, getSegments, type Contour } from '../../core/geometry/contour';
import { flattenContour } from '../../core/geometry/flatten';
import { computeNesting, containsPoint } from '../../core/geometry/nesting';
import { computeDistance, type Point } from '../../core/geometry/point';
import { computeTotalLength } from '../../core/geometry/sampleSegments';
import { runWithHandles } from '../solids/handleScope';
import { convertToVectors, readPolygons } from '../solids/polygon';
import { RELATIVE_FLATTENING_TOLERANCE } from './Silhouette';

/** A region with a smaller share of the largest one's area is not considered as the part. */
const MIN_PART_AREA_FRACTION = 0.1;
/** Relative to the part's size. A wall in shadow can split the part by a gap this wide. */
const MAX_GAP_FRACTION = 0.1;
/** Relative to the part's size. A hole with a smaller mean width is a dark wall seen edge-on. */
const MIN_HOLE_WIDTH_FRACTION = 0.018;

function computeArea(contour: Contour): number {
  return Math.abs(computeSignedArea(contour));
}

function computeMeanWidth(contour: Contour): number {
  return (2 * computeArea(contour)) / computeTotalLength(getSegments(contour));
}

/** Returns `main` joined to those of `others` that morphological closing reaches, or itself when none is. */
function bridgeGaps(
  main: Contour,
  others: readonly Contour[],
  size: number,
  { CrossSection }: ManifoldToplevel,
): Contour {
  const tolerance = RELATIVE_FLATTENING_TOLERANCE * size;
  const polygons = [main, ...others].map((contour) =>
    convertToVectors(flattenContour(orientCounterClockwise(contour), { tolerance })),
  );
  const radius = (MAX_GAP_FRACTION * size) / 2;
  const closedPolygons = runWithHandles((trackHandle) => {
    const dilated = trackHandle(
      trackHandle(CrossSection.nonZero(polygons)).offset(radius, 'Miter'),
    );
    // The remainder keeps each input vertex strictly inside the result.
    return readPolygons(trackHandle(dilated.offset(tolerance - radius, 'Miter')));
  });
  const joined = closedPolygons
    .map(createPolygon)
    .find(
      (polygon) =>
        containsPoint(polygon, main.vertices[0]) &&
        others.some(({ vertices }) => containsPoint(polygon, vertices[0])),
    );
  return joined ?? main;
}

/** Returns the outline of the large region that is nearest to `center` and its holes, or no contour. */
export function selectPart(
  contours: readonly Contour[],
  center: Point,
  manifold: ManifoldToplevel,
): Contour[] {
  const nesting = computeNesting(contours);
  const minArea = MIN_PART_AREA_FRACTION * Math.max(...contours.map(computeArea));
  const measureOffset = (contour: Contour): number =>
    computeDistance(getBoundsCenter(computeBounds([contour])), center);
  const [main, ...others] = contours
    .filter((contour, index) => nesting[index].depth === 0 && computeArea(contour) >= minArea)
    .sort((first, second) => measureOffset(first) - measureOffset(second));
  if (!main) {
    return [];
  }
  const { width, height } = computeBounds([main]);
  const size = Math.max(width, height);
  const outline = bridgeGaps(main, others, size, manifold);
  const holes = contours.filter(
    (contour, index) =>
      nesting[index].depth === 1 &&
      containsPoint(outline, contour.vertices[0]) &&
      computeMeanWidth(contour) >= MIN_HOLE_WIDTH_FRACTION * size,
  );
  return [outline, ...holes];
}
