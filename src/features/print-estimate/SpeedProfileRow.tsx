import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPEED_PROFILES, type SpeedProfile } from '../../core/print/printSettings';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { Text } from '../../ui/components/Text';
import { spacing } from '../../ui/theme';

const PROFILE_TEXTS: Readonly<
  Record<SpeedProfile, Record<'label' | 'printers', MessageDescriptor>>
> = {
  classic: {
    label: msg({ message: 'Classic', context: 'printer speed' }),
    printers: msg`Speed of a Prusa MK3S, Ender-3 or similar`,
  },
  standard: {
    label: msg({ message: 'Standard', context: 'printer speed' }),
    printers: msg`Speed of a Prusa MK4 or similar`,
  },
  fast: {
    label: msg({ message: 'Fast', context: 'printer speed' }),
    printers: msg`Speed of a Bambu Lab P1S or similar`,
  },
};

interface SpeedProfileRowProps {
  readonly value: SpeedProfile;
  readonly onChange: (profile: SpeedProfile) => void;
}

export function SpeedProfileRow({ value, onChange }: SpeedProfileRowProps): ReactNode {
  const { t } = useLingui();

  return (
    <View style={styles.row}>
      <SegmentedControl
        accessibilityLabel={t`Speed`}
        segments={SPEED_PROFILES.map((profile) => ({
          value: profile,
          label: t(PROFILE_TEXTS[profile].label),
        }))}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t(PROFILE_TEXTS[value].printers)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
