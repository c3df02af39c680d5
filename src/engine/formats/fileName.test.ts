import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFileName } from './fileName';

test.each([
  ['Pump gasket', 'Pump gasket.dxf'],
  ['3/4" <plate> */', '3 4 plate.dxf'],
  ['../../secret', 'secret.dxf'],
  ['first\r\nsecond', 'first second.dxf'],
  ['👩‍🔧 gear', '👩‍🔧 gear.dxf'],
  ['حشية المضخة', 'حشية المضخة.dxf'],
  ['歯'.repeat(80), `${'歯'.repeat(80)}.dxf`],
  ['🔧'.repeat(80), `${'🔧'.repeat(60)}.dxf`],
  ['CON', 'CON_.dxf'],
  ['nul.v2', 'nul_.v2.dxf'],
  ['Console', 'Console.dxf'],
  ['a\u202Egpj', 'agpj.dxf'],
  [' ?. ', 'part.dxf'],
])('the project %j gives %j', (projectName, expectedFileName) => {
  expect(createFileName(projectName, 'dxf')).toBe(expectedFileName);
});

test('any name gives at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 80, size: 'max' }), (projectName) => {
      expect(Buffer.byteLength(createFileName(projectName, 'step'))).toBeLessThanOrEqual(255);
    }),
  );
});
