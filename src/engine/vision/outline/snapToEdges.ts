import { getNormalLine, smoothCyclic, type EdgePath } from './EdgePath';
import { computeContrast, locateStep, sampleColors, scoreContrast } from './edgeProfile';
import { sampleFaceColors, scoreFaceMismatch } from './faceMismatch';
import { findBestStates } from './findBestStates';
import {
  computeBottomShares,
  computeWalls,
  getWallVector,
  isHidden,
  isPainted,
  MIN_RESOLVED_WALL_PX,
  type PartView,
  type Walls,
} from './wallGeometry';

/** An edge's blur ends within this many pixels on each side. */
const BLUR_REACH_PX = 2;
/** Weight of the wall edge that is expected to be the fainter one. */
const MINOR_EDGE_WEIGHT = 0.4;
/** The top face's colour is read this far inside the search range. */
const FACE_DEPTH_PX = 4;
/** A higher weight avoids the edges of more shadows, and cuts into the shaded rim of a bevel. */
const FACE_MISMATCH_WEIGHT = 0.5;
/** Edge score that a pixel of offset costs: from the initial path, and from the previous point. */
const DISTANCE_COST = 0.03;
const CHANGE_COST = 0.25;
/** The bottom edge depends on the typed thickness, so it must be much clearer than the top to be used. */
const MIN_BOTTOM_PREFERENCE = 0.15;
const PREFERENCE_PASS_COUNT = 4;

interface EdgeSearch {
  /** An integer. */
  readonly radiusPx: number;
  /** Prefers an edge with the top face's colour inside it. Too coarse for the last pixel or two. */
  readonly matchesFaceColor: boolean;
}

interface ShadedWalls extends Walls {
  readonly bottomShares: Float64Array;
}

/** Colours along each point's normal, one pixel apart: across the top edge and the bottom edge. */
interface Profiles {
  readonly sampleCount: number;
  readonly topColors: Float32Array;
  /** Zero where the bottom edge is hidden, or blurred into the top edge. */
  readonly bottomColors: Float32Array;
  /** One colour for each point. Null when the search ignores the face's colour. */
  readonly faceColors: Float32Array | null;
}

function sampleProfiles(
  view: PartView,
  path: EdgePath,
  walls: ShadedWalls,
  { radiusPx, matchesFaceColor }: EdgeSearch,
): Profiles {
  const { image, mask } = view;
  const sampleCount = 2 * (radiusPx + BLUR_REACH_PX) + 1;
  const topColors = new Float32Array(path.pointCount * sampleCount * 3);
  const bottomColors = new Float32Array(topColors.length);
  for (let index = 0; index < path.pointCount; index++) {
    const widthPx = Math.max(0, walls.widthsPx[index]);
    const isResolved = widthPx >= MIN_RESOLVED_WALL_PX;
    // The two edges of a narrow wall blur into one, which lies between them.
    const shiftPx = isResolved ? 0 : walls.bottomShares[index] * widthPx;
    const line = getNormalLine(path, index, sampleCount, 1, shiftPx);
    sampleColors(image, line, topColors, index * sampleCount * 3);
    const wall = getWallVector(walls, index);
    if (isResolved && !isHidden(mask, path, index, wall)) {
      const bottomLine = { ...line, xPx: line.xPx + wall.x, yPx: line.yPx + wall.y };
      sampleColors(image, bottomLine, bottomColors, index * sampleCount * 3);
    }
  }
  const faceColors = matchesFaceColor
    ? sampleFaceColors(view, path, radiusPx + FACE_DEPTH_PX)
    : null;
  return { sampleCount, topColors, bottomColors, faceColors };
}

