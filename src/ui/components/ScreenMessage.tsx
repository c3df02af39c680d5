import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from './EmptyState';
import { useTopBarHeight } from './TopBar';

/** An `EmptyState` that fills a screen below its top bar. It is centred on the screen, and scrolls. */
export function ScreenMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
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
