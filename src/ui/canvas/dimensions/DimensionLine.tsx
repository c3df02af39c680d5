import { Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Colors } from '../../../core/rendering/colors';
import { VARIANT_COLOR_TOKENS, type Dimension } from './dimension';
import { HIDDEN_LAYOUT, type DimensionLayouts } from './layoutDimension';

export type LineStyle = Pick<Dimension, 'id' | 'variant'>;

interface DimensionLineProps extends LineStyle {
  readonly layouts: DerivedValue<DimensionLayouts>;
  /** A prop, because React context does not reach into a Skia canvas. */
  readonly colors: Colors;
}

/** The Skia part of a dimension: its lines and arrowheads. */
export function DimensionLine({ id, variant, layouts, colors }: DimensionLineProps): ReactNode {
  const layout = useDerivedValue(() => layouts.get()[id] ?? HIDDEN_LAYOUT);
  const line = useDerivedValue(() => layout.get().line);
  const leader = useDerivedValue(() => layout.get().leader);
  const ring = useDerivedValue(() => layout.get().ring);
  const extensions = useDerivedValue(() => layout.get().extensions);
  const arrowheads = useDerivedValue(() => layout.get().arrowheads);
  const strokeWidth = variant === 'default' ? 0.75 : 1.25;

  return (
    <Group color={colors[VARIANT_COLOR_TOKENS[variant]]}>
      <Path path={leader} style="stroke" strokeWidth={3} color={colors.canvas} opacity={0.7} />
      <Path path={leader} style="stroke" strokeWidth={strokeWidth} />
      <Path path={line} style="stroke" strokeWidth={strokeWidth} />
      <Path path={ring} style="stroke" strokeWidth={2} />
      <Path path={extensions} style="stroke" strokeWidth={0.75} opacity={0.7} />
      <Path path={arrowheads} />
    </Group>
  );
}
