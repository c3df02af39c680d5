import type { RgbaImage } from '../../src/engine/photos/RgbaImage';
import type { ReferenceDetection } from '../../src/engine/protocol/referenceApi';
import { reduceImage } from '../../src/engine/vision/image/reduceImage';
import { detectReferences } from '../../src/engine/vision/reference/detectReferences';
import { renderScene, type Paint, type Scene, type SceneObject } from './renderScene';
import { SCENE_CAMERA } from './sceneCamera';

export const paintWhiteTable: Paint = () => [215, 215, 210];
export const paintDarkTable: Paint = () => [50, 45, 40];

export const DARK_PART: SceneObject = {
  widthMm: 50,
  heightMm: 50,
  thicknessMm: 0,
  cornerRadiusMm: 0,
  center: { x: -60, y: 0 },
  angleDeg: 5,
  paint: () => [40, 40, 40],
};

export function detectInImage(
  image: RgbaImage,
  focalLength35Mm: number | null = null,
): ReferenceDetection {
  return detectReferences(image, reduceImage(image), {
    widthPx: image.width,
    heightPx: image.height,
    focalLength35Mm,
  });
}

export function detectInScene(scene: Partial<Scene>): ReferenceDetection {
  const image = renderScene({
    camera: SCENE_CAMERA,
    table: paintWhiteTable,
    objects: [],
    ...scene,
  });
  return detectInImage(image, SCENE_CAMERA.focalLength35Mm);
}
