import { Group, LinearGradient, Rect, type SkImage } from '@shopify/react-native-skia';
import { useEffect, type ReactNode } from 'react';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Photo } from '../../../core/calibration/calibration';
import type { Matrix3 } from '../../../core/geometry/matrix3';
import type { Colors, ColorScheme } from '../../../core/rendering/colors';
import { ContourLayer } from '../../../ui/canvas/ContourLayer';
import { PhotoLayer } from '../../../ui/canvas/PhotoLayer';
import type { Viewport } from '../../../ui/canvas/useViewport';
import type { ScreenRect } from '../../../ui/canvas/viewTransform';
import { duration, EASING } from '../../../ui/theme';
import type { Drawing } from '../document/drawing';

/** At a higher opacity, white paper in the dark theme is as bright as a black part on it. */
const GREYSCALE_OPACITIES = { light: 0.08, dark: 0.025 };
const COLOR_OPACITY = { faded: 0, working: 0.6, full: 1 };
const SCAN_GLOW_HEIGHT_PT = 44;
const FADE_TIMING = { duration: duration.panel, easing: EASING };

/** How strongly the photo shows outside the part. */
type PhotoStrength = keyof typeof COLOR_OPACITY;

interface PhotoSource {
  readonly image: SkImage;
  readonly photo: Photo;
  readonly imageToContent: Matrix3;
}

interface TraceLayersProps {
  readonly viewport: Viewport;
  readonly colors: Colors;
  readonly scheme: ColorScheme;
  /** Null while the photo loads, and when it is unreadable. */
  readonly source: PhotoSource | null;
  readonly strength: PhotoStrength;
  readonly drawing: Drawing;
  /** Progress of the first trace, or null once its outline is there. */
  readonly traceProgress: number | null;
  /** The canvas above the panel. */
  readonly visibleRect: ScreenRect;
}

/** The outlines over the photo. A scan line follows the first trace and then reveals its outline. */
export function TraceLayers({
  viewport,
  colors,
  scheme,
  source,
  strength,
  drawing,
  traceProgress,
  visibleRect,
}: TraceLayersProps): ReactNode {
  const isTraced = traceProgress === null;
  const revealFraction = useSharedValue(isTraced ? 1 : 0);
  const scanFraction = useSharedValue(0);
  const targetOpacity = useSharedValue(COLOR_OPACITY[strength]);

  useEffect(() => {
    revealFraction.set(isTraced ? withTiming(1, { duration: duration.traceReveal }) : 0);
  }, [isTraced, revealFraction]);
  useEffect(() => {
    scanFraction.set(withTiming(traceProgress ?? 0, FADE_TIMING));
  }, [traceProgress, scanFraction]);
  useEffect(() => {
    targetOpacity.set(withTiming(COLOR_OPACITY[strength], FADE_TIMING));
  }, [strength, targetOpacity]);

  const { y: top, width, height } = visibleRect;
  const scanY = useDerivedValue(
    () => top + height * (isTraced ? revealFraction.get() : scanFraction.get()),
  );
  const scanTransform = useDerivedValue(() => [{ translateY: scanY.get() }]);
  const scanOpacity = useDerivedValue(() =>
    revealFraction.get() < 1 && scanY.get() > top ? 1 : 0,
  );
  const revealedRect = useDerivedValue(() => ({
    x: 0,
    y: 0,
    width,
    // Once revealed, the outline also shows behind the panel's rounded corners and while it resizes.
    height: revealFraction.get() < 1 ? scanY.get() : 2 * (top + height) + width,
  }));
  const colorOpacity = useDerivedValue(() =>
    Math.max(targetOpacity.get(), COLOR_OPACITY.working * (1 - revealFraction.get() ** 4)),
  );

  return (
    <>
      {source && (
        <>
          <PhotoLayer
            viewport={viewport}
            {...source}
            opacity={GREYSCALE_OPACITIES[scheme]}
            isGreyscale
          />
          <PhotoLayer viewport={viewport} {...source} opacity={colorOpacity} />
        </>
      )}
      <Group clip={revealedRect}>
        {source && drawing.closedContours.length > 0 && (
          <PhotoLayer viewport={viewport} {...source} clipContours={drawing.closedContours} />
        )}
        <ContourLayer
          viewport={viewport}
          contours={drawing.contours}
          color={colors.accent}
          widthPt={2}
          haloColor={colors.canvas}
          fillColor={source ? undefined : colors.accentSubtle}
        />
      </Group>
      <Group transform={scanTransform} opacity={scanOpacity}>
        <Rect x={0} y={-SCAN_GLOW_HEIGHT_PT} width={width} height={SCAN_GLOW_HEIGHT_PT}>
          <LinearGradient
            start={{ x: 0, y: -SCAN_GLOW_HEIGHT_PT }}
            end={{ x: 0, y: 0 }}
            colors={[`${colors.accent}00`, `${colors.accent}59`]}
          />
        </Rect>
        <Rect x={0} y={-1} width={width} height={2} color={colors.accent} />
      </Group>
    </>
  );
}
