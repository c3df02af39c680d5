import { useEffect, useRef, useState } from 'react';

import type { Photo, Reference } from '../../../core/calibration/calibration';
import type { ImagePoint } from '../../../core/geometry/point';
import type { PartGuide } from '../../../core/vector/partGuide';
import { useEngine } from '../../../engine/client/EngineContext';
import { hasEngineErrorCode } from '../../../engine/protocol/EngineError';
import { usePlatform } from '../../../platform/PlatformContext';
import { getModelFilePath } from '../../../storage/ModelFileRepository';
import { useStableCallback } from '../../../ui/components/useStableCallback';
import { useModelFile, type ModelFile } from '../ModelFilesProvider';

type CutOutState =
  | { readonly kind: 'idle' | 'notFound' | 'failed' }
  | { readonly kind: 'running'; readonly progress: number | null };

export interface CutOut {
  readonly modelFile: ModelFile;
  readonly state: CutOutState;
  /** Does nothing without the model file. A new search replaces a running one. */
  readonly findPartAt: (point: ImagePoint) => void;
  readonly cancelSearch: () => void;
}

interface CutOutOptions {
  readonly photo: Photo;
  readonly reference: Reference;
  readonly onFound: (guide: PartGuide) => void;
}

export function useCutOut({ photo, reference, onFound }: CutOutOptions): CutOut {
  const engine = useEngine();
  const { haptics } = usePlatform();
  const modelFile = useModelFile('u2netp');
  const [state, setState] = useState<CutOutState>({ kind: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  const reportGuide = useStableCallback(onFound);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function findPartAt(point: ImagePoint): Promise<void> {
    if (modelFile.status.state !== 'ready') {
      return;
    }
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setState({ kind: 'running', progress: null });
    try {
      const { guide } = await engine.call(
        'findPartGuide',
        { photo, reference, point, modelPath: getModelFilePath(modelFile.manager.model) },
        {
          signal: controllerRef.current.signal,
          onProgress: (progress) => setState({ kind: 'running', progress }),
        },
      );
      haptics.playFeedback(guide ? 'success' : 'warning');
      setState({ kind: guide ? 'idle' : 'notFound' });
      if (guide) {
        reportGuide(guide);
      }
    } catch (error) {
      if (!hasEngineErrorCode(error, 'cancelled')) {
        console.warn('Smart cut-out failed', error);
        haptics.playFeedback('error');
        setState({ kind: 'failed' });
      }
    }
  }

  const cancelSearch = useStableCallback(() => {
    controllerRef.current?.abort();
    setState({ kind: 'idle' });
  });

  return { modelFile, state, findPartAt: (point) => void findPartAt(point), cancelSearch };
}
