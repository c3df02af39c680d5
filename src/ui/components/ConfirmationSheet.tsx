import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmationSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly subtitle?: string;
  readonly message: string;
  /** Shown above the title, at full width. */
  readonly artwork?: ReactNode;
  /** Shown beside the title. */
  readonly thumbnail?: ReactNode;
  /** Shown above the buttons, for example when the confirmed action failed. */
  readonly notice?: ReactNode;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly isConfirming?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  /** Called when the sheet closes without a button press. It defaults to `onCancel`. */
  readonly onDismiss?: () => void;
}

export function ConfirmationSheet({
  isOpen,
  title,
  subtitle,
  message,
  artwork,
  thumbnail,
  notice,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirming,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useLingui();

  const header = (
    <View style={styles.header}>
      {artwork}
      <View style={[styles.titleRow, thumbnail ? styles.thumbnailRow : null]}>
        {thumbnail}
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text color="textSecondary" numberOfLines={1} hasOwnDirection>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
    </View>
  );

  return (
    <BottomSheet isOpen={isOpen} title={title} header={header} onClose={onDismiss}>
      <Text color="textSecondary">{message}</Text>
      {notice}
      <View style={styles.buttons}>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isLoading={isConfirming}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel ?? t`Cancel`} onPress={onCancel} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnailRow: { paddingBottom: spacing.xxs },
  titles: { flex: 1 },
  buttons: { gap: spacing.sm },
});
