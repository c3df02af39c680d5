import type { Bounds } from '../../core/geometry/bounds';
import { transformPoint, type Matrix3 } from '../../core/geometry/matrix3';
import { computeDistance, type Point } from '../../core/geometry/point';

/** A position on the canvas in points, y down. */
export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

export interface ScreenRect extends ScreenPoint {
  readonly width: number;
  readonly height: number;
}

/** Maps content (a drawing or a photo) to the screen by a uniform scale and a translation. */
export interface ViewTransform {
  /** Points per content unit. */
  readonly scale: number;
  readonly offsetX: number;
  readonly offsetY: number;
  /** −1 when the content's y axis points up, 1 when it points down. */
  readonly ySign: number;
}

export function mapToScreen(transform: ViewTransform, point: Point): ScreenPoint {
  'worklet';
  return {
    x: point.x * transform.scale + transform.offsetX,
    y: point.y * transform.scale * transform.ySign + transform.offsetY,
  };
}

export function mapFromScreen(transform: ViewTransform, point: ScreenPoint): Point {
  'worklet';
  return {
    x: (point.x - transform.offsetX) / transform.scale,
    y: ((point.y - transform.offsetY) / transform.scale) * transform.ySign,
  };
}

export function getRectCenter({ x, y, width, height }: ScreenRect): ScreenPoint {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function isInsideRect(rect: ScreenRect, { x, y }: ScreenPoint): boolean {
  'worklet';
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** Returns the transform of the given `scale` that shows `point` at `screenPoint`. */
export function createAnchoredTransform(
  { scale, ySign }: Pick<ViewTransform, 'scale' | 'ySign'>,
  point: Point,
  screenPoint: ScreenPoint,
): ViewTransform {
  'worklet';
  return {
    scale,
    ySign,
    offsetX: screenPoint.x - point.x * scale,
    offsetY: screenPoint.y - point.y * scale * ySign,
  };
}

/** Returns the largest transform that centres `bounds` in `frame`. Empty bounds get scale 1. */
export function computeFitTransform(
  bounds: Bounds,
  frame: ScreenRect,
  ySign: number,
): ViewTransform {
  const fitScale = Math.min(
    Math.max(1, frame.width) / bounds.width,
    Math.max(1, frame.height) / bounds.height,
  );
  return createAnchoredTransform(
    { scale: Number.isFinite(fitScale) ? fitScale : 1, ySign },
    { x: bounds.minX + bounds.width / 2, y: bounds.minY + bounds.height / 2 },
    getRectCenter(frame),
  );
}

/** Returns the transform that keeps the centre of `frame` still after `change` moved the content. */
export function compensateTransform(
  transform: ViewTransform,
  change: Matrix3,
  frame: ScreenRect,
): ViewTransform {
  const screenCenter = getRectCenter(frame);
  const center = mapFromScreen(transform, screenCenter);
  const movedCenter = transformPoint(change, center);
  const growth = computeDistance(
    movedCenter,
    transformPoint(change, { x: center.x + 1, y: center.y }),
  );
  return createAnchoredTransform(
    { ...transform, scale: transform.scale / growth },
    movedCenter,
    screenCenter,
  );
}
