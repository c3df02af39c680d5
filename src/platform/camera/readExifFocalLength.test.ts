import { readExifFocalLength } from './readExifFocalLength';

test.each([
  ['iOS', { FocalLenIn35mmFilm: 26 }],
  ['Android', { FocalLengthIn35mmFilm: 26 }],
])('reads the tag as %s names it', (_system, exif) => {
  expect(readExifFocalLength(exif)).toBe(26);
});

test.each([undefined, {}, { FocalLengthIn35mmFilm: 0 }])('%o gives no focal length', (exif) => {
  expect(readExifFocalLength(exif)).toBeNull();
});
