import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { pressButton } from '../../../test/support/controlActions';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { NumericEntry } from './NumericEntry';

async function renderEntry(props: Partial<ComponentProps<typeof NumericEntry>> = {}) {
  const onApply = jest.fn();
  const services = await renderWithProviders(
    <NumericEntry
      label="Kerf"
      value={0.1}
      unit="mm"
      fractionDigits={2}
      min={0}
      max={2}
      onApply={onApply}
      onCancel={jest.fn()}
      {...props}
    />,
  );
  return { ...services, onApply };
}

function applyText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Kerf'), text);
  pressButton('Apply');
}

test.each(['0.2', '0,2', '٠٫٢'])('%j applies 0.2', async (text) => {
  const { onApply } = await renderEntry();

  applyText(text);

  expect(onApply).toHaveBeenCalledWith(0.2);
});

test.each([
  ['2.5', 'Enter a value from 0 mm to 2 mm.'],
  ['', 'Enter a number.'],
  ['1/16', 'This field is in mm. For inches add “in”, as in 1/8 in.'],
])('%j is refused with the message %j', async (text, message) => {
  const { onApply } = await renderEntry();

  applyText(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(onApply).not.toHaveBeenCalled();
});

test.each([
  { unit: 'in', fractionDigits: 3, value: 1 / 16 },
  { unit: 'in', fractionDigits: 3, value: 1 / 64 },
  { unit: 'in', fractionDigits: 3, value: 3 / 25.4 },
  { unit: 'mm', fractionDigits: 2, value: 1.588 },
] as const)('Apply without typing keeps $value $unit', async (props) => {
  const { onApply } = await renderEntry(props);

  pressButton('Apply');

  expect(onApply).toHaveBeenCalledWith(props.value);
});

test('a measured value opens with the decimals of its field', async () => {
  await renderEntry({ value: 1.2345678 });

  expect(screen.getByLabelText('Kerf')).toHaveDisplayValue('1.23');
});

test('typing the rounded value applies it', async () => {
  const { onApply } = await renderEntry({ value: 1.2345678 });

  applyText('1.23');

  expect(onApply).toHaveBeenCalledWith(1.23);
});

test('a refused value plays the error haptic', async () => {
  const { platform } = await renderEntry();

  applyText('9');

  expect(platform.haptics.playFeedback).toHaveBeenCalledWith('error');
});

test('typing again removes the error', async () => {
  await renderEntry();
  applyText('9');

  fireEvent.changeText(screen.getByLabelText('Kerf'), '1');

  expect(screen.queryByText(/Enter a value/)).toBeNull();
});

test('a field without decimals refuses a fractional value', async () => {
  await renderEntry({ fractionDigits: 0 });

  applyText('1.5');

  expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
});

test('the rounded limit that an inch field shows is accepted as the exact limit', async () => {
  const { onApply } = await renderEntry({ unit: 'in', fractionDigits: 3, max: 2 / 25.4 });

  applyText('0.079');

  expect(onApply).toHaveBeenCalledWith(2 / 25.4);
});

test('the message of validate refuses a value within the limits', async () => {
  await renderEntry({ validate: () => 'Too wide for this hole.' });

  applyText('1');

  expect(screen.getByText('Too wide for this hole.')).toBeOnTheScreen();
});

test('an empty text clears an optional value', async () => {
  const onClear = jest.fn();
  await renderEntry({ onClear });

  applyText('');

  expect(onClear).toHaveBeenCalledTimes(1);
});

test('a field that allows negative values has a keyboard with a minus sign', async () => {
  await renderEntry({ min: -2 });

  expect(screen.getByLabelText('Kerf')).toHaveProp('keyboardType', 'numbers-and-punctuation');
});
