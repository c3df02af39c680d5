import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  connectTriangles,
  createCubeTriangles,
  formatAsciiStl,
  listTriangles,
} from '../../../../test/support/meshFixtures';
import { concatenateBytes } from '../../bytes';
import { encodeStl } from '../../formats/solid/stl';
import { EngineError } from '../../protocol/EngineError';
import { parseStl } from './parseStl';

const CUBE = createCubeTriangles(2.5, [-1, 0, 0]);
const TEXT = formatAsciiStl(CUBE);
const BINARY = encodeStl(connectTriangles(CUBE), 'cube');

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function editBinary(edit: (view: DataView) => void): Uint8Array {
  const bytes = BINARY.slice();
  edit(new DataView(bytes.buffer));
  return bytes;
}

/** Returns the error code, or `parsed`. Any other exception fails the test. */
function getOutcome(bytes: Uint8Array): string {
  try {
    parseStl(bytes);
    return 'parsed';
  } catch (error) {
    if (error instanceof EngineError) {
      return error.code;
    }
    throw error;
  }
}

test.each([
  ['a plain file', BINARY],
  ['a header that starts with "solid"', encodeStl(connectTriangles(CUBE), 'solid cube\nfacet')],
  [
    'trailing bytes',
    concatenateBytes([encodeStl(connectTriangles(CUBE), 'solid'), encodeText('\r\n')]),
  ],
  ['a facet count of 0', editBinary((view) => view.setUint32(80, 0, true))],
  ['a normal that is not a number', editBinary((view) => view.setFloat32(84, NaN, true))],
  ['a colour attribute', editBinary((view) => view.setUint16(132, 0xffff, true))],
])('binary STL with %s is read', (_, bytes) => {
  expect(listTriangles(parseStl(bytes))).toEqual(CUBE);
});

test.each([
  ['LF line ends', TEXT],
  ['CRLF line ends and a byte order mark', `\ufeff${TEXT.replaceAll('\n', '\r\n')}`],
  ['one line', TEXT.replace(/\s+/g, ' ')],
  ['upper case and tabs', TEXT.toUpperCase().replaceAll(' ', '\t')],
  ['exponents', TEXT.replaceAll('2.5', '+2.500000E+000')],
  ['decimal commas', TEXT.replaceAll('.', ',')],
  ['normals that are not numbers', TEXT.replaceAll('normal 0 0 0', 'normal nan -1.#IND00 inf')],
  ['keywords and accents in its name', TEXT.replaceAll('part', 'outer vertex facet pièce')],
  ['two solids', formatAsciiStl(CUBE.slice(0, 5)) + formatAsciiStl(CUBE.slice(5))],
  ['no endsolid', TEXT.replace('endsolid part', '')],
])('ASCII STL with %s is read', (_, text) => {
  expect(listTriangles(parseStl(encodeText(text)))).toEqual(CUBE);
});

test('an ASCII facet with four vertices becomes two triangles', () => {
  const text = formatAsciiStl([[...CUBE[0], CUBE[1][2]]]);

  expect(listTriangles(parseStl(encodeText(text)))).toEqual(CUBE.slice(0, 2));
});

test.each([
  ['a file without bytes', 'meshEmpty', new Uint8Array()],
  ['a solid without facets', 'meshEmpty', encodeText(formatAsciiStl([]))],
  ['a file of zeros', 'meshEmpty', new Uint8Array(1000)],
  ['half a binary file', 'meshTruncated', BINARY.subarray(0, 400)],
  ['a binary header alone', 'meshTruncated', BINARY.subarray(0, 84)],
  ['half an ASCII file', 'meshTruncated', encodeText(TEXT.slice(0, TEXT.length / 2))],
  ['an OBJ file', 'meshUnsupported', encodeText('v 0 0 0\nv 1 0 0\nv 0 1 0\nf 1 2 3\n')],
  ['other binary data', 'meshUnsupported', new Uint8Array(2000).map((_, index) => index * 37)],
  [
    'an infinite coordinate',
    'meshCorrupt',
    editBinary((view) => view.setFloat32(96, Infinity, true)),
  ],
  ['a word as a coordinate', 'meshCorrupt', encodeText(TEXT.replace('2.5', 'two'))],
  ['1,000,001 facets', 'meshTooLarge', editBinary((view) => view.setUint32(80, 1_000_001, true))],
])('%s is refused as %s', (_, code, bytes) => {
  expect(getOutcome(bytes)).toBe(code);
});

describe.each([
  ['binary', BINARY],
  ['ASCII', encodeText(TEXT)],
])('fuzzed %s STL', (_, original) => {
  test('is parsed or refused with a mesh error code', () => {
    const offset = fc.nat(original.length);
    const edits = fc.array(fc.tuple(offset, fc.nat(255)), { maxLength: 12 });

    fc.assert(
      fc.property(edits, fc.option(offset, { freq: 2 }), (byteEdits, length) => {
        const bytes = original.slice(0, length ?? original.length);
        byteEdits.forEach(([index, value]) => (bytes[index] = value));

        expect(getOutcome(bytes)).toMatch(/^(parsed|mesh)/);
      }),
      { numRuns: 2000 },
    );
  });
});
