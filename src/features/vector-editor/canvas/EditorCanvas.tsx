import { useLingui } from '@lingui/react/macro';
import { Path, type SkImage } from '@shopify/react-native-skia';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { isWithinBounds } from '../../../core/geometry/bounds';
import { findContourIndexAt } from '../../../core/geometry/editing/hitTest';
import type { Point } from '../../../core/geometry/point';
import { useFormat } from '../../../i18n/useFormat';
import { DimensionedCanvas } from '../../../ui/canvas/DimensionedCanvas';
import { useProjectedDimensions } from '../../../ui/canvas/dimensions/drawingDimensions';
import { GridLayer } from '../../../ui/canvas/GridLayer';
import { HoleMarkLayer } from '../../../ui/canvas/HoleMarkLayer';
import { PhotoLayer } from '../../../ui/canvas/PhotoLayer';
import { RingLayer } from '../../../ui/canvas/RingLayer';
import type { Viewport } from '../../../ui/canvas/useViewport';
import { useViewportActions } from '../../../ui/canvas/useViewportActions';
import { useViewportGesture } from '../../../ui/canvas/useViewportGesture';
import { mapFromScreen, type ScreenPoint } from '../../../ui/canvas/viewTransform';
import { useTopBarHeight } from '../../../ui/components/TopBar';
import { useLayout, useTheme } from '../../../ui/theme';
import { findAppliedBridge } from '../cad/bridgeActions';
import { HoleLayer, MirrorLayers, ReplacedLayer } from '../cad/ToolLayers';
import type { CadTools } from '../cad/useCadTools';
import { useHoleDrag } from '../cad/useHoleDrag';
import type { LengthEntries } from '../cad/useLengthEntries';
import { CursorLayer } from '../cursor/CursorLayer';
import { findHolePath } from '../document/holeEdits';
import type { EditorTab, RegionTool } from '../tools';
import type { OutlineEditorModel } from '../useOutlineEditor';
import { ContoursLayers } from './ContoursLayers';
import { KerfLayers } from './KerfLayers';
import { NodeLayer } from './NodeLayer';
import { TraceLayers } from './TraceLayers';
import { getMeasuredDrawing, useDimensions } from './useDimensions';
import { getImageToDrawing } from './useEditorViewport';
import { useNodeTool } from './useNodeTool';
import { BRUSH_RADIUS_PT, type RegionToolControls } from './useRegionTool';

/** A tap this close to an edge picks its contour. More would steal taps from a narrow part. */
const EDGE_HIT_DISTANCE_PT = 10;
/** Half of a 44 pt touch target. */
const SNAP_DISTANCE_PT = 22;

interface EditorCanvasProps {
  readonly editor: OutlineEditorModel;
  readonly viewport: Viewport;
  readonly tab: EditorTab;
  readonly regionTool: RegionTool | null;
  readonly regionControls: RegionToolControls;
  readonly cursorPoint: Point | undefined;
  readonly cadTools: CadTools;
  readonly lengthEntries: LengthEntries;
  readonly typedDimensionId: string | undefined;
  readonly image: SkImage | null;
  readonly isPhotoOn: boolean;
  readonly panelHeight: number;
  /** Allows only pan and zoom, so that a value being typed keeps its target. */
  readonly isLocked: boolean;
}

