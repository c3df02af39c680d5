import { collectRuns } from '../../../core/geometry/collectRuns';
import { createPolygon, getSegments, type Contour } from '../../../core/geometry/contour';
import { createPolarPoint } from '../../../core/geometry/point';
import {
  computeTotalLength,
  sampleSegments,
  type EdgeSample,
} from '../../../core/geometry/sampleSegments';
import { computeSegmentDistance } from '../../../core/geometry/segment';
import { createSegmentIndex } from '../../../core/geometry/segmentIndex';

/** Less leftover material than this is within the error of a trace. */
export const REACH_TOLERANCE_MM = 0.05;
/** More samples find shorter stretches. The total is bounded for drawings with many contours. */
const SAMPLES_PER_RADIUS = 8;
const MAX_SAMPLE_COUNT = 8000;

/**
 * Returns the stretches of `contours` that a round tool of positive `toolDiameterMm` cannot touch
 * without cutting into an edge. Each contour must be closed and have the waste on its left.
 * With `obstacles` set to `otherContours`, the corners of a contour itself do not count.
 */
export function findUnreachableEdges(
  contours: readonly Contour[],
  toolDiameterMm: number,
  obstacles: 'allContours' | 'otherContours',
): Contour[] {
  const radiusMm = toolDiameterMm / 2;
  const minDistanceMm = radiusMm - Math.min(REACH_TOLERANCE_MM, radiusMm / 10);
  const edges = contours.flatMap((contour) =>
    getSegments(contour).map((segment) => ({ segment, contour })),
  );
  const edgeIndex = createSegmentIndex(edges, radiusMm);
  const spacingMm = Math.max(
    radiusMm / SAMPLES_PER_RADIUS,
    computeTotalLength(edges.map(({ segment }) => segment)) / MAX_SAMPLE_COUNT,
  );

  function isBlocked(contour: Contour, { point, tangentRad }: EdgeSample): boolean {
    const center = createPolarPoint(point, radiusMm, tangentRad + Math.PI / 2);
    return edgeIndex
      .getEntries(center)
      .filter((edge) => obstacles === 'allContours' || edge.contour !== contour)
      .some(({ segment }) => computeSegmentDistance(segment, center) < minDistanceMm);
  }

  return contours.flatMap((contour) => {
    const samples = sampleSegments(getSegments(contour), spacingMm);
    return collectRuns(samples, true, (sample) => isBlocked(contour, sample))
      .filter((run) => run.length > 1)
      .map((run) => ({
        ...createPolygon(run.map(({ point }) => point)),
        closed: run.length === samples.length,
      }));
  });
}
