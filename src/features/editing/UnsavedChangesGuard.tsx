import { useLingui } from '@lingui/react/macro';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '../../ui/components/ConfirmationSheet';
import type { Autosave } from './useAutosave';

/**
 * Saves before the screen closes by any means (button, swipe or Android's back), and asks first
 * when that save fails.
 */
export function UnsavedChangesGuard({ autosave }: { readonly autosave: Autosave }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(autosave.hasUnsavedChanges, async ({ data: { action } }) => {
    if (await autosave.flushSave()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title={t`Leave without saving?`}
      message={t`Your latest changes couldn’t be saved. If you leave, the project stays as it was last saved.`}
      confirmLabel={t`Discard changes`}
      cancelLabel={t`Keep editing`}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
