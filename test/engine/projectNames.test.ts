import { PDFDocument } from '@cantoo/pdf-lib';
import { WebIO } from '@gltf-transform/core';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { createNodeContext } from '../../scripts/engine/createNodeContext';
import { exportSolid } from '../../src/engine/formats/solid/exportSolid';
import { exportVector } from '../../src/engine/formats/exportVector';
import { createCubeTriangles, formatAsciiStl } from '../support/meshFixtures';
import { createBodies, createBox } from '../support/solidFixtures';
import { PLATE_DOCUMENT } from '../support/storedVectorProject';

const NAMES = [
  `"Tom's" <b>&amp; ]]>`,
  'a */ b /* ../c\\d',
  'first\r\nsecond\u2028third',
  '🔩 Plate 👩‍🔧',
  'حشية المضخة',
  '歯'.repeat(80),
];
const BOX = { kind: 'csg', bodies: createBodies(createBox([10, 10, 10])) };
/** Only an imported mesh writes the name into STEP. */
const IMPORTED_CUBE = { kind: 'imported', path: 'cube.stl', unit: 'mm', isRepaired: false };
const CUBE_FILE = Buffer.from(formatAsciiStl(createCubeTriangles(10)));

/** Exports every format in ZIP packs. Returns each file's name and content by its extension. */
async function exportAllFormats(projectName: string) {
  const request = { projectName, isZipPack: true, unit: 'mm' };
  const context = createNodeContext({
    readFileRange: async (_, offset, byteCount) => CUBE_FILE.subarray(offset, offset + byteCount),
  });
  const vectorFormats = ['svg', 'dxf', 'pdf', 'png', 'jpg'];
  const solidFormats = ['stl', '3mf', 'scad', 'obj', 'glb'];
  const packs = [
    await exportVector({ ...PLATE_DOCUMENT, ...request, formats: vectorFormats }, context),
    await exportSolid({ ...request, source: BOX, formats: solidFormats }, context),
    await exportSolid({ ...request, source: IMPORTED_CUBE, formats: ['step'] }, context),
  ];
  const entries = packs.flatMap(({ bytes }) => Object.entries(unzipSync(bytes)));
  return {
    fileNames: [...packs.map(({ fileName }) => fileName), ...entries.map(([name]) => name)],
    contents: Object.fromEntries(entries.map(([name, bytes]) => [name.split('.').pop(), bytes])),
  };
}

/** Returns the text of the element that `pattern` captures, which holds no markup. */
function readXmlText(xml: Uint8Array, pattern: RegExp): string | undefined {
  const [, text] = pattern.exec(strFromU8(xml)) ?? [];
  return text?.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));
}

function readStepName(step: Uint8Array): string | undefined {
  const [, text] = /^FILE_NAME\('((?:[^']|'')*)'/m.exec(strFromU8(step)) ?? [];
  const decodeUnits = (hex: string) => Buffer.from(hex, 'hex').swap16().toString('utf16le');
  return text?.replace(/''|\\\\|\\X2\\(\w+)\\X0\\/g, (escape, hex) =>
    hex ? decodeUnits(hex) : escape[0],
  );
}

const plainExport = await exportAllFormats('Plate');

describe.each(NAMES)('the project name %j', async (name) => {
  const { fileNames, contents } = await exportAllFormats(name);
  const expectedTitle = name.replace(/[\r\n\u2028]+/g, ' ');

  test('gives valid file names', () => {
    expect(fileNames).toHaveLength(14);
    for (const fileName of fileNames) {
      expect(fileName).toMatch(/^[^. ][^<>:"/\\|?*\r\n\u2028]*\.\w+$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }
  });

  test.each([
    ['SVG', () => readXmlText(contents.svg, /<title>([^<]*)<\/title>/)],
    [
      '3MF',
      () => readXmlText(unzipSync(contents['3mf'])['3D/3dmodel.model'], /"Title"\s*>([^<]*)</),
    ],
    ['PDF', async () => (await PDFDocument.load(contents.pdf)).getTitle()],
    [
      'GLB',
      async () => (await new WebIO().readBinary(contents.glb)).getRoot().listScenes()[0].getName(),
    ],
    ['SCAD', () => /^\/\/ (.*)/.exec(strFromU8(contents.scad))?.[1]],
    ['STEP', () => readStepName(contents.step)],
  ])('is read back from %s as text', async (_, readTitle) => {
    expect(await readTitle()).toBe(expectedTitle);
  });

  test.each(['dxf', 'stl', 'obj', 'png', 'jpg'])('changes no byte of %s', (extension) => {
    expect(Buffer.compare(contents[extension], plainExport.contents[extension])).toBe(0);
  });
});
