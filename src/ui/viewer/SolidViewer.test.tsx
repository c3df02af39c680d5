import { act, fireEvent, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { Profiler } from 'react';
import type { AccessibilityActionInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { fireGesture, waitForUiRuntime } from '../../../test/support/canvasGestures';
import { changeAppState } from '../../../test/support/changeAppState';
import { pressButton } from '../../../test/support/controlActions';
import { createCubeMesh } from '../../../test/support/displayMeshFixtures';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { CameraController } from './CameraController';
import { SolidViewer } from './SolidViewer';

/** Returns a context whose methods are mocks that succeed. It checks calls, not pictures. */
function createMockContext(overrides: Record<string, unknown> = {}) {
  const members: Record<string | symbol, unknown> = {
    drawingBufferWidth: 780,
    drawingBufferHeight: 1688,
    isContextLost: () => false,
    // A mock here would make the context look like a promise.
    then: false,
    ...overrides,
  };
  return new Proxy(members, {
    get: (_target, name) =>
      (members[name] ??= /^[A-Z]/.test(String(name)) ? 1 : jest.fn(() => ({}))),
  }) as Record<string, jest.Mock>;
}

async function attachContext(gl = createMockContext()) {
  act(() => screen.UNSAFE_getByType(GLView).props.onContextCreate(gl));
  await waitForUiRuntime();
  return gl;
}

async function renderViewer() {
  const camera = new CameraController(0);
  const onRender = jest.fn();
  await renderWithProviders(
    <Profiler id="viewer" onRender={onRender}>
      <SolidViewer
        camera={camera}
        mesh={createCubeMesh(20)}
        isLoading={false}
        panelInsets={{ bottom: 300, left: 0, right: 0 }}
        accessibilityLabel="Cube"
      />
    </Profiler>,
  );
  return { camera, onRender };
}

async function dragFingers(numberOfPointers: number): Promise<void> {
  await fireGesture('viewer-pan', [
    { state: State.BEGAN, translationX: 0, numberOfPointers },
    { state: State.ACTIVE, translationX: 0, numberOfPointers },
    { translationX: 40, numberOfPointers },
    { state: State.END, translationX: 40, numberOfPointers },
  ]);
  await waitForUiRuntime();
}

afterEach(() => jest.restoreAllMocks());

test('a still model is presented once', async () => {
  await renderViewer();
  const gl = await attachContext();

  await waitForUiRuntime();

  expect(gl.endFrameEXP).toHaveBeenCalledTimes(1);
});

test('an orbit draws a frame without rendering a component', async () => {
  const { onRender } = await renderViewer();
  const gl = await attachContext();
  onRender.mockClear();

  await dragFingers(1);

  expect(gl.endFrameEXP).toHaveBeenCalledTimes(2);
  expect(onRender).not.toHaveBeenCalled();
});

test('two fingers pan without turning the model', async () => {
  const { camera } = await renderViewer();
  const before = camera.getCamera();

  await dragFingers(2);

  expect(camera.getCamera()).toEqual({ ...before, screenX: Number(before?.screenX) + 40 });
});

test('a screen reader turns the model with an action', async () => {
  const { camera } = await renderViewer();
  const viewer = screen.getByLabelText('Cube');
  const actions: AccessibilityActionInfo[] = viewer.props.accessibilityActions;
  const actionName = actions.find(({ label }) => label === 'Turn up')?.name;

  fireEvent(viewer, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(camera.getCamera()?.elevationRad).toBeCloseTo(0);
});

test('a context that replaces a lost one receives the mesh', async () => {
  await renderViewer();
  await attachContext();

  const gl = await attachContext();

  expect(gl.bufferData.mock.calls.map(([, values]) => values)).toContainEqual(
    createCubeMesh(20).indices,
  );
});

test('nothing is drawn in the background', async () => {
  await renderViewer();
  await changeAppState('background');

  const gl = await attachContext();

  expect(gl.createProgram).not.toHaveBeenCalled();
});

test('the model is drawn again on return from the background', async () => {
  await renderViewer();
  const gl = await attachContext();
  await changeAppState('background');

  await changeAppState('active');
  await waitForUiRuntime();

  expect(gl.endFrameEXP).toHaveBeenCalledTimes(2);
});

test('shaders that do not link are reported, and Try again replaces the surface', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await renderViewer();
  await attachContext(createMockContext({ getProgramParameter: () => false }));
  const failedSurface = screen.UNSAFE_getByType(GLView).instance;

  pressButton('Try again');

  expect(screen.UNSAFE_getByType(GLView).instance === failedSurface).toBe(false);
});
