import { useEffect, useState } from 'react';

import { decodeDisplayMesh, type DisplayMesh } from '../../core/rendering/displayMesh';
import { useEngine } from '../../engine/client/EngineContext';
import { LatestCallRunner } from '../../engine/client/LatestCallRunner';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import type { PreviewQuality, SolidPreview, SolidSource } from '../../engine/protocol/solidApi';

export interface BuiltSolid<Source extends SolidSource> extends Omit<SolidPreview, 'mesh'> {
  /** What was built, which trails the requested source during a rebuild. */
  readonly source: Source;
  readonly mesh: DisplayMesh;
}

export interface SolidPreviewState<Source extends SolidSource> {
  /** The latest solid that was built. A failed rebuild leaves it in place. */
  readonly solid: BuiltSolid<Source> | null;
  /** Why the latest rebuild failed, or null. */
  readonly error: unknown;
  readonly retryBuild: () => void;
}

/**
 * Rebuilds the solid whenever the memoised `source` or `quality` changes. Requests that arrive
 * during a rebuild replace each other, so the model follows a slider as fast as the engine can.
 */
export function useSolidPreview<Source extends SolidSource>(
  source: Source | null,
  quality: PreviewQuality,
): SolidPreviewState<Source> {
  const engine = useEngine();
  const [runner] = useState(() => new LatestCallRunner());
  const [solid, setSolid] = useState<BuiltSolid<Source> | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (source === null) {
      return;
    }
    runner
      .runLatest(() => engine.call('previewSolid', { source, quality }))
      .then((preview) => {
        setSolid({ ...preview, source, mesh: decodeDisplayMesh(preview.mesh) });
        setError(null);
      })
      .catch((cause: unknown) => {
        if (!hasEngineErrorCode(cause, 'cancelled')) {
          setError(cause);
        }
      });
  }, [engine, runner, source, quality, attemptIndex]);

  return {
    solid,
    error,
    retryBuild: () => {
      setError(null);
      setAttemptIndex(attemptIndex + 1);
    },
  };
}
