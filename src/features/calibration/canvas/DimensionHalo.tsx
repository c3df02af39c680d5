import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { DimensionGeometries } from '../../../ui/canvas/dimensions/dimension';
import { EMPTY_PATH_DATA, formatPolyline } from '../../../ui/canvas/pathData';
import { HALO_COLOR } from './OutlineLayer';

interface DimensionHaloProps {
  readonly geometries: DerivedValue<DimensionGeometries>;
}

/** Skia layer below the dimension lines, which keeps them visible on a light photo. */
export function DimensionHalo({ geometries }: DimensionHaloProps): ReactNode {
  const path = useDerivedValue(() =>
    Object.values(geometries.get()).reduce(
      (pathData, geometry) =>
        geometry?.kind === 'linear'
          ? pathData + formatPolyline([geometry.start, geometry.end])
          : pathData,
      EMPTY_PATH_DATA,
    ),
  );
  return <Path path={path} style="stroke" strokeWidth={3} color={HALO_COLOR} />;
}
