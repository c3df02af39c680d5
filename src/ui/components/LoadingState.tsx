import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from './Spinner';
import { useDelayedFlag } from './useDelayedFlag';

/** Fills its parent while content loads. The spinner appears only when the wait is noticeable. */
export function LoadingState({
  accessibilityLabel,
}: {
  readonly accessibilityLabel: string;
}): ReactNode {
  const isNoticeable = useDelayedFlag(true);

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      style={styles.container}
    >
      {isNoticeable && <Spinner size={28} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
