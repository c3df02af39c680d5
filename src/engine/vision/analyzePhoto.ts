import type { Reference } from '../../core/calibration/calibration';
import type { TraceSubject } from '../../core/vector/traceSettings';
import type { ReducedImage } from './image/reduceImage';
import { createForegroundMap, type ForegroundMap } from './segmentation/foregroundMap';
import { listSearchAreas, type SearchArea } from './segmentation/searchArea';
import { createInkMap } from './sketch/inkMap';
import { isLineDrawing } from './sketch/isLineDrawing';

const HISTOGRAM_BIN_COUNT = 64;

/** Everything about a photo that the sliders and corrections do not change. */
export interface PhotoAnalysis {
  readonly subject: TraceSubject;
  readonly map: ForegroundMap;
  readonly histogram: readonly number[];
}

function computeHistogram({ values }: ForegroundMap): number[] {
  const counts = new Int32Array(HISTOGRAM_BIN_COUNT);
  for (let cell = 0; cell < values.length; cell++) {
    counts[(values[cell] * HISTOGRAM_BIN_COUNT) >> 8]++;
  }
  return [...counts];
}

function analyzeArea(
  image: ReducedImage,
  searchArea: SearchArea,
  subject: TraceSubject | null,
): PhotoAnalysis {
  const inkMap = subject === 'part' ? null : createInkMap(image, searchArea);
  const isSketch = inkMap !== null && (subject === 'sketch' || isLineDrawing(inkMap));
  const map = isSketch ? inkMap : createForegroundMap(image, searchArea);
  return { subject: isSketch ? 'sketch' : 'part', map, histogram: computeHistogram(map) };
}

function hasForeground({ map }: PhotoAnalysis): boolean {
  return map.values.some((value) => value > map.automaticThreshold);
}

/** Finds the foreground beside or on `reference`. A null `subject` is chosen from the photo. */
export function analyzePhoto(
  image: ReducedImage,
  reference: Reference,
  subject: TraceSubject | null,
): PhotoAnalysis {
  const [searchArea, otherArea] = listSearchAreas(reference, image);
  const analysis = analyzeArea(image, searchArea, subject);
  return otherArea && !hasForeground(analysis) ? analyzeArea(image, otherArea, subject) : analysis;
}
