import { parseScenario } from './scenario';

test('an empty query gives a working phone', () => {
  expect(parseScenario('')).toMatchObject({ camera: 'granted', storage: 'available' });
});

test('a query parameter selects its condition', () => {
  expect(parseScenario('?camera=denied').camera).toBe('denied');
});

test('an unknown value is rejected with the valid choices', () => {
  expect(() => parseScenario('?storage=empty')).toThrow('available, full');
});
