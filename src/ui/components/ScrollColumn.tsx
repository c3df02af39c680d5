import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing, useLayout } from '../theme';

/** The scrolling body of a list screen, below its top bar. On a tablet it is centred. */
export function ScrollColumn({ children }: { readonly children: ReactNode }): ReactNode {
  const { panelPadding, bottomPadding } = useLayout();

  return (
    <ScrollView
      contentContainerStyle={[
        styles.column,
        { paddingHorizontal: panelPadding, paddingBottom: bottomPadding + spacing.sm },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xxs,
  },
});
