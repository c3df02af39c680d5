import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../ui/theme';

interface ThumbnailFrameProps {
  /** The height of a card's full-width thumbnail. Without it, the frame has the size used in rows. */
  readonly cardHeight?: number;
  readonly children?: ReactNode;
}

export function ThumbnailFrame({ cardHeight, children }: ThumbnailFrameProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.frame,
        cardHeight === undefined ? styles.row : { height: cardHeight, borderRadius: radius.card },
        { backgroundColor: colors.canvas },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  row: { width: 76, height: 64, borderRadius: 10 },
});
