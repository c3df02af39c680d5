import { convertVolume } from './volume';

test.each([
  [250, '0.250'],
  [999.9999, '1.00'],
  [30_200, '30.2'],
  [4_000_000, '4000'],
  [0, '0.000'],
])('%d mm³ is shown as %s cm³', (volumeMm3, expectedText) => {
  const { value, fractionDigits } = convertVolume(volumeMm3, 'mm');

  expect(value.toFixed(fractionDigits)).toBe(expectedText);
});

test('a 25.4 mm cube is 1 in³', () => {
  expect(convertVolume(25.4 ** 3, 'in').value).toBeCloseTo(1);
});
