import { computeBoundingRadius, type Bounds3 } from '../../../core/geometry/vector3';
import { GRID, SHADOWS } from '../../../core/rendering/solidShading';
import { computeShadowRegion } from './computeShadowRegion';
import { BLUR_REACH_TEXELS, SHADOW_TEXTURE_SIZE } from './groundShaders';

test('the region holds the blurred cast shadow of a tall part', () => {
  const bounds: Bounds3 = { min: [-5, -5, 0], max: [5, 5, 100] };
  const tipMm = 5 + SHADOWS.castOffset.x * 100;
  const tipFraction = 0.5 + tipMm / (2 * GRID.extent * computeBoundingRadius(bounds));

  const { x, width } = computeShadowRegion(bounds);

  expect(x + width).toBeGreaterThanOrEqual(tipFraction * SHADOW_TEXTURE_SIZE + BLUR_REACH_TEXELS);
});
