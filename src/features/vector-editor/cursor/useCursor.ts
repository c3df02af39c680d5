import { useState } from 'react';

import { getBoundsCenter } from '../../../core/geometry/bounds';
import { invertMatrix, transformPoint } from '../../../core/geometry/matrix3';
import type { Point } from '../../../core/geometry/point';
import type { CadTools } from '../cad/useCadTools';
import { getImageToDrawing } from '../canvas/useEditorViewport';
import { findSelectedNode } from '../document/selection';
import type { OutlineEditorModel } from '../useOutlineEditor';
import {
  findAdjacentStop,
  findStopOnAdjacentPath,
  listStops,
  type CursorStop,
  type StopAddress,
  type StopFilter,
} from './cursorStops';

/** A stop lies exactly on its feature, so this only has to cover rounding. */
const STOP_SNAP_DISTANCE_MM = 1e-3;

/** Steps through the features that the open tool can pick. */
export interface StopCursor extends CursorStop {
  readonly pathIndex: number;
  readonly moveToAdjacentStop: (direction: 1 | -1) => void;
  readonly moveToNextPath: () => void;
}

/** Goes to any typed position. */
export interface PositionCursor {
  readonly kind: 'position';
  readonly point: Point;
  readonly moveToPoint: (point: Point) => void;
}

/** The replacement for a tap on the canvas, for screen readers and for features too small to hit. */
interface CursorControls {
  /** Undefined when the open tool takes no tap. The choice lasts from one tool to the next. */
  readonly toggle: { readonly isOn: boolean; readonly onToggle: () => void } | undefined;
  readonly cursor: StopCursor | PositionCursor | null;
  /** Does what a tap at the cursor would. */
  readonly pickCursor: () => void;
}

function getStopFilter({ tool, mirror }: CadTools): StopFilter | null {
  switch (tool?.kind) {
    case 'measure':
      return 'features';
    case 'bridge':
      return 'nodes';
    case 'orient':
      return 'lines';
    case 'mirror':
      return mirror.axis
        ? null
        : ({ found: null, between: 'points', through: 'features' } as const)[tool.axisSource];
    default:
      return null;
  }
}

function useStopCursor(
  { paths, selection }: OutlineEditorModel,
  filter: StopFilter | null,
): StopCursor | null {
  const [moved, setMoved] = useState<{ filter: StopFilter; address: StopAddress } | null>(null);
  if (moved && moved.filter !== filter) {
    setMoved(null);
  }
  if (!filter) {
    return null;
  }

  const findStop = ({ pathIndex, stopIndex }: StopAddress): CursorStop | undefined => {
    const path = paths.at(pathIndex);
    return path?.enabled ? listStops(path.contour, filter).at(stopIndex) : undefined;
  };
  const node = filter === 'nodes' ? findSelectedNode(paths, selection) : null;
  const startAddress = node
    ? { pathIndex: paths.indexOf(node.path), stopIndex: node.nodeIndex }
    : findStopOnAdjacentPath(paths, filter, -1, 1);
  // An edit or an undo can remove the stop.
  const address = moved && findStop(moved.address) ? moved.address : startAddress;
  const stop = address && findStop(address);
  if (!address || !stop) {
    return null;
  }
  const moveCursor = (next: StopAddress | null): void =>
    setMoved(next && { filter, address: next });
  return {
    ...stop,
    pathIndex: address.pathIndex,
    moveToAdjacentStop: (direction) =>
      moveCursor(findAdjacentStop(paths, filter, address, direction)),
    moveToNextPath: () => moveCursor(findStopOnAdjacentPath(paths, filter, address.pathIndex, 1)),
  };
}

function usePositionCursor(editor: OutlineEditorModel): PositionCursor {
  // In photo pixels, so that it stays on the same spot of the part through a new trace.
  const [photoPoint, setPhotoPoint] = useState<Point | null>(null);
  const { photo, drawing } = editor;
  const imageToDrawing = getImageToDrawing(editor);
  const photoCenter = { x: photo.widthPx / 2, y: photo.heightPx / 2 };
  return {
    kind: 'position',
    point:
      drawing.bounds && !photoPoint
        ? getBoundsCenter(drawing.bounds)
        : transformPoint(imageToDrawing, photoPoint ?? photoCenter),
    moveToPoint: (point) => setPhotoPoint(transformPoint(invertMatrix(imageToDrawing), point)),
  };
}

/** `correctRegionAt` is null unless a region tool is open. */
export function useCursor(
  editor: OutlineEditorModel,
  cadTools: CadTools,
  correctRegionAt: ((point: Point) => void) | null,
): CursorControls {
  const [isOn, setIsOn] = useState(false);
  const filter = getStopFilter(cadTools);
  const takesPosition = correctRegionAt !== null || cadTools.tool?.kind === 'addHole';
  const stopCursor = useStopCursor(editor, isOn ? filter : null);
  const positionCursor = usePositionCursor(editor);
  const cursor = isOn && takesPosition ? positionCursor : stopCursor;

  function pickCursor(): void {
    if (cursor && correctRegionAt) {
      correctRegionAt(cursor.point);
    } else if (cursor) {
      cadTools.handleTap({ point: cursor.point, snapDistance: STOP_SNAP_DISTANCE_MM });
    }
  }

  const toggle = filter || takesPosition ? { isOn, onToggle: () => setIsOn(!isOn) } : undefined;
  return { toggle, cursor, pickCursor };
}
