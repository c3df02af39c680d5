import { useMemo, useState } from 'react';

import { computeLineOffset } from '../../../core/geometry/carrier';
import { getSegments } from '../../../core/geometry/contour';
import { snapToEdge, type Snap } from '../../../core/geometry/editing/snap';
import { IDENTITY_MATRIX } from '../../../core/geometry/matrix3';
import type { Point } from '../../../core/geometry/point';
import { formatPathId, getNextPathNumber } from '../../../core/vector/createVectorPaths';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAndroidBack } from '../../../ui/components/useAndroidBack';
import {
  addHole,
  createDefaultHole,
  findEqualHoleIds,
  findHolePath,
  isOnMaterial,
  type HolePath,
} from '../document/holeEdits';
import { alignEdge } from '../document/placement';
import type { OutlineEditorModel } from '../useOutlineEditor';
import { pickBridgeNode } from './bridgeActions';
import type { AddHoleTool, CadTool, CanvasTap, HoleTool, MirrorTool } from './cadTool';
import { measureSnaps, type Measurement } from './measurement';
import { appendTap, snapTaps } from './tapPair';
import { useMirrorPreview, type MirrorPreview } from './useMirrorPreview';

export interface CadTools {
  readonly tool: CadTool | null;
  /** The hole that the hole tool edits. */
  readonly holePath: HolePath | null;
  /** The features that Measure or Mirror has picked. */
  readonly snaps: readonly Snap[];
  readonly measurement: Measurement | null;
  readonly mirror: MirrorPreview;
  /** Changes the state of the open tool. */
  readonly setTool: (tool: CadTool) => void;
  /** Opens a tool with nothing selected. Null closes the open one. */
  readonly openTool: (tool: CadTool | null) => void;
  /** Selects a hole and opens its tool, unless that is open already. */
  readonly openHole: (holePath: HolePath) => HoleTool;
  /** Returns false when no open tool takes taps. */
  readonly handleTap: (tap: CanvasTap) => boolean;
}

/** The state of the CAD tools, of which at most one is open. */
export function useCadTools(editor: OutlineEditorModel): CadTools {
  const { haptics } = usePlatform();
  const { vectorDocument, paths, drawing, contourCache, selection, setSelection, editGeometry } =
    editor;
  const [chosenTool, setTool] = useState<CadTool | null>(null);
  const traceToDrawing = vectorDocument?.traceToDrawing ?? IDENTITY_MATRIX;
  const traceSettings = vectorDocument?.traceSettings;
  const holePath = useMemo(
    () =>
      chosenTool?.kind === 'hole' &&
      chosenTool.pathId === selection?.pathId &&
      chosenTool.traceSettings === traceSettings
        ? findHolePath({ paths, drawing }, chosenTool.pathId)
        : null,
    [chosenTool, paths, drawing, selection, traceSettings],
  );
  // An undo or a new trace can remove what a tool works on.
  const hasTarget = chosenTool?.kind === 'hole' ? holePath !== null : drawing.bounds !== null;
  const tool = hasTarget ? chosenTool : null;
  const snaps = useMemo(() => {
    const taps = tool && 'taps' in tool ? tool.taps : [];
    const hasMidpoints = tool?.kind === 'mirror' && tool.axisSource === 'through';
    return snapTaps(taps, drawing.contours, contourCache, traceToDrawing, { hasMidpoints });
  }, [tool, drawing, contourCache, traceToDrawing]);
  const mirror = useMirrorPreview(drawing.contours, tool?.kind === 'mirror' ? tool : null, snaps);

  function openTool(nextTool: CadTool | null): void {
    setSelection(null);
    setTool(nextTool);
  }
  useAndroidBack(tool !== null, () => openTool(null));

  function openHole({ pathId, hole }: HolePath): HoleTool {
    if (tool?.kind === 'hole' && holePath?.pathId === pathId) {
      return tool;
    }
    const equalPathIds = [...new Set([pathId, ...findEqualHoleIds(drawing, hole)])];
    const holeTool: HoleTool = {
      kind: 'hole',
      pathId,
      equalPathIds,
      appliesToEqual: false,
      traceSettings,
    };
    setSelection({ pathId, nodeIndex: null });
    setTool(holeTool);
    return holeTool;
  }

  function addHoleAtPoint(addTool: AddHoleTool, point: Point): void {
    if (!isOnMaterial(drawing, point)) {
      haptics.playFeedback('error');
      setTool({ ...addTool, hasMissed: true });
      return;
    }
    const pathId = formatPathId(getNextPathNumber(paths));
    const newHolePath = { pathId, hole: createDefaultHole(drawing, point, addTool.shape) };
    editGeometry((current) => addHole(current, newHolePath));
    openHole(newHolePath);
  }

  function alignTappedEdge({ point, snapDistance }: CanvasTap): void {
    const lines = drawing.contours.flatMap(getSegments).filter(({ bulge }) => bulge === 0);
    const edge = snapToEdge(lines, point, snapDistance);
    if (edge) {
      haptics.playFeedback('selection');
      editGeometry((current) => alignEdge(current, edge.segment));
    }
  }

  /** With an axis on the canvas a tap picks the side to keep, and before that it places the axis. */
  function tapMirror(mirrorTool: MirrorTool, tap: CanvasTap): MirrorTool {
    if (mirror.axis) {
      const isOnKeptSide = computeLineOffset(mirror.axis, tap.point) >= 0;
      return isOnKeptSide ? mirrorTool : { ...mirrorTool, isSwapped: !mirrorTool.isSwapped };
    }
    return mirrorTool.axisSource === 'found'
      ? mirrorTool
      : { ...mirrorTool, taps: appendTap(mirrorTool.taps, tap, traceToDrawing) };
  }

  function handleTap(tap: CanvasTap): boolean {
    switch (tool?.kind) {
      case 'addHole':
        addHoleAtPoint(tool, tap.point);
        return true;
      case 'orient':
        alignTappedEdge(tap);
        return true;
      case 'measure':
        haptics.playFeedback('selection');
        setTool({ ...tool, taps: appendTap(tool.taps, tap, traceToDrawing) });
        return true;
      case 'mirror':
        haptics.playFeedback('selection');
        setTool(tapMirror(tool, tap));
        return true;
      case 'bridge':
        setTool(pickBridgeNode(editor, tap));
        return true;
      default:
        return false;
    }
  }

  const measurement =
    vectorDocument && tool?.kind === 'measure' ? measureSnaps(vectorDocument, snaps) : null;
  return { tool, holePath, snaps, measurement, mirror, setTool, openTool, openHole, handleTap };
}
