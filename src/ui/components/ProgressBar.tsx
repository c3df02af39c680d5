import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { duration, radius, useTheme, useTiming } from '../theme';
import { useLoopProgress } from './useLoopProgress';

const SWEEP_DURATION_MS = 1200;
const SWEEP_WIDTH_PERCENT = 35;

interface ProgressBarProps {
  readonly accessibilityLabel: string;
  /** 0–1, or null when the remaining work is unknown. */
  readonly progress: number | null;
}

export function ProgressBar({ accessibilityLabel, progress }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = progress === null ? undefined : Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {percent === undefined ? <IndeterminateFill /> : <DeterminateFill percent={percent} />}
    </View>
  );
}

function DeterminateFill({ percent }: { readonly percent: number }): ReactNode {
  const { colors } = useTheme();
  const timing = useTiming(duration.selection);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, timing),
  }));
  return <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, widthStyle]} />;
}

function IndeterminateFill(): ReactNode {
  const { colors } = useTheme();
  const progress = useLoopProgress(SWEEP_DURATION_MS);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: `${(progress.get() * (100 / SWEEP_WIDTH_PERCENT + 1) - 1) * 100}%` as const },
    ],
  }));
  return (
    <Animated.View
      style={[styles.fill, styles.sweep, { backgroundColor: colors.accent }, sweepStyle]}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: 4, overflow: 'hidden', borderRadius: radius.full },
  fill: { height: '100%', borderRadius: radius.full },
  sweep: { position: 'absolute', left: 0, width: `${SWEEP_WIDTH_PERCENT}%` },
});
