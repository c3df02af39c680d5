import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { findView } from '../../core/mesh/meshDesign';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { PrintPanel } from '../print-estimate';
import { PanelNote } from './PanelNote';
import type { MeshSession } from './useMeshSession';

/** The Print tab. Without a scale there is no estimate, so it offers Calibrate instead. */
export function MeshPrintPanel({ session }: { readonly session: MeshSession }): ReactNode {
  const { t } = useLingui();
  const { design, unit, navigation, meshCheck } = session;

  if (unit === 'px') {
    return (
      <InlineNotice
        tone="warning"
        title={t`No scale yet`}
        message={t`Weight, filament and time need the part’s real size.`}
        action={
          findView(design.views, 'front')
            ? { label: t`Calibrate`, onPress: navigation.onCalibrate }
            : { label: t`Add front`, onPress: () => navigation.onCapture('front') }
        }
      />
    );
  }
  return (
    <>
      {meshCheck.check?.metrics.isManifold === false && (
        <PanelNote
          tone="warning"
          message={t`The mesh is broken, so the estimates may be far off.`}
        />
      )}
      <PrintPanel helper={session.printHelper} openEntry={session.setEntry} />
    </>
  );
}
