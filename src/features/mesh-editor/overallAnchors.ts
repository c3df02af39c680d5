import type { Vector3 } from '../../core/geometry/vector3';
import { FRONT, LEFT, RIGHT } from '../../core/presets/dimensions';
import type { DisplayMesh } from '../../core/rendering/displayMesh';
import type { LineAnchor } from '../../ui/viewer/projectDimensions';

/** Share of the width within which points count as leftmost, so that a traced side counts as flat. */
const LEFT_SIDE_TOLERANCE = 0.03;

/** Returns the y of the frontmost point on the mesh's left side. */
function findLeftmostY({ positions, bounds }: DisplayMesh): number {
  const maxX = bounds.min[0] + LEFT_SIDE_TOLERANCE * (bounds.max[0] - bounds.min[0]);
  let y = bounds.max[1];
  for (let offset = 0; offset < positions.length; offset += 3) {
    if (positions[offset] <= maxX) {
      y = Math.min(y, positions[offset + 1]);
    }
  }
  return y;
}

function createAnchor(start: Vector3, end: Vector3, outward: Vector3): LineAnchor {
  return { kind: 'linear', start, end, outward, outlineDistanceMm: 0, isOverall: true };
}

/** Returns where the overall sizes along x, y and z are drawn, on the sides of the default view. */
export function createOverallAnchors(mesh: DisplayMesh): LineAnchor[] {
  const [minX, minY, minZ] = mesh.bounds.min;
  const [maxX, maxY, maxZ] = mesh.bounds.max;
  const leftY = findLeftmostY(mesh);
  return [
    createAnchor([minX, minY, minZ], [maxX, minY, minZ], FRONT),
    createAnchor([maxX, minY, minZ], [maxX, maxY, minZ], RIGHT),
    createAnchor([minX, leftY, minZ], [minX, leftY, maxZ], LEFT),
  ];
}
