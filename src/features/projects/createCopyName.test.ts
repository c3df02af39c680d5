import { createCopyName } from './createCopyName';

const formatName = (name: string, copyNumber: number) => `${name} copy ${copyNumber}`;

test('the copy takes the first unused number', () => {
  expect(createCopyName('Plate', ['Plate copy 1', 'Plate copy 3'], formatName)).toBe(
    'Plate copy 2',
  );
});

test('a long name is shortened by code points to keep the suffix within the limit', () => {
  expect(createCopyName('🔩'.repeat(80), [], formatName)).toBe(`${'🔩'.repeat(73)} copy 1`);
});
