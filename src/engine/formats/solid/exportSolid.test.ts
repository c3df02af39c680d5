import { WebIO } from '@gltf-transform/core';
import { strFromU8, unzipSync } from 'fflate';
import { validateBytes } from 'gltf-validator';
import { describe, expect, test } from 'vitest';

import { createNodeContext } from '../../../../scripts/engine/createNodeContext';
import { createBodies, createBox } from '../../../../test/support/solidFixtures';
import { createCircle } from '../../../core/geometry/contour';
import { extrudeContours } from '../../../core/geometry/csg';
import { getBoundsSize3 } from '../../../core/geometry/vector3';
import { createModel, PRESET_IDS } from '../../../core/presets/parametricModel';
import { createRectangle } from '../../../core/presets/profiles';
import type { CallContext } from '../../CallContext';
import { measureMesh } from '../../meshes/measureMesh';
import { connectMesh } from '../../meshes/topology';
import { EngineError } from '../../protocol/EngineError';
import type { SolidExportRequest, SolidMetrics, SolidSource } from '../../protocol/solidApi';
import { exportSolid } from './exportSolid';

const BOX: SolidSource = { kind: 'csg', bodies: createBodies(createBox([25.4, 50.8, 12.7])) };
const LIDDED: SolidSource = { kind: 'preset', model: createModel('enclosure', { hasLid: true }) };

type Options = Partial<SolidExportRequest> & Pick<SolidExportRequest, 'formats'>;

async function exportBytes(options: Options, context?: Partial<CallContext>): Promise<Uint8Array> {
  const request = { source: BOX, projectName: 'Part', isZipPack: false, unit: 'mm' } as const;
  const { bytes } = await exportSolid({ ...request, ...options }, createNodeContext(context));
  return bytes;
}

async function exportText(options: Options): Promise<string> {
  return strFromU8(await exportBytes(options));
}

async function export3mfModel(options: Partial<SolidExportRequest>): Promise<string> {
  const entries = unzipSync(await exportBytes({ formats: ['3mf'], ...options }));
  return strFromU8(entries['3D/3dmodel.model']);
}

function measureTriangles(coordinates: number[], indices?: number[]): SolidMetrics {
  const positions = new Float32Array(coordinates);
  const sequentialIndices = Array.from({ length: positions.length / 3 }, (_, index) => index);
  return measureMesh(
    connectMesh({ positions, indices: new Uint32Array(indices ?? sequentialIndices) }),
  );
}

function measureStl(bytes: Uint8Array): SolidMetrics {
  const view = new DataView(bytes.buffer);
  return measureTriangles(
    Array.from({ length: 9 * view.getUint32(80, true) }, (_, index) =>
      view.getFloat32(96 + 50 * Math.floor(index / 9) + 4 * (index % 9), true),
    ),
  );
}

describe('STL', () => {
  test.each([
    ['mm', [25.4, 50.8, 12.7]],
    ['in', [1, 2, 0.5]],
    ['px', [25.4, 50.8, 12.7]],
  ] as const)('has the size of the solid in %s', async (unit, expectedSize) => {
    const { bounds } = measureStl(await exportBytes({ formats: ['stl'], unit }));

    expect(getBoundsSize3(bounds)).toEqual(expectedSize.map((size) => expect.closeTo(size, 4)));
  });

  test('is manifold with two bodies', async () => {
    expect(measureStl(await exportBytes({ formats: ['stl'], source: LIDDED })).isManifold).toBe(
      true,
    );
  });
});

test('OBJ numbers the vertices of a second object after those of the first', async () => {
  const text = await exportText({ formats: ['obj'], source: LIDDED });
  const readNumbers = (keyword: string): number[] =>
    text
      .split('\n')
      .filter((line) => line.startsWith(`${keyword} `))
      .flatMap((line) => line.split(' ').slice(1).map(Number));

  const indices = readNumbers('f').map((number) => number - 1);

  expect(measureTriangles(readNumbers('v'), indices).isManifold).toBe(true);
});

