import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { LeadingIcon } from './LeadingIcon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps {
  readonly message: string;
  readonly isError: boolean;
}

/** The hint or error below a field. */
export function FieldMessage({ message, isError }: FieldMessageProps): ReactNode {
  useAnnouncement(isError ? message : null);

  return (
    <View style={styles.row}>
      {isError && <LeadingIcon textVariant="caption" icon={CircleAlert} color="danger" size={16} />}
      <Text variant="caption" color={isError ? 'danger' : 'textSecondary'} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xxs },
  message: { flex: 1 },
});
