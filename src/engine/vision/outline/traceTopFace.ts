import type { Polyline } from '../../contours/Polyline';
import { traceBoundary } from '../image/traceBoundary';
import { bridgeDetours } from './bridgeDetours';
import { createEdgePath } from './EdgePath';
import { removeWalls } from './removeWalls';
import { removeSmallRegions } from './selectRegions';
import { snapToEdges } from './snapToEdges';
import type { PartView } from './wallGeometry';

function refineBoundary(view: PartView, boundary: Float64Array): Polyline {
  const { cellSizePx } = view.mask;
  const coarse = snapToEdges(
    view,
    createEdgePath(boundary, Math.max(2, cellSizePx)),
    cellSizePx + 2,
  );
  return {
    closed: true,
    coordinates: snapToEdges(view, createEdgePath(bridgeDetours(view, coarse), 2), 2),
  };
}

export function traceTopFace(view: PartView, minAreaPx2: number): Polyline[] {
  const paths = removeSmallRegions(view.mask, minAreaPx2).map((component) =>
    createEdgePath(traceBoundary(view.mask, component), view.mask.cellSizePx * 0.8),
  );
  const mask = removeWalls(view, paths);
  return removeSmallRegions(mask, minAreaPx2).map((component) =>
    refineBoundary({ ...view, mask }, traceBoundary(mask, component)),
  );
}
