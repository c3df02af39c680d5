import { countSegments } from '../../../core/geometry/contour';
import type { VectorPath } from '../../../core/vector/vectorDocument';

export interface Selection {
  readonly pathId: string;
  /** Null when the path is selected as a whole. */
  readonly nodeIndex: number | null;
}

export interface SelectedNode {
  readonly path: VectorPath;
  readonly nodeIndex: number;
}

/** Returns the selected node, or null when there is none or an undo or a re-trace removed it. */
export function findSelectedNode(
  paths: readonly VectorPath[],
  selection: Selection | null,
): SelectedNode | null {
  const path = paths.find(({ id, enabled }) => enabled && id === selection?.pathId);
  const nodeIndex = selection?.nodeIndex ?? null;
  return path && nodeIndex !== null && nodeIndex < path.contour.vertices.length
    ? { path, nodeIndex }
    : null;
}

/** Returns the segment that Add and Bend change: the next one, or the last of an open contour. */
export function getEditedSegmentIndex({ path, nodeIndex }: SelectedNode): number {
  return Math.min(nodeIndex, countSegments(path.contour) - 1);
}

/**
 * Returns the node after or before the selected one, continuing through all enabled paths. Without
 * a selected node it starts on the selected path. Returns null when no path is enabled.
 */
export function findAdjacentNode(
  paths: readonly VectorPath[],
  selection: Selection | null,
  direction: 1 | -1,
): SelectedNode | null {
  const enabledPaths = paths.filter(({ enabled }) => enabled);
  const current = findSelectedNode(enabledPaths, selection);
  if (!current) {
    const path = enabledPaths.find(({ id }) => id === selection?.pathId) ?? enabledPaths.at(0);
    return path ? { path, nodeIndex: 0 } : null;
  }
  const nodeIndex = current.nodeIndex + direction;
  if (nodeIndex >= 0 && nodeIndex < current.path.contour.vertices.length) {
    return { path: current.path, nodeIndex };
  }
  const pathIndex = enabledPaths.indexOf(current.path) + direction + enabledPaths.length;
  const path = enabledPaths[pathIndex % enabledPaths.length];
  return { path, nodeIndex: direction === 1 ? 0 : path.contour.vertices.length - 1 };
}
