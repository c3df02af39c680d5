import { computeMedian } from '../../../core/statistics';
import { computePolylineLength, type Polyline } from '../../contours/Polyline';
import { createEdgePath, getNormalLine } from './EdgePath';
import { combineChannels, computeContrast, sampleColors } from './edgeProfile';
import { isPainted, type PartView } from './wallGeometry';

const PROFILE_REACH_PX = 6;
const PROFILE_SAMPLE_COUNT = 2 * PROFILE_REACH_PX + 1;
/** Profiles are this far apart, except that a long boundary gets no more than this many. */
const MIN_SPACING_PX = 2;
const MAX_PROFILE_COUNT = 100;
/** A real hole's edge stays below this width, or within this multiple of its outline's. */
const MAX_FOCUSED_WIDTH_PX = 4.5;
const MAX_WIDTH_RATIO = 1.8;

/** Returns the distance over which the steepest slope of `colors` would cover their whole range. */
function measureProfileWidth(colors: Float32Array): number {
  const [red, green, blue] = [0, 1, 2].map((channel) => {
    const levels = colors.filter((_, offset) => offset % 3 === channel);
    return Math.max(...levels) - Math.min(...levels);
  });
  let maxContrast = 1;
  for (let offset = 3; offset < colors.length - 3; offset += 3) {
    maxContrast = Math.max(maxContrast, computeContrast(colors, offset));
  }
  // A contrast spans two pixels.
  return (2 * combineChannels(red, green, blue)) / maxContrast;
}

/** Returns the median width of the edge along `boundary`. A painted edge counts as sharp. */
function measureEdgeWidth(view: PartView, boundary: Polyline): number {
  const spacingPx = Math.max(MIN_SPACING_PX, computePolylineLength(boundary) / MAX_PROFILE_COUNT);
  const path = createEdgePath(boundary.coordinates, MIN_SPACING_PX);
  const colors = new Float32Array(PROFILE_SAMPLE_COUNT * 3);
  const widthsPx: number[] = [];
  for (let index = 0; index < path.pointCount; index += Math.round(spacingPx / MIN_SPACING_PX)) {
    sampleColors(view.image, getNormalLine(path, index, PROFILE_SAMPLE_COUNT, 1), colors, 0);
    const isBrushed = isPainted(view, path.coordinates[index * 2], path.coordinates[index * 2 + 1]);
    widthsPx.push(isBrushed ? 0 : measureProfileWidth(colors));
  }
  return computeMedian(widthsPx);
}

/**
 * Returns whether the edge of `hole` is far more blurred than the `outline` around it. It is then
 * the background seen through a clear material, or a highlight, and not an opening.
 */
export function isBlurredHole(view: PartView, hole: Polyline, outline: Polyline): boolean {
  const widthPx = measureEdgeWidth(view, hole);
  if (widthPx <= MAX_FOCUSED_WIDTH_PX) {
    return false;
  }
  const outlineWidthPx = measureEdgeWidth(view, outline);
  return outlineWidthPx > 0 && widthPx > MAX_WIDTH_RATIO * outlineWidthPx;
}
