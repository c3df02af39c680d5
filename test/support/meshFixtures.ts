import { getVector3, type Vector3 } from '../../src/core/geometry/vector3';
import { connectMesh, type ConnectedMesh } from '../../src/engine/meshes/topology';
import { countTriangles, type TriangleMesh } from '../../src/engine/meshes/TriangleMesh';

/** Three corners, counter-clockwise from outside. */
export type Triangle = readonly Vector3[];

/** Corner numbers of each side of a cube. Bits 0, 1 and 2 of a number are its x, y and z. */
const CUBE_SIDES = [
  [0, 2, 3, 1],
  [4, 5, 7, 6],
  [0, 1, 5, 4],
  [2, 6, 7, 3],
  [0, 4, 6, 2],
  [1, 3, 7, 5],
];

function splitQuadrilateral([a, b, c, d]: readonly Vector3[]): Triangle[] {
  return [
    [a, b, c],
    [a, c, d],
  ];
}

/** Returns two triangles each for the bottom, top, front, back, left and right. */
export function createCubeTriangles(side: number, [x, y, z]: Vector3 = [0, 0, 0]): Triangle[] {
  const getCorner = (bits: number): Vector3 => [
    x + side * (bits & 1),
    y + side * ((bits >> 1) & 1),
    z + side * (bits >> 2),
  ];
  return CUBE_SIDES.flatMap((corners) => splitQuadrilateral(corners.map(getCorner)));
}

/** Returns a torus of radii 30 and 10 with 2 × `majorCount` × `minorCount` triangles. */
export function createTorusTriangles(majorCount: number, minorCount: number): Triangle[] {
  const getPoint = (major: number, minor: number): Vector3 => {
    const majorRad = (2 * Math.PI * (major % majorCount)) / majorCount;
    const minorRad = (2 * Math.PI * (minor % minorCount)) / minorCount;
    const radius = 30 + 10 * Math.cos(minorRad);
    return [radius * Math.cos(majorRad), radius * Math.sin(majorRad), 10 * Math.sin(minorRad)];
  };
  return Array.from({ length: majorCount * minorCount }, (_, index) => {
    const [major, minor] = [Math.floor(index / minorCount), index % minorCount];
    return splitQuadrilateral([
      getPoint(major, minor),
      getPoint(major + 1, minor),
      getPoint(major + 1, minor + 1),
      getPoint(major, minor + 1),
    ]);
  }).flat();
}

export function reverseTriangle([a, b, c]: Triangle): Triangle {
  return [a, c, b];
}

export function listTriangles(mesh: TriangleMesh): Triangle[] {
  return Array.from({ length: countTriangles(mesh) }, (_, triangle) =>
    getVector3(mesh.indices, triangle).map((vertex) => getVector3(mesh.positions, vertex)),
  );
}

export function connectTriangles(triangles: readonly Triangle[]): ConnectedMesh {
  return connectMesh({
    positions: new Float32Array(triangles.flat(2)),
    indices: new Uint32Array(3 * triangles.length).map((_, corner) => corner),
  });
}

export function formatAsciiStl(triangles: readonly Triangle[]): string {
  const facets = triangles.map((corners) => {
    const vertices = corners.map((corner) => `      vertex ${corner.join(' ')}\n`).join('');
    return `  facet normal 0 0 0\n    outer loop\n${vertices}    endloop\n  endfacet\n`;
  });
  return `solid part\n${facets.join('')}endsolid part\n`;
}
