import { countFractionDigits, createParameterScale, skipOptionalGap } from './parameterScale';

test('the slider of a length in inches stays within the limits in millimetres', () => {
  const { range } = createParameterScale('widthMm', 'in');

  expect(range).toMatchObject({ min: 0.02, max: 39.37, tickStep: 0.025 });
});

test('the module stays in millimetres when lengths are shown in inches', () => {
  expect(createParameterScale('moduleMm', 'in')).toMatchObject({ unit: 'mm', fractionDigits: 2 });
});

test('a count has no unit and no decimals', () => {
  expect(createParameterScale('teeth', 'in')).toMatchObject({ unit: undefined, fractionDigits: 0 });
});

test.each([
  [6.3, 1],
  [6.35, 2],
])('%p mm is shown with %p decimals', (value, expected) => {
  expect(countFractionDigits(createParameterScale('boreMm', 'mm'), value)).toBe(expected);
});

test.each([
  { previousValue: 0, value: 0.1, expected: 0.5 },
  { previousValue: 0.5, value: 0.4, expected: 0 },
  { previousValue: 0.5, value: 0.6, expected: 0.6 },
])('a chamfer moved from $previousValue to $value becomes $expected', (step) => {
  expect(skipOptionalGap('chamferMm', step.value, step.previousValue)).toBe(step.expected);
});
