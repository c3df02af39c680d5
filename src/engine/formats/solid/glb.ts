import { Document, WebIO, type Accessor, type GLTF, type TypedArray } from '@gltf-transform/core';

import { gatherVectors } from '../../../core/rendering/displayMesh';
import { connectMesh } from '../../meshes/topology';
import type { NamedMesh } from '../../meshes/TriangleMesh';
import { computeShadedVertices } from '../../meshes/vertexNormals';
import { APPLICATION_NAME } from '../applicationName';

const METRES_PER_MM = 0.001;
/** The app's middle face colour, in linear RGBA. */
const BASE_COLOR: [number, number, number, number] = [0.397, 0.456, 0.617, 1];
const PLASTIC_ROUGHNESS = 0.6;

/** Rotates packed z-up vectors into glTF's y-up frame, and scales them. */
function convertToYUp(vectors: Float32Array, scale: number): Float32Array<ArrayBuffer> {
  const converted = new Float32Array(vectors.length);
  for (let offset = 0; offset < vectors.length; offset += 3) {
    converted[offset] = vectors[offset] * scale;
    converted[offset + 1] = vectors[offset + 2] * scale;
    converted[offset + 2] = -vectors[offset + 1] * scale;
  }
  return converted;
}

/** Writes binary glTF in metres, with one node for each of `meshes`, which are in millimetres. */
export function encodeGlb(meshes: readonly NamedMesh[], title: string): Promise<Uint8Array> {
  const document = new Document();
  const buffer = document.createBuffer();
  const scene = document.createScene(title);
  document.getRoot().setDefaultScene(scene).getAsset().generator = APPLICATION_NAME;
  const material = document
    .createMaterial('plastic')
    .setBaseColorFactor(BASE_COLOR)
    .setMetallicFactor(0)
    .setRoughnessFactor(PLASTIC_ROUGHNESS);
  const createAccessor = (type: GLTF.AccessorType, array: TypedArray): Accessor =>
    document.createAccessor().setType(type).setArray(array).setBuffer(buffer);

  for (const { name, mesh } of meshes) {
    const connected = connectMesh(mesh);
    const { pointIndices, normals, indices } = computeShadedVertices(connected);
    const positions = gatherVectors(connected.positions, pointIndices);
    const primitive = document
      .createPrimitive()
      .setMaterial(material)
      .setAttribute('POSITION', createAccessor('VEC3', convertToYUp(positions, METRES_PER_MM)))
      .setAttribute('NORMAL', createAccessor('VEC3', convertToYUp(normals, 1)))
      .setIndices(createAccessor('SCALAR', new Uint32Array(indices)));
    scene.addChild(
      document.createNode(name).setMesh(document.createMesh(name).addPrimitive(primitive)),
    );
  }
  return new WebIO().writeBinary(document);
}
