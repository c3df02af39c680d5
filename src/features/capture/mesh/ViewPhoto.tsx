import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CapturedView } from '../../../core/mesh/meshDesign';
import { usePlatform } from '../../../platform/PlatformContext';

const QUARTER_TURN_DEG = 90;

interface ViewPhotoProps {
  readonly view: CapturedView;
  /** `cover` fills the parent, which must be at least as wide as it is tall, and clip. */
  readonly fit: 'cover' | 'contain';
}

/** A view's photo, turned upright. It is drawn in a square, so that every turn has the same frame. */
export function ViewPhoto({ view, fit }: ViewPhotoProps): ReactNode {
  const { files } = usePlatform();
  const rotation = { transform: [{ rotate: `${view.quarterTurnCount * QUARTER_TURN_DEG}deg` }] };

  return (
    <View style={styles.frame}>
      <Image
        source={{ uri: files.getUri(view.photo.path) }}
        // A disk cache would keep a copy of the photo after its project is deleted.
        cachePolicy="memory"
        contentFit={fit}
        accessibilityLabel=""
        style={[styles[fit], rotation]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  cover: { minWidth: '100%', minHeight: '100%', flexShrink: 0, aspectRatio: 1 },
  contain: { height: '100%', aspectRatio: 1 },
});
