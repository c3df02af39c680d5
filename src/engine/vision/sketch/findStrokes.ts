import { computeDistance, interpolatePoints, type Point } from '../../../core/geometry/point';
import { computePolylineLength, type Polyline } from '../../contours/Polyline';
import type { PhotoRaster } from '../image/Raster';
import { mergeCrossings, pruneSpurs, removeRetracedBranches } from './cleanStrokeGraph';
import { bridgeFreeEnds, extendFreeEnds, extractStrokes } from './connectStrokes';
import { computeSkeleton } from './skeleton';
import { buildStrokeGraph } from './StrokeGraph';

/** A shorter side branch is an artefact of thinning, in stroke widths. */
const MAX_SPUR_WIDTHS = 1.5;
/**
 * Gaps and overshoots up to this size are drawing errors: about 3 mm in a typical photo. The
 * limit relative to the photo's long side keeps the letters of a broad marker apart.
 */
const MAX_GAP_WIDTHS = 5;
const MAX_GAP_FRACTION = 0.01;
/** A gap this many times as long is closed when ink above this fraction of the threshold spans it. */
const FAINT_GAP_FACTOR = 6;
const FAINT_THRESHOLD_FRACTION = 0.5;
const MIN_FAINT_COVERAGE = 0.8;
/** An open mark shorter than this many stroke widths is a dot. */
const MIN_STROKE_WIDTHS = 2;
/** About a quarter of a photo. More ink is noise above too low a threshold, and takes seconds to thin. */
const MAX_INK_CELL_COUNT = 200_000;

export interface Strokes {
  /** Skeleton lines in photo pixels, accurate to about one cell of the ink map. */
  readonly polylines: readonly Polyline[];
  readonly strokeWidthPx: number;
}

/** Returns whether ink above `threshold` lies on or beside most of the line from `start` to `end`. */
function hasInkAlong(
  { width, cellSizePx, values }: PhotoRaster,
  start: Point,
  end: Point,
  threshold: number,
): boolean {
  const stepCount = Math.ceil(computeDistance(start, end) / cellSizePx);
  let inkCount = 0;
  for (let step = 0; step < stepCount; step++) {
    const { x, y } = interpolatePoints(start, end, step / stepCount);
    const cell = Math.floor(y / cellSizePx) * width + Math.floor(x / cellSizePx);
    inkCount += [0, -1, 1, -width, width].some((offset) => values[cell + offset] > threshold)
      ? 1
      : 0;
  }
  return inkCount >= MIN_FAINT_COVERAGE * stepCount;
}

export function countInkCells({ values }: PhotoRaster, threshold: number): number {
  let count = 0;
  for (let cell = 0; cell < values.length; cell++) {
    count += values[cell] > threshold ? 1 : 0;
  }
  return count;
}

/** Reduces the ink above `threshold` to one line for each pen stroke. */
export function findStrokes(inkMap: PhotoRaster, threshold: number): Strokes {
  if (countInkCells(inkMap, threshold) > MAX_INK_CELL_COUNT) {
    return { polylines: [], strokeWidthPx: 0 };
  }
  const skeleton = computeSkeleton(inkMap, threshold);
  const { strokeWidthPx } = skeleton;
  const longSidePx = Math.max(inkMap.width, inkMap.height) * inkMap.cellSizePx;
  // The skeleton lies half a stroke width inside the ink at each end of a gap.
  const maxGapPx =
    strokeWidthPx + Math.min(MAX_GAP_WIDTHS * strokeWidthPx, MAX_GAP_FRACTION * longSidePx);

  const graph = buildStrokeGraph(skeleton);
  pruneSpurs(graph, MAX_SPUR_WIDTHS * strokeWidthPx);
  mergeCrossings(graph, strokeWidthPx);
  bridgeFreeEnds(graph, strokeWidthPx, maxGapPx);
  bridgeFreeEnds(graph, strokeWidthPx, FAINT_GAP_FACTOR * maxGapPx, (start, end) =>
    hasInkAlong(inkMap, start, end, FAINT_THRESHOLD_FRACTION * threshold),
  );
  extendFreeEnds(graph, strokeWidthPx, maxGapPx);
  removeRetracedBranches(graph, strokeWidthPx);
  pruneSpurs(graph, maxGapPx);
  const polylines = extractStrokes(graph, strokeWidthPx).filter(
    (polyline) => computePolylineLength(polyline) >= MIN_STROKE_WIDTHS * strokeWidthPx,
  );
  return { polylines, strokeWidthPx };
}
