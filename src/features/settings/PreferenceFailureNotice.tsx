import { useLingui } from '@lingui/react/macro';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';

import { InlineNotice } from '../../ui/components/InlineNotice';
import type { PreferenceEditor } from './usePreferenceEditor';

/** Explains a failed save of a preference. Renders nothing without a failure. */
export function PreferenceFailureNotice({ failure }: Pick<PreferenceEditor, 'failure'>): ReactNode {
  const { t } = useLingui();

  if (failure === null) {
    return null;
  }
  return failure === 'storageFull' ? (
    <InlineNotice
      tone="error"
      icon={HardDrive}
      title={t`Not enough storage`}
      message={t`The setting is unchanged. Free up space and try again.`}
    />
  ) : (
    <InlineNotice
      tone="error"
      title={t`Couldn’t save`}
      message={t`The setting is unchanged. Try again.`}
    />
  );
}
