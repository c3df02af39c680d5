import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { EMPTY_PATH_DATA } from './pathData';
import type { Viewport } from './useViewport';
import type { ViewTransform } from './viewTransform';

const GRID_PITCH_MM = 10;
const MAJOR_LINE_INTERVAL = 5;
/** A denser grid reads as a grey fill, so the pitch grows by the major interval below this. */
const MIN_PITCH_PT = 8;

interface CanvasSize {
  readonly width: number;
  readonly height: number;
}

function formatGridLines(transform: ViewTransform, size: CanvasSize, interval: number): string {
  'worklet';
  const basePitchPt = GRID_PITCH_MM * transform.scale;
  const level = Math.ceil(Math.log(MIN_PITCH_PT / basePitchPt) / Math.log(MAJOR_LINE_INTERVAL));
  const pitchPt = basePitchPt * MAJOR_LINE_INTERVAL ** Math.max(0, level) * interval;
  let pathData = EMPTY_PATH_DATA;
  for (let x = transform.offsetX % pitchPt; x <= size.width; x += pitchPt) {
    pathData += `M${x} 0V${size.height}`;
  }
  for (let y = transform.offsetY % pitchPt; y <= size.height; y += pitchPt) {
    pathData += `M0 ${y}H${size.width}`;
  }
  return pathData;
}

interface GridLayerProps extends CanvasSize {
  readonly viewport: Viewport;
  readonly color: string;
}

/** Skia layer with a 10 mm grid. Major lines are drawn twice, which doubles their opacity. */
export function GridLayer({ viewport, width, height, color }: GridLayerProps): ReactNode {
  const { transform } = viewport;
  const minorLines = useDerivedValue(() => formatGridLines(transform.get(), { width, height }, 1));
  const majorLines = useDerivedValue(() =>
    formatGridLines(transform.get(), { width, height }, MAJOR_LINE_INTERVAL),
  );
  return (
    <>
      <Path path={minorLines} style="stroke" strokeWidth={0.5} color={color} opacity={0.06} />
      <Path path={majorLines} style="stroke" strokeWidth={0.5} color={color} opacity={0.06} />
    </>
  );
}
