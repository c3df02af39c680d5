import { Path } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';

import type { Contour } from '../../core/geometry/contour';
import { ConstantStroke } from './ConstantStroke';
import { ContentGroup } from './ContentGroup';
import { createContourPath } from './createContourPath';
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
  const path = useMemo(() => createContourPath(contours), [contours]);
  const fillPath = useMemo(() => {
    const closedContours = contours.filter(({ closed }) => closed);
    return closedContours.length === contours.length ? path : createContourPath(closedContours);
  }, [contours, path]);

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
