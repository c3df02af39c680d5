import { NO_REFERENCE, type Photo, type Reference } from '../../core/calibration/calibration';
import { computeImageToPlane, getLensPrior, type Camera } from '../../core/calibration/camera';
import { computeSignedArea } from '../../core/geometry/area';
import { computeBounds } from '../../core/geometry/bounds';
import type { Contour } from '../../core/geometry/contour';
import {
  createScaling,
  invertMatrix,
  mapImageToDrawing,
  multiplyMatrices,
  type Matrix3,
} from '../../core/geometry/matrix3';
import { transformContour } from '../../core/geometry/transformContour';
import type { RetakeReason, View } from '../../core/mesh/views';
import { DEFAULT_TRACE_SETTINGS, type TraceSettings } from '../../core/vector/traceSettings';
import type { CallContext, Handlers } from '../CallContext';
import type { PhotoCache } from '../photos/PhotoCache';
import { isPhotoError } from '../protocol/EngineError';
import type { ReferenceApi } from '../protocol/referenceApi';
import type { TraceApi } from '../protocol/traceApi';
import { loadManifold } from '../solids/manifoldModule';
import { measureCamera } from '../vision/reference/measureCamera';
import type { TableOutline } from './Observation';
import { selectPart } from './selectPart';

const TRACE_SETTINGS: TraceSettings = { ...DEFAULT_TRACE_SETTINGS, subject: 'part' };
/** A part that covers less of the photo is a speck. */
const MIN_PHOTO_AREA_FRACTION = 5e-4;
/** An outline this near to the photo's border, relative to its long side, follows that border. */
const BORDER_FRACTION = 0.012;

export interface VisionServices {
  readonly photoCache: PhotoCache;
  readonly handlers: Handlers<ReferenceApi & TraceApi>;
}

export type ViewTrace = TableOutline | RetakeReason;

/** Without a reference the phone counts as level, and one pixel on the table as one unit. */
function assumeCamera(photo: Photo): Camera {
  const { lens } = getLensPrior(photo);
  return { ...lens, heightMm: lens.focalLengthPx, nadir: { x: 0, y: 0 } };
}

function isSpeck(outline: Contour, tableToImage: Matrix3, { widthPx, heightPx }: Photo): boolean {
  const areaPx2 = Math.abs(computeSignedArea(transformContour(outline, tableToImage)));
  return areaPx2 < MIN_PHOTO_AREA_FRACTION * widthPx * heightPx;
}

function isCutOff(outline: Contour, tableToImage: Matrix3, { widthPx, heightPx }: Photo): boolean {
  const { minX, minY, maxX, maxY } = computeBounds([transformContour(outline, tableToImage)]);
  const clearancePx = Math.min(minX, minY, widthPx - maxX, heightPx - maxY);
  return clearancePx < BORDER_FRACTION * Math.max(widthPx, heightPx);
}

/** Returns the mean factor by which the homography `matrix` scales the lengths of `outline`. */
function measureScale(outline: Contour, matrix: Matrix3): number {
  const areaRatio =
    computeSignedArea(transformContour(outline, matrix)) / computeSignedArea(outline);
  return Math.sqrt(Math.abs(areaRatio));
}

async function traceWithReference(
  view: View,
  reference: Reference,
  { photoCache, handlers }: VisionServices,
  context: CallContext,
): Promise<ViewTrace> {
  const { photo, guide, typedImageToDrawing } = view;
  // Without a thickness no wall is removed, so the trace is the whole silhouette.
  const { contours, summary } = await handlers.traceOutlines(
    {
      photo,
      calibration: { reference, thicknessMm: 0 },
      settings: { ...TRACE_SETTINGS, guides: guide ? [guide] : [] },
    },
    context,
  );
  const measuredCamera = measureCamera(
    await photoCache.loadImage(photo.path, context),
    reference,
    photo,
  );
  const camera = measuredCamera ?? assumeCamera(photo);
  const imageToTable = computeImageToPlane(camera, 0);
  const drawingToTable = multiplyMatrices(imageToTable, invertMatrix(summary.imageToDrawing));
  const part = selectPart(
    contours.map((contour) => transformContour(contour, drawingToTable)),
    mapImageToDrawing(imageToTable, camera.principalPoint),
    await loadManifold(),
  );
  const tableToImage = invertMatrix(imageToTable);
  if (part.length === 0 || isSpeck(part[0], tableToImage, photo)) {
    return 'noOutline';
  }
  if (summary.touchesBorder && isCutOff(part[0], tableToImage, photo)) {
    return 'outlineCutOff';
  }
  // Skip on the front view chooses pixels, also where a detected card has helped the trace.
  const isSkipped = view.label === 'front' && view.reference?.method === 'none';
  const unitScale = isSkipped ? measureScale(part[0], tableToImage) : 1;
  return {
    contours: part.map((contour) => transformContour(contour, createScaling(unitScale))),
    cameraHeight: unitScale * camera.heightMm,
    isCalibrated: measuredCamera !== null && !isSkipped,
    typedScale:
      typedImageToDrawing &&
      measureScale(part[0], multiplyMatrices(typedImageToDrawing, tableToImage)) / unitScale,
  };
}

async function traceWithDetectedCard(
  view: View,
  services: VisionServices,
  context: CallContext,
): Promise<ViewTrace> {
  const { candidates } = await services.handlers.detectReferences({ photo: view.photo }, context);
  const card = candidates.find(({ method }) => method === 'card');
  const trace = card ? await traceWithReference(view, card, services, context) : 'noOutline';
  // With nothing beside it, the rectangle that looked like a card was the part.
  return trace === 'noOutline' ? traceWithReference(view, NO_REFERENCE, services, context) : trace;
}

/** Returns the part's outline in the photo of `view`, or the reason why the photo is unusable. */
export async function traceView(
  view: View,
  services: VisionServices,
  context: CallContext,
): Promise<ViewTrace> {
  const { reference } = view;
  // A card that stays in the traced area shifts the threshold, which lets shadows into the outline.
  const isStated = reference !== null && reference.method !== 'none';
  try {
    return await (isStated
      ? traceWithReference(view, reference, services, context)
      : traceWithDetectedCard(view, services, context));
  } catch (error) {
    if (isPhotoError(error)) {
      return 'photoUnreadable';
    }
    throw error;
  }
}
