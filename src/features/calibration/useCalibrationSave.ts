import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { areCalibrationsEqual } from '../../core/calibration/areCalibrationsEqual';
import type { Calibration } from '../../core/calibration/calibration';
import type { VectorDocument } from '../../core/vector/vectorDocument';
import { usePlatform } from '../../platform/PlatformContext';
import type { ViewLabel } from '../../storage/SourceImageRepository';
import { useStorage } from '../../storage/StorageContext';

export interface CalibrationResult {
  readonly calibration: Calibration;
  readonly mmPerPx: number | null;
}

export interface CalibrationSave {
  /** Saves `result`, or sets `needsConfirmation` when it would replace a typed scale. */
  readonly saveCalibration: (result: CalibrationResult) => void;
  readonly needsConfirmation: boolean;
  readonly confirmSave: () => void;
  readonly cancelSave: () => void;
  /** The result that is being saved. */
  readonly pendingResult: CalibrationResult | null;
  readonly error: Error | null;
}

/** The editor traces again, which drops a typed scale, whenever its calibration has changed. */
function replacesTypedScale(outline: VectorDocument | null, calibration: Calibration): boolean {
  return (
    outline !== null &&
    outline.hasTypedScale &&
    !areCalibrationsEqual(outline.calibration, calibration)
  );
}

/** `outline` is the project's traced drawing, or null before its first trace. */
export function useCalibrationSave(
  projectId: string,
  viewLabel: ViewLabel,
  outline: VectorDocument | null,
  onSaved: () => void,
): CalibrationSave {
  const { haptics } = usePlatform();
  const { writer, sourceImages } = useStorage();
  const [unconfirmedResult, setUnconfirmedResult] = useState<CalibrationResult | null>(null);
  const mutation = useMutation({
    mutationFn: ({ calibration, mmPerPx }: CalibrationResult) =>
      writer.commitEdit(
        projectId,
        sourceImages.createCalibrationChange(projectId, viewLabel, calibration, mmPerPx),
      ),
    onError: () => haptics.playFeedback('error'),
  });

  function storeResult(result: CalibrationResult): void {
    setUnconfirmedResult(null);
    // A callback of `mutate` does not run after the user has left the screen.
    mutation.mutate(result, { onSuccess: () => onSaved() });
  }

  return {
    saveCalibration: (result) =>
      replacesTypedScale(outline, result.calibration)
        ? setUnconfirmedResult(result)
        : storeResult(result),
    needsConfirmation: unconfirmedResult !== null,
    confirmSave: () => unconfirmedResult && storeResult(unconfirmedResult),
    cancelSave: () => setUnconfirmedResult(null),
    pendingResult: mutation.isPending ? mutation.variables : null,
    error: mutation.error,
  };
}
