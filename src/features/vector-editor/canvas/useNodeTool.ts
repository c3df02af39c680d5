import { useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getSegment, type Contour, type Segment } from '../../../core/geometry/contour';
import { bendSegment, moveNode } from '../../../core/geometry/editing/nodes';
import { getAdjacentSegmentIndices } from '../../../core/geometry/editing/tangency';
import type { Point } from '../../../core/geometry/point';
import { usePlatform } from '../../../platform/PlatformContext';
import type { Viewport } from '../../../ui/canvas/useViewport';
import type { DragHandler } from '../../../ui/canvas/useViewportGesture';
import { mapFromScreen } from '../../../ui/canvas/viewTransform';
import { findSelectedNode } from '../document/selection';
import type { OutlineEditorModel } from '../useOutlineEditor';
import {
  createBendHandles,
  createSizedContour,
  findHandle,
  type Handle,
  type SizedContour,
} from './nodeHandles';

/** A bend handle this close to the chord makes the segment a line. */
const STRAIGHTEN_DISTANCE_PT = 4;

/** A handle at its dragged position, and the segments that this position gives. */
interface DragPreview {
  readonly handle: Handle;
  readonly segments: readonly Segment[];
}

export interface NodeTool {
  readonly contours: DerivedValue<readonly SizedContour[]>;
  readonly selectedPoint: Point | null;
  /** The last one is on the segment that the Bend field changes. */
  readonly bendHandles: readonly Handle[];
  readonly preview: SharedValue<DragPreview | null>;
  readonly dragHandler: DragHandler;
  /** Selects the node at `point`. Returns false when the tap hit no handle. */
  readonly selectNodeAt: (point: Point) => boolean;
}

function applyHandle(contour: Contour, { kind, index, point }: Handle, scale: number): Contour {
  return kind === 'node'
    ? moveNode(contour, index, point)
    : bendSegment(contour, index, point, STRAIGHTEN_DISTANCE_PT / scale);
}

/**
 * Drags nodes and bend handles. A drag draws only the segments that it changes and edits the
 * document once, on release, so it renders nothing in between and is one undo entry.
 */
export function useNodeTool(
  { paths, contourCache, selection, setSelection, editContour }: OutlineEditorModel,
  { transform }: Viewport,
  isActive: boolean,
): NodeTool {
  const { haptics } = usePlatform();
  const editablePaths = useMemo(
    () => paths.filter(({ enabled }) => enabled && isActive),
    [paths, isActive],
  );
  const sizedContours = useMemo(
    () =>
      editablePaths.map(({ contour }) =>
        createSizedContour(contour, contourCache.getBounds(contour)),
      ),
    [editablePaths, contourCache],
  );
  // One copy on the UI thread, instead of one for each worklet that reads it.
  const contours = useDerivedValue<readonly SizedContour[]>(() => sizedContours);
  const preview = useSharedValue<DragPreview | null>(null);
  const drag = useSharedValue<{ handle: Handle; grabOffset: Point } | null>(null);

  const { selectedPoint, bendHandles } = useMemo(() => {
    const node = findSelectedNode(editablePaths, selection);
    return {
      selectedPoint: node && node.path.contour.vertices[node.nodeIndex],
      bendHandles: node
        ? createBendHandles(node.path.contour, editablePaths.indexOf(node.path), node.nodeIndex)
        : [],
    };
  }, [editablePaths, selection]);

  const dragHandler = useMemo((): DragHandler => {
    const pickUpHandle = ({ kind, contourIndex, index }: Handle): void => {
      haptics.playFeedback('lightImpact');
      if (kind === 'node') {
        setSelection({ pathId: editablePaths[contourIndex].id, nodeIndex: index });
      }
    };
    const updatePreview = (handle: Handle, scale: number): void => {
      const contour = applyHandle(editablePaths[handle.contourIndex].contour, handle, scale);
      const indices =
        handle.kind === 'node' ? getAdjacentSegmentIndices(contour, handle.index) : [handle.index];
      preview.set({ handle, segments: indices.map((index) => getSegment(contour, index)) });
    };
    const dropHandle = (handle: Handle, scale: number, isCompleted: boolean): void => {
      preview.set(null);
      if (isCompleted) {
        const path = editablePaths[handle.contourIndex];
        editContour(path, applyHandle(path.contour, handle, scale));
      }
    };

    return {
      startDrag: (screenPoint) => {
        'worklet';
        const point = mapFromScreen(transform.get(), screenPoint);
        const handle = findHandle(contours.get(), bendHandles, point, transform.get().scale);
        if (handle) {
          const grabOffset = { x: handle.point.x - point.x, y: handle.point.y - point.y };
          drag.set({ handle, grabOffset });
          scheduleOnRN(pickUpHandle, handle);
        }
        return handle !== null;
      },
      moveDrag: (screenPoint) => {
        'worklet';
        const current = drag.get();
        if (current) {
          const { x, y } = mapFromScreen(transform.get(), screenPoint);
          const point = { x: x + current.grabOffset.x, y: y + current.grabOffset.y };
          const handle = { ...current.handle, point };
          drag.set({ ...current, handle });
          scheduleOnRN(updatePreview, handle, transform.get().scale);
        }
      },
      endDrag: (isCompleted) => {
        'worklet';
        const current = drag.get();
        if (current) {
          scheduleOnRN(dropHandle, current.handle, transform.get().scale, isCompleted);
        }
      },
    };
  }, [
    editablePaths,
    bendHandles,
    contours,
    drag,
    preview,
    transform,
    haptics,
    setSelection,
    editContour,
  ]);

  function selectNodeAt(point: Point): boolean {
    const handle = findHandle(sizedContours, bendHandles, point, transform.get().scale);
    if (handle?.kind === 'node') {
      setSelection({ pathId: editablePaths[handle.contourIndex].id, nodeIndex: handle.index });
    }
    return handle !== null;
  }

  return { contours, selectedPoint, bendHandles, preview, dragHandler, selectNodeAt };
}
