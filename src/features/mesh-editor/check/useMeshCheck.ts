import { useEffect, useState } from 'react';

import { useEngine } from '../../../engine/client/EngineContext';
import { hasEngineErrorCode } from '../../../engine/protocol/EngineError';
import type { MeshCheck } from '../../../engine/protocol/meshApi';
import type { SolidSource } from '../../../engine/protocol/solidApi';

export interface MeshCheckState {
  /** Null until the check of the current source has finished, so a result is never stale. */
  readonly check: MeshCheck | null;
  /** Why the check of the current source failed, or null. */
  readonly error: unknown;
  readonly retryCheck: () => void;
}

interface CheckOutcome extends Omit<MeshCheckState, 'retryCheck'> {
  readonly source: SolidSource;
}

/** Runs the manifold check whenever the memoised `source` changes. */
export function useMeshCheck(source: SolidSource | null): MeshCheckState {
  const engine = useEngine();
  const [lastOutcome, setLastOutcome] = useState<CheckOutcome | null>(null);
  const outcome = lastOutcome?.source === source ? lastOutcome : null;
  const isPending = outcome === null;

  useEffect(() => {
    if (source === null || !isPending) {
      return undefined;
    }
    const controller = new AbortController();
    engine.call('checkMesh', { source }, { signal: controller.signal }).then(
      (check) => setLastOutcome({ source, check, error: null }),
      (error: unknown) => {
        if (!hasEngineErrorCode(error, 'cancelled')) {
          setLastOutcome({ source, check: null, error });
        }
      },
    );
    return () => controller.abort();
  }, [engine, source, isPending]);

  return {
    check: outcome?.check ?? null,
    error: outcome?.error ?? null,
    retryCheck: () => setLastOutcome(null),
  };
}
