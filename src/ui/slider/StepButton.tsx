import { memo, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { DISABLED_OPACITY, radius, TOUCH_TARGET_SIZE, useTheme } from '../theme';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

interface StepButtonProps {
  readonly icon: IconComponent;
  readonly accessibilityLabel: string;
  /** Dims the button but keeps it enabled, so that a held press still receives its release. */
  readonly isAtLimit: boolean;
  readonly onStep: () => void;
  readonly onStepEnd: () => void;
}

/** Steps once on a tap, and repeatedly while held. */
export const StepButton = memo(function StepButton({
  icon,
  accessibilityLabel,
  isAtLimit,
  onStep,
  onStepEnd,
}: StepButtonProps): ReactNode {
  const { colors } = useTheme();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  const finishRepeating = useEffectEvent(onStepEnd);

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      finishRepeating();
    };
  }, [isHeld]);

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-disabled={isAtLimit}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => {
        onStep();
        onStepEnd();
      }}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[
        styles.button,
        { backgroundColor: colors.surfaceMuted, opacity: isAtLimit ? DISABLED_OPACITY : 1 },
      ]}
    >
      <Icon icon={icon} color="text" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
