import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { InlineNotice } from '../../ui/components/InlineNotice';
import { useModelPreview } from './EditorContext';

/** Offers Try again after a failed rebuild, and renders nothing otherwise. */
export function PreviewFailureNotice(): ReactNode {
  const { t } = useLingui();
  const { error, retryBuild } = useModelPreview();

  return error === null ? null : (
    <InlineNotice
      tone="error"
      message={t`The preview couldn’t be updated. Your values are kept.`}
      action={{ label: t`Try again`, onPress: retryBuild }}
    />
  );
}
