import { Path } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';

import type { Contour } from '../../core/geometry/contour';
import { ConstantStroke } from './ConstantStroke';
import { ContentGroup } from './ContentGroup';
import { useContourPath } from './useContourPath';
import type { Viewport } from './useViewport';

/** How much wider the halo is than the stroke. */
const HALO_MARGIN_PT = 2;

interface ContourLayerProps {
  readonly viewport: Viewport;
  readonly contours: readonly Contour[];
  readonly color: string;
  readonly widthPt: number;
  readonly dashPt?: readonly [number, number];
  /** Even-odd fill of the closed contours. */
  readonly fillColor?: string;
  /** A wider stroke underneath, which separates the contours from a photo. */
  readonly haloColor?: string;
}

/** Skia layer of contours. Their path is rebuilt only when `contours` changes. */
export function ContourLayer({
  viewport,
  contours,
  fillColor,
  haloColor,
  ...stroke
}: ContourLayerProps): ReactNode {
  const path = useContourPath(contours);
  const hasOpenContour = useMemo(() => contours.some(({ closed }) => !closed), [contours]);
  const closedPath = useContourPath(
    useMemo(
      () => (hasOpenContour ? contours.filter(({ closed }) => closed) : []),
      [contours, hasOpenContour],
    ),
  );
  const fillPath = hasOpenContour ? closedPath : path;

  return (
    <ContentGroup viewport={viewport}>
      {fillColor !== undefined && <Path path={fillPath} color={fillColor} />}
      {haloColor !== undefined && (
        <ConstantStroke
          viewport={viewport}
          path={path}
          color={haloColor}
          widthPt={stroke.widthPt + HALO_MARGIN_PT}
        />
      )}
      <ConstantStroke viewport={viewport} path={path} {...stroke} />
    </ContentGroup>
  );
}
