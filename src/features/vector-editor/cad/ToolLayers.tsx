import { Group, Path } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { computeBounds, getBoundsCenter } from '../../../core/geometry/bounds';
import { projectOntoLine, type Line } from '../../../core/geometry/carrier';
import { createPolygon, type Contour } from '../../../core/geometry/contour';
import { createHoleContour, type Hole } from '../../../core/geometry/hole';
import { createPolarPoint } from '../../../core/geometry/point';
import type { Colors } from '../../../core/rendering/colors';
import { ContentGroup } from '../../../ui/canvas/ContentGroup';
import { ContourLayer } from '../../../ui/canvas/ContourLayer';
import { createContourPath } from '../../../ui/canvas/createContourPath';
import type { Viewport } from '../../../ui/canvas/useViewport';
import type { HoleDrag } from './useHoleDrag';

const REPLACED_DASH_PT = [3, 3] as const;
const AXIS_DASH_PT = [12, 4] as const;
/** Half the length of the drawn axis, relative to the extent of the drawing along it. */
const AXIS_REACH_RATIO = 0.58;

interface LayerProps {
  readonly viewport: Viewport;
  readonly colors: Colors;
}

interface ReplacedLayerProps extends LayerProps {
  readonly contours: readonly Contour[];
}

/** What a repair replaces, as a dashed line. Draw the result over it. */
export function ReplacedLayer({ viewport, colors, contours }: ReplacedLayerProps): ReactNode {
  return (
    <ContourLayer
      viewport={viewport}
      contours={contours}
      color={colors.borderStrong}
      widthPt={1.25}
      dashPt={REPLACED_DASH_PT}
    />
  );
}

interface MirrorLayersProps extends LayerProps {
  readonly axis: Line;
  readonly sourceContours: readonly Contour[];
  readonly mirroredContours: readonly Contour[];
  readonly isOverPhoto: boolean;
}

/** The mirrored part with its kept side tinted, the edges that it replaces, and the axis. */
export function MirrorLayers({
  viewport,
  colors,
  axis,
  sourceContours,
  mirroredContours,
  isOverPhoto,
}: MirrorLayersProps): ReactNode {
  const { axisContours, keptSide, material } = useMemo(() => {
    const bounds = computeBounds([...sourceContours, ...mirroredContours]);
    const { width, height } = bounds;
    const reach =
      AXIS_REACH_RATIO *
      (width * Math.abs(Math.cos(axis.angleRad)) + height * Math.abs(Math.sin(axis.angleRad)));
    const middle = projectOntoLine(axis, getBoundsCenter(bounds));
    const ends = [-reach, reach].map((length) => createPolarPoint(middle, length, axis.angleRad));
    const farCorners = ends.map((end) =>
      createPolarPoint(end, Math.hypot(width, height), axis.angleRad + Math.PI / 2),
    );
    return {
      axisContours: [{ ...createPolygon(ends), closed: false }],
      keptSide: createContourPath([createPolygon([...ends, ...farCorners.reverse()])]),
      material: createContourPath(mirroredContours.filter(({ closed }) => closed)),
    };
  }, [axis, sourceContours, mirroredContours]);

  return (
    <>
      {!isOverPhoto && (
        <ContentGroup viewport={viewport}>
          <Path path={material} color={colors.surface} />
          <Group clip={keptSide}>
            <Path path={material} color={colors.accent} opacity={0.24} />
          </Group>
        </ContentGroup>
      )}
      <ReplacedLayer viewport={viewport} colors={colors} contours={sourceContours} />
      <ContourLayer
        viewport={viewport}
        contours={mirroredContours}
        color={colors.accent}
        widthPt={2}
      />
      <ContourLayer
        viewport={viewport}
        contours={axisContours}
        color={colors.text}
        widthPt={1}
        dashPt={AXIS_DASH_PT}
      />
    </>
  );
}

interface HoleLayerProps extends LayerProps {
  readonly hole: Hole;
  readonly offset: HoleDrag['offset'];
}

/** The selected hole, which follows a drag. */
export function HoleLayer({ viewport, colors, hole, offset }: HoleLayerProps): ReactNode {
  const { transform } = viewport;
  const contours = useMemo(() => [createHoleContour(hole)], [hole]);
  const dragTransform = useDerivedValue(() => {
    const { scale, ySign } = transform.get();
    return [{ translateX: offset.get().x * scale }, { translateY: offset.get().y * scale * ySign }];
  });

  return (
    <Group transform={dragTransform}>
      <ContourLayer
        viewport={viewport}
        contours={contours}
        color={colors.accent}
        widthPt={3}
        fillColor={colors.accentSubtle}
      />
    </Group>
  );
}
