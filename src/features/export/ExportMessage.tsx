import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../ui/components/EmptyState';
import { useTopBarHeight } from '../../ui/components/TopBar';

/** Takes the place of the options when there is nothing to export, centred on the screen. */
export function ExportMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const paddingBottom = useTopBarHeight();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
