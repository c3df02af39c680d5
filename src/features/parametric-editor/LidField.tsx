import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fieldStyles, getFieldColors } from '../../ui/components/fieldStyles';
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
      <Text aria-hidden variant="bodyStrong" style={styles.label}>
        {t`Lid`}
      </Text>
      <Switch accessibilityLabel={t`Lid`} isOn={hasLid} onChange={onChange} />
    </View>
  );
});

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
  },
  label: { flexGrow: 1 },
});
