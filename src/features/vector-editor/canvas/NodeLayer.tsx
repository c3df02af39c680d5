import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Colors } from '../../../core/rendering/colors';
import {
  EMPTY_PATH_DATA,
  formatCircle,
  formatRoundedSquare,
  formatSegment,
} from '../../../ui/canvas/pathData';
import type { Viewport } from '../../../ui/canvas/useViewport';
import {
  isInsideRect,
  mapToScreen,
  type ScreenPoint,
  type ScreenRect,
  type ViewTransform,
} from '../../../ui/canvas/viewTransform';
import { selectEditableContours, type SizedContour } from './nodeHandles';
import type { NodeTool } from './useNodeTool';

const NODE_SIZE_PT = 8;
const SELECTED_NODE_SIZE_PT = 12;
const NODE_RADIUS_PT = 2;
const BEND_HANDLE_RADIUS_PT = 5;
/** Marks the handle of the segment that the Bend field changes. */
const BEND_DOT_RADIUS_PT = 6;
/** Denser nodes would hide the outline, so they appear as the user zooms in. */
const MIN_NODE_SPACING_PT = 9;
/** Bounds the work of one frame. */
const MAX_VISIBLE_NODE_COUNT = 600;

function formatVisibleNodes(
  contours: readonly SizedContour[],
  transform: ViewTransform,
  canvasRect: ScreenRect,
): string {
  'worklet';
  let pathData = EMPTY_PATH_DATA;
  let nodeCount = 0;
  for (const { vertices } of selectEditableContours(contours, transform.scale)) {
    let previous: ScreenPoint = { x: Infinity, y: Infinity };
    for (let index = 0; index < vertices.length && nodeCount < MAX_VISIBLE_NODE_COUNT; index++) {
      const point = mapToScreen(transform, vertices[index]);
      const spacing = Math.hypot(point.x - previous.x, point.y - previous.y);
      if (spacing >= MIN_NODE_SPACING_PT && isInsideRect(canvasRect, point)) {
        pathData += formatRoundedSquare(point, NODE_SIZE_PT, NODE_RADIUS_PT);
        previous = point;
        nodeCount++;
      }
    }
  }
  return pathData;
}

interface NodeLayerProps {
  readonly viewport: Viewport;
  readonly colors: Colors;
  readonly tool: NodeTool;
  readonly canvasRect: ScreenRect;
}

/** Nodes, the bend handles of the selected node, and the segments that a drag changes. */
export function NodeLayer({ viewport, colors, tool, canvasRect }: NodeLayerProps): ReactNode {
  const { transform } = viewport;
  const { contours, selectedPoint, bendHandles, preview } = tool;

  const nodes = useDerivedValue(() =>
    formatVisibleNodes(contours.get(), transform.get(), canvasRect),
  );
  const draggedSegments = useDerivedValue(() =>
    (preview.get()?.segments ?? []).reduce(
      (pathData, { start, end, bulge }) =>
        pathData +
        formatSegment(
          mapToScreen(transform.get(), start),
          mapToScreen(transform.get(), end),
          bulge,
        ),
      EMPTY_PATH_DATA,
    ),
  );
  const selectedNode = useDerivedValue(() => {
    const handle = preview.get()?.handle;
    const point = handle?.kind === 'node' ? handle.point : selectedPoint;
    return point
      ? formatRoundedSquare(
          mapToScreen(transform.get(), point),
          SELECTED_NODE_SIZE_PT,
          NODE_RADIUS_PT,
        )
      : EMPTY_PATH_DATA;
  });
  const bendCircles = useDerivedValue(() => {
    const draggedHandle = preview.get()?.handle;
    return (draggedHandle ? [draggedHandle] : bendHandles)
      .filter(({ kind }) => kind === 'bend')
      .reduce(
        (pathData, { point }) =>
          pathData + formatCircle(mapToScreen(transform.get(), point), BEND_HANDLE_RADIUS_PT),
        EMPTY_PATH_DATA,
      );
  });
  const typedBendDot = useDerivedValue(() =>
    bendHandles.length > 0 && !preview.get()
      ? formatCircle(
          mapToScreen(transform.get(), bendHandles[bendHandles.length - 1].point),
          BEND_DOT_RADIUS_PT,
        )
      : EMPTY_PATH_DATA,
  );

  return (
    <>
      <Path path={draggedSegments} style="stroke" strokeWidth={4} color={colors.canvas} />
      <Path path={draggedSegments} style="stroke" strokeWidth={2} color={colors.text} />
      <Path path={nodes} color={colors.surface} />
      <Path path={nodes} style="stroke" strokeWidth={1.5} color={colors.accent} />
      <Path path={bendCircles} color={colors.surface} />
      <Path path={bendCircles} style="stroke" strokeWidth={1.5} color={colors.text} />
      <Path path={typedBendDot} style="stroke" strokeWidth={3} color={colors.surface} />
      <Path path={typedBendDot} color={colors.accent} />
      <Path path={selectedNode} style="stroke" strokeWidth={3} color={colors.surface} />
      <Path path={selectedNode} color={colors.accent} />
    </>
  );
}
