import { createUnusedFileName } from './createUnusedFileName';

test.each([
  ['part.dxf', [], 'part.dxf'],
  ['part.dxf', ['PART.dxf'], 'part (2).dxf'],
  ['part.dxf', ['part.dxf', 'part (2).dxf'], 'part (3).dxf'],
  ['part 1.5.svg', ['part 1.5.svg'], 'part 1.5 (2).svg'],
])('%s among %j becomes %s', (fileName, usedNames, expectedName) => {
  expect(createUnusedFileName(fileName, usedNames)).toBe(expectedName);
});
