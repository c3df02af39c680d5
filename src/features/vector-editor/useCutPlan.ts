import { useEffect, useMemo, useState } from 'react';

import type { VectorPath } from '../../core/vector/vectorDocument';
import { useEngine } from '../../engine/client/EngineContext';
import { LatestCallRunner } from '../../engine/client/LatestCallRunner';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import type { CutPlan } from '../../engine/protocol/vectorApi';
import { createDrawing, type Drawing } from './document/drawing';

export interface Cut {
  /** The cut paths, or null without kerf. The last result stays until the next one is ready. */
  readonly drawing: Drawing | null;
  readonly collapsedPathIds: ReadonlySet<string>;
  readonly hasFailed: boolean;
  readonly retryCut: () => void;
}

/** Keeps the kerf-compensated paths up to date. A collapse is derived here and never stored. */
export function useCutPlan(paths: readonly VectorPath[], kerfMm: number): Cut {
  const engine = useEngine();
  const [runner] = useState(() => new LatestCallRunner());
  const [lastPlan, setLastPlan] = useState<CutPlan | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    runner
      .runLatest(async () => (kerfMm > 0 ? engine.call('computeCutPlan', { paths, kerfMm }) : null))
      .then(
        (result) => {
          setLastPlan(result);
          setHasFailed(false);
        },
        (error: unknown) => setHasFailed(!hasEngineErrorCode(error, 'cancelled')),
      );
  }, [engine, runner, paths, kerfMm, attemptCount]);

  const plan = kerfMm > 0 ? lastPlan : null;
  const drawing = useMemo(() => plan && createDrawing(plan.cutPaths), [plan]);
  const collapsedPathIds = useMemo(() => new Set(plan?.collapsedPathIds), [plan]);
  return {
    drawing,
    collapsedPathIds,
    hasFailed,
    retryCut: () => setAttemptCount((count) => count + 1),
  };
}
