import { useQuery } from '@tanstack/react-query';

import { areCalibrationsEqual } from '../../../core/calibration/areCalibrationsEqual';
import type { Calibration, Photo, Quadrilateral } from '../../../core/calibration/calibration';
import type { VectorDocument } from '../../../core/vector/vectorDocument';
import { useEngine } from '../../../engine/client/EngineContext';

interface SkippedCard {
  /** Null without a certain card, and after a failed search: the trace then reports the cause. */
  readonly corners: Quadrilateral | null;
  readonly isSearching: boolean;
}

/**
 * Looks for a card in `photo` before it is traced with a skipped `calibration`, because that trace
 * includes the card.
 */
export function useSkippedCard(
  photo: Photo,
  calibration: Calibration,
  outline: VectorDocument | null,
): SkippedCard {
  const engine = useEngine();
  const isTraced = outline !== null && areCalibrationsEqual(outline.calibration, calibration);
  const isNeeded = calibration.reference.method === 'none' && !isTraced;
  const { data: detection, isPending } = useQuery({
    queryKey: ['skipped-card', photo.path],
    queryFn: ({ signal }) => engine.call('detectReferences', { photo }, { signal }),
    enabled: isNeeded,
    staleTime: Infinity,
  });
  const reference = isNeeded && !detection?.isAmbiguous ? detection?.candidates[0] : undefined;

  return {
    corners: reference?.method === 'card' ? reference.corners : null,
    isSearching: isNeeded && isPending,
  };
}
