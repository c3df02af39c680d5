import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useLayout, useTheme } from '../theme';

const FADE_HEIGHTS = { regular: 36, smallPhone: 20 };
/** The fade starts this far above the bottom edge of the top bar. */
const FADE_OVERLAP = 16;

/** Keeps the top bar legible over a full-bleed canvas. */
export function TopBarBacking({ topBarHeight }: { readonly topBarHeight: number }): ReactNode {
  const { colors } = useTheme();
  const { isSmallPhone } = useLayout();
  const gradientId = useId();
  const fadeStart = topBarHeight - FADE_OVERLAP;
  const height = fadeStart + FADE_HEIGHTS[isSmallPhone ? 'smallPhone' : 'regular'];
  return (
    <View style={[styles.backing, { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={fadeStart / height} stopColor={colors.canvas} />
            <Stop offset={1} stopColor={colors.canvas} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