/** Returns the offset into the profiles of each point's edge, along the best continuous path. */
function findEdgeOffsets(profiles: Profiles, walls: ShadedWalls, radiusPx: number): Int32Array {
  const { sampleCount, topColors, bottomColors, faceColors } = profiles;
  const pointCount = walls.widthsPx.length;
  const stateCount = 2 * radiusPx + 1;
  const getOffset = (index: number, state: number): number =>
    (index * sampleCount + BLUR_REACH_PX + state) * 3;
  const scores = new Float32Array(pointCount * stateCount);
  for (let index = 0; index < pointCount; index++) {
    const isResolved = walls.widthsPx[index] >= MIN_RESOLVED_WALL_PX;
    const bottomWeight = isResolved
      ? MINOR_EDGE_WEIGHT + (1 - MINOR_EDGE_WEIGHT) * walls.bottomShares[index]
      : 0;
    const topWeight = Math.min(1, 1 + MINOR_EDGE_WEIGHT - bottomWeight);
    const profile = topColors.subarray(index * sampleCount * 3);
    const faceColor = faceColors?.subarray(index * 3);
    for (let state = 0; state < stateCount; state++) {
      const offset = getOffset(index, state);
      const faceMismatch = faceColor
        ? scoreFaceMismatch(profile, getOffset(0, state), BLUR_REACH_PX, faceColor)
        : 0;
      scores[index * stateCount + state] =
        topWeight * scoreContrast(computeContrast(topColors, offset)) +
        (isResolved ? bottomWeight * scoreContrast(computeContrast(bottomColors, offset)) : 0) -
        FACE_MISMATCH_WEIGHT * faceMismatch -
        DISTANCE_COST * Math.abs(state - radiusPx);
    }
  }
  const changeCosts = new Float64Array(pointCount).fill(CHANGE_COST);
  return findBestStates(scores, stateCount, changeCosts).map((state, index) =>
    getOffset(index, state),
  );
}

/** Drops the points that overtook their neighbours where normals cross, which would form a loop. */
function removeReversals(coordinates: Float64Array, normals: Float64Array): Float64Array {
  const { length } = coordinates;
  const isForward = (offset: number): boolean => {
    const next = (offset + 2) % length;
    const tangentX = -normals[offset + 1] - normals[next + 1];
    const tangentY = normals[offset] + normals[next];
    const deltaX = coordinates[next] - coordinates[offset];
    return deltaX * tangentX + (coordinates[next + 1] - coordinates[offset + 1]) * tangentY > 0;
  };
  const kept: number[] = [];
  for (let offset = 0; offset < length; offset += 2) {
    if (isForward(offset) && isForward((offset + length - 2) % length)) {
      kept.push(coordinates[offset], coordinates[offset + 1]);
    }
  }
  return kept.length * 2 > length ? Float64Array.from(kept) : coordinates;
}

/**
 * Moves each point of `path` by up to `search.radiusPx` along its normal onto the top edge of
 * the part, with sub-pixel accuracy. Where the bottom edge is clearer, the top edge follows from it.
 */
export function snapToEdges(view: PartView, path: EdgePath, search: EdgeSearch): Float64Array {
  const { vectors, widthsPx } = computeWalls(view.topToBottom, path);
  const walls = { vectors, widthsPx, bottomShares: computeBottomShares(view, path, widthsPx) };
  const profiles = sampleProfiles(view, path, walls, search);
  const { sampleCount, topColors, bottomColors } = profiles;
  const offsets = findEdgeOffsets(profiles, walls, search.radiusPx);
  const bottomContrasts = walls.widthsPx.map((_, index) =>
    computeContrast(bottomColors, offsets[index]),
  );
  const bottomPreferences = smoothCyclic(
    bottomContrasts.map(
      (contrast, index) =>
        contrast * (MIN_BOTTOM_PREFERENCE + walls.bottomShares[index] / 2) -
        computeContrast(topColors, offsets[index]),
    ),
    1,
    PREFERENCE_PASS_COUNT,
  );
  const coordinates = path.coordinates.slice();
  offsets.forEach((offset, index) => {
    if (isPainted(view, coordinates[index * 2], coordinates[index * 2 + 1])) {
      return;
    }
    const usesBottom = bottomContrasts[index] > 0 && bottomPreferences[index] > 0;
    const sample =
      offset / 3 + locateStep(usesBottom ? bottomColors : topColors, offset, BLUR_REACH_PX);
    const shiftPx = sample - index * sampleCount - (sampleCount - 1) / 2;
    coordinates[index * 2] += shiftPx * path.normals[index * 2];
    coordinates[index * 2 + 1] += shiftPx * path.normals[index * 2 + 1];
  });
  return removeReversals(coordinates, path.normals);
}
