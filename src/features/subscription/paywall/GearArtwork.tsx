import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import gearsDark from '../../../../assets/paywall/gears-dark.png';
import gearsLight from '../../../../assets/paywall/gears-light.png';
import { createProjector } from '../../../core/rendering/camera';
import { useTheme } from '../../../ui/theme';

/** Written by `npm run render:paywall`, so that showing them never waits for the engine. */
const PICTURES = { light: gearsLight, dark: gearsDark };

const VIEW_SIZE = { width: 390, height: 324 };
const GRID_CENTER = { x: 195, y: 176 };
const GRID_CELL_COUNT = 10;

/** Returns the SVG path of a ground grid of unit cells, in the picture's perspective. */
function createGridPathData(): string {
  const projectPoint = createProjector({
    azimuthRad: 0.04,
    elevationRad: 0.65,
    target: [0, 0, 0],
    radius: 4,
    focalLength: 900,
    screenX: GRID_CENTER.x,
    screenY: GRID_CENTER.y,
  });
  const formatPoint = (x: number, y: number): string => {
    const point = projectPoint([x, y, 0]);
    return `${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
  };
  return Array.from({ length: 2 * GRID_CELL_COUNT + 1 }, (_, index) => index - GRID_CELL_COUNT)
    .flatMap((offset) => [
      `M${formatPoint(offset, -GRID_CELL_COUNT)}L${formatPoint(offset, GRID_CELL_COUNT)}`,
      `M${formatPoint(-GRID_CELL_COUNT, offset)}L${formatPoint(GRID_CELL_COUNT, offset)}`,
    ])
    .join('');
}

const GRID_PATH_DATA = createGridPathData();

/** Two meshing gears on a fading grid, filling the parent. */
export function GearArtwork(): ReactNode {
  const { colors, scheme } = useTheme();

  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_SIZE.width} ${VIEW_SIZE.height}`}>
        <Defs>
          <RadialGradient
            id="gridFade"
            gradientUnits="userSpaceOnUse"
            cx={0}
            cy={0}
            r={148}
            gradientTransform={`translate(${GRID_CENTER.x} ${GRID_CENTER.y}) scale(1.7 1)`}
          >
            <Stop offset={0.45} stopColor={colors.text} stopOpacity={0.18} />
            <Stop offset={1} stopColor={colors.text} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={GRID_PATH_DATA} fill="none" stroke="url(#gridFade)" strokeWidth={0.6} />
      </Svg>
      <Image
        source={PICTURES[scheme]}
        contentFit="contain"
        accessibilityLabel=""
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  // The picture has a transparent margin for its shadow, which may leave the screen.
  picture: { position: 'absolute', top: '20%', bottom: 0, start: '-4%', end: '-4%' },
});
