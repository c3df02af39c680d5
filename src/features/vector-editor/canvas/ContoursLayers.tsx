import { useMemo, type ReactNode } from 'react';

import type { Colors } from '../../../core/rendering/colors';
import type { VectorPath } from '../../../core/vector/vectorDocument';
import { ContourLayer } from '../../../ui/canvas/ContourLayer';
import type { Viewport } from '../../../ui/canvas/useViewport';
import type { Drawing } from '../document/drawing';

const DISABLED_DASH_PT = [2, 3] as const;

interface ContoursLayersProps {
  readonly viewport: Viewport;
  readonly colors: Colors;
  readonly paths: readonly VectorPath[];
  readonly drawing: Drawing;
  readonly selectedPath: VectorPath | undefined;
  /** Omits the fills, which would hide the photo. */
  readonly isOverPhoto: boolean;
}

/** The drawing of the Contours tab: enabled, disabled and selected contours. */
export function ContoursLayers({
  viewport,
  colors,
  paths,
  drawing,
  selectedPath,
  isOverPhoto,
}: ContoursLayersProps): ReactNode {
  const disabledContours = useMemo(
    () => paths.filter(({ enabled }) => !enabled).map(({ contour }) => contour),
    [paths],
  );
  const selectedContours = useMemo(
    () => (selectedPath ? [selectedPath.contour] : []),
    [selectedPath],
  );
  const isHoleSelected = drawing.cutPaths.some(
    ({ pathId, role }) => pathId === selectedPath?.id && role === 'hole',
  );
  const isOutlineSelected = selectedPath?.enabled === true && !isHoleSelected;
  const isOnlyOutline = drawing.cutPaths.filter(({ role }) => role === 'outline').length === 1;
  const materialColor = isOutlineSelected && isOnlyOutline ? colors.accentSubtle : colors.surface;
  const haloColor = isOverPhoto ? colors.canvas : undefined;

  return (
    <>
      <ContourLayer
        viewport={viewport}
        contours={drawing.contours}
        color={colors.textSecondary}
        widthPt={1.25}
        fillColor={isOverPhoto ? undefined : materialColor}
        haloColor={haloColor}
      />
      <ContourLayer
        viewport={viewport}
        contours={disabledContours}
        color={colors.borderStrong}
        widthPt={1.25}
        dashPt={DISABLED_DASH_PT}
        haloColor={haloColor}
      />
      <ContourLayer
        viewport={viewport}
        contours={selectedContours}
        color={colors.accent}
        widthPt={selectedPath?.enabled ? 3 : 2}
        dashPt={selectedPath?.enabled ? undefined : DISABLED_DASH_PT}
        fillColor={isHoleSelected && !isOverPhoto ? colors.accentSubtle : undefined}
        haloColor={haloColor}
      />
    </>
  );
}
