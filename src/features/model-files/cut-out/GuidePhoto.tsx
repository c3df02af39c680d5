import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polygon } from 'react-native-svg';

import type { Photo } from '../../../core/calibration/calibration';
import type { ImagePoint } from '../../../core/geometry/point';
import type { PartGuide } from '../../../core/vector/partGuide';
import { usePlatform } from '../../../platform/PlatformContext';
import { radius, useLayout, useTheme } from '../../../ui/theme';

/** Leaves the rest of the screen to the sheet's header, status and buttons. */
const MAX_HEIGHT_SHARE = 0.42;

/** A screen reader's double tap has no position, so it picks the centre of the photo. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface GuidePhotoProps {
  readonly photo: Photo;
  readonly guide: PartGuide | undefined;
  readonly onTap: (point: ImagePoint) => void;
}

/** A whole photo with the outline of its guide. */
export function GuidePhoto({ photo, guide, onTap }: GuidePhotoProps): ReactNode {
  const { t } = useLingui();
  const { files } = usePlatform();
  const { colors } = useTheme();
  const layout = useLayout();
  const [frameWidth, setFrameWidth] = useState(layout.width);
  const { widthPx, heightPx } = photo;
  const scale = Math.min(frameWidth / widthPx, (MAX_HEIGHT_SHARE * layout.height) / heightPx);
  const size = { width: scale * widthPx, height: scale * heightPx };
  const points = guide?.outline.map(({ xPx, yPx }) => `${xPx * scale},${yPx * scale}`).join(' ');
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .withTestId('guide-photo-tap')
    .onStart(({ x, y }) => onTap({ xPx: x / scale, yPx: y / scale }));

  return (
    <View
      onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: colors.canvas }]}
    >
      <GestureDetector gesture={tapGesture}>
        <View
          accessible
          role="button"
          accessibilityLabel={t`Photo`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onTap({ xPx: widthPx / 2, yPx: heightPx / 2 })}
          collapsable={false}
          style={size}
        >
          <Image source={{ uri: files.getUri(photo.path) }} cachePolicy="none" style={size} />
          {points !== undefined && (
            <Svg {...size} style={styles.outline}>
              <Polygon
                points={points}
                fill="none"
                stroke={colors.canvas}
                strokeWidth={4}
                strokeLinejoin="round"
              />
              <Polygon
                points={points}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </Svg>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden', borderRadius: radius.card },
  outline: { position: 'absolute', pointerEvents: 'none' },
});
