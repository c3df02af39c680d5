import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { convertToUnit, type DrawingUnit } from '../../../core/units';
import { BIT_FRACTION_DIGITS } from '../../../core/vector/vectorDocument';
import { useFormat } from '../../../i18n/useFormat';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import type { VectorExportSource } from './useVectorExportSource';

interface CutNoticesProps {
  readonly source: VectorExportSource;
  readonly unit: DrawingUnit;
}

/** How the cut paths in a file differ from the drawing. */
export function CutNotices({ source: { cutRequest, cutPlan }, unit }: CutNoticesProps): ReactNode {
  const { t } = useLingui();
  const { formatLength, formatShortNumber, formatUnit } = useFormat();
  const { paths, kerfMm, fitClearanceMm = 0, router } = cutRequest;
  const collapsedCount = cutPlan.collapsedPathIds.length;
  const kerf = formatLength(kerfMm, unit, 'fine');
  // Without trailing zeros, because "6.000" reads as six thousand in many languages.
  const bitDiameter = formatShortNumber(convertToUnit(kerfMm, unit), BIT_FRACTION_DIGITS);
  const bit = `${bitDiameter}\u00a0${formatUnit(unit)}`;
  const clearance = formatLength(fitClearanceMm, unit, 'fine');
  const isOffset = kerfMm > 0 && paths.some((path) => path.enabled && path.kerfMode !== 'none');
  const offsetMessage = router
    ? t`The paths are the centre of a ${bit} bit. Cut on the line, with no offset in your CAM software.`
    : t`The ${kerf} kerf is included. Cut on the line, with no offset in your cutting software.`;
  const reachMessage = router
    ? t`The bit can’t reach some edges. The Kerf tab marks them.`
    : t`Some edges are closer together than the kerf. The Kerf tab marks them.`;

  return (
    <>
      {collapsedCount > 0 && (
        <InlineNotice
          tone="warning"
          message={t`${plural(collapsedCount, {
            one: '# contour is too small for this kerf and is left out.',
            other: '# contours are too small for this kerf and are left out.',
          })}`}
        />
      )}
      {cutPlan.unreachableEdges.length > 0 && (
        <InlineNotice tone="warning" message={reachMessage} />
      )}
      {isOffset && <InlineNotice tone="info" message={offsetMessage} />}
      {fitClearanceMm > 0 && (
        <InlineNotice
          tone="info"
          message={t`The outline is ${clearance} smaller on each side, for the fit.`}
        />
      )}
    </>
  );
}
