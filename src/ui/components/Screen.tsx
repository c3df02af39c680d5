import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { useIsScreenFocused } from './useIsScreenFocused';

type CountUpdater = (update: (openOverlayCount: number) => number) => void;

/** Counts the open overlays below it, so that their host can hide what they cover. */
export const OverlayCountContext = createContext<CountUpdater | null>(null);

interface ScreenProps {
  readonly background?: 'background' | 'canvas';
  /** Sheets and menus. While one is open, screen readers skip `children`. */
  readonly overlays?: ReactNode;
  readonly children?: ReactNode;
}

/** The root view of a screen. */
export function Screen({ background = 'background', overlays, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const [openOverlayCount, setOpenOverlayCount] = useState(0);

  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      <FocusedStatusBar />
      <View aria-hidden={openOverlayCount > 0} style={styles.content}>
        {children}
      </View>
      <OverlayCountContext value={setOpenOverlayCount}>{overlays}</OverlayCountContext>
    </View>
  );
}

/** The `StatusBar` that mounted last wins, so a covered screen must not have one. */
function FocusedStatusBar(): ReactNode {
  const { scheme } = useTheme();
  return useIsScreenFocused() && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}

/** Tells the enclosing `Screen` that one of its overlays is open. */
export function useOverlayRegistration(isOpen: boolean): void {
  const updateCount = use(OverlayCountContext);

  useEffect(() => {
    if (!isOpen || updateCount === null) {
      return undefined;
    }
    updateCount((count) => count + 1);
    return () => updateCount((count) => count - 1);
  }, [isOpen, updateCount]);
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
