import type { Contour } from '../../../core/geometry/contour';
import { flattenContour } from '../../../core/geometry/flatten';
import type { Point } from '../../../core/geometry/point';

interface Edge {
  readonly start: Point;
  readonly end: Point;
  readonly minX: number;
  readonly maxX: number;
}

/** Returns whether the ends of `other` lie strictly on opposite sides of the line through `edge`. */
function isStraddling({ start, end }: Edge, other: Edge): boolean {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const startSide = deltaX * (other.start.y - start.y) - deltaY * (other.start.x - start.x);
  const endSide = deltaX * (other.end.y - start.y) - deltaY * (other.end.x - start.x);
  return startSide * endSide < 0;
}

/** Sweeps over the chords of `contour`, flattened to `tolerance`, and returns whether two cross. */
export function hasSelfIntersection(contour: Contour, tolerance: number): boolean {
  const points = flattenContour(contour, { tolerance });
  const edges = points
    .slice(0, contour.closed ? undefined : -1)
    .map((start, index): Edge => {
      const end = points[(index + 1) % points.length];
      return { start, end, minX: Math.min(start.x, end.x), maxX: Math.max(start.x, end.x) };
    })
    .sort((first, second) => first.minX - second.minX);
  return edges.some((edge, index) => {
    for (let other = index + 1; other < edges.length && edges[other].minX <= edge.maxX; other++) {
      if (isStraddling(edge, edges[other]) && isStraddling(edges[other], edge)) {
        return true;
      }
    }
    return false;
  });
}
