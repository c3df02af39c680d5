import type { Polyline } from '../../contours/Polyline';
import { containsCell, type Component } from '../image/labelComponents';
import { traceBoundary } from '../image/traceBoundary';
import { bridgeDetours } from './bridgeDetours';
import { repairDents } from './dents/repairDents';
import { createEdgePath } from './EdgePath';
import { isBlurredHole } from './isBlurredHole';
import { removeWalls } from './removeWalls';
import { removeSmallRegions } from './selectRegions';
import { snapToEdges } from './snapToEdges';
import type { PartView } from './wallGeometry';

/** Under one cell, so that the strokes that erase a wall leave no gap. */
const WALL_SPACING_CELLS = 0.8;
/** Point spacing and search radius of the final pass. The lens blurs away any finer detail. */
const FINE_SPACING_PX = 2;
const FINE_RADIUS_PX = 2;
/** A loose piece below this share of its part's area is no part of its own. */
const MAX_DEBRIS_SHARE = 0.02;

/** Returns whether `region` is a piece of wall or shadow that came loose from one of `originals`. */
function isDebris(region: Component, originals: readonly Component[]): boolean {
  return (
    region.value === 1 &&
    originals.some(
      (original) =>
        region.cellCount < MAX_DEBRIS_SHARE * original.cellCount &&
        containsCell(original, region.firstCell),
    )
  );
}

function refineBoundary(view: PartView, region: Component): Polyline {
  const { cellSizePx } = view.mask;
  const maskPath = createEdgePath(
    traceBoundary(view.mask, region),
    Math.max(FINE_SPACING_PX, cellSizePx),
  );
  // The mask is off by under two cells. A wider search would find a grid line beside the edge.
  const coarseBoundary = snapToEdges(view, maskPath, {
    radiusPx: cellSizePx + Math.min(cellSizePx, FINE_RADIUS_PX),
    matchesFaceColor: true,
  });
  const finePath = createEdgePath(bridgeDetours(view, coarseBoundary), FINE_SPACING_PX);
  const coordinates = snapToEdges(view, finePath, {
    radiusPx: FINE_RADIUS_PX,
    matchesFaceColor: false,
  });
  return repairDents(view, { coordinates, closed: true });
}

/**
 * Returns the sub-pixel boundaries of the top face of `regions` in photo pixels. Erasing the walls
 * can leave slivers, so regions below `minAreaPx2` are removed afterwards.
 */
export function traceTopFace(
  view: PartView,
  regions: readonly Component[],
  minAreaPx2: number,
): Polyline[] {
  const spacingPx = WALL_SPACING_CELLS * view.mask.cellSizePx;
  const paths = regions.map((region) =>
    createEdgePath(traceBoundary(view.mask, region), spacingPx),
  );
  const topView = { ...view, mask: removeWalls(view, paths) };
  const topRegions = removeSmallRegions(topView.mask, minAreaPx2).filter(
    (region) => !isDebris(region, regions),
  );
  const boundaries = new Map(topRegions.map((region) => [region, refineBoundary(topView, region)]));
  const parents = new Set(topRegions.map(({ parent }) => parent));
  return [...boundaries]
    .filter(([region, boundary]) => {
      const isEmptyHole = region.value === 0 && !parents.has(region);
      const outline = isEmptyHole && region.parent && boundaries.get(region.parent);
      return !(outline && isBlurredHole(topView, boundary, outline));
    })
    .map(([, boundary]) => boundary);
}
