import { createCubeMesh } from '../../../test/support/displayMeshFixtures';
import { getBoundsCorners3 } from '../../core/geometry/vector3';
import { createLinearDimension, FRONT, RIGHT } from '../../core/presets/dimensions';
import { fitCamera } from '../../core/rendering/camera';
import type { DimensionVariant } from '../canvas/dimensions/dimension';
import { projectDimensions } from './projectDimensions';

const { bounds } = createCubeMesh(20);

/** Projects a dimension along the cube's bottom front edge. */
function projectWidth({ lengthMm = 20, azimuthRad = 0, variant = 'default' as DimensionVariant }) {
  const area = { x: 45, y: 100, width: 300, height: 300 };
  const angles = { azimuthRad, elevationRad: 0.7 };
  const camera = fitCamera(bounds, getBoundsCorners3(bounds), area, angles);
  const anchor = createLinearDimension('widthMm', lengthMm, {
    start: [-10, -10, 0],
    direction: RIGHT,
    outward: FRONT,
  });
  const dimension = { id: 'width', label: '', variant, anchor: { ...anchor, isOverall: true } };
  return projectDimensions([dimension], { camera, bounds, width: 390, bottom: 844 }).width;
}

test('a dimension line keeps about 26 points from the part', () => {
  const geometry = projectWidth({});

  expect(geometry?.kind === 'linear' && geometry.start.y - geometry.startFeature.y).toBeCloseTo(
    26,
    -1,
  );
});

test('a dimension behind the model is hidden', () => {
  expect(projectWidth({ azimuthRad: Math.PI })).toBeUndefined();
});

test('the selected dimension is shown behind the model too', () => {
  expect(projectWidth({ azimuthRad: Math.PI, variant: 'selected' })?.kind).toBe('linear');
});

test('a selected dimension without room for arrowheads gets a leader', () => {
  expect(projectWidth({ lengthMm: 0.5, variant: 'selected' })?.kind).toBe('leader');
});

test('the leader of an overall dimension rises, clear of the dimensions below the model', () => {
  expect(projectWidth({ lengthMm: 0.5, variant: 'selected' })).toMatchObject({
    direction: { y: -1 },
  });
});
