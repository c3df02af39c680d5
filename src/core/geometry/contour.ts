import type { Point } from './point';

export interface Vertex extends Point {
  /**
   * Shape of the segment that starts at this vertex: tan(sweep / 4), as in a DXF polyline.
   * 0 is a line, and a positive value is a counter-clockwise arc.
   */
  readonly bulge: number;
}

/** A sequence of lines and circular arcs in drawing space, in either winding. */
export interface Contour {
  readonly vertices: readonly Vertex[];
  readonly closed: boolean;
}

export interface Segment {
  readonly start: Point;
  readonly end: Point;
  readonly bulge: number;
}

export function countSegments(contour: Contour): number {
  return contour.closed ? contour.vertices.length : Math.max(0, contour.vertices.length - 1);
}

/** Returns the segment that starts at vertex `index`. */
export function getSegment({ vertices }: Contour, index: number): Segment {
  const start = vertices[index];
  return { start, end: vertices[(index + 1) % vertices.length], bulge: start.bulge };
}

export function getSegments(contour: Contour): Segment[] {
  const segments: Segment[] = [];
  for (let index = 0; index < countSegments(contour); index++) {
    segments.push(getSegment(contour, index));
  }
  return segments;
}

/** Returns the closed contour that joins `points` with lines. */
export function createPolygon(points: readonly Point[]): Contour {
  return { vertices: points.map(({ x, y }) => ({ x, y, bulge: 0 })), closed: true };
}

/** Returns a counter-clockwise circle as two semicircles. */
export function createCircle(center: Point, radius: number): Contour {
  return {
    vertices: [
      { x: center.x + radius, y: center.y, bulge: 1 },
      { x: center.x - radius, y: center.y, bulge: 1 },
    ],
    closed: true,
  };
}

/** Returns the same curve with the opposite direction. */
export function reverseContour({ vertices, closed }: Contour): Contour {
  const reversedPoints = [...vertices].reverse();
  return {
    closed,
    vertices: reversedPoints.map(({ x, y }, index) => {
      const hasSegment = closed || index < vertices.length - 1;
      const { bulge } = reversedPoints[(index + 1) % vertices.length];
      return { x, y, bulge: hasSegment && bulge !== 0 ? -bulge : 0 };
    }),
  };
}

/** Returns the contour of consecutive `segments`. */
export function joinSegments(segments: readonly Segment[], closed: boolean): Contour {
  const vertices = segments.map(({ start: { x, y }, bulge }) => ({ x, y, bulge }));
  const endVertices = segments.slice(-1).map(({ end: { x, y } }) => ({ x, y, bulge: 0 }));
  return { vertices: closed ? vertices : [...vertices, ...endVertices], closed };
}
