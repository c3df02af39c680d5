import type { PhotoInfo } from '../../../core/calibration/calibration';
import { computePointBounds, type Bounds } from '../../../core/geometry/bounds';
import type { Point } from '../../../core/geometry/point';
import type { ScreenRect } from '../../../ui/canvas/viewTransform';

/** The least share of the photo that a crop keeps. A lower one would often cut off the part. */
const MIN_KEPT_FRACTION = 0.7;
/** Screen space around each handle, so that it stays clear of the bars. */
const HANDLE_MARGIN = 26;

/** Returns an interval of at least `length`, centred on 0–`photoLength`, that includes `min`–`max`. */
function placeInterval(length: number, photoLength: number, min: number, max: number): number[] {
  const centeredStart = (photoLength - length) / 2;
  const start = Math.min(min, Math.max(centeredStart, max - length));
  return [start, Math.max(start + length, max)];
}

/**
 * Returns the region of the photo to fit into `frame`. It always includes `handles`, and it crops
 * the photo to fill the frame when `canCrop` is true and the two have similar shapes.
 */
export function computeVisibleBounds(
  { widthPx, heightPx }: PhotoInfo,
  frame: ScreenRect,
  handles: readonly Point[],
  canCrop: boolean,
): Bounds {
  const scales = [frame.width / widthPx, frame.height / heightPx];
  const [containScale, coverScale] = [Math.min(...scales), Math.max(...scales)];
  const isCropped = canCrop && containScale / coverScale >= MIN_KEPT_FRACTION;
  const scale = isCropped ? coverScale : containScale;

  const { minX, minY, maxX, maxY } = computePointBounds(handles);
  const marginPx = HANDLE_MARGIN / scale;
  const [left, right] = placeInterval(
    frame.width / scale,
    widthPx,
    minX - marginPx,
    maxX + marginPx,
  );
  const [top, bottom] = placeInterval(
    frame.height / scale,
    heightPx,
    minY - marginPx,
    maxY + marginPx,
  );
  return computePointBounds([
    { x: left, y: top },
    { x: right, y: bottom },
  ]);
}
