import { useEffect, useMemo, useState } from 'react';

import { createLineThrough, type Line } from '../../../core/geometry/carrier';
import type { Contour } from '../../../core/geometry/contour';
import { mirrorContour, reverseAxis } from '../../../core/geometry/editing/mirror';
import type { Snap } from '../../../core/geometry/editing/snap';
import { computeDistance, interpolatePoints } from '../../../core/geometry/point';
import { useEngine } from '../../../engine/client/EngineContext';
import { hasEngineErrorCode } from '../../../engine/protocol/EngineError';
import type { MirrorTool } from './cadTool';

export interface MirrorPreview {
  /** Null during the search. A failed search finds none. */
  readonly foundAxes: readonly Line[] | null;
  /** The side on its left is kept. */
  readonly axis: Line | null;
  /** The drawing after mirroring; empty without an axis. */
  readonly contours: readonly Contour[];
}

function useFoundAxes(contours: readonly Contour[], isEnabled: boolean): readonly Line[] | null {
  const engine = useEngine();
  const [search, setSearch] = useState<{ contours: readonly Contour[]; axes: Line[] } | null>(null);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const controller = new AbortController();
    engine.call('findSymmetryAxes', { contours }, { signal: controller.signal }).then(
      (axes) => setSearch({ contours, axes }),
      (error: unknown) => {
        if (!hasEngineErrorCode(error, 'cancelled')) {
          console.warn(`Could not search ${contours.length} contours for an axis`, error);
          setSearch({ contours, axes: [] });
        }
      },
    );
    return () => controller.abort();
  }, [engine, contours, isEnabled]);

  return search?.contours === contours ? search.axes : null;
}

/** An axis between two features keeps the side of the first. */
function createMirrorAxis([first, second]: readonly Snap[], isBetween: boolean): Line | null {
  if (!first || !second || computeDistance(first.point, second.point) === 0) {
    return null;
  }
  const line = createLineThrough(first.point, second.point);
  const origin = interpolatePoints(first.point, second.point, 0.5);
  return isBetween ? { origin, angleRad: line.angleRad + Math.PI / 2 } : line;
}

/** Finds or places the axis of `tool`, which is null while another tool is open. */
export function useMirrorPreview(
  contours: readonly Contour[],
  tool: MirrorTool | null,
  snaps: readonly Snap[],
): MirrorPreview {
  const foundAxes = useFoundAxes(contours, tool !== null);

  return useMemo(() => {
    const line =
      tool?.axisSource === 'found'
        ? foundAxes?.at(tool.foundAxisIndex % Math.max(1, foundAxes.length))
        : tool && createMirrorAxis(snaps, tool.axisSource === 'between');
    if (!tool || !line) {
      return { foundAxes, axis: null, contours: [] };
    }
    const axis = tool.isSwapped ? reverseAxis(line) : line;
    return {
      foundAxes,
      axis,
      contours: contours.flatMap((contour) => mirrorContour(contour, axis)),
    };
  }, [contours, tool, snaps, foundAxes]);
}
