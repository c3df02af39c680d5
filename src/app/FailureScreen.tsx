import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../ui/components/EmptyState';
import { Screen } from '../ui/components/Screen';
import { useTopPadding } from '../ui/components/TopBar';
import { useAnnouncement } from '../ui/components/useAnnouncement';
import { spacing, useLayout } from '../ui/theme';

/** A full-screen message for a failure that leaves no other screen to show. */
export function FailureScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  const paddingTop = useTopPadding();
  const { bottomPadding } = useLayout();
  useAnnouncement(props.title);

  return (
    <Screen>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingTop, paddingBottom: bottomPadding }]}
      >
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
