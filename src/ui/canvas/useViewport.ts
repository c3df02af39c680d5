import { useLayoutEffect, useMemo, useRef } from 'react';
import {
  clamp,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { Bounds } from '../../core/geometry/bounds';
import { invertMatrix, multiplyMatrices, type Matrix3 } from '../../core/geometry/matrix3';
import type { Point } from '../../core/geometry/point';
import { duration, EASING } from '../theme';
import {
  compensateTransform,
  computeFitTransform,
  createAnchoredTransform,
  getRectCenter,
  isInsideRect,
  mapFromScreen,
  mapToScreen,
  type ScreenPoint,
  type ScreenRect,
  type ViewTransform,
} from './viewTransform';

const CAMERA_TIMING = { duration: duration.camera, easing: EASING };
/** Zoom limits, as multiples of the fitted scale. */
const MIN_ZOOM = 0.25;
const MAX_ZOOM = 60;
/** A frame leaves margins for dimensions, so a point this far above or beside it is still visible. */
const REVEAL_MARGIN_PT = 40;

interface ViewportOptions {
  /** The content that zoom to fit shows. Memoise it, and `frame`. */
  readonly bounds: Bounds;
  /** The part of the canvas that the content is fitted into; null until it is measured. */
  readonly frame: ScreenRect | null;
  /** `up` for drawings, `down` for photos. */
  readonly yAxis: 'up' | 'down';
  /** Maps a photo to the content. When it changes, the view stays on the same part of the photo. */
  readonly imageToContent?: Matrix3;
}

export interface Viewport {
  readonly transform: DerivedValue<ViewTransform>;
  readonly fitTransform: SharedValue<ViewTransform>;
  /** The part of the canvas that the content is fitted into. */
  readonly fitFrame: SharedValue<ScreenRect>;
  /** True until the user moves the view. While true, the view follows `bounds` and `frame`. */
  readonly isFitted: SharedValue<boolean>;
  /** Worklet. Includes changes of the current frame, which `transform` shows in the next one. */
  readonly getTransform: () => ViewTransform;
  /** Worklet. */
  readonly setTransform: (transform: ViewTransform) => void;
  /** Worklet. */
  readonly animateTransform: (transform: ViewTransform) => void;
  /** Worklet. */
  readonly zoomToFit: () => void;
}

/** Holds a pan and zoom state in shared values, so that changing it renders no component. */
export function useViewport({ bounds, frame, yAxis, imageToContent }: ViewportOptions): Viewport {
  const ySign = yAxis === 'up' ? -1 : 1;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isFitted = useSharedValue(true);
  const fitTransform = useSharedValue<ViewTransform>({ scale: 1, offsetX: 0, offsetY: 0, ySign });
  const fitFrame = useSharedValue<ScreenRect>({ x: 0, y: 0, width: 0, height: 0 });
  const transform = useDerivedValue<ViewTransform>(() => ({
    scale: scale.get(),
    offsetX: offsetX.get(),
    offsetY: offsetY.get(),
    ySign,
  }));

  const viewport = useMemo((): Viewport => {
    const getTransform = (): ViewTransform => {
      'worklet';
      return { scale: scale.get(), offsetX: offsetX.get(), offsetY: offsetY.get(), ySign };
    };
    const setTransform = (target: ViewTransform): void => {
      'worklet';
      scale.set(target.scale);
      offsetX.set(target.offsetX);
      offsetY.set(target.offsetY);
    };
    const animateTransform = (target: ViewTransform): void => {
      'worklet';
      scale.set(withTiming(target.scale, CAMERA_TIMING));
      offsetX.set(withTiming(target.offsetX, CAMERA_TIMING));
      offsetY.set(withTiming(target.offsetY, CAMERA_TIMING));
    };
    const zoomToFit = (): void => {
      'worklet';
      isFitted.set(true);
      animateTransform(fitTransform.get());
    };
    return {
      transform,
      fitTransform,
      fitFrame,
      isFitted,
      getTransform,
      setTransform,
      animateTransform,
      zoomToFit,
    };
  }, [transform, fitTransform, fitFrame, isFitted, scale, offsetX, offsetY, ySign]);

  const previousRef = useRef<{ fit: ViewTransform; imageToContent?: Matrix3 } | null>(null);
  useLayoutEffect(() => {
    if (!frame) {
      return;
    }
    const previous = previousRef.current;
    const fit = computeFitTransform(bounds, frame, ySign);
    previousRef.current = { fit, imageToContent };
    viewport.fitTransform.set(fit);
    viewport.fitFrame.set(frame);
    if (!previous) {
      viewport.setTransform(fit);
      return;
    }
    if (imageToContent && previous.imageToContent && imageToContent !== previous.imageToContent) {
      const change = multiplyMatrices(imageToContent, invertMatrix(previous.imageToContent));
      viewport.setTransform(compensateTransform(viewport.getTransform(), change, frame));
    }
    if (viewport.isFitted.get()) {
      viewport.animateTransform(fit);
    }
  }, [bounds, frame, ySign, imageToContent, viewport]);

  return viewport;
}

/** Returns `scale` within the zoom limits of `viewport`. */
export function clampScale({ fitTransform }: Viewport, scale: number): number {
  'worklet';
  const fitScale = fitTransform.get().scale;
  return clamp(scale, fitScale * MIN_ZOOM, fitScale * MAX_ZOOM);
}

/** Brings what is at `screenPoint` to the centre of the frame, and zooms by `factor`. */
export function centerViewOn(viewport: Viewport, screenPoint: ScreenPoint, factor: number): void {
  'worklet';
  const current = viewport.getTransform();
  const zoomed = { ...current, scale: clampScale(viewport, current.scale * factor) };
  const center = getRectCenter(viewport.fitFrame.get());
  viewport.isFitted.set(false);
  viewport.animateTransform(
    createAnchoredTransform(zoomed, mapFromScreen(current, screenPoint), center),
  );
}

/** Pans `point` to the centre of `frame` when the user has moved the view and it is well outside. */
export function revealPoint(viewport: Viewport, point: Point, frame: ScreenRect): void {
  const transform = viewport.getTransform();
  const visibleRect = {
    x: frame.x - REVEAL_MARGIN_PT,
    y: frame.y - REVEAL_MARGIN_PT,
    width: frame.width + 2 * REVEAL_MARGIN_PT,
    height: frame.height + REVEAL_MARGIN_PT,
  };
  if (!viewport.isFitted.get() && !isInsideRect(visibleRect, mapToScreen(transform, point))) {
    viewport.animateTransform(createAnchoredTransform(transform, point, getRectCenter(frame)));
  }
}
