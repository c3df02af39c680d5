import type { Bounds } from '../../../core/geometry/bounds';
import { getSegment, type Contour } from '../../../core/geometry/contour';
import { findNearestNode } from '../../../core/geometry/editing/hitTest';
import { getAdjacentSegmentIndices } from '../../../core/geometry/editing/tangency';
import type { Point } from '../../../core/geometry/point';
import { computeSegmentPoint } from '../../../core/geometry/segment';

/** Half of a 44 pt touch target. */
const HIT_RADIUS_PT = 22;
/** A contour smaller than a touch target shows no nodes, and a tap selects all of it. */
const MIN_EDITABLE_EXTENT_PT = 44;
const EMPTY_CONTOUR: Contour = { vertices: [], closed: false };

export interface SizedContour {
  readonly contour: Contour;
  /** The longer side of its bounding box. */
  readonly extent: number;
}

/** A draggable point: a node, or the midpoint of a segment, which bends it. */
export interface Handle {
  readonly kind: 'node' | 'bend';
  readonly contourIndex: number;
  /** Index of the node or of the segment. */
  readonly index: number;
  readonly point: Point;
}

export function createSizedContour(contour: Contour, { width, height }: Bounds): SizedContour {
  return { contour, extent: Math.max(width, height) };
}

/** Returns the midpoint handles of the segments that meet at a node. */
export function createBendHandles(
  contour: Contour,
  contourIndex: number,
  nodeIndex: number,
): Handle[] {
  return getAdjacentSegmentIndices(contour, nodeIndex).map((index) => ({
    kind: 'bend',
    contourIndex,
    index,
    point: computeSegmentPoint(getSegment(contour, index), 0.5),
  }));
}

/** Returns the contours at their own indices, with those too small to edit at `scale` emptied. */
export function selectEditableContours(
  contours: readonly SizedContour[],
  scale: number,
): Contour[] {
  'worklet';
  return contours.map(({ contour, extent }) =>
    extent * scale >= MIN_EDITABLE_EXTENT_PT ? contour : EMPTY_CONTOUR,
  );
}

/** Returns the node or bend handle nearest to a touch at `point`, or null when none is in reach. */
export function findHandle(
  contours: readonly SizedContour[],
  bendHandles: readonly Handle[],
  point: Point,
  scale: number,
): Handle | null {
  'worklet';
  const hit = findNearestNode(
    selectEditableContours(contours, scale),
    point,
    HIT_RADIUS_PT / scale,
  );
  let nearestDistance = hit ? hit.distance : HIT_RADIUS_PT / scale;
  let nearest: Handle | null = hit && {
    kind: 'node',
    contourIndex: hit.contourIndex,
    index: hit.nodeIndex,
    point: contours[hit.contourIndex].contour.vertices[hit.nodeIndex],
  };
  for (const handle of bendHandles) {
    const distance = Math.hypot(handle.point.x - point.x, handle.point.y - point.y);
    if (distance < nearestDistance) {
      nearest = handle;
      nearestDistance = distance;
    }
  }
  return nearest;
}
