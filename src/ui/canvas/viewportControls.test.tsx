import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';

import { fireGesture, waitForUiRuntime } from '../../../test/support/canvasGestures';
import { createTestServices, renderWithProviders } from '../../../test/support/renderWithProviders';
import { duration } from '../theme';
import { useViewport, type Viewport } from './useViewport';
import { useViewportActions } from './useViewportActions';
import { useViewportGesture } from './useViewportGesture';
import { mapFromScreen, type ScreenPoint } from './viewTransform';

const BOUNDS = { minX: 0, minY: 0, maxX: 100, maxY: 100, width: 100, height: 100 };
const FRAME = { x: 0, y: 0, width: 100, height: 100 };
const FRAME_CENTER = { x: 50, y: 50 };

function TestCanvas({ onMount }: { readonly onMount: (viewport: Viewport) => void }): ReactNode {
  const viewport = useViewport({ bounds: BOUNDS, frame: FRAME, yAxis: 'down' });
  const actions = useViewportActions(viewport);
  useEffect(() => onMount(viewport), [onMount, viewport]);
  return (
    <GestureDetector gesture={useViewportGesture(viewport)}>
      <View accessible accessibilityLabel="Canvas" {...actions} />
    </GestureDetector>
  );
}

/** Returns a function that reads the zoom and the content point at the centre of the frame. */
async function renderCanvas() {
  const onMount = jest.fn<void, [Viewport]>();
  await renderWithProviders(<TestCanvas onMount={onMount} />, await createTestServices());
  await waitForUiRuntime();
  return () => {
    const transform = onMount.mock.calls[0][0].getTransform();
    return { scale: transform.scale, ...mapFromScreen(transform, FRAME_CENTER) };
  };
}

async function waitForCamera(): Promise<void> {
  await waitForUiRuntime();
  await act(() => new Promise((resolve) => setTimeout(resolve, duration.camera)));
  await waitForUiRuntime();
  await waitForUiRuntime();
}

async function doubleTap(point: ScreenPoint): Promise<void> {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state }));
  await fireGesture('canvas-double-tap', events);
  await waitForCamera();
}

test('a double tap zooms in and centres the tapped point', async () => {
  const readView = await renderCanvas();

  await doubleTap({ x: 80, y: 20 });

  expect(readView()).toEqual({ scale: 3, x: 80, y: 20 });
});

test('the third double tap fits the content again', async () => {
  const readView = await renderCanvas();
  await doubleTap({ x: 80, y: 20 });
  await doubleTap(FRAME_CENTER);

  await doubleTap(FRAME_CENTER);

  expect(readView()).toEqual({ scale: 1, x: 50, y: 50 });
});

test.each([
  ['zoomIn', { scale: 2, x: 50, y: 50 }],
  ['zoomOut', { scale: 0.5, x: 50, y: 50 }],
  ['panLeft', { scale: 1, x: 100, y: 50 }],
  ['panDown', { scale: 1, x: 50, y: 0 }],
])('the accessibility action %s changes the view', async (actionName, expectedView) => {
  const readView = await renderCanvas();

  fireEvent(screen.getByLabelText('Canvas'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  await waitForCamera();
  expect(readView()).toEqual(expectedView);
});
