import { expect, test } from 'vitest';

import { createTestStorage } from '../../test/support/createTestStorage';
import {
  PLATE_DOCUMENT,
  RULER_CALIBRATION,
  storeVectorProject,
} from '../../test/support/storedVectorProject';
import { DamagedProjectError } from './DamagedProjectError';

test('projects are listed with the most recent first', async () => {
  const { storage } = await createTestStorage();
  await storeVectorProject(storage, { name: 'Older' });
  await storeVectorProject(storage, { name: 'Newer' });

  const projects = await storage.projects.listProjects();

  expect(projects.map(({ name }) => name)).toEqual(['Newer', 'Older']);
});

test.each(["'); DROP TABLE projects; --", '<a & "b">', 'حشية', '🔩'.repeat(80)])(
  'the name %s is stored as text',
  async (name) => {
    const { storage } = await createTestStorage();
    const projectId = await storeVectorProject(storage);

    await storage.projects.renameProject(projectId, name);

    expect(await storage.projects.getProject(projectId)).toMatchObject({ name });
  },
);

test.each(['  ', 'a'.repeat(81)])('the name "%s" is rejected', async (name) => {
  const { storage } = await createTestStorage();
  const projectId = await storeVectorProject(storage);

  await expect(storage.projects.renameProject(projectId, name)).rejects.toThrow(RangeError);
});

test('a duplicate stays whole after its original is deleted', async () => {
  const { storage, files } = await createTestStorage();
  const originalId = await storeVectorProject(storage);

  const copyId = await storage.projects.duplicateProject(originalId, 'Copy');
  await storage.projects.deleteProject(originalId);

  const { photo, calibration } = await storage.sourceImages.getSourceImage(copyId, 'single');
  expect(atob(await files.readFile(photo.path))).toBe('photo');
  expect(calibration).toEqual(RULER_CALIBRATION);
  expect(await storage.vectorDocuments.getDocument(copyId)).toEqual(PLATE_DOCUMENT);
});

test('deleting a project removes its records and files', async () => {
  const { storage, files } = await createTestStorage();
  const projectId = await storeVectorProject(storage);

  await storage.projects.deleteProject(projectId);

  expect(await storage.sourceImages.listSourceImages(projectId)).toEqual([]);
  expect(files.listPaths()).toEqual([]);
});

test('the export log outlives its project', async () => {
  const { storage, database } = await createTestStorage();
  const projectId = await storeVectorProject(storage);
  await storage.exportLog.recordExport(projectId, 'dxf');

  await storage.projects.deleteProject(projectId);

  expect(await database.queryRows({ sql: 'SELECT format FROM export_log' })).toEqual([
    { format: 'dxf' },
  ]);
});

test('skipping calibration marks the project as uncalibrated', async () => {
  const { storage } = await createTestStorage();
  const projectId = await storeVectorProject(storage);
  const calibration = { reference: { method: 'none' }, thicknessMm: null } as const;

  await storage.writer.commitEdit(
    projectId,
    storage.sourceImages.createCalibrationChange(projectId, 'single', calibration, null),
  );

  expect(await storage.projects.getProject(projectId)).toMatchObject({ calibrated: false });
});

test('an invalid project row does not hide the other projects', async () => {
  const { storage, database } = await createTestStorage();
  await storeVectorProject(storage, { name: 'Broken' });
  await storeVectorProject(storage, { name: 'Intact' });
  await database.runTransaction([{ sql: "UPDATE projects SET type = '?' WHERE name = 'Broken'" }]);

  expect(await storage.projects.listProjects()).toMatchObject([
    { name: 'Intact', type: 'vector' },
    { name: 'Broken', type: 'damaged' },
  ]);
});

test('invalid path data is reported as a damaged project', async () => {
  const { storage, database } = await createTestStorage();
  const projectId = await storeVectorProject(storage);
  await database.runTransaction([{ sql: "UPDATE vector_paths SET svg_path_data = 'M0 0Lx'" }]);

  await expect(storage.vectorDocuments.getDocument(projectId)).rejects.toThrow(DamagedProjectError);
});
