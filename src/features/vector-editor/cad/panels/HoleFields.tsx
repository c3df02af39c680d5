import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { mergeBounds } from '../../../../core/geometry/bounds';
import { isSlot } from '../../../../core/geometry/hole';
import type { Point } from '../../../../core/geometry/point';
import { NumericField } from '../../../../ui/components/NumericField';
import { NumericFieldRow } from '../../../../ui/components/NumericFieldRow';
import { isOnMaterial, moveHole, resizeHoles, type HolePath } from '../../document/holeEdits';
import { LengthField } from '../../panels/LengthField';
import type { HoleTool } from '../cadTool';
import type { ToolPanelProps } from './toolPanelProps';

interface HoleFieldsProps extends ToolPanelProps<HoleTool> {
  readonly holePath: HolePath;
}

/** The size and the position of a round hole or a slot. */
export function HoleFields({
  editor: { unit, drawing, contourCache, editGeometry },
  lengthEntries: { typePathLength, typeDiameter, applyHoleSize },
  openEntry,
  tool,
  holePath,
}: HoleFieldsProps): ReactNode {
  const { t } = useLingui();
  const { pathId, hole } = holePath;
  // A hole that crosses the edge must not move the origin that it is measured from.
  const partBounds = mergeBounds(
    drawing.cutPaths
      .filter((cutPath) => cutPath.pathId !== pathId)
      .map(({ contour }) => contourCache.getBounds(contour)),
  );
  const origin = { x: partBounds.minX, y: partBounds.minY };
  const positionLabels = { x: t`From left`, y: t`From bottom` };
  const angleField = {
    label: t`Angle`,
    value: (hole.angleRad * 180) / Math.PI,
    unit: 'degree',
    fractionDigits: 1,
  } as const;

  function typePosition(axis: 'x' | 'y'): void {
    const getCenter = (distance: number): Point => ({
      ...hole.center,
      [axis]: origin[axis] + distance,
    });
    typePathLength({
      label: positionLabels[axis],
      lengthMm: hole.center[axis] - origin[axis],
      minMm: 0,
      hint: t`From the edge of the drawing to the centre of the hole.`,
      validate: (distance) =>
        isOnMaterial(drawing, getCenter(distance), pathId) ? null : t`That is off the part.`,
      onApply: (distance) =>
        editGeometry((current) => moveHole(current, holePath, getCenter(distance))),
    });
  }

  const typeSlotLength = (): void =>
    typePathLength({
      label: t`Slot length`,
      lengthMm: hole.length,
      hint: t`From end to end.`,
      validate: (length) =>
        length > hole.diameter ? null : t`A slot must be longer than it is wide.`,
      onApply: (length) => applyHoleSize(holePath, tool, { length }),
    });

  const typeAngle = (): void =>
    openEntry({
      ...angleField,
      min: 0,
      max: 180,
      onApply: (angleDeg) =>
        editGeometry((current) =>
          resizeHoles(current, [pathId], { angleRad: (angleDeg * Math.PI) / 180 }),
        ),
    });

  return (
    <NumericFieldRow>
      <LengthField
        label={isSlot(hole) ? t`Slot width` : t`Hole diameter`}
        lengthMm={hole.diameter}
        unit={unit}
        isSelected
        onPress={() => typeDiameter(holePath, tool)}
      />
      {isSlot(hole) && (
        <LengthField
          label={t`Slot length`}
          lengthMm={hole.length}
          unit={unit}
          onPress={typeSlotLength}
        />
      )}
      {isSlot(hole) && <NumericField {...angleField} onPress={typeAngle} />}
      {(['x', 'y'] as const).map((axis) => (
        <LengthField
          key={axis}
          label={positionLabels[axis]}
          lengthMm={hole.center[axis] - origin[axis]}
          unit={unit}
          onPress={() => typePosition(axis)}
        />
      ))}
    </NumericFieldRow>
  );
}
