import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';

import type { AccuracyAdvice } from '../../../core/vector/traceSettings';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import type { PanelProps } from './panelProps';
import { TraceFailureNotice } from './TraceFailureNotice';

const ADVICE_MESSAGES: Readonly<Record<AccuracyAdvice, MessageDescriptor>> = {
  enterThickness: msg`For a more exact size, enter the part’s thickness.`,
  stepBack: msg`For a more exact size, take the photo from further away.`,
  usePaper: msg`For a more exact size, put the part on A4 or Letter paper.`,
  holdLevel: msg`For a more exact size, hold the phone level above the part.`,
};

interface TraceNoticeProps extends PanelProps {
  readonly isPhotoUnreadable: boolean;
  readonly showsAdvice: boolean;
  readonly onDismissAdvice: () => void;
}

/** The most important thing to know about the current trace, if there is one. */
export function TraceNotice({
  editor: { retrace, unit },
  vectorDocument: { paths, traceSummary },
  isPhotoUnreadable,
  showsAdvice,
  onDismissAdvice,
  onCalibrate,
}: TraceNoticeProps): ReactNode {
  const { t } = useLingui();
  const calibrateAction = { label: t`Calibrate`, onPress: onCalibrate };
  const advice = traceSummary.advice.at(0);

  if (retrace.pending?.status === 'failed') {
    return <TraceFailureNotice error={retrace.pending.error} onRetry={retrace.runPendingTrace} />;
  }
  if (isPhotoUnreadable) {
    const message = t`The photo is missing. You can still edit and export the outline.`;
    return <InlineNotice tone="warning" icon={ImageOff} message={message} />;
  }
  if (paths.length === 0) {
    return (
      <InlineNotice
        tone="warning"
        icon={ScanLine}
        title={t`No outline found`}
        message={t`Move the threshold, or retake the photo on a plain background.`}
      />
    );
  }
  if (traceSummary.touchesBorder) {
    return (
      <InlineNotice
        tone="warning"
        title={t`The part may be cut off`}
        message={t`It touches the edge of the photo or sheet. Retake it with space around it.`}
      />
    );
  }
  if (unit === 'px') {
    const message = t`No scale: exports use 1\u00a0px = 1 unit.`;
    return <InlineNotice tone="warning" message={message} action={calibrateAction} />;
  }
  if (advice && showsAdvice) {
    const action =
      advice === 'enterThickness'
        ? calibrateAction
        : { label: t`Got it`, onPress: onDismissAdvice };
    return <InlineNotice tone="info" message={t(ADVICE_MESSAGES[advice])} action={action} />;
  }
  return null;
}
