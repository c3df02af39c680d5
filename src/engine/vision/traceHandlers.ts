import type { Handlers } from '../CallContext';
import type { CameraModel } from '../../core/calibration/camera';
import type { Polyline } from '../contours/Polyline';
import type { PhotoCache } from '../photos/PhotoCache';
import type { TraceApi } from '../protocol/traceApi';
import { analyzePhoto, type PhotoAnalysis } from './analyzePhoto';
import { createDrawing } from './createDrawing';
import { LastValueCache } from './LastValueCache';
import { thresholdMap } from './outline/selectRegions';
import { traceTopFace } from './outline/traceTopFace';
import { computeTopToBottom } from './outline/wallGeometry';
import { measureCamera } from './reference/measureCamera';
import { traceCenterlines } from './sketch/traceCenterlines';
import { estimateUncertainty } from './uncertainty';

export function createTraceHandlers(photoCache: PhotoCache): Handlers<TraceApi> {
  const cameraCache = new LastValueCache<CameraModel | null>();
  const analysisCache = new LastValueCache<PhotoAnalysis>();
  const polylineCache = new LastValueCache<Polyline[]>();
  return {
    async traceOutlines({ photo, calibration, settings }, context) {
      const { reference } = calibration;
      const image = await photoCache.loadImage(photo.path, context);
      await context.reportProgress(0.3);
      const camera = cameraCache.getValue([photo, reference], () =>
        measureCamera(image, reference, photo),
      );
      const { subject, map, histogram } = analysisCache.getValue(
        [photo, reference, settings.subject],
        () => analyzePhoto(photoCache.getReducedImage(image), reference, settings.subject),
      );
      await context.reportProgress(0.8);
      const isSketch = subject === 'sketch';
      const heightMm = calibration.thicknessMm ?? (isSketch ? 0 : 2);
      const threshold = settings.threshold ?? map.automaticThreshold;
      const minAreaPx2 = settings.minAreaPx2 ?? 12 * map.cellSizePx ** 2;
      const polylines = polylineCache.getValue(
        [photo, calibration, subject, threshold, minAreaPx2, settings.corrections],
        () =>
          isSketch
            ? traceCenterlines(image, map, { threshold, minAreaPx2 })
            : traceTopFace(
                {
                  image,
                  mask: thresholdMap(map, threshold),
                  topToBottom: computeTopToBottom(camera, heightMm),
                },
                minAreaPx2,
              ),
      );
      const { contours, imageToDrawing } = createDrawing(polylines, {
        camera,
        heightMm,
        smoothing: settings.smoothing,
        isSketch,
      });
      const uncertainty =
        camera && contours.length > 0
          ? estimateUncertainty({
              contours,
              imageToDrawing,
              camera,
              calibration,
              heightMm,
              hasWalls: !isSketch,
            })
          : { uncertaintyMm: null, advice: [] };
      return {
        contours,
        summary: {
          imageToDrawing,
          threshold,
          minAreaPx2,
          subject,
          histogram,
          ...uncertainty,
          touchesPhotoEdge: false,
        },
      };
    },
  };
}
