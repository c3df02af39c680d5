import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useFormat } from '../../../../i18n/useFormat';
import { NumericFieldRow } from '../../../../ui/components/NumericFieldRow';
import { useAnnouncement } from '../../../../ui/components/useAnnouncement';
import { LengthField } from '../../panels/LengthField';
import type { PanelProps } from '../../panels/panelProps';
import { canRescale, createOverallLength, type ScalingLength } from '../measurement';
import type { ScalingDimensionId } from '../useLengthEntries';
import { ToolHeading } from './ToolHeading';

export function MeasurePanel({ editor, cadTools, lengthEntries }: PanelProps): ReactNode {
  const { t } = useLingui();
  const { formatLength } = useFormat();
  const { unit, drawing } = editor;
  const { snaps, measurement } = cadTools;
  const steps = [
    t`Tap a node, a hole or an edge.`,
    t`Tap the other end.`,
    t`Tap the distance to type your own reading.`,
  ];
  useAnnouncement(
    measurement && `${t`Distance`} ${formatLength(measurement.length, unit, 'fine')}`,
  );

  function renderScalingField(
    id: ScalingDimensionId,
    label: string,
    scalingLength: ScalingLength,
  ): ReactNode {
    const canScale = canRescale(scalingLength);
    return (
      <LengthField
        label={label}
        lengthMm={scalingLength.length}
        unit={unit}
        isSelected={id === 'distance' && canScale}
        onPress={canScale ? () => lengthEntries.typeScalingLength(id, scalingLength) : undefined}
      />
    );
  }

  return (
    <>
      <ToolHeading cadTools={cadTools} title={t`Measure`} detail={steps[snaps.length]} />
      {measurement ? (
        <NumericFieldRow>
          {renderScalingField('distance', t`Distance`, measurement)}
          <LengthField
            label={t`Horizontal`}
            lengthMm={Math.abs(measurement.end.x - measurement.start.x)}
            unit={unit}
          />
          <LengthField
            label={t`Vertical`}
            lengthMm={Math.abs(measurement.end.y - measurement.start.y)}
            unit={unit}
          />
        </NumericFieldRow>
      ) : (
        <NumericFieldRow>
          {renderScalingField(
            'width',
            t`Overall width`,
            createOverallLength(drawing.bounds?.width ?? 0),
          )}
          {renderScalingField(
            'height',
            t`Overall height`,
            createOverallLength(drawing.bounds?.height ?? 0),
          )}
        </NumericFieldRow>
      )}
    </>
  );
}
