import { clampValue } from '../../../core/clampValue';
import type { Point } from '../../../core/geometry/point';
import type { EdgePath } from '../outline/EdgePath';
import { sampleColors } from '../outline/edgeProfile';
import { computeStrength, findSteps, STEP_REACH_PX, type Step } from '../outline/findSteps';
import { computeWalls, getWallVector, isCovered, type PartView } from '../outline/wallGeometry';

/** A wall that is seen more obliquely than this cosine (70°) is too narrow to measure. */
const MIN_FACING_COSINE = 0.35;
/** Bounds the time: no wider wall is searched for. */
const MAX_REACH_PX = 80;
/** Profiles at these distances along the boundary are averaged, which cancels grain. */
const TANGENT_OFFSETS_PX = [-2, 0, 2];
/** A camera's sharpening echoes an edge within this distance, at up to this share of its contrast. */
const HALO_REACH_PX = 4.5;
const HALO_CONTRAST_SHARE = 0.1;
/** Fainter edges are noise, and would only cost time. */
const MIN_STRENGTH = 0.05;
/** A mask's boundary is off by up to one cell and this much blur. */
const BLUR_PX = 1.5;

/** An edge that runs beside the strongest edge of the boundary. */
interface ParallelEdge {
  /** Distance along the normal. Negative towards the inside of the part. */
  readonly offsetPx: number;
  /** From 0 for noise or a ramp, to 1 for a clear step. */
  readonly strength: number;
}

/** The edges across one point of a boundary whose wall faces the camera. */
export interface WallProfile {
  /** The wall's visible width for each mm of thickness. */
  readonly widthPxPerMm: number;
  /** Whether the boundary faces to the left of the direction in which the wall descends. */
  readonly facesLeft: boolean;
  readonly edges: readonly ParallelEdge[];
}

/** Positions through one point of a path, along its wall, that are one pixel apart across the edge. */
interface WallLine {
  readonly path: EdgePath;
  readonly index: number;
  readonly step: Point;
}

/** Returns the distance, up to `maxReachPx`, before the mask changes in `direction` (−1 is inwards). */
function measureReach(
  { mask }: PartView,
  { path, index, step }: WallLine,
  direction: number,
  maxReachPx: number,
): number {
  const isPart = (distancePx: number): boolean =>
    isCovered(mask, path, index, { x: distancePx * step.x, y: distancePx * step.y }, 0);
  let reachPx = mask.cellSizePx;
  while (
    reachPx < maxReachPx &&
    isPart(direction * (reachPx + mask.cellSizePx)) === direction < 0
  ) {
    reachPx += mask.cellSizePx;
  }
  return reachPx;
}

function sampleProfile(
  { image }: PartView,
  { path, index, step }: WallLine,
  startPx: number,
  count: number,
): Float32Array {
  const colors = new Float32Array(count * 3);
  const samples = new Float32Array(count * 3);
  for (const offsetPx of TANGENT_OFFSETS_PX) {
    const xPx =
      path.coordinates[index * 2] + startPx * step.x - offsetPx * path.normals[index * 2 + 1];
    const yPx =
      path.coordinates[index * 2 + 1] + startPx * step.y + offsetPx * path.normals[index * 2];
    sampleColors(image, { xPx, yPx, stepX: step.x, stepY: step.y, count }, samples, 0);
    for (let offset = 0; offset < colors.length; offset++) {
      colors[offset] += samples[offset] / TANGENT_OFFSETS_PX.length;
    }
  }
  return colors;
}

/** Relates `steps` to the strongest one within `maskErrorPx` of the boundary. */
function relateSteps(steps: readonly Step[], maskErrorPx: number): ParallelEdge[] {
  const anchor = steps
    .filter(({ positionPx }) => Math.abs(positionPx) <= maskErrorPx)
    .sort((first, second) => second.contrast - first.contrast)
    .at(0);
  if (!anchor) {
    return [];
  }
  return steps
    .filter((step) => step !== anchor)
    .map((step) => {
      const offsetPx = step.positionPx - anchor.positionPx;
      const halo = Math.abs(offsetPx) < HALO_REACH_PX ? HALO_CONTRAST_SHARE * anchor.contrast : 0;
      const contrast = clampValue(step.contrast - halo, 0, anchor.contrast);
      return { offsetPx, strength: computeStrength(contrast) };
    })
    .filter(({ strength }) => strength > MIN_STRENGTH);
}

/**
 * Returns a profile for each point of `path` whose wall faces the camera, wide enough for a wall of
 * `maxThicknessMm`. `view.topToBottom` must describe a wall of 1 mm.
 */
export function findParallelEdges(
  view: PartView,
  path: EdgePath,
  maxThicknessMm: number,
): WallProfile[] {
  const walls = computeWalls(view.topToBottom, path);
  const maskErrorPx = view.mask.cellSizePx + BLUR_PX;
  return [...walls.widthsPx].flatMap((widthPxPerMm, index) => {
    const wall = getWallVector(walls, index);
    if (widthPxPerMm <= MIN_FACING_COSINE * Math.hypot(wall.x, wall.y)) {
      return [];
    }
    const line = { path, index, step: getWallVector(walls, index, 1 / widthPxPerMm) };
    const maxReachPx = Math.min(MAX_REACH_PX, maxThicknessMm * widthPxPerMm + maskErrorPx);
    const startPx = -measureReach(view, line, -1, maxReachPx) - STEP_REACH_PX;
    const endPx = measureReach(view, line, 1, maxReachPx) + STEP_REACH_PX;
    const colors = sampleProfile(view, line, startPx, Math.ceil(endPx - startPx) + 1);
    return {
      widthPxPerMm,
      facesLeft: wall.x * path.normals[index * 2 + 1] < wall.y * path.normals[index * 2],
      edges: relateSteps(findSteps(colors, startPx), maskErrorPx),
    };
  });
}
