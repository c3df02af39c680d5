import { convertFromUnit } from '../../../core/units';
import type { CallContext } from '../../CallContext';
import { memoizeInitializer } from '../../memoizeInitializer';
import type { MeshCheck } from '../../protocol/meshApi';
import { MAX_DISPLAY_TRIANGLE_COUNT, type ImportedSource } from '../../protocol/solidApi';
import { checkMesh } from '../checkMesh';
import { decimateMesh } from '../decimateMesh';
import { repairMesh } from '../repair/repairMesh';
import { connectMesh, type ConnectedMesh } from '../topology';
import { scaleMesh } from '../TriangleMesh';
import { parseStl } from './parseStl';
import { readStlFile } from './readStlFile';

export interface ImportedMesh {
  /** In millimetres. */
  readonly mesh: ConnectedMesh;
  readonly check: MeshCheck;
  readonly getDisplayMesh: () => Promise<ConnectedMesh>;
}

async function prepareMesh(
  fileMesh: ConnectedMesh,
  { unit, isRepaired }: ImportedSource,
): Promise<ImportedMesh> {
  const original =
    unit === 'mm' ? fileMesh : connectMesh(scaleMesh(fileMesh, convertFromUnit(1, unit)));
  const { mesh, report } = isRepaired
    ? await repairMesh(original)
    : { mesh: original, report: null };
  return {
    mesh,
    check: { ...checkMesh(mesh), repairReport: report },
    getDisplayMesh: memoizeInitializer(() => decimateMesh(mesh, MAX_DISPLAY_TRIANGLE_COUNT)),
  };
}

/** Holds one file and one state of it, because a million triangles take 75 MB in each. */
export class ImportedMeshCache {
  private file: { readonly path: string; readonly mesh: ConnectedMesh } | null = null;
  private state: { readonly key: string; readonly result: Promise<ImportedMesh> } | null = null;
  /** Settles when the latest read does. Calls that arrive together then read their file once. */
  private pendingRead: Promise<unknown> = Promise.resolve();

  async loadMesh(source: ImportedSource, context: CallContext): Promise<ImportedMesh> {
    const read = this.pendingRead.then(() => this.loadFile(source.path, context));
    this.pendingRead = Promise.allSettled([read]);
    const fileMesh = await read;
    const key = JSON.stringify([source.path, source.unit, source.isRepaired]);
    if (this.state?.key !== key) {
      this.state = { key, result: prepareMesh(fileMesh, source) };
    }
    return this.state.result;
  }

  private async loadFile(path: string, context: CallContext): Promise<ConnectedMesh> {
    if (this.file?.path !== path) {
      this.file = null;
      this.state = null;
      this.file = { path, mesh: parseStl(await readStlFile(path, context)) };
    }
    return this.file.mesh;
  }
}
