import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../../test/support/controlActions';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { RulerSlider } from './RulerSlider';

const RANGE = { min: 0, max: 2, step: 0.01, tickStep: 0.05, majorTickInterval: 10 };
const TICK_PITCH = 7;

function KerfSlider(props: { initialValue: number; onChangeEnd: () => void }) {
  const [value, setValue] = useState(props.initialValue);
  return (
    <RulerSlider
      label="Kerf"
      value={value}
      valueText={`${value} mm`}
      range={RANGE}
      formatTick={String}
      onChange={setValue}
      onChangeEnd={props.onChangeEnd}
    />
  );
}

async function renderSlider(initialValue: number) {
  const onChangeEnd = jest.fn();
  const { platform } = await renderWithProviders(
    <KerfSlider initialValue={initialValue} onChangeEnd={onChangeEnd} />,
  );
  return { onChangeEnd, haptics: platform.haptics };
}

async function dragRuler(translationX: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('ruler-pan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: translationX / 2 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
}

function expectValue(text: string) {
  expect(screen.getByRole('adjustable', { name: 'Kerf' })).toHaveAccessibilityValue({ text });
}

afterEach(() => jest.useRealTimers());

test('a button applies the finest step, without binary residue', async () => {
  await renderSlider(0.06);

  pressButton('Increase Kerf');

  expectValue('0.07 mm');
});

test('a button stops at the end of the range', async () => {
  await renderSlider(0);

  pressButton('Decrease Kerf');

  expectValue('0 mm');
});

test('a held button repeats until it is released', async () => {
  await renderSlider(0);
  const button = screen.getByRole('button', { name: 'Increase Kerf' });
  jest.useFakeTimers();

  fireEvent(button, 'longPress');
  act(() => jest.advanceTimersByTime(70));
  act(() => jest.advanceTimersByTime(70));
  fireEvent(button, 'pressOut');
  act(() => jest.advanceTimersByTime(700));

  expectValue('0.02 mm');
});

test('a screen reader can adjust the value', async () => {
  await renderSlider(0.2);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expectValue('0.19 mm');
});

test('dragging the ticks to the left raises the value to the nearest tick', async () => {
  await renderSlider(0.2);

  await dragRuler(-4.3 * TICK_PITCH);

  expectValue('0.4 mm');
});

test.each([
  { event: 'passes a major tick', tickCount: 8, expectedFeedback: 'selection' },
  { event: 'reaches the end of the range', tickCount: -8, expectedFeedback: 'lightImpact' },
])('a drag that $event plays $expectedFeedback', async ({ tickCount, expectedFeedback }) => {
  const { haptics } = await renderSlider(0.2);

  await dragRuler(-tickCount * TICK_PITCH);

  expect(haptics.playFeedback.mock.calls).toEqual([[expectedFeedback]]);
});

test('a button at the end of the range is announced as disabled', async () => {
  await renderSlider(0);

  expect(screen.getByRole('button', { name: 'Decrease Kerf' })).toBeDisabled();
});

test('a drag ends with one onChangeEnd', async () => {
  const { onChangeEnd } = await renderSlider(0.2);

  await dragRuler(-4 * TICK_PITCH);

  expect(onChangeEnd).toHaveBeenCalledTimes(1);
});
