import type { Mesh64 } from 'manifold-3d';

import { computeSignedArea } from '../../../core/geometry/area';
import { computePointBounds } from '../../../core/geometry/bounds';
import { createPolygon } from '../../../core/geometry/contour';
import { containsPoint } from '../../../core/geometry/nesting';
import { getVector3, type Vector3 } from '../../../core/geometry/vector3';
import { removeUnusedVertices, type TriangleMesh } from '../../meshes/TriangleMesh';
import type { Polygon } from '../polygon';
import { triangulatePolygons } from '../triangulatePolygons';
import { findPlanarFaces, traceBoundary, type PlanarFace } from './planarFaces';
import { mapFromToolFrame, mapToToolFrame, type ToolFrame } from './toolFrame';

/** An extrusion of disjoint polygons from z = 0 to `height` in `frame`. */
export interface DrillTool {
  readonly polygons: readonly Polygon[];
  readonly height: number;
  readonly frame: ToolFrame;
}

interface BoundedFace extends PlanarFace {
  /** Vertex indices, directed as in the face's triangles. Drilling appends the holes. */
  readonly loops: number[][];
}

function findBoundedFaces(
  points: readonly Vector3[],
  indices: Uint32Array,
  { polygons, height }: DrillTool,
): BoundedFace[] | null {
  const holeBounds = polygons.map(computePointBounds);
  const faces = findPlanarFaces(points, indices, { holeBounds, height })?.map((face) => ({
    ...face,
    loops: traceBoundary(face, indices),
  }));
  return faces?.every((face): face is BoundedFace => face.loops !== null) ? faces : null;
}

/** Returns the faces that each of `polygons` passes through, by the even-odd rule. */
function findPiercedFaces(
  faces: readonly BoundedFace[],
  points: readonly Vector3[],
  polygons: DrillTool['polygons'],
): BoundedFace[][] {
  const boundaries = faces.map(({ loops }) =>
    loops.map((loop) =>
      createPolygon(loop.map((index) => ({ x: points[index][0], y: points[index][1] }))),
    ),
  );
  return polygons.map(([point]) =>
    faces.filter(
      (_, index) => boundaries[index].filter((loop) => containsPoint(loop, point)).length % 2 === 1,
    ),
  );
}

/** A hole is blind, or misses the solid, unless its faces alternate from an entry to an exit. */
function isThroughHole(faces: readonly PlanarFace[]): boolean {
  return (
    faces.length > 0 &&
    faces.length % 2 === 0 &&
    faces.every(({ isExit }, index) => isExit === (index % 2 === 1))
  );
}

/** Appends the inward-facing triangles between two counter-clockwise rings of vertex indices. */
function appendHoleWall(
  indices: number[],
  entry: readonly number[],
  exit: readonly number[],
): void {
  for (let index = 0; index < entry.length; index++) {
    const next = (index + 1) % entry.length;
    indices.push(entry[index], exit[next], entry[next], entry[index], exit[index], exit[next]);
  }
}

/** Returns false when the face cannot be triangulated. */
function appendFace(
  indices: number[],
  { loops, isExit }: BoundedFace,
  points: readonly Vector3[],
): boolean {
  // An entry face is mirrored, so that its triangles face the other way.
  const xSign = isExit ? 1 : -1;
  const region = triangulatePolygons(
    loops.map((loop) =>
      loop.map((index) => ({ x: xSign * points[index][0], y: points[index][1] })),
    ),
  );
  const vertexIndices = loops.flat();
  region?.corners.forEach((corner) => indices.push(vertexIndices[corner]));
  return region !== null;
}

/**
 * Subtracts `tool` from a solid without a boolean operation, by triangulating the pierced faces
 * again. Returns null unless every hole passes through, and only through, perpendicular faces.
 */
export function drillThroughHoles(
  { vertProperties, triVerts }: Mesh64,
  tool: DrillTool,
): TriangleMesh | null {
  const points = mapToToolFrame(tool.frame, vertProperties);
  const faces = findBoundedFaces(points, triVerts, tool);
  const hasIsland = tool.polygons.some((polygon) => computeSignedArea(createPolygon(polygon)) < 0);
  if (!faces || hasIsland) {
    return null;
  }
  const facesByHole = findPiercedFaces(faces, points, tool.polygons);
  if (!facesByHole.every(isThroughHole)) {
    return null;
  }

  const positions = Array.from(vertProperties);
  const addVertex = (point: Vector3): number => {
    positions.push(...mapFromToolFrame(tool.frame, point));
    return points.push(point) - 1;
  };
  // One flat list, because `flat` and `flatMap` are several times slower than `push`.
  const indices: number[] = [];
  tool.polygons.forEach((polygon, holeIndex) => {
    let entryRing: number[] = [];
    for (const { z, isExit, loops } of facesByHole[holeIndex]) {
      const ring = polygon.map(({ x, y }) => addVertex([x, y, z]));
      if (isExit) {
        loops.push([...ring].reverse());
        appendHoleWall(indices, entryRing, ring);
      } else {
        loops.push(ring);
        entryRing = ring;
      }
    }
  });

  const piercedFaces = [...new Set(facesByHole.flat())];
  if (!piercedFaces.every((face) => appendFace(indices, face, points))) {
    return null;
  }
  const replacedTriangles = new Set(piercedFaces.flatMap(({ triangles }) => triangles));
  for (let triangle = 0; triangle < triVerts.length / 3; triangle++) {
    if (!replacedTriangles.has(triangle)) {
      indices.push(...getVector3(triVerts, triangle));
    }
  }
  return removeUnusedVertices({
    positions: new Float32Array(positions),
    indices: new Uint32Array(indices),
  });
}
