import { screen } from '@testing-library/react-native';

import { pressEnabledButton } from './support/controlActions';
import { readPhoto } from './support/readPhoto';
import { renderApp } from './support/renderApp';

const PHOTO = readPhoto('test/fixtures/photos/blank.jpg');

/** Capture stays mounted below Calibration, where it is hidden from the default queries. */
function queryCameraPreview() {
  return screen.queryByTestId('camera-preview', { includeHiddenElements: true });
}

async function takePhoto(projectType: RegExp) {
  const { platform } = await renderApp();
  platform.camera.capturePhoto.mockResolvedValue(PHOTO);
  await pressEnabledButton(projectType);
  await pressEnabledButton('Take photo');
}

test('the camera of a vector project stops while Calibration covers it', async () => {
  await takePhoto(/^Vector/);

  await screen.findByText('This photo is blank');

  expect(queryCameraPreview()).toBeNull();
});

test('the camera of a mesh project stops while Calibration covers it', async () => {
  await takePhoto(/^Mesh/);

  await pressEnabledButton('Continue');
  await screen.findByText('This photo is blank');

  expect(queryCameraPreview()).toBeNull();
});

test('the camera runs again after Retake', async () => {
  await takePhoto(/^Vector/);

  await pressEnabledButton('Retake');

  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});
