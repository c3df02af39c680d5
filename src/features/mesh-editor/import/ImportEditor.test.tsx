import { screen, waitFor } from '@testing-library/react-native';

import {
  getFieldValue,
  pressButton,
  pressEnabledButton,
  selectRadio,
  selectTab,
} from '../../../../test/support/controlActions';
import { openStlProject, pickStlFile } from '../../../../test/support/meshEditorActions';
import {
  createCubeTriangles,
  createTorusTriangles,
  formatAsciiStl,
} from '../../../../test/support/meshFixtures';
import { findModelSize } from '../../../../test/support/parametricEditorActions';

const CUBE = formatAsciiStl(createCubeTriangles(10));
const CUBE_WITH_HOLE = formatAsciiStl(createCubeTriangles(10).slice(1));
const FLAT_SHEET = formatAsciiStl(createCubeTriangles(10).slice(0, 2));

async function repairFile(content: string) {
  const platform = await openStlProject(content);
  selectTab('Check');
  await pressEnabledButton('Repair');
  await screen.findByText(/^(Repaired and|Still broken)/);
  return platform;
}

async function openExport(): Promise<void> {
  pressButton('Export');
  await screen.findByText('Size in mm', { includeHiddenElements: true });
}

test('choosing inches scales the model', async () => {
  await openStlProject(CUBE);

  selectRadio('Inches');

  expect(await findModelSize('254')).toBe('254.0 mm wide, 254.0 mm deep, 254.0 mm high');
});

describe('Repair', () => {
  test('it reports its change and the exact volume', async () => {
    await repairFile(CUBE_WITH_HOLE);

    expect(screen.getByText(/^1 gap closed\./)).toBeOnTheScreen();
    expect(getFieldValue('Volume')).toBe('1.00 cm³');
  });

  test('Undo restores the broken mesh', async () => {
    await repairFile(CUBE_WITH_HOLE);

    pressButton('Undo');

    expect(await screen.findByText('3 open edges')).toBeOnTheScreen();
  });

  test('it is saved, and can be reverted in a later session', async () => {
    await repairFile(CUBE_WITH_HOLE);
    pressButton('Back');
    await pressEnabledButton(/^Cube/);
    await pressEnabledButton('Manifold');

    pressButton('Restore the original');

    expect(await screen.findByText('3 open edges')).toBeOnTheScreen();
  });

  test('it says when the mesh is still broken', async () => {
    await repairFile(FLAT_SHEET);

    expect(screen.getByText('Still broken after the repair')).toBeOnTheScreen();
    expect(screen.getByText('4 open edges')).toBeOnTheScreen();
  });
});

describe('Replace file', () => {
  test('a bad file leaves the last mesh', async () => {
    const platform = await openStlProject(CUBE);

    pickStlFile(platform, 'Replace file', '');

    expect(await screen.findByText('This file is empty')).toBeOnTheScreen();
    expect(await findModelSize()).toMatch(/^10\.0 mm wide/);
  });

  test('the replaced file is deleted only when the editor closes', async () => {
    const platform = await openStlProject(CUBE);
    const listStlPaths = () => platform.files.listPaths().filter((path) => path.endsWith('.stl'));
    pickStlFile(platform, 'Replace file', formatAsciiStl(createCubeTriangles(20)));
    await findModelSize('20');
    await openExport();
    expect(listStlPaths()).toHaveLength(2);

    pressButton('Close');
    await pressEnabledButton('Back');

    await waitFor(() => expect(listStlPaths()).toHaveLength(1));
  });
});

describe('Export', () => {
  test('a broken mesh is saved only after the question', async () => {
    const platform = await openStlProject(CUBE_WITH_HOLE);
    await openExport();
    expect(screen.queryByRole('button', { name: 'Save to files' })).toBeNull();

    pressButton('Export anyway');
    pressButton('Save to files');
    await pressEnabledButton('Continue export');

    await waitFor(() => expect(platform.sharing.saveFile).toHaveBeenCalledTimes(1));
  });

  test('STEP above the triangle limit is disabled, with the limit', async () => {
    await openStlProject(formatAsciiStl(createTorusTriangles(101, 100)));
    await openExport();

    selectRadio('STEP');

    expect(screen.getByText(/^STEP holds up to 20,000 triangles/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});

test('a new import gets a thumbnail for each theme', async () => {
  const { files } = await openStlProject(CUBE);

  await waitFor(() =>
    expect(files.listPaths().filter((path) => path.endsWith('.png'))).toHaveLength(2),
  );
});
