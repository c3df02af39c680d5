import { useLingui } from '@lingui/react/macro';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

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
  const isSavingRef = useRef(false);

  usePreventRemove(autosave.hasUnsavedChanges, async ({ data: { action } }) => {
    // The second action of a double tap would close the screen below this one.
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const isSaved = await autosave.flushSave();
    isSavingRef.current = false;
    if (isSaved) {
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
