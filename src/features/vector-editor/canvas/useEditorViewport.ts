import { useEffect, useMemo } from 'react';

import { computeBounds, computePointBounds } from '../../../core/geometry/bounds';
import type { Contour } from '../../../core/geometry/contour';
import { transformPoint, type Matrix3 } from '../../../core/geometry/matrix3';
import type { Point } from '../../../core/geometry/point';
import { useCanvasFrame } from '../../../ui/canvas/useCanvasFrame';
import { revealPoint, useViewport, type Viewport } from '../../../ui/canvas/useViewport';
import type { PanelInsets } from '../../../ui/components/ToolPanel';
import { findSelectedNode } from '../document/selection';
import type { OutlineEditorModel } from '../useOutlineEditor';

/** The top and right margins hold the overall dimensions. */
const DRAWING_MARGINS = {
  regular: { top: 70, right: 62, bottom: 28, left: 42 },
  smallPhone: { top: 54, right: 52, bottom: 8, left: 32 },
};
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHOTO_MARGINS = { regular: NO_MARGINS, smallPhone: NO_MARGINS };

/** Before the first trace, the photo is shown as it is, in pixels with y up. */
const UNRECTIFIED_MATRIX: Matrix3 = [1, 0, 0, 0, -1, 0, 0, 0, 1];

export function getImageToDrawing({ vectorDocument }: OutlineEditorModel): Matrix3 {
  return vectorDocument?.traceSummary.imageToDrawing ?? UNRECTIFIED_MATRIX;
}

interface ViewportTargets {
  /** Memoised contours that reach beyond the drawing, and are fitted with it. */
  readonly previewContours: readonly Contour[] | undefined;
  readonly selectedHoleCenter: Point | undefined;
}

/** Fits the drawing, or the photo when there is none, and keeps the selected node or hole in view. */
export function useEditorViewport(
  editor: OutlineEditorModel,
  panelInsets: PanelInsets | null,
  { previewContours, selectedHoleCenter }: ViewportTargets,
): Viewport {
  const { photo, drawing, paths, selection } = editor;
  const frame = useCanvasFrame(panelInsets, drawing.bounds ? DRAWING_MARGINS : PHOTO_MARGINS);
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

  const selectedNode = findSelectedNode(paths, selection);
  const focus = selectedNode?.path.contour.vertices[selectedNode.nodeIndex] ?? selectedHoleCenter;
  useEffect(() => {
    if (focus && frame) {
      revealPoint(viewport, focus, frame);
    }
  }, [viewport, focus, frame]);

  return viewport;
}
