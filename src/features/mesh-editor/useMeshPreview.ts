import { useState } from 'react';

import type { ModelUnit } from '../../core/mesh/meshDesign';
import type { PreviewQuality, SolidSource } from '../../engine/protocol/solidApi';
import { useSolidPreview, type SolidPreviewState } from '../editing';

/**
 * Previews `source`, whose coordinates are in `unit`. The last solid stays during a rebuild, unless
 * it was built in the other unit, because pixels must never be labelled as millimetres.
 */
export function useMeshPreview(
  source: SolidSource | null,
  unit: ModelUnit,
  quality: PreviewQuality,
): SolidPreviewState<SolidSource> {
  const preview = useSolidPreview(source, quality);
  const [solidUnit, setSolidUnit] = useState(unit);
  if (solidUnit !== unit && preview.solid?.source === source) {
    setSolidUnit(unit);
  }
  return solidUnit === unit ? preview : { ...preview, solid: null };
}
