import { fireEvent, screen } from '@testing-library/react-native';

import { pressEnabledButton } from '../../../test/support/controlActions';
import { createPickedFile } from '../../../test/support/createPickedFile';
import type { TestPlatform } from '../../../test/support/createTestPlatform';
import { openProjectMenu } from '../../../test/support/openProjectMenu';
import { storeParametricProject } from '../../../test/support/parametricEditorActions';
import { renderApp } from '../../../test/support/renderApp';
import { createTestServices } from '../../../test/support/renderWithProviders';
import { storeVectorProject } from '../../../test/support/storedVectorProject';
import { createModel } from '../../core/presets/parametricModel';

/** Launches the app with two projects. `savedFiles` receives each backup. */
async function launchWithProjects() {
  const { platform, storage } = await createTestServices();
  await storeVectorProject(storage, { name: 'Plate' });
  await storeVectorProject(storage, { name: 'Hinge 1/2' });
  const savedFiles: { fileName: string; bytes: Buffer }[] = [];
  platform.sharing.saveFile.mockImplementation(async ({ fileName, path }) => {
    savedFiles.push({
      fileName,
      bytes: Buffer.from(await platform.files.readFile(path), 'base64'),
    });
    return 'completed';
  });
  await renderApp({ platform });
  return { platform, savedFiles };
}

async function openBackupScreen() {
  await pressEnabledButton('Settings');
  await pressEnabledButton('Back up and restore');
}

async function saveBackup() {
  await pressEnabledButton('Save backup');
}

async function restoreOnNewPhone(content: string | Buffer): Promise<TestPlatform> {
  const { platform } = await renderApp();
  await openBackupScreen();
  platform.filePicker.pickFile.mockResolvedValue(
    createPickedFile(platform.files, 'Backup.zip', content),
  );
  await pressEnabledButton('Choose a backup');
  return platform;
}

test('the screen mentions no photos when all projects are parametric', async () => {
  const { platform, storage } = await createTestServices();
  await storeParametricProject(storage, createModel('flange'));
  await renderApp({ platform });

  await openBackupScreen();
  await screen.findByText(/^Saves your 1 project/);

  expect(screen.queryByText('The backup contains your photos')).toBeNull();
});

test('the screen says that a backup contains the photos', async () => {
  await launchWithProjects();

  await openBackupScreen();

  expect(await screen.findByText('The backup contains your photos')).toBeOnTheScreen();
});

test('a backup of all projects brings them to Home on another phone', async () => {
  const { savedFiles } = await launchWithProjects();
  await openBackupScreen();
  await saveBackup();
  await screen.findByText('Backup saved');
  screen.unmount();

  await restoreOnNewPhone(savedFiles[0].bytes);

  await screen.findByText('Restored 2 projects');
  await screen.findByText(/^Saves your 2 projects/);
  await pressEnabledButton('Show');
  expect(await screen.findByRole('button', { name: 'Plate' })).toBeOnTheScreen();
});

test('a project’s menu saves that project under a valid file name', async () => {
  const { savedFiles } = await launchWithProjects();
  await openProjectMenu('Hinge 1/2');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Back up' }));

  await saveBackup();

  await screen.findByText('Backup saved');
  expect(savedFiles[0].fileName).toBe('Hinge 1 2 backup.zip');
  expect(savedFiles[0].bytes.includes('"Plate"')).toBe(false);
});

test('a backup counts as no export', async () => {
  const { platform } = await launchWithProjects();
  await openBackupScreen();

  await saveBackup();

  await screen.findByText('Backup saved');
  expect(await platform.database.queryRows({ sql: 'SELECT * FROM export_log' })).toEqual([]);
});

test('a full disk is explained', async () => {
  const { platform } = await launchWithProjects();
  await openBackupScreen();
  platform.setDiskFull(true);

  await saveBackup();

  expect(await screen.findByText(/^Not enough storage/)).toBeOnTheScreen();
});

test('another kind of file is refused with an explanation', async () => {
  await restoreOnNewPhone('solid cube');

  expect(await screen.findByText(/isn’t a Photo CAD backup/)).toBeOnTheScreen();
});
