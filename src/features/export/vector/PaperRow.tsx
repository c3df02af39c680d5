import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PaperSize } from '../../../core/calibration/calibration';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { SettingsRow } from '../../../ui/components/SettingsRow';

interface PaperRowProps {
  readonly paperSize: PaperSize;
  readonly pageCount: number;
  readonly onChange: (paperSize: PaperSize) => void;
}

export function PaperRow({ paperSize, pageCount, onChange }: PaperRowProps): ReactNode {
  const { t } = useLingui();

  return (
    <SettingsRow
      title={t`Paper`}
      detail={t`${plural(pageCount, { one: '# page', other: '# pages' })}`}
      control={
        <SegmentedControl
          accessibilityLabel={t`Paper`}
          segments={[
            { value: 'a4', label: t`A4` },
            { value: 'letter', label: t`Letter` },
          ]}
          value={paperSize}
          onChange={onChange}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Lines up with the control of the units row.
  control: { minWidth: 136, marginEnd: -7 },
});
