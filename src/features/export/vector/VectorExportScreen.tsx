import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../ui/components/Button';
import { LoadingState } from '../../../ui/components/LoadingState';
import { ScreenMessage } from '../../../ui/components/ScreenMessage';
import { ExportFrame } from '../ExportFrame';
import { useVectorExportSource } from './useVectorExportSource';
import { VectorExport } from './VectorExport';

interface VectorExportScreenProps {
  readonly projectId: string;
  readonly onCalibrate: () => void;
  readonly onClose: () => void;
}

export function VectorExportScreen({
  projectId,
  onCalibrate,
  onClose,
}: VectorExportScreenProps): ReactNode {
  const { t } = useLingui();
  const [hasBitOffset, setHasBitOffset] = useState(true);
  const { data: source, isPending, refetch } = useVectorExportSource(projectId, hasBitOffset);

  if (isPending) {
    return (
      <ExportFrame onClose={onClose}>
        <LoadingState accessibilityLabel={t`Loading the drawing`} />
      </ExportFrame>
    );
  }
  if (source === undefined) {
    return (
      <ExportFrame onClose={onClose}>
        <ScreenMessage
          icon={CircleAlert}
          title={t`Couldn’t load the drawing`}
          message={t`Your project is as you last saved it.`}
          action={<Button label={t`Try again`} onPress={() => void refetch()} />}
        />
      </ExportFrame>
    );
  }
  if (source.cutPlan.cutPaths.length === 0) {
    return (
      <ExportFrame projectName={source.project.name} onClose={onClose}>
        <ScreenMessage
          icon={ScanLine}
          title={t`Nothing to export`}
          message={
            source.cutPlan.collapsedPathIds.length > 0
              ? t`Every contour is too small to cut. Lower the kerf or the fit clearance in the editor.`
              : t`No contour is switched on. Trace the part, or switch a contour on in the editor.`
          }
          action={<Button label={t`Back to editor`} onPress={onClose} />}
        />
      </ExportFrame>
    );
  }
  return (
    <VectorExport
      source={source}
      hasBitOffset={hasBitOffset}
      onBitOffsetChange={setHasBitOffset}
      onCalibrate={onCalibrate}
      onClose={onClose}
    />
  );
}
