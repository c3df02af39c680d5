import { expect, test } from 'vitest';

import { createSquare, HALF_DISC, OPEN_CORNER } from '../../../test/support/contourFixtures';
import { createCircle } from '../../core/geometry/contour';
import type { CutPath } from '../protocol/vectorApi';
import { formatDxf } from './dxf';

const HOLE: CutPath = { pathId: 'a', role: 'hole', contour: createCircle({ x: 0, y: 5 }, 2.54) };
const OUTLINE: CutPath = { pathId: 'b', role: 'outline', contour: HALF_DISC };

/** Returns the values of the groups with `code` in the ENTITIES section. */
function readEntityValues(dxf: string, code: number): string[] {
  const lines = dxf.split('ENTITIES\r\n')[1].split('ENDSEC')[0].split('\r\n');
  return lines.filter(
    (line, index) => line && index % 2 === 1 && Number(lines[index - 1]) === code,
  );
}

test.each([
  ['mm', 4, 1],
  ['in', 1, 0],
  ['px', 0, 1],
] as const)('%s has $INSUNITS %d and $MEASUREMENT %d', (unit, insertionUnits, measurement) => {
  expect(formatDxf([OUTLINE], { unit }).replace(/\s+/g, ' ')).toContain(
    `$INSUNITS 70 ${insertionUnits} 9 $MEASUREMENT 70 ${measurement}`,
  );
});

test('a round hole is a CIRCLE, and any other contour a POLYLINE', () => {
  const types = readEntityValues(formatDxf([HOLE, OUTLINE], { unit: 'mm' }), 0);

  expect(types).toEqual(['CIRCLE', 'POLYLINE', 'VERTEX', 'VERTEX', 'SEQEND']);
});

test('holes and outlines have their own layers', () => {
  const layers = readEntityValues(formatDxf([HOLE, OUTLINE], { unit: 'mm' }), 8);

  expect([...new Set(layers)]).toEqual(['HOLES', 'OUTLINES']);
});

test('holes are blue and outlines red', () => {
  expect(readEntityValues(formatDxf([HOLE, OUTLINE], { unit: 'mm' }), 62)).toEqual(['5', '1']);
});

test('an arc keeps its bulge and its direction', () => {
  expect(readEntityValues(formatDxf([OUTLINE], { unit: 'mm' }), 42)).toEqual(['1']);
});

test('only a closed contour has the closed flag', () => {
  const openPath: CutPath = { pathId: 'c', role: 'open', contour: OPEN_CORNER };

  expect(readEntityValues(formatDxf([openPath, OUTLINE], { unit: 'mm' }), 70)).toEqual(['0', '1']);
});

test('the drawing is moved to positive coordinates', () => {
  const dxf = formatDxf([{ ...OUTLINE, contour: createSquare(50) }], { unit: 'mm' });

  expect(new Set(readEntityValues(dxf, 10))).toEqual(new Set(['0', '50']));
});

test('lengths are converted to inches', () => {
  expect(readEntityValues(formatDxf([HOLE], { unit: 'in' }), 40)).toEqual(['0.1']);
});

test('a lines-only file has neither radii nor bulges', () => {
  const dxf = formatDxf([HOLE, OUTLINE], { unit: 'mm', isLinesOnly: true });

  expect([...readEntityValues(dxf, 40), ...readEntityValues(dxf, 42)]).toEqual([]);
});
