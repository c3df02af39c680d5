import { expect, test } from 'vitest';

import { createSquare, OPEN_CORNER } from '../../../test/support/contourFixtures';
import { createVectorPaths } from './createVectorPaths';

const NESTED_SQUARES = [50, 30, 10].map(createSquare);

test('the kerf side alternates with the nesting depth', () => {
  const kerfModes = createVectorPaths(NESTED_SQUARES).map(({ kerfMode }) => kerfMode);

  expect(kerfModes).toEqual(['outside', 'inside', 'outside']);
});

test('an open path takes no kerf', () => {
  expect(createVectorPaths([OPEN_CORNER])[0].kerfMode).toBe('none');
});

test('each path has its own id', () => {
  expect(new Set(createVectorPaths(NESTED_SQUARES).map(({ id }) => id)).size).toBe(3);
});
