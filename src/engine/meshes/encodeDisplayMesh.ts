import type { Base64 } from '../../core/base64';
import { getBoundsSize3, getVector3, type Bounds3 } from '../../core/geometry/vector3';
import {
  COORDINATE_SCALE,
  MAX_SHORT_INDEX_COUNT,
  NORMAL_SCALE,
  type EncodedDisplayMesh,
} from '../../core/rendering/displayMesh';
import { encodeBase64 } from '../base64';
import { isConvex, isCrease } from './dihedral';
import { computeMeshBounds } from './measureMesh';
import type { ConnectedMesh } from './topology';
import { countVertices, getNextHalfEdge, getTriangleIndex } from './TriangleMesh';
import { computeShadedVertices } from './vertexNormals';

interface FeatureEdges {
  readonly creasePointIndices: number[];
  readonly smoothPointIndices: number[];
  readonly smoothFaceNormals: number[];
}

/** A concave or flat edge is never a visible silhouette, so only convex smooth edges are kept. */
function findFeatureEdges(mesh: ConnectedMesh): FeatureEdges {
  const { indices, twins, faces } = mesh;
  const edges: FeatureEdges = {
    creasePointIndices: [],
    smoothPointIndices: [],
    smoothFaceNormals: [],
  };
  for (let halfEdge = 0; halfEdge < indices.length; halfEdge++) {
    if (twins[halfEdge] > halfEdge) {
      continue;
    }
    const end = indices[getNextHalfEdge(halfEdge)];
    if (isCrease(mesh, halfEdge)) {
      edges.creasePointIndices.push(indices[halfEdge], end);
    } else if (isConvex(mesh, halfEdge)) {
      edges.smoothPointIndices.push(indices[halfEdge], end);
      edges.smoothFaceNormals.push(
        ...getVector3(faces.normals, getTriangleIndex(halfEdge)),
        ...getVector3(faces.normals, getTriangleIndex(twins[halfEdge])),
      );
    }
  }
  return edges;
}

function encodeArray(values: ArrayBufferView): Base64 {
  return encodeBase64(new Uint8Array(values.buffer));
}

function encodeIndices(indices: ArrayLike<number>, targetCount: number): Base64 {
  return encodeArray(
    targetCount > MAX_SHORT_INDEX_COUNT ? new Uint32Array(indices) : new Uint16Array(indices),
  );
}

function encodeNormals(normals: Float32Array): Base64 {
  return encodeArray(new Int8Array(normals.map((value) => Math.round(value * NORMAL_SCALE))));
}

function encodePoints(positions: Float32Array, bounds: Bounds3): Base64 {
  const scales = getBoundsSize3(bounds).map((size) => (size > 0 ? COORDINATE_SCALE / size : 0));
  const quantized = positions.map((coordinate, offset) =>
    Math.round((coordinate - bounds.min[offset % 3]) * scales[offset % 3]),
  );
  return encodeArray(new Uint16Array(quantized));
}

export function encodeDisplayMesh(mesh: ConnectedMesh): EncodedDisplayMesh {
  const bounds = computeMeshBounds(mesh);
  const pointCount = countVertices(mesh);
  const vertices = computeShadedVertices(mesh);
  const edges = findFeatureEdges(mesh);
  return {
    bounds,
    points: encodePoints(mesh.positions, bounds),
    vertexPointIndices: encodeIndices(vertices.pointIndices, pointCount),
    normals: encodeNormals(vertices.normals),
    indices: encodeIndices(vertices.indices, vertices.pointIndices.length),
    creaseEdgePointIndices: encodeIndices(edges.creasePointIndices, pointCount),
    smoothEdgePointIndices: encodeIndices(edges.smoothPointIndices, pointCount),
    smoothEdgeNormals: encodeNormals(new Float32Array(edges.smoothFaceNormals)),
  };
}
