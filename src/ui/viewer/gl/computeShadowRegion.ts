import {
  computeBoundingRadius,
  getBoundsSize3,
  type Bounds3,
} from '../../../core/geometry/vector3';
import type { ScreenRectangle } from '../../../core/rendering/camera';
import { GRID, SHADOWS } from '../../../core/rendering/solidShading';
import { BLUR_REACH_TEXELS, SHADOW_TEXTURE_SIZE } from './groundShaders';

/** Returns the texels that the blurred shadows of a mesh with `bounds` can reach. */
export function computeShadowRegion(bounds: Bounds3): ScreenRectangle {
  const texelsPerUnit = SHADOW_TEXTURE_SIZE / (2 * GRID.extent * computeBoundingRadius(bounds));
  const [width, depth, height] = getBoundsSize3(bounds).map((side) => side * texelsPerUnit);
  const findStart = (side: number): number =>
    Math.floor((SHADOW_TEXTURE_SIZE - side) / 2 - BLUR_REACH_TEXELS);
  const [x, y] = [findStart(width), findStart(depth)];
  // The cast offset is positive on both axes.
  return {
    x,
    y,
    width: SHADOW_TEXTURE_SIZE - 2 * x + Math.ceil(SHADOWS.castOffset.x * height),
    height: SHADOW_TEXTURE_SIZE - 2 * y + Math.ceil(SHADOWS.castOffset.y * height),
  };
}
