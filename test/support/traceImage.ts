import { createNodeContext } from '../../scripts/engine/createNodeContext';
import type { Calibration } from '../../src/core/calibration/calibration';
import { computeBounds } from '../../src/core/geometry/bounds';
import { DEFAULT_TRACE_SETTINGS, type TraceSettings } from '../../src/core/vector/traceSettings';
import { PhotoCache } from '../../src/engine/photos/PhotoCache';
import type { RgbaImage } from '../../src/engine/photos/RgbaImage';
import type { TraceResult } from '../../src/engine/protocol/traceApi';
import { createTraceHandlers } from '../../src/engine/vision/traceHandlers';
import { SCENE_CAMERA } from './sceneCamera';

export type TraceOptions = Partial<Calibration & TraceSettings>;
export type Tracer = (options?: TraceOptions) => Promise<TraceResult>;

/** Returns a function that traces `image` with one engine, uncalibrated unless its options say otherwise. */
export function createTracer(image: RgbaImage): Tracer {
  const { focalLength35Mm } = SCENE_CAMERA;
  const photo = { path: 'photo', widthPx: image.width, heightPx: image.height, focalLength35Mm };
  const photoCache = new PhotoCache();
  photoCache.storeImage(photo.path, image);
  const handlers = createTraceHandlers(photoCache);
  return async ({ reference = { method: 'none' }, thicknessMm = null, ...settings } = {}) =>
    handlers.traceOutlines(
      {
        photo,
        calibration: { reference, thicknessMm },
        settings: { ...DEFAULT_TRACE_SETTINGS, ...settings },
      },
      createNodeContext(),
    );
}

export function traceImage(image: RgbaImage, options?: TraceOptions): Promise<TraceResult> {
  return createTracer(image)(options);
}

/** Returns the width and height of each contour, rounded to whole units. */
export function listSizes({ contours }: TraceResult): number[][] {
  return contours.map((contour) => {
    const { width, height } = computeBounds([contour]);
    return [Math.round(width), Math.round(height)];
  });
}
