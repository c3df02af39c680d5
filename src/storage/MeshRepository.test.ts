import { expect, test } from 'vitest';

import { createTestStorage } from '../../test/support/createTestStorage';
import { PLATE_DOCUMENT } from '../../test/support/storedVectorProject';
import { extrudeContours, intersectSolids, transformSolid } from '../core/geometry/csg';
import { EMPTY_MESH_DESIGN, type MeshDesign } from '../core/mesh/meshDesign';
import type { ViewLabel } from '../core/mesh/views';
import { DamagedProjectError } from './DamagedProjectError';
import type { Storage } from './Storage';

const PROJECT = { id: 'part', name: 'Part', type: 'mesh' } as const;
const PRISM = extrudeContours([PLATE_DOCUMENT.paths[0].contour], 10);

function storePhoto({ writer, sourceImages }: Storage, label: ViewLabel) {
  const path = sourceImages.createPhotoPath(PROJECT.id);
  const photo = { path, widthPx: 40, heightPx: 30, focalLength35Mm: null };
  return writer.commitEdit(
    PROJECT.id,
    sourceImages.createPhotoChange(PROJECT.id, label, photo, ''),
  );
}

async function createProject(labels: readonly ViewLabel[]) {
  const services = await createTestStorage();
  const { projects, meshes, writer } = services.storage;
  await projects.createProject(PROJECT);
  for (const label of labels) {
    await storePhoto(services.storage, label);
  }
  const design = await meshes.getDesign(PROJECT.id);
  const saveDesign = (nextDesign: MeshDesign) =>
    writer.commitEdit(PROJECT.id, meshes.createDesignChange(PROJECT.id, nextDesign, design));
  return { ...services, ...services.storage, design, saveDesign };
}

test('a multi-view design is read back with its rotations and its solid', async () => {
  const { meshes, design, saveDesign } = await createProject(['front', 'top']);
  const node = intersectSolids([PRISM, transformSolid(PRISM, { rotationDeg: [90, 0, 0] })]);
  const editedDesign: MeshDesign = {
    ...design,
    views: design.views.map((view) => ({ ...view, quarterTurnCount: 3 })),
    reconstructedSolid: { bodies: [{ name: 'part', node }], unit: 'mm' },
  };

  await saveDesign(editedDesign);

  expect(await meshes.getDesign(PROJECT.id)).toEqual(editedDesign);
});

test('a save with unchanged views keeps a view that Capture has added', async () => {
  const { storage, meshes, design, saveDesign } = await createProject(['front']);
  await storePhoto(storage, 'top');

  await saveDesign({ ...design, outline: PLATE_DOCUMENT });

  expect(await meshes.listViews(PROJECT.id)).toHaveLength(2);
});

test('a duplicate of an imported mesh has its own copy of the file', async () => {
  const { files, projects, meshes, saveDesign } = await createProject([]);
  const importedFile = { path: 'projects/part/a.stl', unit: 'in', isRepaired: true } as const;
  await files.writeFile(importedFile.path, 'AAEC');
  await saveDesign({ ...EMPTY_MESH_DESIGN, importedFile });

  const copyId = await projects.duplicateProject(PROJECT.id, 'Copy');
  await projects.deleteProject(PROJECT.id);

  const path = `projects/${copyId}/a.stl`;
  expect((await meshes.getDesign(copyId)).importedFile).toEqual({ ...importedFile, path });
  expect(files.listPaths()).toEqual([path]);
});

test('the photo of a removed view is kept until its owner releases it', async () => {
  const { files, writer, design, saveDesign } = await createProject(['top']);
  const owner = {};
  writer.retainFile(owner, design.views[0].photo.path);

  await saveDesign({ ...design, views: [] });
  expect(files.listPaths()).toHaveLength(1);
  await writer.releaseFiles(owner, PROJECT.id);

  expect(files.listPaths()).toEqual([]);
});

test('a stored solid with an invalid node is damaged', async () => {
  const { database, meshes, design, saveDesign } = await createProject(['top']);
  const bodies = [{ name: 'part', node: intersectSolids([PRISM]) }];
  await saveDesign({ ...design, reconstructedSolid: { bodies, unit: 'mm' } });

  await database.runTransaction([
    { sql: "UPDATE meshes SET details_json = replace(details_json, 'extrude', 'melt')" },
  ]);

  await expect(meshes.getDesign(PROJECT.id)).rejects.toThrow(DamagedProjectError);
});
