import { useLingui } from '@lingui/react/macro';

import { isSlot } from '../../../core/geometry/hole';
import { convertFromUnit, convertToUnit, type DrawingUnit } from '../../../core/units';
import { getLengthFractionDigits } from '../../../i18n/measurementUnits';
import { useFormat } from '../../../i18n/useFormat';
import { usePreferences } from '../../../storage/StorageContext';
import type { EntryRequest } from '../../editing';
import { resizeHoles, type HolePath, type HoleSize } from '../document/holeEdits';
import { rescaleDocument } from '../document/placement';
import type { OutlineEditorModel } from '../useOutlineEditor';
import type { HoleTool } from './cadTool';
import type { ScalingLength } from './measurement';

/** Both limits only catch typing mistakes. */
const LENGTH_RANGE_MM = { min: 0.1, max: 5000 };

/** Largest typed coordinate in each unit. It only catches typing mistakes. */
const MAX_COORDINATES = { mm: 5000, in: 200, px: 10_000 };

export function getCoordinateRange(unit: DrawingUnit): { minMm: number; maxMm: number } {
  const maxMm = convertFromUnit(MAX_COORDINATES[unit], unit);
  return { minMm: -maxMm, maxMm };
}

/** A value to type. `dimensionId` names the dimension on the canvas that shows it. */
export type EntryOpener = (request: EntryRequest, dimensionId?: string) => void;

export type ScalingDimensionId = 'width' | 'height' | 'distance';

/** An entry whose values are stored lengths, whatever unit they are typed in. */
interface LengthRequest {
  readonly label: string;
  readonly lengthMm: number | null;
  readonly minMm?: number;
  readonly maxMm?: number;
  readonly hint?: string;
  readonly validate?: (lengthMm: number) => string | null;
  readonly onApply: (lengthMm: number) => void;
}

export interface LengthEntries {
  readonly typeLength: (request: LengthRequest) => void;
  /** Like `typeLength`, for a length of the paths. It drops a pending trace. */
  readonly typePathLength: (request: LengthRequest) => void;
  /** Asks for the true value of a length, and rescales the part to it. */
  readonly typeScalingLength: (
    dimensionId: ScalingDimensionId,
    scalingLength: ScalingLength,
  ) => void;
  readonly typeDiameter: (holePath: HolePath, tool: HoleTool) => void;
  /** Resizes the hole, and its equals when `tool` says so. */
  readonly applyHoleSize: (holePath: HolePath, tool: HoleTool, size: HoleSize) => void;
}

/** Rounds `lengthMm` to the decimals that a field in `unit` shows. */
function roundToFieldPrecision(lengthMm: number, unit: DrawingUnit): number {
  const fractionDigits = getLengthFractionDigits(unit, 'fine');
  return convertFromUnit(Number(convertToUnit(lengthMm, unit).toFixed(fractionDigits)), unit);
}

function createEntryRequest(request: LengthRequest, unit: DrawingUnit): EntryRequest {
  const { label, lengthMm, hint, validate, onApply } = request;
  return {
    label,
    hint,
    unit,
    value: lengthMm === null ? null : convertToUnit(lengthMm, unit),
    fractionDigits: getLengthFractionDigits(unit, 'fine'),
    min: convertToUnit(request.minMm ?? LENGTH_RANGE_MM.min, unit),
    max: convertToUnit(request.maxMm ?? LENGTH_RANGE_MM.max, unit),
    validate: (value) => validate?.(convertFromUnit(value, unit)) ?? null,
    onApply: (value) => onApply(convertFromUnit(value, unit)),
  };
}

/** The typed dimensions, which both the panels and the labels on the canvas open. */
export function useLengthEntries(
  editor: OutlineEditorModel,
  openEntry: EntryOpener,
): LengthEntries {
  const { t } = useLingui();
  const { formatLength } = useFormat();
  const { units, defaultKerfMm } = usePreferences();
  const { unit, drawing, vectorDocument, retrace, editGeometry } = editor;

  const typeLength = (request: LengthRequest): void => openEntry(createEntryRequest(request, unit));

  function getScalingHint(dimensionId: ScalingDimensionId): string {
    if (unit === 'px') {
      return t`Measure it on the real part. This gives the drawing its scale.`;
    }
    const uncertaintyMm = vectorDocument?.traceSummary.uncertaintyMm ?? null;
    return dimensionId === 'distance' || uncertaintyMm === null
      ? t`Measure it on the real part. Everything scales with it, except typed holes.`
      : t`± is how far a size from a photo can be off. Measure the real part, and everything scales with it, except typed holes.`;
  }

  function openPathEntry(request: EntryRequest, dimensionId?: string): void {
    // The entry's `onApply` refers to the current paths, which a pending trace would replace.
    retrace.discardPendingTrace();
    openEntry(request, dimensionId);
  }

  const typePathLength = (request: LengthRequest): void =>
    openPathEntry(createEntryRequest(request, unit));

  function typeScalingLength(
    dimensionId: ScalingDimensionId,
    { length, scalableLength }: ScalingLength,
  ): void {
    const fixedLength = length - scalableLength;
    const labels = { width: t`Overall width`, height: t`Overall height`, distance: t`Distance` };
    const longestSide = Math.max(drawing.bounds?.width ?? 0, drawing.bounds?.height ?? 0);
    const request: LengthRequest = {
      label: labels[dimensionId],
      lengthMm: unit === 'px' ? null : length,
      minMm: Math.max(0, fixedLength) + LENGTH_RANGE_MM.min,
      maxMm: fixedLength + (LENGTH_RANGE_MM.max * scalableLength) / longestSide,
      hint: getScalingHint(dimensionId),
      onApply: (lengthMm) =>
        editGeometry((current) =>
          rescaleDocument(current, (lengthMm - fixedLength) / scalableLength, defaultKerfMm),
        ),
    };
    openPathEntry(createEntryRequest(request, units), dimensionId);
  }

  function applyHoleSize({ pathId }: HolePath, tool: HoleTool, size: HoleSize): void {
    const pathIds = tool.appliesToEqual ? tool.equalPathIds : [pathId];
    editGeometry((current) => resizeHoles(current, pathIds, size));
  }

  function typeDiameter(holePath: HolePath, tool: HoleTool): void {
    const { pathId, hole } = holePath;
    const diameter = formatLength(hole.diameter, unit, 'fine');
    const isTraced = !vectorDocument?.typedPathIds.includes(pathId);
    typePathLength({
      label: isSlot(hole) ? t`Slot width` : t`Hole diameter`,
      // Apply without typing gives a traced hole exactly the diameter that is shown.
      lengthMm: isTraced ? roundToFieldPrecision(hole.diameter, unit) : hole.diameter,
      hint:
        isTraced && !isSlot(hole) ? t`Traced at ${diameter}. Becomes an exact circle.` : undefined,
      validate: (lengthMm) =>
        isSlot(hole) && lengthMm >= hole.length ? t`A slot must be longer than it is wide.` : null,
      onApply: (lengthMm) => applyHoleSize(holePath, tool, { diameter: lengthMm }),
    });
  }

  return { typeLength, typePathLength, typeScalingLength, typeDiameter, applyHoleSize };
}
