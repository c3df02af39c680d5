import { useCallback, useEffect, useRef, useState } from 'react';

import type { Photo } from '../../core/calibration/calibration';
import type { ContourCache } from '../../core/geometry/ContourCache';
import { DEFAULT_TRACE_SETTINGS, type TraceSettings } from '../../core/vector/traceSettings';
import { useEngine } from '../../engine/client/EngineContext';
import { LatestCallRunner } from '../../engine/client/LatestCallRunner';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import { applyRetrace } from './document/applyTrace';
import { createRecipe } from './document/createRecipe';
import type { OutlineHistory } from './useInitialTrace';

/** Settings that the controls already show, but that the document has not been traced with. */
type PendingTrace = { readonly settings: TraceSettings } & (
  | { readonly status: 'running' | 'unconfirmed' }
  | { readonly status: 'failed'; readonly error: unknown }
);

export interface Retrace {
  readonly settings: TraceSettings;
  readonly pending: PendingTrace | null;
  /** True between `adjustSettings` and `finishAdjusting`. */
  readonly isAdjusting: boolean;
  /** One value of a drag. The traces of a drag are one undo entry. */
  readonly adjustSettings: (changes: Partial<TraceSettings>) => void;
  readonly finishAdjusting: () => void;
  readonly applySettings: (changes: Partial<TraceSettings>) => void;
  /** Runs the pending trace after a confirmation or a failure. */
  readonly runPendingTrace: () => void;
  readonly discardPendingTrace: () => void;
}

/** Traces again when a setting changes. The document keeps its outline until the new one is ready. */
export function useRetrace(
  photo: Photo,
  history: OutlineHistory,
  contourCache: ContourCache,
): Retrace {
  const engine = useEngine();
  const [runner] = useState(() => new LatestCallRunner());
  const [pending, setPending] = useState<PendingTrace | null>(null);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const controllerRef = useRef(new AbortController());
  const vectorDocument = history.state;
  const settings = pending?.settings ?? vectorDocument?.traceSettings ?? DEFAULT_TRACE_SETTINGS;

  useEffect(() => () => controllerRef.current.abort(), []);

  async function runTrace(requestSettings: TraceSettings): Promise<void> {
    if (!vectorDocument) {
      return;
    }
    const request = { photo, calibration: vectorDocument.calibration, settings: requestSettings };
    const { signal } = controllerRef.current;
    const groupId = history.getGroupId();
    const settlePending = (outcome: PendingTrace | null): void =>
      setPending((current) => (current?.settings === requestSettings ? outcome : current));
    setPending({ settings: requestSettings, status: 'running' });
    try {
      const result = await runner.runLatest(() =>
        engine.call('traceOutlines', request, { signal }),
      );
      history.applyEdit(
        createRecipe((current) => applyRetrace(current, requestSettings, result, contourCache)),
        groupId,
      );
      settlePending(null);
    } catch (error) {
      if (!hasEngineErrorCode(error, 'cancelled')) {
        settlePending({ settings: requestSettings, status: 'failed', error });
      }
    }
  }

  function adjustSettings(changes: Partial<TraceSettings>): void {
    setIsAdjusting(true);
    if (vectorDocument?.hasManualEdits) {
      setPending({ settings: { ...settings, ...changes }, status: 'unconfirmed' });
    } else {
      void runTrace({ ...settings, ...changes });
    }
  }

  function finishAdjusting(): void {
    setIsAdjusting(false);
    history.endGroup();
  }

  const discardPendingTrace = useCallback(() => {
    controllerRef.current.abort();
    controllerRef.current = new AbortController();
    setPending(null);
  }, []);

  return {
    settings,
    pending,
    isAdjusting,
    adjustSettings,
    finishAdjusting,
    applySettings: (changes) => {
      adjustSettings(changes);
      finishAdjusting();
    },
    runPendingTrace: () => {
      void runTrace(settings);
      history.endGroup();
    },
    discardPendingTrace,
  };
}
