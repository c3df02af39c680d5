import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { MAX_VIEW_COUNT, VIEW_LABELS } from '../../../core/mesh/views';
import { NumericField } from '../../../ui/components/NumericField';
import { NumericFieldRow } from '../../../ui/components/NumericFieldRow';
import { MeshWorkspace } from '../MeshWorkspace';
import { PanelNote } from '../PanelNote';
import type { MeshSession } from '../useMeshSession';
import { ReconstructionStatus } from './ReconstructionStatus';
import { SizeSourceNote } from './SizeSourceNote';
import { useReconstruction } from './useReconstruction';
import { useSizeFields } from './useSizeFields';
import { useViewControls } from './useViewControls';

/** The editor of a project whose solid is the intersection of several outlines. */
export function MultiViewEditor({ session }: { readonly session: MeshSession }): ReactNode {
  const { t } = useLingui();
  const reconstruction = useReconstruction(session);
  const { outcome, task } = reconstruction;
  const statuses = outcome?.viewStatuses ?? null;
  const viewControls = useViewControls(session, statuses);
  const sizeFields = useSizeFields(session);
  const [, depthField] = sizeFields;
  const viewCount = session.design.views.length;
  const usedCount = VIEW_LABELS.filter((label) => statuses?.[label].kind === 'used').length;
  const isBuilding = task?.status === 'running';
  const isBuilt = outcome?.status === 'built';
  const showsRemarks = isBuilt && !viewControls.needsRetake;

  const status = (
    <ReconstructionStatus
      session={session}
      reconstruction={reconstruction}
      onEnterDepth={depthField.openEntry}
    />
  );

  const viewRows = (
    <>
      {viewControls.rows}
      {status}
      {showsRemarks && usedCount === MAX_VIEW_COUNT && (
        <PanelNote tone="info" message={t`Maximum of ${MAX_VIEW_COUNT} views reached.`} />
      )}
      {showsRemarks && (
        <PanelNote tone="info" message={t`Pockets that no outline shows can’t be recovered.`} />
      )}
    </>
  );
  const sizeRows = (
    <>
      <NumericFieldRow>
        {sizeFields.map(({ name, isTyped, openEntry, ...field }) => (
          <NumericField {...field} key={name} isSelected={isTyped} onPress={openEntry} />
        ))}
      </NumericFieldRow>
      {(isBuilt || isBuilding) && <SizeSourceNote session={session} sizeFields={sizeFields} />}
      {status}
    </>
  );

  return (
    <MeshWorkspace
      session={session}
      origin={
        isBuilt
          ? t`${usedCount} of ${MAX_VIEW_COUNT} views used`
          : t`${plural(viewCount, { one: '# view', other: '# views' })}`
      }
      modeTabs={[
        { tab: 'views', rows: viewRows },
        { tab: 'size', rows: sizeRows },
      ]}
      isBuilding={isBuilding}
      pendingStatus={isBuilt ? null : status}
      overlays={viewControls.sheet}
    />
  );
}
