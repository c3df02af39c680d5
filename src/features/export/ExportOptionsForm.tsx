import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LengthUnit } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import { FormatOption } from '../../ui/components/FormatOption';
import { Grid } from '../../ui/components/Grid';
import { ListGroup } from '../../ui/components/ListGroup';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { SettingsRow } from '../../ui/components/SettingsRow';
import { Switch } from '../../ui/components/Switch';
import { useLayout } from '../../ui/theme';
import type { ExportOptions } from './useExportOptions';

const UNITS: readonly LengthUnit[] = ['mm', 'in'];

export interface FormatChoice<Format extends string> {
  readonly format: Format;
  /** What the format is for. */
  readonly detail: MessageDescriptor;
}

export interface ExportOptionsFormProps<Format extends string> {
  readonly choices: readonly FormatChoice<Format>[];
  readonly options: ExportOptions<Format>;
  /** An uncalibrated project has no unit to choose. */
  readonly isCalibrated: boolean;
  /** Says which unit the selected formats are written in. */
  readonly unitDetail?: string;
  /** A further `SettingsRow` with an option of one format. */
  readonly formatRow?: ReactNode;
}

export function ExportOptionsForm<Format extends string>({
  choices,
  options,
  isCalibrated,
  unitDetail,
  formatRow,
}: ExportOptionsFormProps<Format>): ReactNode {
  const { t } = useLingui();
  const { formatUnit } = useFormat();
  const { isLargeText } = useLayout();

  return (
    <>
      <View role={options.isZipPack ? 'group' : 'radiogroup'} accessibilityLabel={t`Format`}>
        <Grid columnCount={isLargeText ? 1 : 2}>
          {choices.map(({ format, detail }) => (
            <FormatOption
              key={format}
              title={format.toUpperCase()}
              detail={t(detail)}
              kind={options.isZipPack ? 'checkbox' : 'radio'}
              isSelected={options.formats.includes(format)}
              onPress={() => options.chooseFormat(format)}
            />
          ))}
        </Grid>
      </View>
      <ListGroup>
        {isCalibrated && (
          <SettingsRow
            title={t`Units`}
            detail={unitDetail}
            control={
              <SegmentedControl
                accessibilityLabel={t`Units`}
                segments={UNITS.map((unit) => ({ value: unit, label: formatUnit(unit) }))}
                value={options.unit}
                onChange={options.setUnit}
                style={styles.units}
              />
            }
          />
        )}
        <SettingsRow
          title={t`ZIP pack`}
          detail={t`Several formats in one file`}
          control={
            <Switch
              accessibilityLabel={t`ZIP pack`}
              isOn={options.isZipPack}
              onChange={options.setIsZipPack}
            />
          }
        />
        {formatRow}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the control the same inset on its three outer sides.
  units: { minWidth: 136, marginEnd: -7 },
});
