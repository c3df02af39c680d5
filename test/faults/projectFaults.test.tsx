import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createModel } from '../../src/core/presets/parametricModel';
import { SCHEMA_VERSION } from '../../src/storage/migrations';
import { storeImportedMeshProject } from '../support/backupFixtures';
import { changeAppState } from '../support/changeAppState';
import { pressButton, selectTab, typeValue } from '../support/controlActions';
import { createCubeTriangles, formatAsciiStl } from '../support/meshFixtures';
import { storeParametricProject } from '../support/parametricEditorActions';
import { renderApp } from '../support/renderApp';
import { createTestServices, type TestServices } from '../support/renderWithProviders';
import { storeVectorProject } from '../support/storedVectorProject';
import { findOutlineSize } from '../support/vectorEditorActions';

const DAMAGED_MESSAGE = /Your other projects aren’t affected/;

async function openProject(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${name}`) }));
}

/** Stores Plate, which stays intact, and the projects Gasket, Housing and Part. */
async function createProjects() {
  const services = await createTestServices();
  const { storage } = services;
  const plateId = await storeVectorProject(storage);
  const gasketId = await storeVectorProject(storage, { name: 'Gasket' });
  const stlContent = Buffer.from(formatAsciiStl(createCubeTriangles(1)));
  const housingId = await storeImportedMeshProject(storage, stlContent);
  await storeParametricProject(storage, createModel('flange'));
  return { ...services, plateId, gasketId, housingId };
}

function damageRecord({ platform }: TestServices, sql: string, ...parameters: string[]) {
  return platform.database.runTransaction([{ sql, parameters }]);
}

type Projects = Awaited<ReturnType<typeof createProjects>>;

test.each([
  [
    'damaged path data',
    'Gasket',
    DAMAGED_MESSAGE,
    (projects: Projects) =>
      damageRecord(
        projects,
        "UPDATE vector_paths SET svg_path_data = 'M' WHERE project_id = ?",
        projects.gasketId,
      ),
  ],
  [
    'a damaged mesh record',
    'Housing',
    DAMAGED_MESSAGE,
    (projects: Projects) => damageRecord(projects, "UPDATE meshes SET details_json = '{'"),
  ],
  [
    'damaged parameters',
    'Part',
    DAMAGED_MESSAGE,
    (projects: Projects) =>
      damageRecord(projects, "UPDATE parametric_models SET params_json = '{'"),
  ],
  [
    'a missing photo',
    'Gasket',
    /The photo is missing/,
    ({ platform, gasketId }: Projects) => platform.files.deletePath(`projects/${gasketId}`),
  ],
  [
    'a missing STL file',
    'Housing',
    /STL file is missing/,
    ({ platform, housingId }: Projects) => platform.files.deletePath(`projects/${housingId}`),
  ],
])('a project with %s says so, and the next one opens', async (_, name, message, damage) => {
  const projects = await createProjects();
  await damage(projects);
  await renderApp(projects);

  await openProject(name);
  await screen.findByText(message);
  pressButton('Back');
  await openProject('Plate');

  expect(await findOutlineSize()).toEqual({ width: 50, height: 50 });
});

test('a project whose photo is missing can be duplicated', async () => {
  const { platform, storage, gasketId } = await createProjects();
  await platform.files.deletePath(`projects/${gasketId}`);

  const copyId = await storage.projects.duplicateProject(gasketId, 'Copy');

  expect((await storage.vectorDocuments.getDocument(copyId)).paths).toHaveLength(2);
});

test('leaving the app saves a pending edit before the autosave delay', async () => {
  const { platform, storage, plateId } = await createProjects();
  await renderApp({ platform });
  await openProject('Plate');
  await findOutlineSize();
  selectTab('Kerf');
  typeValue('Kerf width', '0.2');

  await changeAppState('background');

  expect((await storage.vectorDocuments.getDocument(plateId)).kerfMm).toBe(0.2);
});

test('a launch deletes the files that an interrupted save left', async () => {
  const { platform, plateId } = await createProjects();
  const expectedPaths = platform.files.listPaths();
  await platform.files.writeFile(`projects/${plateId}/partial.png`, 'AAAA');
  await platform.files.writeFile('projects/never-created/partial.photo', 'AAAA');

  await renderApp({ platform });

  await waitFor(() => expect(platform.files.listPaths()).toEqual(expectedPaths));
});

describe('a database from a newer version', () => {
  async function createNewerData() {
    const projects = await createProjects();
    await damageRecord(projects, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    // This version would delete the file as an orphan.
    await projects.platform.files.writeFile('projects/newer/drawing', 'AAAA');
    return projects.platform;
  }

  test('asks for an update', async () => {
    await renderApp({ platform: await createNewerData() });

    expect(await screen.findByText('Update Photo CAD')).toBeOnTheScreen();
  });

  test('is not written to, and keeps its files', async () => {
    const platform = await createNewerData();
    const expectedPaths = platform.files.listPaths();
    const runTransaction = jest.spyOn(platform.database, 'runTransaction');

    await renderApp({ platform });
    await screen.findByText('Update Photo CAD');

    expect(runTransaction).not.toHaveBeenCalled();
    expect(platform.files.listPaths()).toEqual(expectedPaths);
  });
});
