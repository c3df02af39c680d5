import { expect, test } from 'vitest';

import { createSquare, HALF_DISC, OPEN_CORNER } from '../../../test/support/contourFixtures';
import { createCircle, type Contour } from '../../core/geometry/contour';
import type { CutPath } from '../protocol/vectorApi';
import { formatSvg, type SvgOptions } from './svg';

function formatOutline(contour: Contour, options: Partial<SvgOptions> = {}): string {
  return formatSvg([{ pathId: 'a', role: 'outline', contour }], {
    unit: 'mm',
    title: 'Part',
    ...options,
  });
}

test.each([
  ['mm', 'width="50.8mm" height="50.8mm" viewBox="0 0 50.8 50.8"'],
  ['in', 'width="2in" height="2in" viewBox="0 0 2 2"'],
  ['px', 'width="50.8" height="50.8" viewBox="0 0 50.8 50.8"'],
] as const)('a page in %s has a matching viewBox', (unit, expectedAttributes) => {
  expect(formatOutline(createSquare(50.8), { unit })).toContain(expectedAttributes);
});

test('the top of the drawing is the top of the page', () => {
  expect(formatOutline(OPEN_CORNER)).toContain('d="M0 5L10 5L10 0"');
});

test('a semicircle is written as two arcs on the same side', () => {
  expect(formatOutline(HALF_DISC)).toContain('d="M0 10L20 10A10 10 0 0 0 10 0A10 10 0 0 0 0 10Z"');
});

test('a circle is a circle element', () => {
  expect(formatOutline(createCircle({ x: -9, y: 9 }, 3))).toContain(
    '<circle cx="3" cy="3" r="3"/>',
  );
});

test('layers keep the cut order', () => {
  const roles = ['outline', 'hole', 'hole', 'outline'] as const;
  const cutPaths = roles.map((role): CutPath => ({ pathId: role, role, contour: HALF_DISC }));

  const layerIds = formatSvg(cutPaths, { unit: 'mm', title: 'Part' }).match(/(?<=<g id=")[^"]+/g);

  expect(layerIds).toEqual(['OUTLINES-1', 'HOLES-2', 'OUTLINES-3']);
});

test('a title with markup and control characters stays text', () => {
  expect(formatOutline(HALF_DISC, { title: '</title>&\n\0"歯"' })).toContain(
    '<title>&#60;/title&#62;&#38; &#34;歯&#34;</title>',
  );
});
