import { screen } from '@testing-library/react-native';

import { pressButton, pressEnabledButton } from '../support/controlActions';
import { createTestPlatform } from '../support/createTestPlatform';
import { readPhoto } from '../support/readPhoto';
import { renderApp } from '../support/renderApp';

async function openCaptureWithoutPermission() {
  const platform = await createTestPlatform();
  platform.camera.permission = 'denied';
  await renderApp({ platform });
  await pressEnabledButton(/^Vector/);
  await screen.findByText('Camera access is off');
  return platform;
}

test('Acceptance check 2: with the camera denied, Capture explains it and opens the settings', async () => {
  const platform = await openCaptureWithoutPermission();

  pressButton('Open settings');

  expect(screen.getByText(/Allow the camera in your phone’s settings/)).toBeOnTheScreen();
  expect(platform.system.openSettings).toHaveBeenCalledTimes(1);
});

test('Acceptance check 2: with the camera denied, a gallery photo reaches Calibration', async () => {
  const platform = await openCaptureWithoutPermission();
  platform.photoLibrary.pickPhoto.mockResolvedValue(
    readPhoto('test/fixtures/photos/square-100mm.jpg'),
  );

  pressButton('Import from gallery');

  expect(await screen.findByText('Card found')).toBeOnTheScreen();
});
