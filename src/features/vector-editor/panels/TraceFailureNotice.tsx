import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { hasEngineErrorCode, isPhotoError } from '../../../engine/protocol/EngineError';
import { InlineNotice } from '../../../ui/components/InlineNotice';

interface TraceFailureNoticeProps {
  readonly error: unknown;
  readonly onRetry: () => void;
  readonly onCalibrate: () => void;
}

export function TraceFailureNotice({
  error,
  onRetry,
  onCalibrate,
}: TraceFailureNoticeProps): ReactNode {
  const { t } = useLingui();
  const retryAction = { label: t`Try again`, onPress: onRetry };

  if (isPhotoError(error)) {
    return (
      <InlineNotice
        tone="error"
        icon={ImageOff}
        title={t`The photo can’t be opened`}
        message={t`It is missing or damaged. To trace this part, start a new project.`}
        action={retryAction}
      />
    );
  }
  if (hasEngineErrorCode(error, 'referenceInvalid')) {
    return (
      <InlineNotice
        tone="error"
        title={t`The scale doesn’t fit this photo`}
        message={t`Check the corners of the card or sheet.`}
        action={{ label: t`Calibrate`, onPress: onCalibrate }}
      />
    );
  }
  return (
    <InlineNotice
      tone="error"
      title={t`Tracing didn’t finish`}
      message={t`Nothing was lost.`}
      action={retryAction}
    />
  );
}
