import { useEffect, useEffectEvent, useState } from 'react';

import { areCalibrationsEqual } from '../../core/calibration/areCalibrationsEqual';
import type { Calibration, Photo } from '../../core/calibration/calibration';
import { DEFAULT_TRACE_SETTINGS } from '../../core/vector/traceSettings';
import type { VectorDocument } from '../../core/vector/vectorDocument';
import { useEngine } from '../../engine/client/EngineContext';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import type { TraceResult } from '../../engine/protocol/traceApi';
import { usePreferences } from '../../storage/StorageContext';
import type { EditHistory } from '../editing';
import { applyCalibration } from './document/applyTrace';

/** The state is null until the first trace. */
export type OutlineHistory = EditHistory<VectorDocument | null>;

type InitialTraceState =
  | { readonly status: 'running'; readonly progress: number }
  | { readonly status: 'cancelled' }
  | { readonly status: 'failed'; readonly error: unknown };

export interface InitialTrace {
  /** Null once the document is measured in the photo's calibration. */
  readonly state: InitialTraceState | null;
  readonly cancelTrace: () => void;
  readonly restartTrace: () => void;
}

const STARTED: InitialTraceState = { status: 'running', progress: 0 };

/**
 * Traces the photo when there is no document, or when `calibration` differs from the document's.
 * The result resets the history, so undo cannot restore contours of another calibration.
 */
export function useInitialTrace(
  photo: Photo,
  calibration: Calibration,
  { state: vectorDocument, resetState }: OutlineHistory,
  isPaused: boolean,
): InitialTrace {
  const engine = useEngine();
  const { defaultKerfMm } = usePreferences();
  const [attempt, setAttempt] = useState({ calibration, state: STARTED });
  const state = attempt.calibration === calibration ? attempt.state : STARTED;
  const isNeeded =
    !vectorDocument || !areCalibrationsEqual(vectorDocument.calibration, calibration);
  const isRunning = isNeeded && state.status === 'running' && !isPaused;
  const traceSettings = vectorDocument?.traceSettings ?? DEFAULT_TRACE_SETTINGS;

  const applyResult = useEffectEvent((result: TraceResult) =>
    resetState((previous) =>
      applyCalibration(previous, { calibration, traceSettings, result, defaultKerfMm }),
    ),
  );

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const controller = new AbortController();
    const onProgress = (progress: number): void =>
      setAttempt({ calibration, state: { status: 'running', progress } });
    engine
      .call(
        'traceOutlines',
        { photo, calibration, settings: traceSettings },
        { signal: controller.signal, onProgress },
      )
      .then(applyResult, (error: unknown) => {
        if (!hasEngineErrorCode(error, 'cancelled')) {
          setAttempt({ calibration, state: { status: 'failed', error } });
        }
      });
    return () => controller.abort();
  }, [engine, isRunning, photo, calibration, traceSettings]);

  return {
    state: isNeeded ? state : null,
    cancelTrace: () => setAttempt({ calibration, state: { status: 'cancelled' } }),
    restartTrace: () => setAttempt({ calibration, state: STARTED }),
  };
}
