import { createCubeMesh } from '../../../test/support/displayMeshFixtures';
import { computePointBounds } from '../../core/geometry/bounds';
import { getBoundsCorners3, type Vector3 } from '../../core/geometry/vector3';
import { createProjector, DEFAULT_CAMERA_ANGLES } from '../../core/rendering/camera';
import { CameraController } from './CameraController';

const ANIMATION_MS = 360;
const AREA = { x: 20, y: 100, width: 300, height: 500 };
const CORNER: Vector3 = [10, -10, 20];

function frameCube(controller: CameraController, sideMm: number, isImmediate = false): void {
  const mesh = createCubeMesh(sideMm);
  controller.setFraming(
    { mesh, extraPoints: [], area: AREA, homeAngles: DEFAULT_CAMERA_ANGLES },
    { isImmediate },
  );
}

function createController(): CameraController {
  const controller = new CameraController(ANIMATION_MS);
  frameCube(controller, 20);
  return controller;
}

function projectPoint(controller: CameraController, point: Vector3) {
  const camera = controller.getCamera();
  if (camera === null) {
    throw new Error('The controller has no camera');
  }
  return createProjector(camera)(point);
}

function measureCubeWidth(controller: CameraController, sideMm: number): number {
  const corners = getBoundsCorners3(createCubeMesh(sideMm).bounds);
  return computePointBounds(corners.map((corner) => projectPoint(controller, corner))).width;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first mesh fills the area at once', () => {
  expect(measureCubeWidth(createController(), 20)).toBeCloseTo(AREA.width);
});

test('a larger mesh starts at the old scale', () => {
  const controller = createController();

  frameCube(controller, 40);

  expect(measureCubeWidth(controller, 40) / AREA.width).toBeCloseTo(2, 0);
});

test('a larger mesh fits once the animation has ended', () => {
  const controller = createController();
  frameCube(controller, 40);

  jest.advanceTimersByTime(ANIMATION_MS);

  expect(measureCubeWidth(controller, 40)).toBeCloseTo(AREA.width);
});

test('a mesh that a slider reshapes fits at once', () => {
  const controller = createController();

  frameCube(controller, 40, true);

  expect(measureCubeWidth(controller, 40)).toBeCloseTo(AREA.width);
});

test('a rebuild keeps the zoom that the user chose', () => {
  const controller = createController();
  controller.zoomBy(2, { x: 0, y: 0 });

  frameCube(controller, 20);
  jest.advanceTimersByTime(ANIMATION_MS);

  expect(measureCubeWidth(controller, 20)).toBeCloseTo(2 * AREA.width);
});

test('a pinch keeps the point between the fingers in place', () => {
  const controller = createController();
  const focus = projectPoint(controller, CORNER);

  controller.zoomBy(3, focus);

  expect(projectPoint(controller, CORNER).x).toBeCloseTo(focus.x);
});

test('a pinch cannot shrink the model out of sight', () => {
  const controller = createController();

  controller.zoomBy(0, { x: 0, y: 0 });

  expect(measureCubeWidth(controller, 20)).toBeCloseTo(0.3 * AREA.width);
});

test('the near side of the model follows an orbiting finger', () => {
  const controller = createController();
  const { x: startX } = projectPoint(controller, CORNER);

  controller.orbitBy({ x: 30, y: 0 });

  expect(projectPoint(controller, CORNER).x).toBeGreaterThan(startX);
});

test('an orbit stops straight above the model', () => {
  const controller = createController();

  controller.orbitBy({ x: 0, y: 5000 });

  expect(controller.getCamera()?.elevationRad).toBe(Math.PI / 2);
});

test('zoom to fit returns to the first view', () => {
  const controller = createController();
  const firstCamera = controller.getCamera();
  controller.orbitBy({ x: 900, y: 40 });
  controller.panBy({ x: 50, y: 50 });

  controller.zoomToFit();
  jest.advanceTimersByTime(ANIMATION_MS);

  expect(controller.getCamera()).toEqual(firstCamera);
});

test('a step during the animation of another adds to it in full', () => {
  const controller = createController();
  const startX = projectPoint(controller, CORNER).x;
  const panRight = (): void => controller.panBy({ x: 40, y: 0 });
  controller.animateStep(panRight);
  jest.advanceTimersByTime(ANIMATION_MS / 10);

  controller.animateStep(panRight);
  jest.advanceTimersByTime(ANIMATION_MS);

  expect(projectPoint(controller, CORNER).x).toBeCloseTo(startX + 80);
});
