import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIELD_LABEL_COLORS, fieldStyles, getFieldColors } from '../../ui/components/fieldStyles';
import { Switch } from '../../ui/components/Switch';
import { Text } from '../../ui/components/Text';
import { spacing, useTheme } from '../../ui/theme';

interface LidFieldProps {
  readonly hasLid: boolean;
  readonly onChange: (hasLid: boolean) => void;
}

/** The enclosure's lid switch, in a cell among the numeric fields. */
export const LidField = memo(function LidField({ hasLid, onChange }: LidFieldProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();

  return (
    <View style={[fieldStyles.box, styles.field, getFieldColors('default', colors)]}>
      <Text aria-hidden variant="label" color={FIELD_LABEL_COLORS.default}>
        {t`Lid`}
      </Text>
      <View style={styles.switch}>
        <Switch accessibilityLabel={t`Lid`} isOn={hasLid} onChange={onChange} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  field: { flexGrow: 1, alignItems: 'flex-start', paddingVertical: 0 },
  // The switch's touch target is taller than its track, and overlaps the label.
  switch: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
