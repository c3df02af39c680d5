import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';

import { writeBase64File } from '../files/fileOperations';
import type { CameraPreviewHandle } from './Camera';
import { ExpoCameraPreview } from './ExpoCameraPreview';

const mockTakePicture = jest.fn();
jest.mock('expo-camera', () => ({
  CameraView: ({ ref }) => {
    ref.current = { takePictureAsync: mockTakePicture };
    return null;
  },
}));

function renderPreview(layout = { width: 390, height: 600 }) {
  const ref = createRef<CameraPreviewHandle>();
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(<ExpoCameraPreview ref={ref} isTorchOn={false} {...callbacks} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout } });
  return ref.current;
}

async function stubPicture() {
  const file = new File(Paths.cache, 'Camera/1.jpg');
  await writeBase64File(file, 'AAEC');
  mockTakePicture.mockResolvedValue({ uri: file.uri, exif: { FocalLenIn35mmFilm: 26 } });
  return file;
}

test.each([
  [
    { width: 390, height: 600 },
    { width: 450, height: 600 },
  ],
  [
    { width: 800, height: 300 },
    { width: 800, height: 600 },
  ],
])('in a parent of %o the camera view keeps the shape of the sensor', (layout, expectedSize) => {
  renderPreview(layout);

  expect(screen.UNSAFE_getByType(CameraView).props.style).toEqual(expectedSize);
});

test('a capture gives the photo and its focal length', async () => {
  await stubPicture();

  expect(await renderPreview().capturePhoto()).toEqual({ data: 'AAEC', focalLength35Mm: 26 });
});

test('a capture deletes the camera’s file', async () => {
  const file = await stubPicture();

  await renderPreview().capturePhoto();

  expect(file.exists).toBe(false);
});
