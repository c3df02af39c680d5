import { getVector3, type Vector3 } from '../../core/geometry/vector3';
import { FRONT, LEFT, RIGHT } from '../../core/presets/dimensions';
import type { DisplayMesh } from '../../core/rendering/displayMesh';
import type { LineAnchor } from '../../ui/viewer/projectDimensions';

/** Returns the y of the frontmost of the mesh's leftmost points. */
function findLeftmostY({ positions, bounds }: DisplayMesh): number {
  let leftmost: Vector3 = bounds.max;
  for (let index = 0; index < positions.length / 3; index++) {
    const x = positions[3 * index];
    if (x < leftmost[0] || (x === leftmost[0] && positions[3 * index + 1] < leftmost[1])) {
      leftmost = getVector3(positions, index);
    }
  }
  return leftmost[1];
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
