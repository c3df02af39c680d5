import { useLingui } from '@lingui/react/macro';
import { Path, type SkImage } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { findContourIndexAt } from '../../../core/geometry/editing/hitTest';
import { useFormat } from '../../../i18n/useFormat';
import { DimensionedCanvas } from '../../../ui/canvas/DimensionedCanvas';
import { useProjectedDimensions } from '../../../ui/canvas/dimensions/drawingDimensions';
import { GridLayer } from '../../../ui/canvas/GridLayer';
import { HoleMarkLayer } from '../../../ui/canvas/HoleMarkLayer';
import { PhotoLayer } from '../../../ui/canvas/PhotoLayer';
import type { Viewport } from '../../../ui/canvas/useViewport';
import { useViewportGesture } from '../../../ui/canvas/useViewportGesture';
import { mapFromScreen, type ScreenPoint } from '../../../ui/canvas/viewTransform';
import { useTopBarHeight } from '../../../ui/components/TopBar';
import { useLayout, useTheme } from '../../../ui/theme';
import type { EditorTab, RegionTool } from '../tools';
import type { OutlineEditorModel } from '../useOutlineEditor';
import { ContoursLayers } from './ContoursLayers';
import { KerfLayers } from './KerfLayers';
import { NodeLayer } from './NodeLayer';
import { TraceLayers } from './TraceLayers';
import { getMeasuredDrawing, useDimensions } from './useDimensions';
import { getImageToDrawing } from './useEditorViewport';
import { useNodeTool } from './useNodeTool';
import { BRUSH_RADIUS_PT, useRegionTool } from './useRegionTool';

/** A tap this close to an edge picks its contour. More would steal taps from a narrow part. */
const EDGE_HIT_DISTANCE_PT = 10;

interface EditorCanvasProps {
  readonly editor: OutlineEditorModel;
  readonly viewport: Viewport;
  readonly tab: EditorTab;
  readonly regionTool: RegionTool | null;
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
  image,
  isPhotoOn,
  panelHeight,
  isLocked,
}: EditorCanvasProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatLength } = useFormat();
  const { width, height } = useLayout();
  const topBarHeight = useTopBarHeight();
  const { photo, paths, drawing, cut, vectorDocument, selection, unit, retrace } = editor;
  const { bounds, roundHoles } = getMeasuredDrawing(editor, tab);
  const dimensions = useDimensions(editor, tab);
  const geometries = useProjectedDimensions(viewport, regionTool ? [] : dimensions);
  const nodeTool = useNodeTool(editor, viewport, tab === 'nodes');
  const regionControls = useRegionTool(editor, viewport, regionTool);

  function handleTap(screenPoint: ScreenPoint): void {
    const transform = viewport.getTransform();
    const point = mapFromScreen(transform, screenPoint);
    if (regionTool) {
      regionControls.correctRegionAt(point);
    } else if (!nodeTool.selectNodeAt(point)) {
      const candidates = paths.filter(({ enabled }) => enabled || tab === 'contours');
      const index = findContourIndexAt(
        candidates.map(({ contour }) => contour),
        point,
        EDGE_HIT_DISTANCE_PT / transform.scale,
      );
      editor.setSelection(
        index === null ? null : { pathId: candidates[index].id, nodeIndex: null },
      );
    }
  }

  const { dragHandler } = regionTool ? regionControls : nodeTool;
  const gesture = useViewportGesture(viewport, isLocked ? {} : { dragHandler, onTap: handleTap });

  const source = image && { image, photo, imageToContent: getImageToDrawing(editor) };
  const isOverPhoto = isPhotoOn && source !== null;
  const isWorking = retrace.isAdjusting || regionTool !== null || !bounds;
  const defaultStrength = isWorking ? 'working' : 'faded';
  const traceState = editor.initialTrace.state;
  const overallWidth = formatLength(bounds?.width ?? 0, unit);
  const overallHeight = formatLength(bounds?.height ?? 0, unit);
  const layerProps = { viewport, colors, drawing, isOverPhoto };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        accessibilityLabel={
          bounds ? t`Outline, ${overallWidth} wide and ${overallHeight} high` : t`Photo of the part`
        }
        style={StyleSheet.absoluteFill}
      >
        <DimensionedCanvas dimensions={dimensions} geometries={geometries}>
          {tab === 'trace' || tab === 'nodes' ? (
            <TraceLayers
              viewport={viewport}
              colors={colors}
              source={source}
              strength={isPhotoOn ? 'full' : defaultStrength}
              drawing={drawing}
              traceProgress={
                traceState && (traceState.status === 'running' ? traceState.progress : 0)
              }
              visibleRect={{
                x: 0,
                y: topBarHeight,
                width,
                height: height - topBarHeight - panelHeight,
              }}
            />
          ) : (
            <>
              <GridLayer viewport={viewport} width={width} height={height} color={colors.text} />
              {isOverPhoto && <PhotoLayer viewport={viewport} {...source} />}
            </>
          )}
          {tab === 'contours' && (
            <ContoursLayers
              {...layerProps}
              paths={paths}
              selectedPath={paths.find(({ id }) => id === selection?.pathId)}
            />
          )}
          {tab === 'kerf' && vectorDocument && (
            <KerfLayers {...layerProps} vectorDocument={vectorDocument} cut={cut} />
          )}
          <HoleMarkLayer viewport={viewport} holes={roundHoles} color={colors.textSecondary} />
          {tab === 'nodes' && (
            <NodeLayer
              viewport={viewport}
              colors={colors}
              tool={nodeTool}
              canvasRect={{ x: 0, y: 0, width, height }}
            />
          )}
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
