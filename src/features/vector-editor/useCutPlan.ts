import { useEffect, useMemo, useState } from 'react';

import type { Contour } from '../../core/geometry/contour';
import type { Point } from '../../core/geometry/point';
import { createCutRequest, type CutRequest } from '../../core/vector/cutRequest';
import type { VectorDocument } from '../../core/vector/vectorDocument';
import { useEngine } from '../../engine/client/EngineContext';
import { LatestCallRunner } from '../../engine/client/LatestCallRunner';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import type { CutPlan } from '../../engine/protocol/vectorApi';
import { createDrawing, type Drawing } from './document/drawing';

const NO_EDGES: readonly Contour[] = [];

/** The last result stays until the next one is ready. */
export interface Cut {
  /** The cut paths, or null when they are the drawn ones. */
  readonly drawing: Drawing | null;
  /** The part with its clearance and dogbones, or null when `drawing` is. */
  readonly finishedDrawing: Drawing | null;
  /** The width of the laser's kerf or of the router's bit. */
  readonly kerfMm: number;
  readonly collapsedPathIds: ReadonlySet<string>;
  readonly crossings: readonly Point[];
  readonly unreachableEdges: readonly Contour[];
  readonly hasFailed: boolean;
  readonly retryCut: () => void;
}

function isOffset(request: CutRequest | null): boolean {
  return request !== null && request.kerfMm + (request.fitClearanceMm ?? 0) > 0;
}

/** Keeps the cut paths and their faults up to date. They are derived here and never stored. */
export function useCutPlan(vectorDocument: VectorDocument | null): Cut {
  const engine = useEngine();
  const [runner] = useState(() => new LatestCallRunner());
  const [lastPlan, setLastPlan] = useState<CutPlan | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const request = useMemo(
    () => vectorDocument && createCutRequest(vectorDocument),
    [vectorDocument],
  );

  useEffect(() => {
    runner
      .runLatest(async () => request && engine.call('computeCutPlan', request))
      .then(
        (result) => {
          // A plan that only repeats the drawing would render the editor again after every edit.
          setLastPlan(isOffset(request) || result?.crossings.length ? result : null);
          setHasFailed(false);
        },
        (error: unknown) => setHasFailed(!hasEngineErrorCode(error, 'cancelled')),
      );
  }, [engine, runner, request, attemptCount]);

  const kerfMm = request?.kerfMm ?? 0;
  const plan = isOffset(request) ? lastPlan : null;
  const drawing = useMemo(() => plan && createDrawing(plan.cutPaths), [plan]);
  const finishedDrawing = useMemo(() => plan && createDrawing(plan.finishedPaths), [plan]);
  const collapsedPathIds = useMemo(() => new Set(plan?.collapsedPathIds), [plan]);
  return {
    drawing,
    finishedDrawing,
    kerfMm,
    collapsedPathIds,
    crossings: (request && lastPlan?.crossings) ?? [],
    unreachableEdges: plan?.unreachableEdges ?? NO_EDGES,
    hasFailed,
    retryCut: () => setAttemptCount((count) => count + 1),
  };
}
