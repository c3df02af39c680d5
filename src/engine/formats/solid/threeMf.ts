import { fileForContentTypes, FileForRelThumbnail, to3dmodelSimple } from '@jscadui/3mf-export';
import { strToU8, zipSync } from 'fflate';

import type { DrawingUnit } from '../../../core/units';
import type { NamedMesh } from '../../meshes/TriangleMesh';
import { APPLICATION_NAME } from '../applicationName';
import { FLOAT32_DIGIT_COUNT } from '../formatDecimal';
import { escapeXml } from '../projectTitle';

const MODEL_PATH = '3D/3dmodel.model';

/** Writes a 3MF package with one object and one build item for each of `meshes`, given in `unit`. */
export function encode3mf(
  meshes: readonly NamedMesh[],
  { title, unit }: { title: string; unit: DrawingUnit },
): Uint8Array {
  const objects = meshes.map(({ name, mesh }, index) => ({
    id: String(index + 1),
    name: escapeXml(name),
    vertices: mesh.positions,
    indices: mesh.indices,
  }));
  const model = to3dmodelSimple(
    objects,
    {
      unit: unit === 'in' ? 'inch' : 'millimeter',
      title: escapeXml(title),
      application: APPLICATION_NAME,
    },
    FLOAT32_DIGIT_COUNT,
  );
  const relationships = new FileForRelThumbnail();
  relationships.add3dModel(`/${MODEL_PATH}`);
  return zipSync({
    [fileForContentTypes.name]: strToU8(fileForContentTypes.content),
    [relationships.name]: strToU8(relationships.content),
    [MODEL_PATH]: strToU8(model),
  });
}
