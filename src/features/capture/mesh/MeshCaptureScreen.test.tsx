import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressEnabledButton } from '../../../../test/support/controlActions';
import { createPickedFile } from '../../../../test/support/createPickedFile';
import { createTestPlatform } from '../../../../test/support/createTestPlatform';
import {
  getViewPhotoPath,
  importView,
  openMeshCapture,
  pickStlFile,
} from '../../../../test/support/meshEditorActions';
import { createCubeTriangles, formatAsciiStl } from '../../../../test/support/meshFixtures';
import { MAX_MESH_BYTE_COUNT } from '../../../core/mesh/meshLimits';
import { MeshRepository } from '../../../storage/MeshRepository';

const CUBE = formatAsciiStl(createCubeTriangles(10));

describe('views', () => {
  test('the hint says which way is up for the chosen view', async () => {
    await openMeshCapture();

    pressButton('Top view');

    expect(await screen.findByText('Back of the part this way')).toBeOnTheScreen();
  });

  test('Continue is disabled without the front view', async () => {
    const platform = await openMeshCapture();
    pressButton('Left view');

    await importView(platform, 1);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(screen.getByText(/^Add the front view/)).toBeOnTheScreen();
  });

  test('a retake replaces the photo of its view', async () => {
    const platform = await openMeshCapture();
    await importView(platform, 1);
    const [firstPath] = platform.files.listPaths();
    pressButton('Front view');
    pressButton('Retake');

    await importView(platform, 1);

    await waitFor(() => expect(platform.files.listPaths()).not.toContain(firstPath));
    expect(platform.files.listPaths()).toHaveLength(1);
  });

  test('the shutter is disabled while the stored views cannot be read', async () => {
    const platform = await openMeshCapture();
    await importView(platform, 1);
    jest.spyOn(MeshRepository.prototype, 'listViews').mockRejectedValueOnce(new Error('EIO'));

    await pressEnabledButton('Take photo');
    await screen.findByText('Couldn’t load your views.');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('removing the only view leaves no project', async () => {
    const platform = await openMeshCapture();
    await importView(platform, 1);
    pressButton('Front view');

    pressButton('Remove');
    await screen.findByText('New mesh');
    pressButton('Close');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  test('with the camera denied, a gallery photo is calibrated and extruded', async () => {
    const platform = await createTestPlatform();
    platform.camera.permission = 'denied';
    await openMeshCapture(platform);
    await importView(platform, 1, getViewPhotoPath('front'));

    await pressEnabledButton('Continue');
    await screen.findByText('Card found');
    pressButton('Continue');

    expect(await screen.findByLabelText(/^3D model, .* 5\.0 mm high$/)).toBeOnTheScreen();
  });
});

describe('STL files', () => {
  test('the project is named after the file', async () => {
    const platform = await openMeshCapture();

    pickStlFile(platform, 'Open STL', CUBE);

    expect(await screen.findByRole('heading', { name: 'Cube' })).toBeOnTheScreen();
  });

  test.each([
    ['an empty file', '', 'This file is empty'],
    ['a truncated file', CUBE.slice(0, 500), 'This file is incomplete'],
    ['a letter', 'Dear Sam, the bracket fits.', 'This isn’t an STL file'],
  ])('%s is explained, and its copy is deleted', async (_description, content, title) => {
    const platform = await openMeshCapture();

    const file = pickStlFile(platform, 'Open STL', content);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(platform.files.listPaths()).toEqual([]);
    expect(file.releaseFile).toHaveBeenCalledTimes(1);
  });

  test('a file above the size limit is refused without a copy', async () => {
    const platform = await openMeshCapture();
    const file = createPickedFile(platform.files, 'Scan.stl', CUBE);
    platform.filePicker.pickFile.mockResolvedValue({ ...file, byteCount: MAX_MESH_BYTE_COUNT + 1 });

    pressButton('Open STL');

    expect(await screen.findByText(/^The limit is 100 MB and 1 million/)).toBeOnTheScreen();
    expect(file.copyTo).not.toHaveBeenCalled();
  });

  test('a full disk is explained', async () => {
    const platform = await openMeshCapture();
    platform.setDiskFull(true);

    pickStlFile(platform, 'Open STL', CUBE);

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  });
});
