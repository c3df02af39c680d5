import { toByteArray } from 'base64-js';

import type { Base64 } from '../base64';
import { getBoundsSize3, type Bounds3 } from '../geometry/vector3';

/** The stored value of a normal component of 1. */
export const NORMAL_SCALE = 127;
/** The stored value of a coordinate on the upper bound. */
export const COORDINATE_SCALE = 0xffff;
/** Indices into a longer list take 32 bits instead of 16. */
export const MAX_SHORT_INDEX_COUNT = 0x10000;

export type IndexArray = Uint16Array | Uint32Array;

/** A mesh that is ready to draw. Points and normals are packed x, y, z triples in model space. */
export interface DisplayMesh {
  readonly bounds: Bounds3;
  readonly positions: Float32Array;
  /** One for each position, scaled by `NORMAL_SCALE`. */
  readonly normals: Int8Array;
  /** Three position indices for each counter-clockwise triangle. */
  readonly indices: IndexArray;
  /** Two points for each edge that is always drawn. */
  readonly creaseEdges: Float32Array;
  /** Two points for each edge that is a silhouette while exactly one of its faces is front-facing. */
  readonly smoothEdges: Float32Array;
  /** The two face normals of each smooth edge, scaled by `NORMAL_SCALE`. */
  readonly smoothEdgeNormals: Int8Array;
}

/** A `DisplayMesh` as little-endian arrays, in which vertices and edges index shared points. */
export interface EncodedDisplayMesh {
  readonly bounds: Bounds3;
  /** Uint16 coordinates that span `bounds`. */
  readonly points: Base64;
  readonly vertexPointIndices: Base64;
  readonly normals: Base64;
  readonly indices: Base64;
  readonly creaseEdgePointIndices: Base64;
  readonly smoothEdgePointIndices: Base64;
  readonly smoothEdgeNormals: Base64;
}

function decodeBuffer(data: Base64): ArrayBufferLike {
  return toByteArray(data).buffer;
}

function decodeIndices(data: Base64, targetCount: number): IndexArray {
  const buffer = decodeBuffer(data);
  return targetCount > MAX_SHORT_INDEX_COUNT ? new Uint32Array(buffer) : new Uint16Array(buffer);
}

function decodePoints(data: Base64, bounds: Bounds3): Float32Array {
  const points = new Float32Array(new Uint16Array(decodeBuffer(data)));
  getBoundsSize3(bounds).forEach((size, axis) => {
    const scale = size / COORDINATE_SCALE;
    const origin = bounds.min[axis];
    for (let offset = axis; offset < points.length; offset += 3) {
      points[offset] = origin + points[offset] * scale;
    }
  });
  return points;
}

/** Returns the x, y, z triples of `values` at `indices`. */
export function gatherVectors(values: Float32Array, indices: ArrayLike<number>): Float32Array {
  const gathered = new Float32Array(3 * indices.length);
  for (let index = 0; index < indices.length; index++) {
    const offset = 3 * indices[index];
    gathered[3 * index] = values[offset];
    gathered[3 * index + 1] = values[offset + 1];
    gathered[3 * index + 2] = values[offset + 2];
  }
  return gathered;
}

export function decodeDisplayMesh(encoded: EncodedDisplayMesh): DisplayMesh {
  const points = decodePoints(encoded.points, encoded.bounds);
  const decodePointList = (data: Base64): Float32Array =>
    gatherVectors(points, decodeIndices(data, points.length / 3));
  const positions = decodePointList(encoded.vertexPointIndices);
  return {
    bounds: encoded.bounds,
    positions,
    normals: new Int8Array(decodeBuffer(encoded.normals)),
    indices: decodeIndices(encoded.indices, positions.length / 3),
    creaseEdges: decodePointList(encoded.creaseEdgePointIndices),
    smoothEdges: decodePointList(encoded.smoothEdgePointIndices),
    smoothEdgeNormals: new Int8Array(decodeBuffer(encoded.smoothEdgeNormals)),
  };
}
