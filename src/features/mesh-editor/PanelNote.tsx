import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LeadingIcon } from '../../ui/components/LeadingIcon';
import { Text } from '../../ui/components/Text';
import { useAnnouncement } from '../../ui/components/useAnnouncement';
import { spacing } from '../../ui/theme';

const TONES = {
  info: { icon: Info, color: 'textSecondary' },
  warning: { icon: TriangleAlert, color: 'warning' },
} as const;

interface PanelNoteProps {
  readonly tone: keyof typeof TONES;
  readonly message: string;
}

/** A remark in a panel that needs less room than an `InlineNotice`. */
export function PanelNote({ tone, message }: PanelNoteProps): ReactNode {
  const { icon, color } = TONES[tone];
  useAnnouncement(tone === 'warning' ? message : null);

  return (
    <View style={styles.row}>
      <LeadingIcon textVariant="caption" icon={icon} color={color} size={16} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xxs },
  message: { flex: 1 },
});
