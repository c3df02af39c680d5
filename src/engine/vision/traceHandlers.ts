import type { CameraModel } from '../../core/calibration/camera';
import type { Handlers } from '../CallContext';
import type { Polyline } from '../contours/Polyline';
import { LastValueCache } from '../LastValueCache';
import type { PhotoCache } from '../photos/PhotoCache';
import type { TraceApi } from '../protocol/traceApi';
import { applyGuides } from '../smart-cut-out/applyGuides';
import { analyzePhoto, type PhotoAnalysis } from './analyzePhoto';
import { createDrawing } from './createDrawing';
import { computePartProjection } from './outline/wallGeometry';
import { measureCamera } from './reference/measureCamera';
import {
  createStatedThickness,
  estimateThickness,
  type Thickness,
} from './thickness/estimateThickness';
import {
  resolveRegionSettings,
  touchesBorder,
  traceSilhouettes,
  traceStrokes,
} from './tracePolylines';
import { estimateUncertainty } from './uncertainty';

/** Shares of a first trace's time that have passed after decoding and after segmentation. */
const DECODED_PROGRESS = 0.3;
const ANALYZED_PROGRESS = 0.85;
const NO_UNCERTAINTY = { uncertaintyMm: null, advice: [] };

/** Each step is cached by its inputs, so a slider repeats only the steps that follow it. */
export function createTraceHandlers(photoCache: PhotoCache): Handlers<TraceApi> {
  const cameraCache = new LastValueCache<CameraModel | null>();
  const analysisCache = new LastValueCache<PhotoAnalysis>();
  const guidedAnalysisCache = new LastValueCache<PhotoAnalysis>();
  const thicknessCache = new LastValueCache<Thickness>();
  const polylineCache = new LastValueCache<Polyline[]>();
  return {
    async traceOutlines({ photo, calibration, settings }, context) {
      const { reference } = calibration;
      const image = await photoCache.loadImage(photo.path, context);
      await context.reportProgress(DECODED_PROGRESS);
      const camera = cameraCache.getValue([photo, reference], () =>
        measureCamera(image, reference, photo),
      );
      const analysisKey = [photo, reference, settings.subject];
      const automaticAnalysis = analysisCache.getValue(analysisKey, () =>
        analyzePhoto(
          { image, reducedImage: photoCache.getReducedImage(image) },
          reference,
          settings.subject,
        ),
      );
      const analysis = guidedAnalysisCache.getValue([analysisKey, settings.guides], () =>
        applyGuides(automaticAnalysis, settings.guides),
      );
      await context.reportProgress(ANALYZED_PROGRESS);

      const { subject, histogram } = analysis;
      const isSketch = subject === 'sketch';
      const thickness =
        calibration.thicknessMm === null && camera && !isSketch
          ? thicknessCache.getValue([analysisKey, settings.guides], () =>
              estimateThickness(analysis, camera),
            )
          : createStatedThickness(calibration.thicknessMm ?? 0);
      const { heightMm, wallHeightMm } = thickness;
      const regionSettings = resolveRegionSettings(analysis, settings);
      const polylines = polylineCache.getValue(
        [photo, calibration, subject, settings.guides, regionSettings],
        () =>
          isSketch
            ? traceStrokes(analysis, regionSettings)
            : traceSilhouettes(
                analysis,
                regionSettings,
                computePartProjection(camera, wallHeightMm),
              ),
      );
      const drawing = createDrawing(polylines, {
        camera,
        heightMm,
        smoothing: settings.smoothing,
        isSketch,
      });
      const uncertainty =
        camera && drawing.contours.length > 0
          ? estimateUncertainty({ ...drawing, camera, calibration, thickness, hasWalls: !isSketch })
          : NO_UNCERTAINTY;
      return {
        contours: drawing.contours,
        summary: {
          imageToDrawing: drawing.imageToDrawing,
          threshold: regionSettings.threshold,
          minAreaPx2: regionSettings.minAreaPx2,
          subject,
          histogram,
          ...uncertainty,
          touchesBorder: touchesBorder(analysis, polylines),
        },
      };
    },
  };
}
