import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/components/Button';
import { ButtonRow } from '../../ui/components/ButtonRow';
import { ProgressStatus } from '../../ui/components/ProgressStatus';
import { ToolPanel, type PanelInsets } from '../../ui/components/ToolPanel';
import type { LengthField } from './calibrationDraft';
import { CalibrationHint } from './CalibrationHint';
import { CalibrationNotice } from './CalibrationNotice';
import { LengthEntry } from './LengthEntry';
import { ReferenceControls } from './ReferenceControls';
import { describeSaveFailure, selectNotice } from './selectNotice';
import { TapPrompt } from './TapPrompt';
import type { CalibrationModel } from './useCalibrationDraft';
import type { CalibrationSave } from './useCalibrationSave';

interface CalibrationPanelProps {
  readonly model: CalibrationModel;
  readonly save: CalibrationSave;
  /** Replaces Skip with Cancel. */
  readonly onCancel?: () => void;
  readonly onInsetsChange: (insets: PanelInsets) => void;
}

export function CalibrationPanel(props: CalibrationPanelProps): ReactNode {
  const { model, save, onInsetsChange } = props;
  const { t } = useLingui();
  const [editedField, setEditedField] = useState<LengthField | null>(null);

  if (model.isSearching) {
    return (
      <ToolPanel onInsetsChange={onInsetsChange}>
        <ProgressStatus
          title={t`Looking for a card or sheet`}
          detail={t`Its known size sets the scale.`}
          progress={null}
          onCancel={model.cancelDetection}
        />
      </ToolPanel>
    );
  }

  if (editedField !== null) {
    return (
      <ToolPanel onInsetsChange={onInsetsChange}>
        <LengthEntry
          key={editedField}
          field={editedField}
          lengthMm={model.draft.lengthsMm[editedField]}
          onApply={(lengthMm) => {
            model.dispatch({ type: 'setLength', field: editedField, lengthMm });
            const needsHeight = editedField === 'width' && model.draft.lengthsMm.height === null;
            setEditedField(needsHeight ? 'height' : null);
          }}
          onCancel={() => setEditedField(null)}
        />
      </ToolPanel>
    );
  }

  const notice = save.error ? describeSaveFailure(save.error) : selectNotice(model);
  const { kind, placements, selectedIndex } = model.draft;
  const needsHint = notice === null && placements[kind].unplacedIndices.length > 0;
  const footer = (
    <View>
      <View aria-hidden={selectedIndex !== null}>
        <CalibrationButtons {...props} />
      </View>
      {selectedIndex !== null && (
        <TapPrompt
          kind={kind}
          onCancel={() => model.dispatch({ type: 'selectHandle', index: null })}
        />
      )}
    </View>
  );

  return (
    <ToolPanel
      onInsetsChange={onInsetsChange}
      toolbar={needsHint && <CalibrationHint kind={kind} />}
      footer={footer}
    >
      {notice && <CalibrationNotice notice={notice} model={model} />}
      <ReferenceControls model={model} onEditField={setEditedField} />
    </ToolPanel>
  );
}

function CalibrationButtons({
  model: { draft, evaluation },
  save: { saveCalibration, pendingResult },
  onCancel,
}: CalibrationPanelProps): ReactNode {
  const { t } = useLingui();
  const pendingMethod = pendingResult?.calibration.reference.method;

  function skipCalibration(): void {
    saveCalibration({
      calibration: { reference: { method: 'none' }, thicknessMm: draft.lengthsMm.thickness },
      mmPerPx: null,
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={onCancel ? t`Cancel` : t`Skip`}
        isLoading={pendingMethod === 'none'}
        onPress={onCancel ?? skipCalibration}
        style={styles.secondaryButton}
      />
      <Button
        label={t`Continue`}
        isDisabled={evaluation.status !== 'valid'}
        isLoading={pendingMethod !== undefined && pendingMethod !== 'none'}
        onPress={() => evaluation.status === 'valid' && saveCalibration(evaluation)}
        style={styles.primaryButton}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 2.1 },
});
