import { computePolylineLength } from '../../contours/Polyline';
import { countInkCells, findStrokes } from './findStrokes';
import type { InkMap } from './inkMap';

/** Paper is at least this bright (0–255), and fills at least this much of the search area. */
const MIN_PAPER_BRIGHTNESS = 110;
const MIN_PAPER_COVERAGE = 0.25;
/** Relative to the photo's long side: about 1.5 mm in a typical photo. A wider line is a thin part. */
const MAX_PEN_WIDTH_FRACTION = 0.005;
/** A stroke of this length, relative to the photo's long side, is too long for grain or a stain. */
const MIN_LONG_STROKE_FRACTION = 0.08;
/** The share of all stroke length that long strokes must have. */
const MIN_LONG_STROKE_SHARE = 0.5;
/** Solid objects may cover this fraction of the area of the ink. */
const MAX_OBJECT_AREA_RATIO = 0.4;

/** Returns whether the photo shows long, thin strokes on light paper, and no solid object. */
export function isLineDrawing(inkMap: InkMap): boolean {
  const { width, height, cellSizePx, automaticThreshold, paper } = inkMap;
  const inkCellCount = countInkCells(inkMap, automaticThreshold);
  if (
    paper.brightness < MIN_PAPER_BRIGHTNESS ||
    paper.coverage < MIN_PAPER_COVERAGE ||
    paper.objectCellCount >= MAX_OBJECT_AREA_RATIO * inkCellCount
  ) {
    return false;
  }
  const { polylines, strokeWidthPx } = findStrokes(inkMap, automaticThreshold);
  const longSidePx = Math.max(width, height) * cellSizePx;
  let totalLengthPx = 0;
  let longStrokeLengthPx = 0;
  for (const lengthPx of polylines.map(computePolylineLength)) {
    totalLengthPx += lengthPx;
    longStrokeLengthPx += lengthPx >= MIN_LONG_STROKE_FRACTION * longSidePx ? lengthPx : 0;
  }
  return (
    strokeWidthPx <= MAX_PEN_WIDTH_FRACTION * longSidePx &&
    longStrokeLengthPx > MIN_LONG_STROKE_SHARE * totalLengthPx
  );
}
