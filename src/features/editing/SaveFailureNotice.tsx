import { useLingui } from '@lingui/react/macro';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';

import { InlineNotice } from '../../ui/components/InlineNotice';
import type { Autosave } from './useAutosave';

/** Explains a failed save and offers Try again. Renders nothing while saving works. */
export function SaveFailureNotice({ autosave }: { readonly autosave: Autosave }): ReactNode {
  const { t } = useLingui();
  if (!autosave.failure) {
    return null;
  }
  const isStorageFull = autosave.failure === 'storageFull';
  return (
    <InlineNotice
      tone="error"
      icon={HardDrive}
      title={isStorageFull ? t`Not enough storage` : t`Couldn’t save`}
      message={
        isStorageFull
          ? t`Your changes are still here. Free up some space to save them.`
          : t`Your changes are still here. Try again to save them.`
      }
      action={{ label: t`Try again`, onPress: () => void autosave.flushSave() }}
    />
  );
}
