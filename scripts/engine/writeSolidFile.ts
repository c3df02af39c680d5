import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { exportSolid } from '../../src/engine/formats/solid/exportSolid';
import type { SolidFormat, SolidSource } from '../../src/engine/protocol/solidApi';
import { createNodeContext } from './createNodeContext';

/** Exports `source` in millimetres as `part.<format>` in `directory`, and returns that path. */
export async function writeSolidFile(
  source: SolidSource,
  format: SolidFormat,
  directory: string,
): Promise<string> {
  const { fileName, bytes } = await exportSolid(
    { source, projectName: 'part', formats: [format], isZipPack: false, unit: 'mm' },
    createNodeContext(),
  );
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, bytes);
  return filePath;
}
