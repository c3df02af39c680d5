import { useEffect, useEffectEvent, useState } from 'react';

import type { Photo } from '../../core/calibration/calibration';
import { useEngine } from '../../engine/client/EngineContext';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import type { ReferenceDetection } from '../../engine/protocol/referenceApi';

export interface Detection extends ReferenceDetection {
  readonly status: 'running' | 'finished' | 'cancelled' | 'failed';
}

export interface DetectionControl {
  readonly detection: Detection;
  readonly cancelDetection: () => void;
  readonly retryDetection: () => void;
}

function createEmptyDetection(status: Detection['status']): Detection {
  return { status, candidates: [], isAmbiguous: false, isBlank: false };
}

/** Searches `photo` for cards and sheets. `onDetected` runs in the same update as the result. */
export function useDetection(
  photo: Photo,
  onDetected: (result: ReferenceDetection) => void,
): DetectionControl {
  const engine = useEngine();
  const [detection, setDetection] = useState(createEmptyDetection('running'));
  const isRunning = detection.status === 'running';
  const reportResult = useEffectEvent(onDetected);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const controller = new AbortController();
    engine.call('detectReferences', { photo }, { signal: controller.signal }).then(
      (result) => {
        setDetection({ ...result, status: 'finished' });
        reportResult(result);
      },
      (error: unknown) => {
        if (!hasEngineErrorCode(error, 'cancelled')) {
          console.warn(`detectReferences failed for ${photo.path}`, error);
          setDetection(createEmptyDetection('failed'));
        }
      },
    );
    return () => controller.abort();
  }, [engine, photo, isRunning]);

  return {
    detection,
    cancelDetection: () => setDetection(createEmptyDetection('cancelled')),
    retryDetection: () => setDetection(createEmptyDetection('running')),
  };
}
