import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ConfirmationSheet } from '../../ui/components/ConfirmationSheet';
import type { CalibrationSave } from './useCalibrationSave';

interface TypedScaleSheetProps {
  readonly save: CalibrationSave;
  /** Leaves the screen without saving. */
  readonly onKeep: () => void;
}

/** Asks before a new calibration replaces the scale that a typed length set in the editor. */
export function TypedScaleSheet({ save, onKeep }: TypedScaleSheetProps): ReactNode {
  const { t } = useLingui();

  return (
    <ConfirmationSheet
      isOpen={save.needsConfirmation}
      title={t`Replace the size you typed?`}
      message={t`You set this part’s size by typing a length in the editor. The new scale measures it from the photo instead. Your other edits are kept.`}
      confirmLabel={t`Use the new scale`}
      cancelLabel={t`Keep my size`}
      onConfirm={save.confirmSave}
      onCancel={onKeep}
      onDismiss={save.cancelSave}
    />
  );
}
