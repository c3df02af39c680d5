import { plineClosed, type Polyline } from 'cavalier-contours-js';

import type { Contour } from '../../../core/geometry/contour';

export function convertToPolyline({ vertices }: Contour): Polyline {
  return plineClosed(vertices.map(({ x, y, bulge }) => [x, y, bulge]));
}

export function convertToContour(polyline: Polyline): Contour {
  return {
    vertices: Array.from(polyline.iterVertexes(), ({ x, y, bulge }) => ({ x, y, bulge })),
    closed: polyline.isClosed,
  };
}
