import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormatOption } from '../../ui/components/FormatOption';
import { Grid } from '../../ui/components/Grid';
import { ListGroup } from '../../ui/components/ListGroup';
import { SettingsRow } from '../../ui/components/SettingsRow';
import { Switch } from '../../ui/components/Switch';
import { UnitsRow } from '../../ui/components/UnitsRow';
import { spacing, useLayout } from '../../ui/theme';
import type { ExportOptions } from './useExportOptions';

export interface FormatChoice<Format extends string> {
  readonly format: Format;
  /** What the format is for. */
  readonly detail: MessageDescriptor;
}

export interface ExportOptionsFormProps<Format extends string> {
  readonly choices: readonly FormatChoice<Format>[];
  /** Formats with short details, which share one row below `choices` where the width allows. */
  readonly minorChoices?: readonly FormatChoice<Format>[];
  /** About the selected formats. Below the choices, so that selecting one moves none of them. */
  readonly formatNotice?: ReactNode;
  readonly options: ExportOptions<Format>;
  /** An uncalibrated project has no unit to choose. */
  readonly isCalibrated: boolean;
  /** Says which unit the selected formats are written in. */
  readonly unitDetail?: string;
  /** One further `SettingsRow`, or an array of them, with the options of single formats. */
  readonly formatRow?: ReactNode;
}

export function ExportOptionsForm<Format extends string>({
  choices,
  minorChoices = [],
  formatNotice,
  options,
  isCalibrated,
  unitDetail,
  formatRow,
}: ExportOptionsFormProps<Format>): ReactNode {
  const { t } = useLingui();
  const { isLargeText, isSmallPhone } = useLayout();
  const columnCount = isLargeText ? 1 : 2;
  const minorColumnCount = isLargeText || isSmallPhone ? columnCount : minorChoices.length;

  function renderChoice({ format, detail }: FormatChoice<Format>): ReactNode {
    return (
      <FormatOption
        key={format}
        title={format.toUpperCase()}
        detail={t(detail)}
        kind={options.isZipPack ? 'checkbox' : 'radio'}
        isSelected={options.formats.includes(format)}
        onPress={() => options.chooseFormat(format)}
      />
    );
  }

  return (
    <>
      <View
        role={options.isZipPack ? 'group' : 'radiogroup'}
        accessibilityLabel={t`Format`}
        style={styles.choices}
      >
        <Grid columnCount={columnCount}>{choices.map(renderChoice)}</Grid>
        {minorChoices.length > 0 && (
          <Grid columnCount={minorColumnCount} fillsLastRow>
            {minorChoices.map(renderChoice)}
          </Grid>
        )}
      </View>
      {formatNotice}
      <ListGroup>
        {isCalibrated && (
          <UnitsRow detail={unitDetail} value={options.unit} onChange={options.setUnit} />
        )}
        <SettingsRow
          title={t`ZIP pack`}
          detail={t`Several formats, counts as 1 export`}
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
  choices: { gap: spacing.xs },
});
