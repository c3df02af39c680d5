import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import type { SolidMetrics } from '../../../engine/protocol/solidApi';
import { ConfirmationSheet } from '../../../ui/components/ConfirmationSheet';

interface BrokenMeshSheetProps {
  readonly metrics: SolidMetrics;
  readonly onCancel: () => void;
}

/** Covers the export options of a mesh that is not manifold, until the user accepts it. */
export function BrokenMeshSheet({ metrics, onCancel }: BrokenMeshSheetProps): ReactNode {
  const { t } = useLingui();
  const [isAccepted, setIsAccepted] = useState(false);
  const { isManifold, openEdgeCount } = metrics;

  return (
    <ConfirmationSheet
      isOpen={!isManifold && !isAccepted}
      title={t`Export a broken mesh?`}
      message={
        openEdgeCount > 0
          ? t`It has ${plural(openEdgeCount, { one: '# open edge', other: '# open edges' })}, so a slicer may skip or misprint parts of it. The Check tab shows where.`
          : t`It isn’t a proper solid, so a slicer may skip or misprint it. The Check tab says why.`
      }
      confirmLabel={t`Export anyway`}
      cancelLabel={t`Back to editor`}
      onConfirm={() => setIsAccepted(true)}
      onCancel={onCancel}
    />
  );
}