export function EditorCanvas({
  editor,
  viewport,
  tab,
  regionTool,
  regionControls,
  cursorPoint,
  cadTools,
  lengthEntries,
  typedDimensionId,
  image,
  isPhotoOn,
  panelHeight,
  isLocked,
}: EditorCanvasProps): ReactNode {
  const { t } = useLingui();
  const { colors, scheme } = useTheme();
  const { formatLength } = useFormat();
  const { width, height } = useLayout();
  const topBarHeight = useTopBarHeight();
  const { photo, paths, drawing, cut, vectorDocument, selection, unit, retrace } = editor;
  const { bounds, roundHoles } = getMeasuredDrawing(editor, tab);
  const { tool, holePath, mirror } = cadTools;
  const visibleHeight = height - topBarHeight - panelHeight;
  const dimensions = useDimensions(editor, {
    tab,
    cadTools,
    lengthEntries: isLocked ? null : lengthEntries,
    typedDimensionId,
    visibleHeight,
  });
  const geometries = useProjectedDimensions(viewport, regionTool ? [] : dimensions);
  const nodeTool = useNodeTool(editor, viewport, tab === 'nodes');
  const viewportActions = useViewportActions(viewport);
  const holeDrag = useHoleDrag(editor, viewport, holePath);
  // A press on a dimension's label also reaches the canvas, later and with the earlier callback.
  const isLockedRef = useRef(isLocked);
  useLayoutEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);

  /** A hole opens its tool, except where a tap has another use: to switch it off, or to see its cut. */
  function selectContourAt(point: Point, scale: number): void {
    const isChoosingContours = tab === 'contours' && !tool;
    const hitDistance = EDGE_HIT_DISTANCE_PT / scale;
    const candidates = paths
      .filter(({ enabled }) => enabled || isChoosingContours)
      .filter(({ contour }) =>
        isWithinBounds(point, editor.contourCache.getBounds(contour), hitDistance),
      );
    const contours = candidates.map(({ contour }) => contour);
    const index = findContourIndexAt(contours, point, hitDistance);
    const pathId = index === null ? undefined : candidates[index].id;
    const tappedHole = isChoosingContours || tab === 'kerf' ? null : findHolePath(editor, pathId);
    if (tappedHole) {
      cadTools.openHole(tappedHole);
    } else if (tool?.kind === 'hole') {
      cadTools.openTool(null);
    } else if (!tool) {
      editor.setSelection(pathId === undefined ? null : { pathId, nodeIndex: null });
    }
  }

  function handleTap(screenPoint: ScreenPoint): void {
    if (isLockedRef.current) {
      return;
    }
    const transform = viewport.getTransform();
    const point = mapFromScreen(transform, screenPoint);
    if (regionTool) {
      regionControls.correctRegionAt(point);
      return;
    }
    const isHandled = tool
      ? cadTools.handleTap({ point, snapDistance: SNAP_DISTANCE_PT / transform.scale })
      : nodeTool.selectNodeAt(point);
    if (!isHandled) {
      selectContourAt(point, transform.scale);
    }
  }

  const tabControls = regionTool ? regionControls : nodeTool;
  // Without a selected hole, its handler leaves every drag to the view.
  const { dragHandler } = tool ? holeDrag : tabControls;
  const gesture = useViewportGesture(viewport, isLocked ? {} : { dragHandler, onTap: handleTap });

  const source = image && { image, photo, imageToContent: getImageToDrawing(editor) };
  const isOverPhoto = isPhotoOn && source !== null;
  const isWorking = retrace.isAdjusting || regionTool !== null || !bounds;
  const defaultStrength = isWorking ? 'working' : 'faded';
  const traceState = editor.initialTrace.state;
  const overallWidth = formatLength(bounds?.width ?? 0, unit);
  const overallHeight = formatLength(bounds?.height ?? 0, unit);
  const bridge = tool?.kind === 'bridge' ? findAppliedBridge(editor, tool) : null;
  const pickedPoints = cadTools.measurement ? [] : cadTools.snaps.map(({ point }) => point);
  const layerProps = { viewport, colors, drawing, isOverPhoto };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        accessibilityLabel={
          bounds ? t`Outline, ${overallWidth} wide and ${overallHeight} high` : t`Photo of the part`
        }
        {...viewportActions}
        style={StyleSheet.absoluteFill}
      >
        <DimensionedCanvas
          dimensions={dimensions}
          geometries={geometries}
          isOverPhoto={source !== null && (isPhotoOn || isWorking)}
        >
          {tab === 'trace' || tab === 'nodes' ? (
            <TraceLayers
              viewport={viewport}
              colors={colors}
              scheme={scheme}
              source={source}
              strength={isPhotoOn ? 'full' : defaultStrength}
              drawing={drawing}
              traceProgress={
                traceState && (traceState.status === 'running' ? traceState.progress : 0)
              }
              visibleRect={{ x: 0, y: topBarHeight, width, height: visibleHeight }}
            />
          ) : (
            <>
              <GridLayer viewport={viewport} width={width} height={height} color={colors.text} />
              {isOverPhoto && <PhotoLayer viewport={viewport} {...source} />}
            </>
          )}
          {mirror.axis && (
            <MirrorLayers
              {...layerProps}
              axis={mirror.axis}
              sourceContours={drawing.contours}
              mirroredContours={mirror.contours}
            />
          )}
          {tab === 'contours' && !mirror.axis && (
            <ContoursLayers
              {...layerProps}
              paths={paths}
              selectedPath={tool ? undefined : paths.find(({ id }) => id === selection?.pathId)}
            />
          )}
          {tab === 'kerf' && vectorDocument && (
            <KerfLayers {...layerProps} vectorDocument={vectorDocument} cut={cut} />
          )}
          {bridge && <ReplacedLayer {...layerProps} contours={[bridge.source]} />}
          {holePath && <HoleLayer {...layerProps} hole={holePath.hole} offset={holeDrag.offset} />}
          <HoleMarkLayer
            viewport={viewport}
            holes={mirror.axis ? [] : roundHoles}
            color={colors.textSecondary}
          />
          {tab === 'nodes' && (
            <NodeLayer
              viewport={viewport}
              colors={colors}
              tool={tool ? { ...nodeTool, bendHandles: [] } : nodeTool}
              canvasRect={{ x: 0, y: 0, width, height }}
            />
          )}
          <RingLayer viewport={viewport} points={pickedPoints} color={colors.accent} />
          <RingLayer viewport={viewport} points={cut.crossings} color={colors.danger} />
          {cursorPoint && <CursorLayer viewport={viewport} colors={colors} point={cursorPoint} />}
          {regionTool && (
            <Path
              path={regionControls.strokePathData}
              style="stroke"
              strokeWidth={2 * BRUSH_RADIUS_PT}
              strokeCap="round"
              strokeJoin="round"
              color={regionTool === 'erase' ? colors.danger : colors.accent}
              opacity={0.5}
            />
          )}
        </DimensionedCanvas>
      </View>
    </GestureDetector>
  );
}
