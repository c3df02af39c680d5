import { useLingui } from '@lingui/react/macro';
import { produce } from 'immer';
import { useEffect, type ReactNode } from 'react';

import { getOutlineUnit } from '../../../core/mesh/meshDesign';
import { MAX_EXTRUSION_DEPTH_MM, MIN_EXTRUSION_DEPTH_MM } from '../../../core/mesh/meshLimits';
import { convertFromUnit, convertToUnit, type DrawingUnit } from '../../../core/units';
import type { VectorDocument } from '../../../core/vector/vectorDocument';
import { getTypedLengthFractionDigits } from '../../../i18n/measurementUnits';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/components/Button';
import { NumericField } from '../../../ui/components/NumericField';
import { NumericFieldRow } from '../../../ui/components/NumericFieldRow';
import { RulerSlider } from '../../../ui/slider/RulerSlider';
import { MAX_TICK_FRACTION_DIGITS, type SliderRange } from '../../../ui/slider/sliderScale';
import { getExtrusionDepth } from '../meshSource';
import type { MeshSession } from '../useMeshSession';
import { convertVolume } from '../volume';

/** The inch limits are the millimetre ones, rounded inwards. A photo has about 10 px/mm. */
const DEPTH_RANGES: Readonly<Record<DrawingUnit, SliderRange>> = {
  mm: {
    min: MIN_EXTRUSION_DEPTH_MM,
    max: MAX_EXTRUSION_DEPTH_MM,
    step: 0.1,
    tickStep: 0.2,
    majorTickInterval: 10,
  },
  in: { min: 0.008, max: 7.874, step: 0.001, tickStep: 0.01, majorTickInterval: 10 },
  px: { min: 1, max: 2000, step: 1, tickStep: 2, majorTickInterval: 10 },
};

interface DepthPanelProps {
  readonly session: MeshSession;
  readonly outline: VectorDocument;
}

export function DepthPanel({ session, outline }: DepthPanelProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { design, unit, history, preview, setIsAdjusting } = session;
  const range = DEPTH_RANGES[unit];
  const value = convertToUnit(getExtrusionDepth(outline, design.typedLengths), unit);
  const fractionDigits = getTypedLengthFractionDigits(value, unit);
  const field = { label: t`Extrusion depth`, value, unit, fractionDigits };

  // A second finger can switch tabs during a drag, which then never ends.
  useEffect(() => () => setIsAdjusting(false), [setIsAdjusting]);

  function setDepth(displayDepth: number, groupId?: symbol): void {
    session.editDesign(
      (current) =>
        produce(current, ({ typedLengths }) => {
          typedLengths[getOutlineUnit(outline)].extrusionDepth = convertFromUnit(
            displayDepth,
            unit,
          );
        }),
      groupId,
    );
  }

  function renderVolume(): ReactNode {
    if (unit === 'px') {
      const { onCalibrate } = session.navigation;
      return (
        <Button variant="text" label={t`Calibrate`} onPress={onCalibrate} style={{ flexGrow: 1 }} />
      );
    }
    // After a failed rebuild, the solid has an earlier depth.
    const solid = preview.error === null ? preview.solid : null;
    const volume = convertVolume(solid?.metrics.volumeMm3 ?? 0, unit);
    return <NumericField {...volume} label={t`Volume`} value={solid && volume.value} />;
  }

  return (
    <>
      <NumericFieldRow>
        <NumericField
          {...field}
          isSelected
          onPress={() =>
            session.setEntry({ ...field, min: range.min, max: range.max, onApply: setDepth })
          }
        />
        {renderVolume()}
      </NumericFieldRow>
      <RulerSlider
        key={unit}
        label={field.label}
        value={value}
        valueText={format.formatMeasurement(value, unit, fractionDigits)}
        range={range}
        formatTick={(tick) => format.formatShortNumber(tick, MAX_TICK_FRACTION_DIGITS)}
        onChange={(depth) => {
          setIsAdjusting(true);
          setDepth(depth, history.getGroupId());
        }}
        onChangeEnd={() => {
          setIsAdjusting(false);
          history.endGroup();
        }}
      />
    </>
  );
}
