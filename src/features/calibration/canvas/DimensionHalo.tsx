import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { DimensionGeometries } from '../../../ui/canvas/dimensions/dimension';
import { HIDDEN_LAYOUT, layoutDimension } from '../../../ui/canvas/dimensions/layoutDimension';
import { EMPTY_PATH_DATA } from '../../../ui/canvas/pathData';
import { HALO_COLOR } from './OutlineLayer';

interface DimensionHaloProps {
  readonly geometries: DerivedValue<DimensionGeometries>;
}

/** Skia layer below the dimension lines, which keeps them visible on a light photo. */
export function DimensionHalo({ geometries }: DimensionHaloProps): ReactNode {
  const path = useDerivedValue(() =>
    Object.values(geometries.get()).reduce((pathData, geometry) => {
      // The label's width moves only the label, so any width gives the same line.
      const { line, arrowheads } = geometry
        ? layoutDimension(geometry, 0, 'selected')
        : HIDDEN_LAYOUT;
      return pathData + line + arrowheads;
    }, EMPTY_PATH_DATA),
  );
  return (
    <Path path={path} style="stroke" strokeJoin="round" strokeWidth={2.5} color={HALO_COLOR} />
  );
}
