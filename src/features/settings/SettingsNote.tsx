import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '../../ui/components/Icon';
import { LeadingIcon } from '../../ui/components/LeadingIcon';
import { Text } from '../../ui/components/Text';
import { spacing } from '../../ui/theme';

interface SettingsNoteProps {
  readonly icon: IconComponent;
  readonly title: string;
  readonly message: string;
}

export function SettingsNote({ icon, title, message }: SettingsNoteProps): ReactNode {
  return (
    <View accessible style={styles.note}>
      <LeadingIcon textVariant="dimension" icon={icon} color="textSecondary" size={18} />
      <View style={styles.texts}>
        <Text variant="dimension" weight={600}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.xxs },
  texts: { flex: 1 },
});
