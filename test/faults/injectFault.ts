import type { SqlDatabase } from '../../src/platform/database/SqlDatabase';
import type { FileStore } from '../../src/platform/files/FileStore';
import { StorageFullError } from '../../src/platform/files/StorageFullError';

export const FAULT_KINDS = ['a full disk', 'a killed process'] as const;

export interface Fault {
  readonly kind: (typeof FAULT_KINDS)[number];
  /** Counts file writes, file deletions and transactions from 0. */
  readonly stepIndex: number;
}

export interface Disk {
  readonly database: SqlDatabase;
  readonly files: FileStore;
}

interface FaultyDisk extends Disk {
  readonly hasFaultOccurred: () => boolean;
  /** Resolves at the kill. From then on, no write settles. */
  readonly whenKilled: Promise<void>;
}

function getFirstHalf(data: string): string {
  return data.slice(0, 4 * Math.floor(data.length / 8));
}

/**
 * Wraps `disk` so that `fault` interrupts one step and lasts from there. An interrupted file write
 * leaves half of the file. A full disk still allows deletions.
 */
export function injectFault({ database, files }: Disk, fault: Fault): FaultyDisk {
  let stepCount = 0;
  let reportKill = (): void => undefined;
  const whenKilled = new Promise<void>((resolve) => (reportKill = resolve));

  async function runStep(run: () => Promise<void>, runPartly?: () => Promise<void>) {
    const stepIndex = stepCount++;
    if (stepIndex < fault.stepIndex) {
      return run();
    }
    if (stepIndex === fault.stepIndex) {
      await runPartly?.();
    }
    if (fault.kind === 'a full disk') {
      throw new StorageFullError(`No space left at step ${stepIndex}`);
    }
    reportKill();
    return new Promise<never>(() => undefined);
  }

  const writeFile: FileStore['writeFile'] = (path, data) =>
    runStep(
      () => files.writeFile(path, data),
      () => files.writeFile(path, getFirstHalf(data)),
    );

  return {
    whenKilled,
    hasFaultOccurred: () => stepCount > fault.stepIndex,
    database: {
      queryRows: (statement) => database.queryRows(statement),
      runTransaction: (statements) => runStep(() => database.runTransaction(statements)),
    },
    files: {
      writeFile,
      appendFile: (path, data) =>
        runStep(
          () => files.appendFile(path, data),
          () => files.appendFile(path, getFirstHalf(data)),
        ),
      copyFile: async (sourcePath, path) => writeFile(path, await files.readFile(sourcePath)),
      deletePath: (path) =>
        fault.kind === 'a full disk'
          ? files.deletePath(path)
          : runStep(() => files.deletePath(path)),
      readFile: (path) => files.readFile(path),
      readFileRange: (path, offset, byteCount) => files.readFileRange(path, offset, byteCount),
      getByteCount: (path) => files.getByteCount(path),
      listNames: (path) => files.listNames(path),
      getUri: (path) => files.getUri(path),
    },
  };
}
