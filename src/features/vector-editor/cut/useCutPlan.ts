import { useEffect, useId, useMemo, useState } from 'react';

import type { Contour } from '../../../core/geometry/contour';
import type { Point } from '../../../core/geometry/point';
import { createCutRequest, type CutRequest } from '../../../core/vector/cutRequest';
import type { VectorDocument } from '../../../core/vector/vectorDocument';
import { useEngine } from '../../../engine/client/EngineContext';
import { LatestCallRunner } from '../../../engine/client/LatestCallRunner';
import { hasEngineErrorCode } from '../../../engine/protocol/EngineError';
import type { CutPreview } from '../../../engine/protocol/vectorApi';
import { createDrawing, type Drawing } from '../document/drawing';
import { createCutPreviewer } from './createCutPreviewer';

const NO_EDGES: readonly Contour[] = [];
const NO_POINTS: readonly Point[] = [];
/** The cut paths of more nodes exceed 100 kB, which is too much for each tick of a slider. */
const MAX_LIVE_NODE_COUNT = 800;
/** A larger drawing waits this long after a change. A shorter delay would fire within a slow drag. */
const DEBOUNCE_DELAY_MS = 250;

/** The last result stays until the next one is ready or has failed. */
export interface Cut {
  /** The cut paths, or null when they are the drawn ones or were not requested. */
  readonly drawing: Drawing | null;
  /** The part with its clearance and dogbones, or null when it is the drawn one. */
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

function isLargeRequest({ paths }: CutRequest): boolean {
  const nodeCount = paths.reduce((count, { contour }) => count + contour.vertices.length, 0);
  return nodeCount > MAX_LIVE_NODE_COUNT;
}

function isEmptyPreview({ paths, crossings, collapsedPathIds }: CutPreview): boolean {
  return paths === null && crossings.length === 0 && collapsedPathIds.length === 0;
}

/**
 * Keeps the faults of the cut up to date, and with `needsPaths` its paths. They are derived here
 * and never stored.
 */
export function useCutPlan(vectorDocument: VectorDocument | null, needsPaths: boolean): Cut {
  const engine = useEngine();
  const editorId = useId();
  const [runner] = useState(() => new LatestCallRunner());
  const previewCut = useMemo(
    () => createCutPreviewer((request) => engine.call('updateCutPreview', request), editorId),
    [engine, editorId],
  );
  const [lastPreview, setLastPreview] = useState<CutPreview | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const request = useMemo(
    () => vectorDocument && createCutRequest(vectorDocument),
    [vectorDocument],
  );
  const includesPaths = needsPaths && isOffset(request);

  useEffect(() => {
    const updatePreview = (): void =>
      void runner
        .runLatest(async () => request && previewCut(request, includesPaths))
        .then(
          (preview) => {
            // Storing an empty preview would render the editor again after every edit.
            setLastPreview(preview && !isEmptyPreview(preview) ? preview : null);
            setHasFailed(false);
          },
          (error: unknown) => {
            if (!hasEngineErrorCode(error, 'cancelled')) {
              setLastPreview(null);
              setHasFailed(true);
            }
          },
        );
    if (request && isLargeRequest(request)) {
      const timer = setTimeout(updatePreview, DEBOUNCE_DELAY_MS);
      return () => clearTimeout(timer);
    }
    updatePreview();
    return undefined;
  }, [runner, previewCut, request, includesPaths, attemptCount]);

  const offsetPreview = isOffset(request) ? lastPreview : null;
  const paths = offsetPreview?.paths ?? null;
  const drawing = useMemo(() => paths && createDrawing(paths.cutPaths), [paths]);
  const finishedDrawing = useMemo(
    () => (paths?.finishedPaths ? createDrawing(paths.finishedPaths) : null),
    [paths],
  );
  const collapsedPathIds = useMemo(() => new Set(offsetPreview?.collapsedPathIds), [offsetPreview]);
  return {
    drawing,
    finishedDrawing,
    kerfMm: request?.kerfMm ?? 0,
    collapsedPathIds,
    crossings: (request && lastPreview?.crossings) ?? NO_POINTS,
    unreachableEdges: paths?.unreachableEdges ?? NO_EDGES,
    hasFailed,
    retryCut: () => setAttemptCount((count) => count + 1),
  };
}
