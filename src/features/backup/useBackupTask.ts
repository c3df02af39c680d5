import { useEffect, useRef, useState } from 'react';

import { useEngine } from '../../engine/client/EngineContext';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import { StorageFullError } from '../../platform/files/StorageFullError';
import { usePlatform } from '../../platform/PlatformContext';
import { BackupError, type BackupProblem } from '../../storage/backup/BackupError';
import { useStorage } from '../../storage/StorageContext';
import type { BackupServices, TaskOptions } from './BackupServices';

export type TaskFailure = BackupProblem | 'storageFull' | 'unknown';

type TaskState<Result> =
  | { readonly kind: 'idle' }
  | { readonly kind: 'running'; readonly progress: number | null }
  | { readonly kind: 'done'; readonly result: Result }
  | { readonly kind: 'failed'; readonly failure: TaskFailure };

/** Resolves to null when the user dismissed a picker. */
type Task<Result> = (services: BackupServices, options: TaskOptions) => Promise<Result | null>;

interface BackupTask<Result> {
  readonly state: TaskState<Result>;
  /** Does nothing while the task runs. */
  readonly startTask: () => void;
  readonly cancelTask: () => void;
}

function classifyFailure(error: unknown): TaskFailure {
  if (error instanceof BackupError) {
    return error.problem;
  }
  if (error instanceof StorageFullError) {
    return 'storageFull';
  }
  console.warn('A backup task failed', error);
  return 'unknown';
}

/** The progress and the outcome of Back up or Restore. Unmounting cancels it. */
export function useBackupTask<Result>(task: Task<Result>): BackupTask<Result> {
  const storage = useStorage();
  const engine = useEngine();
  const { files, haptics } = usePlatform();
  const [state, setState] = useState<TaskState<Result>>({ kind: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(signal: AbortSignal): Promise<TaskState<Result>> {
    const onProgress = (progress: number): void => setState({ kind: 'running', progress });
    try {
      const result = await task({ storage, engine, files }, { signal, onProgress });
      if (result === null) {
        return { kind: 'idle' };
      }
      haptics.playFeedback('success');
      return { kind: 'done', result };
    } catch (error) {
      if (hasEngineErrorCode(error, 'cancelled')) {
        return { kind: 'idle' };
      }
      haptics.playFeedback('error');
      return { kind: 'failed', failure: classifyFailure(error) };
    }
  }

  async function startTask(): Promise<void> {
    if (controllerRef.current === null) {
      controllerRef.current = new AbortController();
      setState({ kind: 'running', progress: null });
      setState(await runTask(controllerRef.current.signal));
      controllerRef.current = null;
    }
  }

  return {
    state,
    startTask: () => void startTask(),
    cancelTask: () => controllerRef.current?.abort(),
  };
}
