import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '../ui/components/BottomSheet';
import { Button } from '../ui/components/Button';
import { Text } from '../ui/components/Text';
import { spacing } from '../ui/theme';

/** Explains a WebView without WebAssembly. */
export function EngineUnsupportedSheet(): ReactElement {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <BottomSheet isOpen={isOpen} title={t`Tracing and export are blocked`} onClose={closeSheet}>
      <Text color="textSecondary" style={styles.message}>
        {Platform.OS === 'android'
          ? t`Photo CAD needs a newer Android System WebView. Update it in the Play Store, then reopen the app.`
          : t`Lockdown Mode blocks the calculations that Photo CAD needs. Exclude Photo CAD under Settings, Privacy & Security, Lockdown Mode, then reopen the app.`}
      </Text>
      <Button label={t`Got it`} variant="secondary" onPress={closeSheet} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.xxs } });
