import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorScheme } from '../../core/rendering/colors';
import { useTheme } from '../theme';

interface SolidPictureProps {
  /** Assets that `npm run render:presets` wrote, so that showing them never waits for the engine. */
  readonly sources: Readonly<Record<ColorScheme, number>>;
}

/** A decorative picture of a part, filling its parent. */
export function SolidPicture({ sources }: SolidPictureProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <Image
      source={sources[scheme]}
      contentFit="contain"
      accessibilityLabel=""
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
