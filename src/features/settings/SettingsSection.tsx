import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../ui/components/ListGroup';
import { Text } from '../../ui/components/Text';
import { spacing } from '../../ui/theme';

interface SettingsSectionProps {
  readonly title: string;
  /** The rows. Each child gets a divider, so pass them without a fragment. */
  readonly children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="dimension" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: 2 },
  title: { paddingHorizontal: spacing.xxs },
});
