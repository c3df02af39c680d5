import { useLingui } from '@lingui/react/macro';
import { produce } from 'immer';

import { getBoundsSize3 } from '../../../core/geometry/vector3';
import type { MeasuredSize } from '../../../core/mesh/views';
import { convertFromUnit, type DrawingUnit } from '../../../core/units';
import { usePreferences } from '../../../storage/StorageContext';
import {
  describeLength,
  describeTypedLength,
  SIZE_FIELDS,
  type DisplayLength,
} from '../lengthFields';
import type { MeshSession } from '../useMeshSession';
import { getViewsUnit } from './reconstruction';

/** Wide enough for any part that fits in a photo, and narrow enough to catch a slip. */
const SIZE_LIMITS: Readonly<Record<DrawingUnit, { min: number; max: number }>> = {
  mm: { min: 0.2, max: 2000 },
  in: { min: 0.01, max: 80 },
  px: { min: 1, max: 10_000 },
};

export interface SizeField extends DisplayLength {
  readonly name: keyof MeasuredSize;
  readonly label: string;
  /** False when the value comes from the photos. */
  readonly isTyped: boolean;
  readonly openEntry: () => void;
}

/** Returns the width, depth and height of a multi-view part. */
export function useSizeFields({ design, preview, editDesign, setEntry }: MeshSession): SizeField[] {
  const { t } = useLingui();
  const { units } = usePreferences();
  const modelUnit = getViewsUnit(design);
  const unit = modelUnit === 'px' ? 'px' : units;
  const { measuredSize } = design.typedLengths[modelUnit];
  const { solid } = preview;
  const isReconstructed =
    solid?.source.kind === 'csg' && design.reconstructedSolid?.unit === modelUnit;
  const builtSize = isReconstructed ? getBoundsSize3(solid.metrics.bounds) : null;

  function setSize(name: keyof MeasuredSize, length: number | null): void {
    editDesign((current) =>
      produce(current, ({ typedLengths }) => {
        typedLengths[modelUnit].measuredSize[name] = length;
      }),
    );
  }

  return SIZE_FIELDS.map(({ name, label }, axis) => {
    const typedLength = measuredSize[name];
    const isTyped = typedLength !== null;
    const field = {
      ...(isTyped
        ? describeTypedLength(typedLength, unit)
        : describeLength(builtSize?.[axis] ?? null, unit)),
      label: t(label),
    };
    function clearSize(): void {
      setSize(name, null);
      setEntry(null);
    }
    const openEntry = (): void =>
      setEntry({
        ...field,
        ...SIZE_LIMITS[unit],
        hint: isTyped ? t`Clear it to use the size from the photos.` : undefined,
        onApply: (value) => setSize(name, convertFromUnit(value, unit)),
        onClear: isTyped ? clearSize : undefined,
      });
    return { ...field, name, isTyped, openEntry };
  });
}
