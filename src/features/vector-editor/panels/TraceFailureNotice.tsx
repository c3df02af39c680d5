import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { isPhotoError } from '../../../engine/protocol/EngineError';
import { InlineNotice } from '../../../ui/components/InlineNotice';

interface TraceFailureNoticeProps {
  readonly error: unknown;
  readonly onRetry: () => void;
}

export function TraceFailureNotice({ error, onRetry }: TraceFailureNoticeProps): ReactNode {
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
  return (
    <InlineNotice
      tone="error"
      title={t`Tracing didn’t finish`}
      message={t`Nothing was lost.`}
      action={retryAction}
    />
  );
}
