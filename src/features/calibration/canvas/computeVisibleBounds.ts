import type { PhotoInfo } from '../../../core/calibration/calibration';
import { computePointBounds, type Bounds } from '../../../core/geometry/bounds';
import type { Point } from '../../../core/geometry/point';
import type { ScreenRect } from '../../../ui/canvas/viewTransform';
import { radius } from '../../../ui/theme';

/** The least share of the photo that a crop keeps. A lower one would often cut off the part. */
const MIN_KEPT_FRACTION = 0.75;
/** A narrower photo leaves the handles overlapping, so a low frame crops it whatever its shape. */
const MIN_PHOTO_WIDTH = 320;
/** Screen space around each handle, so that its ring stays clear of the bars. */
const HANDLE_MARGIN = 18;
/** Height of the photo that lies behind the panel's corners and the hint above them, if it has that much. */
const PREFERRED_OVERLAP = 88;

type Interval = readonly [start: number, end: number];

/** Returns an interval of at least `length` that includes `required`, as near `center` as it can. */
function positionInterval(length: number, center: number, [min, max]: Interval): Interval {
  const start = Math.min(min, Math.max(center - length / 2, max - length));
  return [start, Math.max(start + length, max)];
}

/**
 * Returns the region of the photo to fit into `frame`. It always includes `handles`. Above a
 * panel, a photo of about the frame's shape is cropped to fill it and reach behind the panel's corners.
 */
export function computeVisibleBounds(
  { widthPx, heightPx }: PhotoInfo,
  frame: ScreenRect,
  handles: readonly Point[],
  isPanelBelow: boolean,
): Bounds {
  const containScale = Math.min(frame.width / widthPx, frame.height / heightPx);
  const coverScale = Math.max(frame.width / widthPx, (frame.height + radius.panel) / heightPx);
  const isCropped = isPanelBelow && containScale / coverScale >= MIN_KEPT_FRACTION;
  const scale = isCropped ? coverScale : Math.max(containScale, MIN_PHOTO_WIDTH / widthPx);
  const excessHeight = heightPx * scale - frame.height;
  const overlapPx = isCropped ? Math.min(excessHeight, PREFERRED_OVERLAP) / scale : 0;

  const { minX, minY, maxX, maxY } = computePointBounds(handles);
  const marginPx = HANDLE_MARGIN / scale;
  const [left, right] = positionInterval(frame.width / scale, widthPx / 2, [
    minX - marginPx,
    maxX + marginPx,
  ]);
  const [top, bottom] = positionInterval(frame.height / scale, (heightPx - overlapPx) / 2, [
    minY - marginPx,
    maxY + marginPx,
  ]);
  return computePointBounds([
    { x: left, y: top },
    { x: right, y: bottom },
  ]);
}
