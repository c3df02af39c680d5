import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { StickyPanelRow } from '../components/PanelScrollView';
import { useStableCallback } from '../components/useStableCallback';
import { spacing } from '../theme';
import { RulerOverlay } from './RulerOverlay';
import { RulerTicks, type RulerAppearance } from './RulerTicks';
import { computeTickPitch, isOutsideLimits, snapValue, type SliderRange } from './sliderScale';
import { StepButton } from './StepButton';
import { useRulerDrag } from './useRulerDrag';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RulerSliderProps extends RulerAppearance {
  readonly label: string;
  readonly value: number;
  /** The value with its unit, as a screen reader announces it. */
  readonly valueText: string;
  readonly range: SliderRange;
  readonly onChange: (value: number) => void;
  /** Follows the last `onChange` of a drag, a tap or a held button. */
  readonly onChangeEnd?: () => void;
}

/** Ticks that scroll under a fixed indicator. Give it a new `key` when it edits another value. */
export function RulerSlider({
  label,
  value,
  valueText,
  range,
  onChange,
  onChangeEnd = () => undefined,
  ...appearance
}: RulerSliderProps): ReactNode {
  const { t } = useLingui();
  const pitch = computeTickPitch(range, appearance.histogram !== undefined);
  const { gesture, position } = useRulerDrag({ value, range, pitch, onChange, onChangeEnd });

  const applyStep = (direction: 1 | -1): void => {
    const nextValue = snapValue(value + direction * range.step, range.step, range);
    if (nextValue !== value) {
      onChange(nextValue);
    }
  };
  const stepDown = useStableCallback(() => applyStep(-1));
  const stepUp = useStableCallback(() => applyStep(1));
  const endStep = useStableCallback(onChangeEnd);
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    applyStep(nativeEvent.actionName === 'increment' ? 1 : -1);
    onChangeEnd();
  };

  return (
    <StickyPanelRow>
      <View style={[styles.row, { direction: 'ltr' }]}>
        <StepButton
          icon={Minus}
          accessibilityLabel={t`Decrease ${label}`}
          isAtLimit={value <= range.min}
          onStep={stepDown}
          onStepEnd={endStep}
        />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            // iOS gives `role="slider"` no trait, so VoiceOver could not change the value.
            accessibilityRole="adjustable"
            accessibilityLabel={label}
            aria-valuetext={valueText}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            style={styles.ruler}
          >
            <RulerTicks
              range={range}
              value={value}
              pitch={pitch}
              position={position}
              {...appearance}
            />
            <RulerOverlay isInvalid={isOutsideLimits(value, appearance.validRange)} />
          </View>
        </GestureDetector>
        <StepButton
          icon={Plus}
          accessibilityLabel={t`Increase ${label}`}
          isAtLimit={value >= range.max}
          onStep={stepUp}
          onStepEnd={endStep}
        />
      </View>
    </StickyPanelRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  ruler: { flex: 1, height: 52, alignItems: 'center', overflow: 'hidden' },
});
