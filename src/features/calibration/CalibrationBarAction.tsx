import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { Badge } from '../../ui/components/Badge';
import { Button } from '../../ui/components/Button';
import { useAnnouncement } from '../../ui/components/useAnnouncement';
import { computeImageDistancePx, isSameOutline } from './outlines';
import type { CalibrationModel } from './useCalibrationDraft';

interface CalibrationBarActionProps {
  readonly model: CalibrationModel;
  readonly onRetake?: () => void;
}

/** The top bar's trailing item: what was found, else the way back to it, else Retake. */
export function CalibrationBarAction({ model, onRetake }: CalibrationBarActionProps): ReactNode {
  const { t } = useLingui();
  const { draft, detection, isSearching, dispatch } = model;
  const { points, isFound } = draft.placements[draft.kind];
  const sheetLabel = draft.sheetSize === 'custom' ? t`Edges found` : t`Paper found`;
  const foundLabel = draft.kind === 'card' ? t`Card found` : sheetLabel;
  useAnnouncement(isFound ? foundLabel : null);

  const candidates = detection.candidates.filter(({ method }) => method === draft.kind);
  const candidate =
    candidates.find(({ corners }) => isSameOutline(corners, points)) ?? candidates[0];
  // A stored calibration that the user never corrected has exactly the candidate's corners.
  const isUncorrected = candidate?.corners.every(
    (corner, index) => computeImageDistancePx(corner, points[index]) === 0,
  );

  if (isFound || isUncorrected) {
    return <Badge tone="success" size="large" icon={Check} label={foundLabel} />;
  }
  if (candidate) {
    return (
      <Button
        variant="secondary"
        isCompact
        icon={RotateCcw}
        label={t`Reset`}
        onPress={() => dispatch({ type: 'selectCandidate', candidate })}
      />
    );
  }
  return onRetake && !isSearching ? (
    <Button variant="secondary" isCompact icon={Camera} label={t`Retake`} onPress={onRetake} />
  ) : null;
}
