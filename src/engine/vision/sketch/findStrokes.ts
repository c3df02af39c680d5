import { computePolylineLength, type Polyline } from '../../contours/Polyline';
import type { PhotoRaster } from '../image/Raster';
import { mergeCrossings, pruneSpurs, removeRetracedBranches } from './cleanStrokeGraph';
import { closeGaps, extractStrokes } from './connectStrokes';
import { computeSkeleton } from './skeleton';
import { buildStrokeGraph } from './StrokeGraph';

/** A shorter side branch is an artefact of thinning, in stroke widths. */
const MAX_SPUR_WIDTHS = 1.5;
/**
 * Gaps and overshoots up to this size are slips of the pen: about 3 mm in a typical photo. The
 * limit relative to the photo's long side keeps the letters of a broad marker apart.
 */
const MAX_SLIP_WIDTHS = 5;
const MAX_SLIP_FRACTION = 0.01;
/** An open mark shorter than this many stroke widths is a dot. */
const MIN_STROKE_WIDTHS = 2;

export interface Strokes {
  /** Skeleton lines in photo pixels, accurate to about one cell of the ink map. */
  readonly polylines: readonly Polyline[];
  readonly strokeWidthPx: number;
}

/** Reduces the ink above `threshold` to one line for each pen stroke. */
export function findStrokes(inkMap: PhotoRaster, threshold: number): Strokes {
  const skeleton = computeSkeleton(inkMap, threshold);
  const { strokeWidthPx } = skeleton;
  const longSidePx = Math.max(inkMap.width, inkMap.height) * inkMap.cellSizePx;
  // The skeleton lies half a stroke width inside the ink at each end of a slip.
  const maxSlipPx =
    strokeWidthPx + Math.min(MAX_SLIP_WIDTHS * strokeWidthPx, MAX_SLIP_FRACTION * longSidePx);

  const graph = buildStrokeGraph(skeleton);
  pruneSpurs(graph, MAX_SPUR_WIDTHS * strokeWidthPx);
  mergeCrossings(graph, strokeWidthPx);
  closeGaps(graph, strokeWidthPx, maxSlipPx);
  removeRetracedBranches(graph, strokeWidthPx);
  pruneSpurs(graph, maxSlipPx);
  const polylines = extractStrokes(graph, strokeWidthPx).filter(
    (polyline) => computePolylineLength(polyline) >= MIN_STROKE_WIDTHS * strokeWidthPx,
  );
  return { polylines, strokeWidthPx };
}
