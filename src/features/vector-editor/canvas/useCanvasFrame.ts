import { useMemo } from 'react';

import type { ScreenRect } from '../../../ui/canvas/viewTransform';
import type { PanelInsets } from '../../../ui/components/ToolPanel';
import { useTopBarHeight } from '../../../ui/components/TopBar';
import { useLayout } from '../../../ui/theme';

/** The top and right margins hold the overall dimensions. */
const MARGINS = {
  regular: { top: 70, right: 62, bottom: 28, left: 42 },
  smallPhone: { top: 54, right: 52, bottom: 8, left: 32 },
  photo: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Returns the area between the top bar and the toolbar that the part or photo is fitted into. */
export function useCanvasFrame(
  panelInsets: PanelInsets | null,
  hasDrawing: boolean,
): ScreenRect | null {
  const { width, height, isSmallPhone } = useLayout();
  const topBarHeight = useTopBarHeight();
  const drawingMarginName = isSmallPhone || width > height ? 'smallPhone' : 'regular';
  const margins = MARGINS[hasDrawing ? drawingMarginName : 'photo'];

  return useMemo(() => {
    if (!panelInsets) {
      return null;
    }
    const x = panelInsets.left + margins.left;
    const y = topBarHeight + margins.top;
    return {
      x,
      y,
      width: width - panelInsets.right - margins.right - x,
      height: height - panelInsets.bottom - margins.bottom - y,
    };
  }, [panelInsets, margins, width, height, topBarHeight]);
}