describe('GLB', () => {
  test.each(PRESET_IDS)('of %s passes gltf-validator', async (preset) => {
    const source = { kind: 'preset', model: createModel(preset) } as const;

    const { issues } = await validateBytes(await exportBytes({ formats: ['glb'], source }));

    expect(issues.messages).toEqual([]);
  });

  test.each(['mm', 'in'] as const)('is in metres with y up when the unit is %s', async (unit) => {
    const document = await new WebIO().readBinary(await exportBytes({ formats: ['glb'], unit }));

    const positions = document
      .getRoot()
      .listMeshes()[0]
      .listPrimitives()[0]
      .getAttribute('POSITION');

    expect(positions?.getMax([])).toEqual(
      [0.0127, 0.0127, 0.0254].map((x) => expect.closeTo(x, 6)),
    );
  });
});

describe('3MF', () => {
  test('holds the base and the lid as two objects', async () => {
    const model = await export3mfModel({ source: LIDDED });

    expect(model.match(/(?<=<object .*name=")\w+/g)).toEqual(['base', 'lid']);
  });

  test.each([
    ['mm', 'millimeter'],
    ['in', 'inch'],
    ['px', 'millimeter'],
  ] as const)('declares %s as %s', async (unit, expectedName) => {
    expect(await export3mfModel({ unit })).toContain(`unit="${expectedName}"`);
  });

  test('escapes the project name', async () => {
    expect(await export3mfModel({ projectName: 'A<B' })).toContain('>A&#60;B<');
  });
});

describe('SCAD', () => {
  test('of a preset starts with its parameters in Customizer syntax', async () => {
    const source = { kind: 'preset', model: createModel('spur_gear', { teeth: 31 }) } as const;

    const lines = (await exportText({ formats: ['scad'], source })).split('\n');

    expect(lines.find((line) => /^\w/.test(line))).toBe('teeth = 31; // [8:1:200]');
  });

  test('of a CSG tree writes a round hole as a circle', async () => {
    const plate = extrudeContours([createRectangle(20, 20), createCircle({ x: 3, y: 0 }, 2)], 1);
    const source = { kind: 'csg', bodies: createBodies(plate) } as const;

    expect(await exportText({ formats: ['scad'], source })).toContain('translate([3, 0]) disc(4);');
  });

  test('keeps a project name with a line break inside its comment', async () => {
    const text = await exportText({ formats: ['scad'], projectName: 'A\ncube(1);' });

    expect(text.split('\n')[0]).toBe('// A cube(1);');
  });
});

describe('STEP of a flange in inches', async () => {
  const source = { kind: 'preset', model: createModel('flange', { boltCount: 4 }) } as const;
  const fractions: number[] = [];
  const reportProgress = async (fraction: number): Promise<void> => void fractions.push(fraction);
  const text = strFromU8(
    await exportBytes({ formats: ['step'], source, unit: 'in' }, { reportProgress }),
  );

  test('has one cylinder for each bolt hole, the bore, the hub and the rim', () => {
    expect(text.match(/CYLINDRICAL_SURFACE/g)).toHaveLength(7);
  });

  test('has a cone for each chamfer', () => {
    expect(text.match(/CONICAL_SURFACE/g)).toHaveLength(2);
  });

  test('declares its unit', () => {
    expect(text).toContain("CONVERSION_BASED_UNIT('INCH'");
  });

  test('reports increasing progress', () => {
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });
});

test('a ZIP pack holds one file for each format', async () => {
  const bytes = await exportBytes({ formats: ['stl', 'scad', 'jpg'], isZipPack: true });

  expect(Object.keys(unzipSync(bytes))).toEqual(['Part.stl', 'Part.scad', 'Part.jpg']);
});

test('a cancellation between two formats rejects the export', async () => {
  const reportProgress = async (fraction: number): Promise<void> => {
    if (fraction > 0) {
      throw new EngineError('cancelled', 'The test cancelled the call');
    }
  };

  const result = exportBytes({ formats: ['stl', 'obj'], isZipPack: true }, { reportProgress });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});
