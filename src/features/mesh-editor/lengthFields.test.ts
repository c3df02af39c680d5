import { describeTypedLength } from './lengthFields';

test.each([
  [75, 1],
  [6.35, 2],
])('a typed size of %p mm is shown with %p decimals', (lengthMm, expected) => {
  expect(describeTypedLength(lengthMm, 'mm').fractionDigits).toBe(expected);
});
