import { Canvas, Fill, Group, Path, Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { ScreenRect } from '../../../ui/canvas/viewTransform';
import { radius, useTheme } from '../../../ui/theme';
import { computeMagnifierCenter, MAGNIFIER_SIZE } from './computeMagnifierCenter';
import { formatOutline, HALO_COLOR } from './OutlineLayer';
import type { Handles } from './useHandleDrag';

const ZOOM = 3;
const CENTER = MAGNIFIER_SIZE / 2;
const CROSSHAIR_PATH = `M${CENTER} ${CENTER}m0 -6v-10m0 22v10m6 -16h10m-22 0h-10M${CENTER} ${CENTER}h0.01`;

interface MagnifierProps {
  readonly handles: Handles;
  readonly frame: ScreenRect;
  readonly outlineColor: string;
  /** The Skia layer of the photo, in screen space. */
  readonly children: ReactNode;
}

/** Shows the surroundings of the dragged handle, which the finger hides. */
export function Magnifier({ handles, frame, outlineColor, children }: MagnifierProps): ReactNode {
  const { colors, elevation } = useTheme();
  const { screenPoints, activeIndex, dragProgress } = handles;
  const clip = useMemo(
    () => Skia.RRectXY(Skia.XYWHRect(0, 0, MAGNIFIER_SIZE, MAGNIFIER_SIZE), CENTER, CENTER),
    [],
  );
  const focus = useDerivedValue(() => screenPoints.get().at(activeIndex.get()) ?? { x: 0, y: 0 });
  const zoomTransform = useDerivedValue(() => [
    { translateX: CENTER - focus.get().x * ZOOM },
    { translateY: CENTER - focus.get().y * ZOOM },
    { scale: ZOOM },
  ]);
  const outline = useDerivedValue(() => formatOutline(screenPoints.get()));
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = computeMagnifierCenter(focus.get(), frame);
    return {
      opacity: dragProgress.get(),
      transform: [{ translateX: x - CENTER }, { translateY: y - CENTER }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.magnifier, elevation.menu, positionStyle]}>
      <Canvas style={styles.canvas}>
        <Group clip={clip}>
          <Fill color={colors.background} />
          <Group transform={zoomTransform}>
            {children}
            <Path path={outline} style="stroke" strokeWidth={1.5 / ZOOM} color={outlineColor} />
          </Group>
          <Group style="stroke" strokeCap="round">
            <Path path={CROSSHAIR_PATH} strokeWidth={3.5} color={HALO_COLOR} />
            <Path path={CROSSHAIR_PATH} strokeWidth={1.5} color={colors.text} />
          </Group>
        </Group>
      </Canvas>
      <View style={[styles.rim, { borderColor: colors.text }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    top: 0,
    width: MAGNIFIER_SIZE,
    height: MAGNIFIER_SIZE,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
  canvas: { flex: 1 },
  rim: { position: 'absolute', inset: -1, borderWidth: 2.5, borderRadius: radius.full },
});
