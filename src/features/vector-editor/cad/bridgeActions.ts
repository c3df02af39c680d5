import { bridgeNodes, chooseBridgeKind } from '../../../core/geometry/editing/bridge';
import { findNearestNode } from '../../../core/geometry/editing/hitTest';
import { setContour } from '../document/pathEdits';
import { findSelectedNode } from '../document/selection';
import type { OutlineEditorModel } from '../useOutlineEditor';
import { BRIDGE_TOOL, type AppliedBridge, type BridgeTool, type CanvasTap } from './cadTool';

/** Returns the bridge of `tool`, unless an undo or another edit has replaced it. */
export function findAppliedBridge(
  { paths }: OutlineEditorModel,
  { applied }: BridgeTool,
): AppliedBridge | null {
  return paths.some(({ contour }) => contour === applied?.result) ? applied : null;
}

/** Writes the bridge into the document, and returns the tool's next state. */
export function applyBridge(
  editor: OutlineEditorModel,
  bridge: Omit<AppliedBridge, 'result'>,
): BridgeTool {
  const { pathId, source, nodeIndices, kind, groupId } = bridge;
  const result = bridgeNodes(source, ...nodeIndices, kind);
  editor.setSelection(null);
  if (!result) {
    return BRIDGE_TOOL;
  }
  editor.editGeometry((current) => setContour(current, pathId, result), groupId);
  return { kind: 'bridge', applied: { ...bridge, result } };
}

/** Selects the tapped node, or bridges to it from the selected node of the same contour. */
export function pickBridgeNode(editor: OutlineEditorModel, tap: CanvasTap): BridgeTool {
  const paths = editor.paths.filter(({ enabled }) => enabled);
  const contours = paths.map(({ contour }) => contour);
  const hit = findNearestNode(contours, tap.point, tap.snapDistance);
  const first = findSelectedNode(paths, editor.selection);
  if (!hit || paths[hit.contourIndex] !== first?.path || hit.nodeIndex === first.nodeIndex) {
    editor.setSelection(hit && { pathId: paths[hit.contourIndex].id, nodeIndex: hit.nodeIndex });
    return BRIDGE_TOOL;
  }
  const { id: pathId, contour: source } = first.path;
  const nodeIndices = [first.nodeIndex, hit.nodeIndex] as const;
  const kind = chooseBridgeKind(source, ...nodeIndices);
  return applyBridge(editor, { pathId, source, nodeIndices, kind, groupId: Symbol('bridge') });
}
