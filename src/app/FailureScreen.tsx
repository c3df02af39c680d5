import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../ui/components/EmptyState';
import { Screen } from '../ui/components/Screen';
import { spacing } from '../ui/theme';

/** A full-screen message for a failure that leaves no other screen to show. */
export function FailureScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
