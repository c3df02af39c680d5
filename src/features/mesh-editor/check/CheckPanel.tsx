import { useLingui } from '@lingui/react/macro';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useRef, type ReactNode } from 'react';

import type { MeshCheck, RepairReport } from '../../../engine/protocol/meshApi';
import { usePlatform } from '../../../platform/PlatformContext';
import { Button } from '../../../ui/components/Button';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { PanelTitle } from '../PanelTitle';
import type { MeshSession } from '../useMeshSession';
import { describeDefect, describeRepair } from './checkTexts';
import { MeshStatistics } from './MeshStatistics';

/** The result of the manifold check, with Repair and its report for an imported mesh. */
export function CheckPanel({ session }: { readonly session: MeshSession }): ReactNode {
  const { t } = useLingui();
  const { haptics } = usePlatform();
  const { design, unit, editDesign } = session;
  const { check } = session.meshCheck;
  const { importedFile } = design;
  const isAwaitingRepairRef = useRef(false);

  useEffect(() => {
    if (isAwaitingRepairRef.current && check?.repairReport) {
      isAwaitingRepairRef.current = false;
      haptics.playFeedback(check.metrics.isManifold ? 'success' : 'warning');
    }
  }, [check, haptics]);

  function setIsRepaired(isRepaired: boolean): void {
    isAwaitingRepairRef.current = isRepaired;
    editDesign((current) => ({
      ...current,
      importedFile: current.importedFile && { ...current.importedFile, isRepaired },
    }));
  }

  const statistics = <MeshStatistics metrics={check?.metrics ?? null} unit={unit} />;

  if (check === null) {
    const title = importedFile?.isRepaired ? t`Repairing…` : t`Checking the surface…`;
    return (
      <>
        <PanelTitle title={title} detail={t`Working on this phone`} />
        {statistics}
      </>
    );
  }
  if (check.repairReport) {
    return (
      <>
        <RepairResult check={check} report={check.repairReport} canUndo={session.history.canUndo} />
        {statistics}
        {!session.history.canUndo && (
          <Button
            variant="secondary"
            label={t`Restore the original`}
            onPress={() => setIsRepaired(false)}
          />
        )}
      </>
    );
  }
  if (check.metrics.isManifold) {
    return (
      <>
        <PanelTitle
          title={t`Ready to print`}
          detail={t`The surface is closed and faces outward.`}
        />
        {statistics}
      </>
    );
  }
  const defect = describeDefect(check);
  return (
    <>
      <PanelTitle title={t(defect.title)} detail={t(defect.detail)} />
      {importedFile ? (
        <Button icon={Wrench} label={t`Repair`} onPress={() => setIsRepaired(true)} />
      ) : (
        statistics
      )}
    </>
  );
}

interface RepairResultProps {
  readonly check: MeshCheck;
  readonly report: RepairReport;
  readonly canUndo: boolean;
}

function RepairResult({ check, report, canUndo }: RepairResultProps): ReactNode {
  const { t } = useLingui();
  const changes = describeRepair(report).map((sentence) => t(sentence));
  const undoHint = canUndo ? [t`Undo restores the original.`] : [];
  const detail =
    changes.length === 0 ? t`Repair changed nothing.` : [...changes, ...undoHint].join(' ');

  if (check.metrics.isManifold) {
    return <PanelTitle title={t`Repaired and ready to print`} detail={detail} />;
  }
  return (
    <>
      <PanelTitle title={t`Still broken after the repair`} detail={detail} />
      <InlineNotice
        tone="error"
        title={t(describeDefect(check).title)}
        message={t`Fix it in the program that made it, then import it again.`}
      />
    </>
  );
}
