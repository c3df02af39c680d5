import { DashPathEffect, Path, type SkPath } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Viewport } from './useViewport';

interface ConstantStrokeProps {
  readonly viewport: Viewport;
  readonly path: SkPath;
  readonly color: string;
  readonly widthPt: number;
  /** Dash and gap lengths. */
  readonly dashPt?: readonly [number, number];
}

/** Strokes a path inside a `ContentGroup` with the same width and dashes at every zoom. */
export function ConstantStroke({
  viewport: { transform },
  path,
  color,
  widthPt,
  dashPt,
}: ConstantStrokeProps): ReactNode {
  const strokeWidth = useDerivedValue(() => widthPt / transform.get().scale);
  return (
    <Path path={path} style="stroke" strokeJoin="round" strokeWidth={strokeWidth} color={color}>
      {dashPt && <ConstantDash transform={transform} dashPt={dashPt} />}
    </Path>
  );
}

interface ConstantDashProps {
  readonly transform: Viewport['transform'];
  readonly dashPt: readonly [number, number];
}

function ConstantDash({ transform, dashPt }: ConstantDashProps): ReactNode {
  const intervals = useDerivedValue(() => dashPt.map((length) => length / transform.get().scale));
  return <DashPathEffect intervals={intervals} />;
}
