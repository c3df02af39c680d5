import { useEffect, useMemo } from 'react';

import { computeBounds, computePointBounds } from '../../../core/geometry/bounds';
import type { Contour } from '../../../core/geometry/contour';
import { transformPoint, type Matrix3 } from '../../../core/geometry/matrix3';
import type { Point } from '../../../core/geometry/point';
import { useCanvasFrame } from '../../../ui/canvas/useCanvasFrame';
import { revealPoint, useViewport, type Viewport } from '../../../ui/canvas/useViewport';
import type { PanelInsets } from '../../../ui/components/ToolPanel';
import { useLayout } from '../../../ui/theme';
import type { EditorTab } from '../tools';
import type { OutlineEditorModel } from '../useOutlineEditor';

/** The top and right margins hold the overall dimensions. */
const DRAWING_MARGINS = {
  regular: { top: 70, right: 62, bottom: 28, left: 42 },
  smallPhone: { top: 54, right: 52, bottom: 8, left: 32 },
};
/** The Nodes tab shows no dimensions, and a larger part has more nodes in reach. */
const NODE_MARGINS = {
  regular: { top: 24, right: 32, bottom: 20, left: 32 },
  smallPhone: { top: 14, right: 24, bottom: 12, left: 24 },
};
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHOTO_MARGINS = { regular: NO_MARGINS, smallPhone: NO_MARGINS };

/** Before the first trace, the photo is shown as it is, in pixels with y up. */
const UNRECTIFIED_MATRIX: Matrix3 = [1, 0, 0, 0, -1, 0, 0, 0, 1];

export function getImageToDrawing({ vectorDocument }: OutlineEditorModel): Matrix3 {
  return vectorDocument?.traceSummary.imageToDrawing ?? UNRECTIFIED_MATRIX;
}

/**
 * Fits the drawing, or the photo when there is none. `previewContours` must be memoised. They reach
 * beyond the drawing, and are fitted with it.
 */
export function useEditorViewport(
  editor: OutlineEditorModel,
  panelInsets: PanelInsets | null,
  tab: EditorTab,
  previewContours: readonly Contour[] | undefined,
): Viewport {
  const { photo, drawing } = editor;
  const drawingMargins = tab === 'nodes' ? NODE_MARGINS : DRAWING_MARGINS;
  const frame = useCanvasFrame(panelInsets, drawing.bounds ? drawingMargins : PHOTO_MARGINS);
  const imageToContent = getImageToDrawing(editor);
  const photoBounds = useMemo(() => {
    const corners = [0, photo.widthPx].flatMap((x) => [0, photo.heightPx].map((y) => ({ x, y })));
    return computePointBounds(corners.map((corner) => transformPoint(imageToContent, corner)));
  }, [photo, imageToContent]);
  const previewBounds = useMemo(
    () => previewContours && computeBounds([...drawing.contours, ...previewContours]),
    [drawing, previewContours],
  );
  const bounds = previewBounds ?? drawing.bounds ?? photoBounds;
  const viewport = useViewport({ bounds, frame, yAxis: 'up', imageToContent });

  // A rotation of the phone would leave a moved view beside the part.
  const { width } = useLayout();
  useEffect(() => {
    if (!viewport.isFitted.get()) {
      viewport.zoomToFit();
    }
  }, [viewport, width]);

  return viewport;
}

/** Keeps `point` in view when it moves, and when `panelInsets` change. */
export function useRevealedPoint(
  viewport: Viewport,
  point: Point | undefined,
  panelInsets: PanelInsets | null,
): void {
  const frame = useCanvasFrame(panelInsets, DRAWING_MARGINS);
  const { x, y } = point ?? {};
  useEffect(() => {
    if (x !== undefined && y !== undefined && frame) {
      revealPoint(viewport, { x, y }, frame);
    }
  }, [viewport, x, y, frame]);
}
