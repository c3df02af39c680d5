import { useEffect, useMemo, useRef, useState } from 'react';

import { decodeDisplayMesh, type DisplayMesh } from '../../core/rendering/displayMesh';
import { useEngine } from '../../engine/client/EngineContext';
import { LatestCallRunner } from '../../engine/client/LatestCallRunner';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import type { PreviewQuality, SolidPreview, SolidSource } from '../../engine/protocol/solidApi';

/** A second call overlaps the WebView's latency with a rebuild. More would make the model lag. */
const MAX_RUNNING_BUILD_COUNT = 2;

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
  const [runner] = useState(() => new LatestCallRunner(MAX_RUNNING_BUILD_COUNT));
  const [solid, setSolid] = useState<BuiltSolid<Source> | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const requestIndicesRef = useRef({ issued: 0, settled: 0 });

  useEffect(() => {
    if (source === null) {
      return;
    }
    const indices = requestIndicesRef.current;
    const requestIndex = ++indices.issued;
    // Calls can settle out of order, and an older outcome must not replace a newer one.
    const applyOutcome = (updateState: () => void): void => {
      if (requestIndex > indices.settled) {
        indices.settled = requestIndex;
        updateState();
      }
    };
    runner
      .runLatest(() => engine.call('previewSolid', { source, quality }))
      .then(
        (preview) =>
          applyOutcome(() => {
            setSolid({ ...preview, source, mesh: decodeDisplayMesh(preview.mesh) });
            setError(null);
          }),
        (cause: unknown) => {
          if (!hasEngineErrorCode(cause, 'cancelled')) {
            applyOutcome(() => setError(cause));
          }
        },
      );
  }, [engine, runner, source, quality, attemptIndex]);

  return useMemo(
    () => ({
      solid,
      error,
      retryBuild: () => {
        setError(null);
        setAttemptIndex(attemptIndex + 1);
      },
    }),
    [solid, error, attemptIndex],
  );
}
