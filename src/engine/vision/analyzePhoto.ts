import type { Reference } from '../../core/calibration/calibration';
import type { TraceSubject } from '../../core/vector/traceSettings';
import { isCutout, renderAlpha } from '../photos/cutout';
import type { RgbaImage } from '../photos/RgbaImage';
import { reduceImage, type ReducedImage } from './image/reduceImage';
import {
  createCutoutMap,
  createForegroundMap,
  type ForegroundMap,
} from './segmentation/foregroundMap';
import { listSearchAreas, type SearchArea } from './segmentation/searchArea';
import { createInkMap } from './sketch/inkMap';
import { isLineDrawing } from './sketch/isLineDrawing';

const HISTOGRAM_BIN_COUNT = 64;

interface PhotoPixels {
  readonly image: RgbaImage;
  readonly reducedImage: ReducedImage;
}

/** Everything about a photo that the sliders and corrections do not change. */
export interface PhotoAnalysis extends PhotoPixels {
  readonly subject: TraceSubject;
  readonly searchArea: SearchArea;
  readonly map: ForegroundMap;
  readonly histogram: readonly number[];
}

export function computeHistogram({ values }: ForegroundMap): number[] {
  const counts = new Int32Array(HISTOGRAM_BIN_COUNT);
  for (let cell = 0; cell < values.length; cell++) {
    counts[(values[cell] * HISTOGRAM_BIN_COUNT) >> 8]++;
  }
  return [...counts];
}

function renderCutout(cutout: RgbaImage): PhotoPixels {
  const image = renderAlpha(cutout);
  return { image, reducedImage: reduceImage(image) };
}

function hasForeground({ map }: PhotoAnalysis): boolean {
  return map.values.some((value) => value > map.automaticThreshold);
}

/**
 * Finds the foreground beside or on `reference`. A null `subject` is chosen from the photo.
 * Transparent artwork is replaced by a drawing of its alpha, so its colours do not matter.
 */
export function analyzePhoto(
  photoPixels: PhotoPixels,
  reference: Reference,
  subject: TraceSubject | null,
): PhotoAnalysis {
  const usesAlpha = isCutout(photoPixels.reducedImage);
  const pixels = usesAlpha ? renderCutout(photoPixels.image) : photoPixels;
  const { reducedImage } = pixels;
  const createPartMap = usesAlpha ? createCutoutMap : createForegroundMap;
  const analyzeArea = (searchArea: SearchArea): PhotoAnalysis => {
    const inkMap = subject === 'part' ? null : createInkMap(reducedImage, searchArea);
    const isSketch = inkMap !== null && (subject === 'sketch' || isLineDrawing(inkMap));
    const map = isSketch ? inkMap : createPartMap(reducedImage, searchArea);
    return {
      ...pixels,
      subject: isSketch ? 'sketch' : 'part',
      searchArea,
      map,
      histogram: computeHistogram(map),
    };
  };
  const [searchArea, otherArea] = listSearchAreas(reference, reducedImage);
  const analysis = analyzeArea(searchArea);
  return otherArea && !hasForeground(analysis) ? analyzeArea(otherArea) : analysis;
}
