import { useEffect, useMemo } from 'react';

import type { PhotoInfo } from '../../../core/calibration/calibration';
import { useViewport, type Viewport } from '../../../ui/canvas/useViewport';
import type { ScreenRect } from '../../../ui/canvas/viewTransform';
import type { PanelInsets } from '../../../ui/components/ToolPanel';
import { useTopBarHeight } from '../../../ui/components/TopBar';
import { useLayout } from '../../../ui/theme';
import type { CalibrationDraft } from '../calibrationDraft';
import { convertToPoint } from '../outlines';
import { computeVisibleBounds } from './computeVisibleBounds';

/** With the keyboard open on a small phone, the uncovered height can reach zero. */
const MIN_FRAME_HEIGHT = 80;

/** Fits the photo between the top bar and the panel. Choosing another reference fits it again. */
export function usePhotoViewport(
  photo: PhotoInfo,
  { kind, placements }: CalibrationDraft,
  panelInsets: PanelInsets | null,
): { readonly viewport: Viewport; readonly frame: ScreenRect } {
  const { width, height, isTablet } = useLayout();
  const top = useTopBarHeight() + (panelInsets?.top ?? 0);
  const { left = 0, right = 0, bottom = 0 } = panelInsets ?? {};
  const frame = useMemo(
    () => ({
      x: left,
      y: top,
      width: width - left - right,
      height: Math.max(height - top - bottom, MIN_FRAME_HEIGHT),
    }),
    [width, height, top, left, right, bottom],
  );

  const { points } = placements[kind];
  const bounds = useMemo(
    () => computeVisibleBounds(photo, frame, points.map(convertToPoint), !isTablet),
    [photo, frame, points, isTablet],
  );
  const viewport = useViewport({ bounds, frame: panelInsets && frame, yAxis: 'down' });

  useEffect(() => {
    if (!viewport.isFitted.get()) {
      viewport.zoomToFit();
    }
  }, [viewport, kind]);

  return { viewport, frame };
}
