import type { Contour } from '../../../core/geometry/contour';
import type { BridgeKind } from '../../../core/geometry/editing/bridge';
import type { Point } from '../../../core/geometry/point';
import type { TraceSettings } from '../../../core/vector/traceSettings';

/** A tap on the canvas, and the distance within which it snaps to a feature. */
export interface CanvasTap {
  readonly point: Point;
  readonly snapDistance: number;
}

/** Edits a hole for as long as it is selected. */
export interface HoleTool {
  readonly kind: 'hole';
  readonly pathId: string;
  /** The holes that had its size when the tool opened, its own id included. */
  readonly equalPathIds: readonly string[];
  readonly appliesToEqual: boolean;
  /** Identifies the trace that the ids belong to. Another trace numbers its paths anew. */
  readonly traceSettings: TraceSettings | undefined;
}

export interface AddHoleTool {
  readonly kind: 'addHole';
  readonly shape: 'round' | 'slot';
  /** True after a tap that was off the part. */
  readonly hasMissed?: boolean;
}

interface MeasureTool {
  readonly kind: 'measure';
  /** In the trace's coordinates, so that they follow a rescale and its undo. */
  readonly taps: readonly CanvasTap[];
}

export interface MirrorTool {
  readonly kind: 'mirror';
  /** A placed axis runs `between` two matching features, or `through` two points. */
  readonly axisSource: 'found' | 'between' | 'through';
  /** In the trace's coordinates. */
  readonly taps: readonly CanvasTap[];
  readonly foundAxisIndex: number;
  readonly isSwapped: boolean;
}

/** A bridge in the document. Changing its kind replaces it within the same undo entry. */
export interface AppliedBridge {
  readonly pathId: string;
  readonly source: Contour;
  readonly nodeIndices: readonly [number, number];
  readonly kind: BridgeKind;
  readonly result: Contour;
  readonly groupId: symbol;
}

/** Its first node is the editor's selection. */
export interface BridgeTool {
  readonly kind: 'bridge';
  readonly applied: AppliedBridge | null;
}

/** The one CAD tool that is open, with what the user has picked so far. */
export type CadTool =
  | { readonly kind: 'menu' | 'orient' }
  | HoleTool
  | AddHoleTool
  | MeasureTool
  | MirrorTool
  | BridgeTool;

export const MEASURE_TOOL: MeasureTool = { kind: 'measure', taps: [] };
export const BRIDGE_TOOL: BridgeTool = { kind: 'bridge', applied: null };
export const MIRROR_TOOL: MirrorTool = {
  kind: 'mirror',
  axisSource: 'found',
  taps: [],
  foundAxisIndex: 0,
  isSwapped: false,
};
