import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '../../ui/components/Spinner';
import { Touchable } from '../../ui/components/Touchable';
import { DISABLED_OPACITY, radius, useTheme } from '../../ui/theme';

export const SHUTTER_SIZE = 76;

interface ShutterButtonProps {
  readonly isCapturing: boolean;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

export function ShutterButton({ isCapturing, isDisabled, onPress }: ShutterButtonProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={t`Take photo`}
      aria-busy={isCapturing}
      disabled={isDisabled || isCapturing}
      onPress={() => onPress()}
      style={[styles.ring, { borderColor: colors.text }, isDisabled && styles.disabled]}
    >
      <View style={[styles.disc, { backgroundColor: colors.text }]}>
        {isCapturing && <Spinner color="surface" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4.5,
    borderWidth: 2,
    borderRadius: radius.full,
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  disabled: { opacity: DISABLED_OPACITY },
});
