import { useEffect, useRef, useState } from 'react';

import type { ImportedFile } from '../../../core/mesh/meshDesign';
import { MAX_MESH_BYTE_COUNT } from '../../../core/mesh/meshLimits';
import { useEngine } from '../../../engine/client/EngineContext';
import { EngineError } from '../../../engine/protocol/EngineError';
import type { PickedFile } from '../../../platform/files/FilePicker';
import { usePlatform } from '../../../platform/PlatformContext';
import { useStorage } from '../../../storage/StorageContext';
import type { ImportFailure } from '../importFailures';
import { describeStlFailure } from './stlFailures';

export type StlImportState =
  | { readonly status: 'idle' }
  | { readonly status: 'importing'; readonly fileName: string; readonly progress: number | null }
  | { readonly status: 'failed'; readonly failure: ImportFailure };

export interface StlImport {
  readonly state: StlImportState;
  /** Opens the picker. A call during another import is ignored. */
  readonly startImport: () => void;
  readonly cancelImport: () => void;
}

/**
 * Copies a picked STL file into the directory of `projectId`, validates it, and passes it to
 * `storeFile`. The copy is deleted once `storeFile` has finished, unless a record refers to it or
 * another owner retains it. Unmounting cancels the import.
 */
export function useStlImport(
  projectId: string,
  storeFile: (file: ImportedFile, fileName: string) => void | Promise<void>,
): StlImport {
  const { filePicker, haptics } = usePlatform();
  const { writer } = useStorage();
  const engine = useEngine();
  const [state, setState] = useState<StlImportState>({ status: 'idle' });
  const runningImport = useRef<AbortController | null>(null);

  useEffect(() => () => runningImport.current?.abort(), []);

  async function importFile(pickedFile: PickedFile, signal: AbortSignal): Promise<void> {
    const { name: fileName, byteCount } = pickedFile;
    if (byteCount !== null && byteCount > MAX_MESH_BYTE_COUNT) {
      throw new EngineError(
        'meshTooLarge',
        `byteCount must be at most ${MAX_MESH_BYTE_COUNT}, received ${byteCount}`,
      );
    }
    const onProgress = (progress: number | null): void =>
      setState({ status: 'importing', fileName, progress });
    const path = writer.createFilePath(projectId, 'stl');
    const file: ImportedFile = { path, unit: 'mm', isRepaired: false };
    onProgress(null);
    writer.retainFile(pickedFile, path);
    await pickedFile.copyTo(path);
    await engine.call(
      'checkMesh',
      { source: { kind: 'imported', ...file } },
      { signal, onProgress },
    );
    await storeFile(file, fileName);
  }

  async function runImport(signal: AbortSignal): Promise<void> {
    const pickedFile = await filePicker.pickFile();
    if (pickedFile) {
      await importFile(pickedFile, signal).finally(async () => {
        await writer.releaseFiles(pickedFile, projectId);
        pickedFile.releaseFile();
      });
    }
  }

  function startImport(): void {
    if (runningImport.current) {
      return;
    }
    runningImport.current = new AbortController();
    const { signal } = runningImport.current;
    void runImport(signal)
      .then(
        (): StlImportState => ({ status: 'idle' }),
        (error: unknown): StlImportState => {
          if (signal.aborted) {
            return { status: 'idle' };
          }
          haptics.playFeedback('error');
          return { status: 'failed', failure: describeStlFailure(error) };
        },
      )
      .then((finalState) => {
        runningImport.current = null;
        setState(finalState);
      });
  }

  return { state, startImport, cancelImport: () => runningImport.current?.abort() };
}
