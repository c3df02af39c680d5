import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { InlineNotice } from '../../ui/components/InlineNotice';
import { isSameOutline } from './outlines';
import type { Notice } from './selectNotice';
import type { CalibrationModel } from './useCalibrationDraft';

interface CalibrationNoticeProps {
  readonly notice: Notice;
  readonly model: CalibrationModel;
}

export function CalibrationNotice({ notice, model }: CalibrationNoticeProps): ReactNode {
  const { t } = useLingui();
  const { draft, detection, alternatives, dispatch, retryDetection } = model;

  function selectNextCandidate(): void {
    const { candidates } = detection;
    const { points } = draft.placements[draft.kind];
    const currentIndex = candidates.findIndex(({ corners }) => isSameOutline(corners, points));
    const nextCandidate = alternatives.find((entry) => candidates.indexOf(entry) > currentIndex);
    dispatch({ type: 'selectCandidate', candidate: nextCandidate ?? alternatives[0] });
  }

  const actions = {
    retryDetection: { label: t`Try again`, onPress: retryDetection },
    selectNextCandidate: { label: t`Next`, onPress: selectNextCandidate },
  };
  return (
    <InlineNotice
      tone={notice.tone}
      title={notice.title && t(notice.title)}
      message={t(notice.message)}
      action={notice.action && actions[notice.action]}
    />
  );
}
