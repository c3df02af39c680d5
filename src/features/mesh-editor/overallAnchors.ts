import { getBoundsSize3, type Vector3 } from '../../core/geometry/vector3';
import { FRONT, LEFT, RIGHT } from '../../core/presets/dimensions';
import { DEFAULT_CAMERA_ANGLES } from '../../core/rendering/camera';
import type { DisplayMesh } from '../../core/rendering/displayMesh';
import type { LeaderAnchor, LineAnchor } from '../../ui/viewer/projectDimensions';

/** Below this ratio of height to diagonal, a dimension line has no room for its arrowheads. */
const THIN_PART_RATIO = 0.11;

/** Returns the outline's furthest point from the default camera, at the height of the top face. */
function findRearPoint({ positions, bounds }: DisplayMesh): Vector3 {
  const { azimuthRad } = DEFAULT_CAMERA_ANGLES;
  const [sine, cosine] = [Math.sin(azimuthRad), Math.cos(azimuthRad)];
  const computeDistance = (offset: number): number =>
    positions[offset + 1] * cosine - positions[offset] * sine;
  let rearOffset = 0;
  for (let offset = 0; offset < positions.length; offset += 3) {
    if (computeDistance(offset) > computeDistance(rearOffset)) {
      rearOffset = offset;
    }
  }
  return [positions[rearOffset], positions[rearOffset + 1], bounds.max[2]];
}

/** A thin part's height goes on a leader above it, where the label covers nothing. */
function createHeightAnchor(mesh: DisplayMesh): LineAnchor | LeaderAnchor {
  const { min, max } = mesh.bounds;
  const [width, depth, height] = getBoundsSize3(mesh.bounds);
  if (height < THIN_PART_RATIO * Math.hypot(width, depth)) {
    return { kind: 'leader', point: findRearPoint(mesh) };
  }
  return createAnchor(min, [min[0], min[1], max[2]], LEFT);
}

function createAnchor(start: Vector3, end: Vector3, outward: Vector3): LineAnchor {
  return { kind: 'linear', start, end, outward, outlineDistanceMm: 0, isOverall: true };
}

/** Returns where the overall sizes along x, y and z are drawn, on the sides of the default view. */
export function createOverallAnchors(mesh: DisplayMesh): (LineAnchor | LeaderAnchor)[] {
  const [minX, minY, minZ] = mesh.bounds.min;
  const [maxX, maxY] = mesh.bounds.max;
  return [
    createAnchor([minX, minY, minZ], [maxX, minY, minZ], FRONT),
    createAnchor([maxX, minY, minZ], [maxX, maxY, minZ], RIGHT),
    createHeightAnchor(mesh),
  ];
}
