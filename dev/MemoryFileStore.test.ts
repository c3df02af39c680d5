import { MemoryFileStore } from './MemoryFileStore';

test.each([
  [0, 4, '0123'],
  [4, 3, '456'],
  [8, 5, '89'],
  [100, 1, ''],
])('the range at offset %d with %d bytes is "%s"', async (offset, byteCount, expected) => {
  const files = new MemoryFileStore([['digits', btoa('0123456789')]]);

  expect(atob(await files.readFileRange('digits', offset, byteCount))).toBe(expected);
});
