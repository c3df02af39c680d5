import { useEffect, useMemo } from 'react';

import { computePointBounds } from '../../../core/geometry/bounds';
import { transformPoint, type Matrix3 } from '../../../core/geometry/matrix3';
import { revealPoint, useViewport, type Viewport } from '../../../ui/canvas/useViewport';
import type { ScreenRect } from '../../../ui/canvas/viewTransform';
import { findSelectedNode } from '../document/selection';
import type { OutlineEditorModel } from '../useOutlineEditor';

/** Before the first trace, the photo is shown as it is, in pixels with y up. */
const UNRECTIFIED_MATRIX: Matrix3 = [1, 0, 0, 0, -1, 0, 0, 0, 1];

export function getImageToDrawing({ vectorDocument }: OutlineEditorModel): Matrix3 {
  return vectorDocument?.traceSummary.imageToDrawing ?? UNRECTIFIED_MATRIX;
}

/** Fits the drawing, or the photo when there is none, and keeps the selected node in view. */
export function useEditorViewport(editor: OutlineEditorModel, frame: ScreenRect | null): Viewport {
  const { photo, drawing, paths, selection } = editor;
  const imageToContent = getImageToDrawing(editor);
  const photoBounds = useMemo(() => {
    const corners = [0, photo.widthPx].flatMap((x) => [0, photo.heightPx].map((y) => ({ x, y })));
    return computePointBounds(corners.map((corner) => transformPoint(imageToContent, corner)));
  }, [photo, imageToContent]);
  const bounds = drawing.bounds ?? photoBounds;
  const viewport = useViewport({ bounds, frame, yAxis: 'up', imageToContent });

  const selectedNode = findSelectedNode(paths, selection);
  const vertex = selectedNode?.path.contour.vertices[selectedNode.nodeIndex];
  useEffect(() => {
    if (vertex && frame) {
      revealPoint(viewport, vertex, frame);
    }
  }, [viewport, vertex, frame]);

  return viewport;
}
