import type { ScreenPoint, ScreenRect } from '../../../ui/canvas/viewTransform';

export const MAGNIFIER_SIZE = 112;
const DISTANCE_FROM_HANDLE = 96;
const EDGE_MARGIN = 4;

/** Returns the centre above `handle`. Near the top of `frame` it swings toward the wider side. */
export function computeMagnifierCenter(handle: ScreenPoint, frame: ScreenRect): ScreenPoint {
  'worklet';
  const inset = MAGNIFIER_SIZE / 2 + EDGE_MARGIN;
  const y = Math.max(handle.y - DISTANCE_FROM_HANDLE, frame.y + inset);
  const heightAboveHandle = Math.max(handle.y - y, 0);
  const sideOffset = Math.sqrt(Math.max(DISTANCE_FROM_HANDLE ** 2 - heightAboveHandle ** 2, 0));
  const sideSign = handle.x < frame.x + frame.width / 2 ? 1 : -1;
  const x = handle.x + sideSign * sideOffset;
  return { x: Math.min(Math.max(x, frame.x + inset), frame.x + frame.width - inset), y };
}
