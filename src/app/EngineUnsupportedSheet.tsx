import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '../ui/components/BottomSheet';
import { Button } from '../ui/components/Button';
import { Text } from '../ui/components/Text';

/** Explains a WebView without WebAssembly. */
export function EngineUnsupportedSheet(): ReactElement {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <BottomSheet isOpen={isOpen} title={t`Tracing and export are blocked`} onClose={closeSheet}>
      <Text variant="body" color="textSecondary">
        {t`On iPhone, Lockdown Mode blocks the calculations that Photo CAD needs. Exclude Photo CAD under Settings, Privacy & Security, Lockdown Mode, then reopen the app. On Android, update Android System WebView.`}
      </Text>
      <Button label={t`Got it`} variant="secondary" onPress={closeSheet} />
    </BottomSheet>
  );
}
