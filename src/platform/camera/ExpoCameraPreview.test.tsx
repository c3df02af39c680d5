import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { ExpoCameraPreview } from './ExpoCameraPreview';

jest.mock('expo-camera', () => ({ CameraView: () => null }));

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
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(<ExpoCameraPreview ref={createRef()} isTorchOn={false} {...callbacks} />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout } });

  expect(screen.UNSAFE_getByType(CameraView).props.style).toEqual(expectedSize);
});
