import { expect, test } from 'vitest';

import { createUnusedName } from './projectNames';

const formatName = (name: string, copyNumber: number) => `${name} copy ${copyNumber}`;

test('the copy takes the first unused number', () => {
  expect(createUnusedName('Plate', ['Plate copy 1', 'Plate copy 3'], formatName)).toBe(
    'Plate copy 2',
  );
});

test('a long name is shortened by code points to keep the suffix within the limit', () => {
  expect(createUnusedName('🔩'.repeat(80), [], formatName)).toBe(`${'🔩'.repeat(73)} copy 1`);
});
