import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme';
import { GASKET } from './gasketShape';

const MARGIN = 32;
const STROKE_WIDTH = 6;

/** The gasket's outline, filling its parent. It stands for vector projects. */
export function GasketThumbnail(): ReactNode {
  const { colors } = useTheme();
  const { left, right, top, bottom, pathData } = GASKET;
  const viewBox = [left, top - MARGIN, right - left, bottom - top + 2 * MARGIN].join(' ');

  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      <Path
        d={pathData}
        fill={colors.accentSubtle}
        fillRule="evenodd"
        stroke={colors.accent}
        strokeWidth={STROKE_WIDTH}
      />
    </Svg>
  );
}
