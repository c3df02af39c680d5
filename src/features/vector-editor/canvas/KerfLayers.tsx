import { Group, Path } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { computeContourBounds, getBoundsCenter } from '../../../core/geometry/bounds';
import type { Contour } from '../../../core/geometry/contour';
import type { Colors } from '../../../core/rendering/colors';
import type { KerfMode, VectorDocument } from '../../../core/vector/vectorDocument';
import type { CutPath } from '../../../engine/protocol/vectorApi';
import { ConstantStroke } from '../../../ui/canvas/ConstantStroke';
import { ContentGroup } from '../../../ui/canvas/ContentGroup';
import { ContourLayer } from '../../../ui/canvas/ContourLayer';
import { createContourPath } from '../../../ui/canvas/createContourPath';
import { RingLayer } from '../../../ui/canvas/RingLayer';
import type { Viewport } from '../../../ui/canvas/useViewport';
import type { Cut } from '../cut/useCutPlan';
import type { Drawing } from '../document/drawing';

const CUT_WIDTH_PT = 2;
const UNREACHABLE_WIDTH_PT = 3.5;
const PART_DASH_PT = [4, 3] as const;
/** A smaller offset is drawn at this distance, so that its side can be seen. */
const MIN_OFFSET_PT = 2.5;

interface KerfLayersProps {
  readonly viewport: Viewport;
  readonly colors: Colors;
  readonly vectorDocument: VectorDocument;
  readonly drawing: Drawing;
  readonly cut: Cut;
  readonly isOverPhoto: boolean;
}

type OffsetEffect = 'grows' | 'shrinks' | 'none';

function getOffsetEffect(role: CutPath['role'], kerfMode: KerfMode | undefined): OffsetEffect {
  if (role === 'open' || kerfMode === 'none') {
    return 'none';
  }
  return (role === 'outline') === (kerfMode === 'outside') ? 'grows' : 'shrinks';
}

/**
 * Draws the cut path `MIN_OFFSET_PT` from the part at every zoom, without offsetting any geometry:
 * a wide stroke of the part is covered by a narrower one, and only the kerf side stays visible.
 */
function ExaggeratedCut({
  viewport,
  colors,
  vectorDocument: { paths },
  drawing,
  cut: { collapsedPathIds },
}: KerfLayersProps): ReactNode {
  const { grows, shrinks, none, material } = useMemo(() => {
    const kerfModes = new Map(paths.map(({ id, kerfMode }) => [id, kerfMode]));
    const cutPaths = drawing.cutPaths.filter(({ pathId }) => !collapsedPathIds.has(pathId));
    const selectContours = (effect: OffsetEffect): Contour[] =>
      cutPaths
        .filter(({ pathId, role }) => getOffsetEffect(role, kerfModes.get(pathId)) === effect)
        .map(({ contour }) => contour);
    return {
      grows: createContourPath(selectContours('grows')),
      shrinks: createContourPath(selectContours('shrinks')),
      none: createContourPath(selectContours('none')),
      material: createContourPath(
        cutPaths.map(({ contour }) => contour).filter(({ closed }) => closed),
      ),
    };
  }, [paths, drawing, collapsedPathIds]);
  const wideStroke = { viewport, color: colors.accent, widthPt: 2 * MIN_OFFSET_PT + CUT_WIDTH_PT };
  const narrowStroke = { viewport, widthPt: 2 * MIN_OFFSET_PT - CUT_WIDTH_PT };

  return (
    <ContentGroup viewport={viewport}>
      <ConstantStroke path={grows} {...wideStroke} />
      <ConstantStroke path={grows} {...narrowStroke} color={colors.accentSubtle} />
      <Path path={material} color={colors.accentSubtle} />
      <Group clip={material}>
        <ConstantStroke path={shrinks} {...wideStroke} />
        <ConstantStroke path={shrinks} {...narrowStroke} color={colors.canvas} />
      </Group>
      <ConstantStroke path={none} {...wideStroke} widthPt={CUT_WIDTH_PT} />
    </ContentGroup>
  );
}

/** The drawing of the Kerf tab: the cut path, the part as a dashed line, and what the tool misses. */
export function KerfLayers(props: KerfLayersProps): ReactNode {
  const { viewport, colors, drawing, cut, isOverPhoto } = props;
  const finishedDrawing = cut.finishedDrawing ?? drawing;
  // A missed corner is only a few points long at the fitted zoom.
  const unreachablePoints = cut.unreachableEdges.map(
    ({ vertices }) => vertices[Math.floor(vertices.length / 2)],
  );
  const collapsedPoints = useMemo(
    () =>
      drawing.cutPaths
        .filter(({ pathId }) => cut.collapsedPathIds.has(pathId))
        .map(({ contour }) => getBoundsCenter(computeContourBounds(contour))),
    [drawing, cut.collapsedPathIds],
  );
  const { transform } = viewport;
  const offsetMm = cut.kerfMm / 2;
  const canExaggerate = cut.drawing !== null && offsetMm > 0 && !isOverPhoto;
  const exaggeratedOpacity = useDerivedValue<number>(() =>
    canExaggerate && offsetMm * transform.get().scale < MIN_OFFSET_PT ? 1 : 0,
  );
  const trueOpacity = useDerivedValue(() => 1 - exaggeratedOpacity.get());

  return (
    <>
      <Group opacity={trueOpacity}>
        <ContourLayer
          viewport={viewport}
          contours={(cut.drawing ?? drawing).contours}
          color={colors.accent}
          widthPt={CUT_WIDTH_PT}
          fillColor={isOverPhoto ? undefined : colors.accentSubtle}
          haloColor={isOverPhoto ? colors.canvas : undefined}
        />
      </Group>
      {canExaggerate && (
        <Group opacity={exaggeratedOpacity}>
          <ExaggeratedCut {...props} drawing={finishedDrawing} />
        </Group>
      )}
      {cut.drawing && (
        <ContourLayer
          viewport={viewport}
          contours={(offsetMm > 0 ? finishedDrawing : drawing).contours}
          color={colors.textSecondary}
          widthPt={1}
          dashPt={PART_DASH_PT}
        />
      )}
      <ContourLayer
        viewport={viewport}
        contours={cut.unreachableEdges}
        color={colors.warning}
        widthPt={UNREACHABLE_WIDTH_PT}
        haloColor={colors.warningSubtle}
      />
      <RingLayer viewport={viewport} points={collapsedPoints} color={colors.warning} />
      <RingLayer viewport={viewport} points={unreachablePoints} color={colors.warning} />
    </>
  );
}
