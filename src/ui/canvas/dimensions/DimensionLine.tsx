import { Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Colors } from '../../../core/rendering/colors';
import { VARIANT_COLOR_TOKENS, type Dimension } from './dimension';
import { HIDDEN_LAYOUT, type DimensionLayouts } from './layoutDimension';

/** A halo has the canvas colour. Over a photo it is visible itself, so a wider one looks heavy. */
const HALO_WIDTHS_PT = { photo: 2, canvas: 3 };
const HALO_OPACITY = 0.7;

export type LineStyle = Pick<Dimension, 'id' | 'variant'>;

interface DimensionLineProps extends LineStyle {
  readonly layouts: DerivedValue<DimensionLayouts>;
  /** A prop, because React context does not reach into a Skia canvas. */
  readonly colors: Colors;
  /** Gives every line a halo. Otherwise only a leader, which crosses the part, has one. */
  readonly isOverPhoto: boolean;
}

/** The Skia part of a dimension: its lines and arrowheads. */
export function DimensionLine({
  id,
  variant,
  layouts,
  colors,
  isOverPhoto,
}: DimensionLineProps): ReactNode {
  const layout = useDerivedValue(() => layouts.get()[id] ?? HIDDEN_LAYOUT);
  const line = useDerivedValue(() => layout.get().line);
  const leader = useDerivedValue(() => layout.get().leader);
  const ring = useDerivedValue(() => layout.get().ring);
  const extensions = useDerivedValue(() => layout.get().extensions);
  const arrowheads = useDerivedValue(() => layout.get().arrowheads);
  const halo = useDerivedValue(() => {
    const current = layout.get();
    return isOverPhoto
      ? current.line + current.leader + current.extensions + current.arrowheads
      : current.leader;
  });
  const strokeWidth = variant === 'default' ? 0.75 : 1.25;

  return (
    <Group color={colors[VARIANT_COLOR_TOKENS[variant]]}>
      <Path
        path={halo}
        style="stroke"
        strokeWidth={HALO_WIDTHS_PT[isOverPhoto ? 'photo' : 'canvas']}
        strokeJoin="round"
        color={colors.canvas}
        opacity={HALO_OPACITY}
      />
      <Path path={leader} style="stroke" strokeWidth={strokeWidth} />
      <Path path={line} style="stroke" strokeWidth={strokeWidth} />
      <Path path={ring} style="stroke" strokeWidth={2} />
      <Path path={extensions} style="stroke" strokeWidth={0.75} opacity={0.7} />
      <Path path={arrowheads} />
    </Group>
  );
}
