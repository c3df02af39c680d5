import { useLingui } from '@lingui/react/macro';
import CreditCard from 'lucide-react-native/icons/credit-card';
import File from 'lucide-react-native/icons/file';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';

import { convertToUnit } from '../../core/units';
import { usePreferences } from '../../storage/StorageContext';
import { NumericField } from '../../ui/components/NumericField';
import { NumericFieldRow } from '../../ui/components/NumericFieldRow';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { useLayout } from '../../ui/theme';
import type { LengthField } from './calibrationDraft';
import { hasThicknessProblem } from './evaluateDraft';
import { countNeededDecimals, getFieldLabel } from './lengthFields';
import { ScaleReadout } from './ScaleReadout';
import type { CalibrationModel } from './useCalibrationDraft';

interface ReferenceControlsProps {
  readonly model: CalibrationModel;
  readonly onEditField: (field: LengthField) => void;
}

/** The rows of the panel: the kind of reference, its typed lengths, the thickness and the scale. */
export function ReferenceControls({ model, onEditField }: ReferenceControlsProps): ReactNode {
  const { t } = useLingui();
  const { units } = usePreferences();
  const { isSmallPhone, isLargeText } = useLayout();
  const { draft, evaluation, dispatch } = model;
  const mmPerPx = evaluation.status === 'valid' ? evaluation.mmPerPx : null;

  function renderField(field: LengthField): ReactNode {
    const lengthMm = draft.lengthsMm[field];
    const length = lengthMm === null ? null : convertToUnit(lengthMm, units);
    return (
      <NumericField
        label={t(getFieldLabel(field, isSmallPhone || isLargeText))}
        value={length}
        unit={units}
        fractionDigits={countNeededDecimals(length ?? 0, units)}
        // The accent leads to the length that the calibration still needs.
        isSelected={length === null && field !== 'thickness'}
        isInvalid={field === 'thickness' && hasThicknessProblem(evaluation)}
        onPress={() => onEditField(field)}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t`Object of known size`}
        segments={[
          { value: 'card', label: t`Card`, icon: CreditCard },
          { value: 'paper', label: t`Paper`, icon: File },
          { value: 'ruler', label: t`Ruler`, icon: Ruler },
        ]}
        value={draft.kind}
        onChange={(kind) => dispatch({ type: 'selectKind', kind })}
      />
      {draft.kind === 'paper' && (
        <SegmentedControl
          accessibilityLabel={t`Paper size`}
          segments={[
            { value: 'a4', label: t`A4` },
            { value: 'letter', label: t`US Letter` },
            { value: 'custom', label: t`Other size` },
          ]}
          value={draft.sheetSize}
          onChange={(sheetSize) => dispatch({ type: 'selectSheetSize', sheetSize })}
        />
      )}
      {draft.kind === 'paper' && draft.sheetSize === 'custom' && (
        <NumericFieldRow>
          {renderField('width')}
          {renderField('height')}
        </NumericFieldRow>
      )}
      <NumericFieldRow>
        {draft.kind === 'ruler' ? (
          renderField('lineLength')
        ) : (
          <ScaleReadout layout="cell" mmPerPx={mmPerPx} />
        )}
        {renderField('thickness')}
      </NumericFieldRow>
      {draft.kind === 'ruler' && <ScaleReadout layout="row" mmPerPx={mmPerPx} />}
    </>
  );
}
