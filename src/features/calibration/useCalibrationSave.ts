import { useMutation } from '@tanstack/react-query';

import type { Calibration } from '../../core/calibration/calibration';
import { usePlatform } from '../../platform/PlatformContext';
import type { ViewLabel } from '../../storage/SourceImageRepository';
import { useStorage } from '../../storage/StorageContext';

export interface CalibrationResult {
  readonly calibration: Calibration;
  readonly mmPerPx: number | null;
}

export interface CalibrationSave {
  readonly saveCalibration: (result: CalibrationResult) => void;
  /** The result that is being saved. */
  readonly pendingResult: CalibrationResult | null;
  readonly error: Error | null;
}

export function useCalibrationSave(
  projectId: string,
  viewLabel: ViewLabel,
  onSaved: () => void,
): CalibrationSave {
  const { haptics } = usePlatform();
  const { writer, sourceImages } = useStorage();
  const mutation = useMutation({
    mutationFn: ({ calibration, mmPerPx }: CalibrationResult) =>
      writer.commitEdit(
        projectId,
        sourceImages.createCalibrationChange(projectId, viewLabel, calibration, mmPerPx),
      ),
    onError: () => haptics.playFeedback('error'),
  });

  return {
    // A callback of `mutate` does not run after the user has left the screen.
    saveCalibration: (result) => mutation.mutate(result, { onSuccess: () => onSaved() }),
    pendingResult: mutation.isPending ? mutation.variables : null,
    error: mutation.error,
  };
}
