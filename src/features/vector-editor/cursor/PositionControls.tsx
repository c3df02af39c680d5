import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { spacing, useLayout } from '../../../ui/theme';
import { getCoordinateRange, type LengthEntries } from '../cad/useLengthEntries';
import { LengthField } from '../panels/LengthField';
import type { OutlineEditorModel } from '../useOutlineEditor';
import type { PositionCursor } from './useCursor';

interface PositionControlsProps {
  readonly cursor: PositionCursor;
  readonly editor: OutlineEditorModel;
  readonly lengthEntries: LengthEntries;
  readonly onPick: () => void;
}

/** The typed position of the cursor, from the lower left corner of the drawing. */
export function PositionControls({
  cursor: { point, moveToPoint },
  editor: { drawing, unit },
  lengthEntries,
  onPick,
}: PositionControlsProps): ReactNode {
  const { t } = useLingui();
  const { isLargeText } = useLayout();
  const origin = { x: drawing.bounds?.minX ?? 0, y: drawing.bounds?.minY ?? 0 };
  const labels = { x: t`From left`, y: t`From bottom` };

  function renderField(axis: 'x' | 'y'): ReactNode {
    const field = { label: labels[axis], lengthMm: point[axis] - origin[axis] };
    const typePosition = (): void =>
      lengthEntries.typeLength({
        ...field,
        ...getCoordinateRange(unit),
        hint: t`From the edge of the drawing to the crosshair.`,
        onApply: (distance) => moveToPoint({ ...point, [axis]: origin[axis] + distance }),
      });
    return (
      <View style={styles.field}>
        <LengthField {...field} unit={unit} onPress={typePosition} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {renderField('x')}
      {renderField('y')}
      <Button label={t`Pick`} onPress={onPick} style={isLargeText && styles.stackedButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  field: { flexGrow: 1, flexBasis: 88 },
  stackedButton: { flexBasis: '100%' },
});
