import { useEffect } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { invertMatrix, mapDrawingToImage, transformPoint } from '../../../core/geometry/matrix3';
import { computeDistance, type Point } from '../../../core/geometry/point';
import type { RegionCorrection } from '../../../core/vector/traceSettings';
import { EMPTY_PATH_DATA, formatPolyline } from '../../../ui/canvas/pathData';
import type { Viewport } from '../../../ui/canvas/useViewport';
import type { DragHandler } from '../../../ui/canvas/useViewportGesture';
import { mapFromScreen, mapToScreen } from '../../../ui/canvas/viewTransform';
import type { RegionTool } from '../tools';
import type { OutlineEditorModel } from '../useOutlineEditor';
import { getImageToDrawing } from './useEditorViewport';

/** The brush has one size on the screen, so zooming in makes it finer. */
export const BRUSH_RADIUS_PT = 12;
/** Closer samples would enlarge the stored stroke without changing its shape. */
const MIN_SAMPLE_SPACING_PT = 3;

export interface RegionToolControls {
  /** The stroke on the screen, from touch-down until its trace is done. */
  readonly strokePathData: DerivedValue<string>;
  readonly dragHandler: DragHandler;
  readonly correctRegionAt: (point: Point) => void;
}

/** Turns taps and brush strokes into corrections of the trace, in photo coordinates. */
export function useRegionTool(
  editor: OutlineEditorModel,
  { transform }: Viewport,
  tool: RegionTool | null,
): RegionToolControls {
  const { settings, pending, applySettings } = editor.retrace;
  const strokePoints = useSharedValue<readonly Point[]>([]);
  const isPainting = useSharedValue(false);
  const strokePathData = useDerivedValue(() => {
    const points = strokePoints.get().map((point) => mapToScreen(transform.get(), point));
    return points.length > 1 ? formatPolyline(points) : EMPTY_PATH_DATA;
  });

  useEffect(() => {
    if (!pending && !isPainting.get()) {
      strokePoints.set([]);
    }
  }, [pending, isPainting, strokePoints]);

  // Closing Smart cut-out cancels its search.
  const { cancelSearch } = editor.cutOut;
  useEffect(() => (tool === 'cutOut' ? cancelSearch : undefined), [tool, cancelSearch]);

  function createCorrection(
    kind: RegionCorrection['kind'],
    points: readonly Point[],
  ): RegionCorrection {
    const drawingToImage = invertMatrix(getImageToDrawing(editor));
    const [start] = points;
    if (kind === 'keep' || kind === 'drop') {
      return { kind, point: mapDrawingToImage(drawingToImage, start) };
    }
    const rim = { x: start.x + BRUSH_RADIUS_PT / transform.get().scale, y: start.y };
    return {
      kind,
      points: points.map((point) => mapDrawingToImage(drawingToImage, point)),
      radiusPx: computeDistance(
        transformPoint(drawingToImage, start),
        transformPoint(drawingToImage, rim),
      ),
    };
  }

  function addCorrection(points: readonly Point[]): void {
    if (tool === 'cutOut') {
      editor.cutOut.findPartAt(
        mapDrawingToImage(invertMatrix(getImageToDrawing(editor)), points[0]),
      );
    } else if (tool) {
      applySettings({ corrections: [...settings.corrections, createCorrection(tool, points)] });
    }
  }

  const dragHandler: DragHandler = {
    startDrag: (screenPoint) => {
      'worklet';
      const isBrush = tool === 'add' || tool === 'erase';
      isPainting.set(isBrush);
      strokePoints.set(isBrush ? [mapFromScreen(transform.get(), screenPoint)] : []);
      return isBrush;
    },
    moveDrag: (screenPoint) => {
      'worklet';
      const points = strokePoints.get();
      const last = mapToScreen(transform.get(), points[points.length - 1]);
      if (Math.hypot(screenPoint.x - last.x, screenPoint.y - last.y) >= MIN_SAMPLE_SPACING_PT) {
        strokePoints.set([...points, mapFromScreen(transform.get(), screenPoint)]);
      }
    },
    endDrag: (isCompleted) => {
      'worklet';
      isPainting.set(false);
      if (isCompleted) {
        scheduleOnRN(addCorrection, strokePoints.get());
      } else {
        strokePoints.set([]);
      }
    },
  };

  return { strokePathData, dragHandler, correctRegionAt: (point) => addCorrection([point]) };
}
