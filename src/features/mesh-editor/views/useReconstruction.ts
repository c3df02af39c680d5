import { useEffect, useMemo, useState } from 'react';

import type { ReconstructionOutcome } from '../../../core/mesh/meshDesign';
import { useEngine } from '../../../engine/client/EngineContext';
import { hasEngineErrorCode } from '../../../engine/protocol/EngineError';
import type { MeshSession } from '../useMeshSession';
import { applyReconstruction, createInputKey, createReconstructionRequest } from './reconstruction';

type ReconstructionTask =
  | { readonly status: 'running'; readonly progress: number }
  | { readonly status: 'cancelled' | 'failed' };

export interface ReconstructionControl {
  /** The result for the current views and sizes. Exactly one of it and `task` is null. */
  readonly outcome: ReconstructionOutcome | null;
  readonly task: ReconstructionTask | null;
  readonly cancelTask: () => void;
  readonly restartTask: () => void;
}

const STARTED: ReconstructionTask = { status: 'running', progress: 0 };

/** Rebuilds the solid when the views or typed sizes differ from those of the stored outcome. */
export function useReconstruction(session: MeshSession): ReconstructionControl {
  const engine = useEngine();
  const { views, outline, typedLengths, reconstruction } = session.design;
  const { amendState } = session.history;
  const request = useMemo(
    () => createReconstructionRequest({ views, outline, typedLengths }),
    [views, outline, typedLengths],
  );
  const inputKey = createInputKey(request);
  const outcome = reconstruction?.inputKey === inputKey ? reconstruction : null;
  const [attempt, setAttempt] = useState({ request, task: STARTED });
  const task = attempt.request === request ? attempt.task : STARTED;
  // Capture needs the engine while it covers the editor, and may change the views.
  const isRunning = !outcome && task.status === 'running' && session.navigation.isFocused;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const controller = new AbortController();
    const onProgress = (progress: number): void =>
      setAttempt({ request, task: { status: 'running', progress } });
    engine.call('reconstructViews', request, { signal: controller.signal, onProgress }).then(
      (result) => amendState((design) => applyReconstruction(design, inputKey, result)),
      (error: unknown) => {
        if (!hasEngineErrorCode(error, 'cancelled')) {
          console.warn(`Could not reconstruct ${request.views.length} views`, error);
          setAttempt({ request, task: { status: 'failed' } });
        }
      },
    );
    return () => controller.abort();
  }, [engine, isRunning, request, inputKey, amendState]);

  return {
    outcome,
    task: outcome ? null : task,
    cancelTask: () => setAttempt({ request, task: { status: 'cancelled' } }),
    restartTask: () => setAttempt({ request, task: STARTED }),
  };
}
