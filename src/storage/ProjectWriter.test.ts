import { expect, test, vi } from 'vitest';

import { createTestStorage } from '../../test/support/createTestStorage';
import { PLATE_DOCUMENT, storeVectorProject } from '../../test/support/storedVectorProject';
import { StorageFullError } from '../platform/files/StorageFullError';

async function createStoredProject() {
  const context = await createTestStorage();
  const { writer, vectorDocuments } = context.storage;
  const projectId = await storeVectorProject(context.storage);
  const saveKerf = (kerfMm: number) =>
    writer.commitEdit(
      projectId,
      vectorDocuments.createDocumentChange(projectId, { ...PLATE_DOCUMENT, kerfMm }),
      writer.createThumbnailChange(projectId, { light: btoa('new'), dark: btoa('new') }),
    );
  return { ...context, projectId, saveKerf };
}

test.each(['files', 'database'] as const)(
  'a full disk at the %s step leaves the last save and its files',
  async (step) => {
    const context = await createStoredProject();
    const expectedPaths = context.files.listPaths();
    context[step].isDiskFull = true;

    await expect(context.saveKerf(0.2)).rejects.toThrow(StorageFullError);

    expect(await context.storage.vectorDocuments.getDocument(context.projectId)).toEqual(
      PLATE_DOCUMENT,
    );
    expect(context.files.listPaths()).toEqual(expectedPaths);
  },
);

test('a save succeeds after a failed one', async () => {
  const { storage, database, projectId, saveKerf } = await createStoredProject();
  database.isDiskFull = true;
  await saveKerf(0.1).catch(() => {});
  database.isDiskFull = false;

  await saveKerf(0.2);

  expect(await storage.vectorDocuments.getDocument(projectId)).toMatchObject({ kerfMm: 0.2 });
});

test('a save deletes the files that it replaced', async () => {
  const { files, saveKerf } = await createStoredProject();

  await saveKerf(0.2);

  const contents = await Promise.all(files.listPaths().map((path) => files.readFile(path)));
  expect(contents.map(atob).sort()).toEqual(['new', 'new', 'photo']);
});

test('concurrent saves commit in call order', async () => {
  const { storage, projectId, saveKerf } = await createStoredProject();

  await Promise.all([0.1, 0.2, 0.3].map(saveKerf));

  expect(await storage.vectorDocuments.getDocument(projectId)).toMatchObject({ kerfMm: 0.3 });
});

test('a save to a deleted project leaves no file', async () => {
  const { storage, files, projectId, saveKerf } = await createStoredProject();
  await storage.projects.deleteProject(projectId);

  await expect(saveKerf(0.2)).rejects.toThrow('FOREIGN KEY');

  expect(files.listPaths()).toEqual([]);
});

test('deleteOrphanFiles removes only files that no record refers to', async () => {
  const { storage, files, projectId } = await createStoredProject();
  const expectedPaths = files.listPaths();
  await files.writeFile(`projects/${projectId}/interrupted.png`, '');
  await files.writeFile('projects/never-committed/a.photo', '');

  await storage.writer.deleteOrphanFiles();

  expect(files.listPaths()).toEqual(expectedPaths);
});

test('listeners are called after a commit', async () => {
  const { storage, saveKerf } = await createStoredProject();
  const listener = vi.fn();
  storage.writer.addListener(listener);

  await saveKerf(0.2);

  expect(listener).toHaveBeenCalledOnce();
});
