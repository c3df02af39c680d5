import { useMemo } from 'react';

import type { PanelInsets } from '../components/ToolPanel';
import { useTopBarHeight } from '../components/TopBar';
import { useLayout } from '../theme';
import type { ScreenRect } from './viewTransform';

/** With the keyboard open, a small phone has less room than this, and the panel overlaps the part. */
const MIN_FRAME_HEIGHT_PT = 48;

type Margins = Readonly<Record<'top' | 'right' | 'bottom' | 'left', number>>;

/** Returns the area between the top bar and the toolbar that the part is fitted into. */
export function useCanvasFrame(
  panelInsets: PanelInsets | null,
  marginsBySize: Readonly<Record<'regular' | 'smallPhone', Margins>>,
): ScreenRect | null {
  const { width, height, isSmallPhone, isShort } = useLayout();
  const topBarHeight = useTopBarHeight();
  const margins = marginsBySize[isSmallPhone || isShort ? 'smallPhone' : 'regular'];

  return useMemo(() => {
    if (!panelInsets) {
      return null;
    }
    const x = panelInsets.left + margins.left;
    const y = topBarHeight + (panelInsets.top ?? 0) + margins.top;
    return {
      x,
      y,
      width: width - panelInsets.right - margins.right - x,
      height: Math.max(MIN_FRAME_HEIGHT_PT, height - panelInsets.bottom - margins.bottom - y),
    };
  }, [panelInsets, margins, width, height, topBarHeight]);
}
