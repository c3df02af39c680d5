import { createCubeMesh } from '../../../test/support/displayMeshFixtures';
import { pressButton, selectRadio } from '../../../test/support/controlActions';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import {
  computeCameraFrame,
  DEFAULT_CAMERA_ANGLES,
  type OrbitCamera,
} from '../../core/rendering/camera';
import { CameraController } from './CameraController';
import { CameraPanel } from './CameraPanel';

/** Returns a function that reads the panel's camera. */
async function renderPanel(): Promise<() => OrbitCamera> {
  const controller = new CameraController(0);
  controller.setFraming({
    mesh: createCubeMesh(20),
    extraPoints: [],
    area: { x: 20, y: 100, width: 300, height: 500 },
    homeAngles: DEFAULT_CAMERA_ANGLES,
  });
  await renderWithProviders(<CameraPanel camera={controller} onClose={jest.fn()} />);
  return () => controller.getCamera() as OrbitCamera;
}

test.each([
  ['Front', [0, -1, 0]],
  ['Back', [0, 1, 0]],
  ['Left', [-1, 0, 0]],
  ['Right', [1, 0, 0]],
  ['Top', [0, 0, 1]],
  ['Bottom', [0, 0, -1]],
])('%s puts the eye on that side of the model', async (name, direction) => {
  const getCamera = await renderPanel();

  pressButton(name);

  expect(computeCameraFrame(getCamera()).backward).toEqual(
    direction.map((value) => expect.closeTo(value)),
  );
});

test('an arrow turns the model by 30°', async () => {
  const getCamera = await renderPanel();

  pressButton('Turn left');

  expect(getCamera().azimuthRad - DEFAULT_CAMERA_ANGLES.azimuthRad).toBeCloseTo(Math.PI / 6);
});

test('in Move, an arrow pans without turning the model', async () => {
  const getCamera = await renderPanel();
  const before = getCamera();
  selectRadio('Move');

  pressButton('Move down');

  expect(getCamera()).toEqual({ ...before, screenY: before.screenY + 48 });
});

test('Zoom in enlarges the model by half', async () => {
  const getCamera = await renderPanel();
  const { focalLength } = getCamera();

  pressButton('Zoom in');

  expect(getCamera().focalLength / focalLength).toBeCloseTo(1.5);
});
