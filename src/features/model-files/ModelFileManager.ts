import { StorageFullError } from '../../platform/files/StorageFullError';
import {
  getModelFileDirectory,
  getModelFilePath,
  type ModelFileRepository,
  type ModelFileState,
} from '../../storage/ModelFileRepository';
import { downloadModelFile, type TransferServices } from './downloadModelFile';
import type { ManifestEntry } from './modelManifest';

export interface ModelFileStatus {
  readonly state: ModelFileState;
  readonly receivedByteCount: number;
  /** Why the state is `paused` although the user did not pause it. */
  readonly interruption: 'connectionLost' | 'storageFull' | null;
}

interface ModelFileServices extends TransferServices {
  readonly repository: ModelFileRepository;
}

/** The life cycle of one model file. Commands run in order, and never reject. */
export class ModelFileManager {
  private status: ModelFileStatus = { state: 'absent', receivedByteCount: 0, interruption: null };
  private lastTask: Promise<void> = Promise.resolve();
  private downloadController: AbortController | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly model: ManifestEntry,
    private readonly services: ModelFileServices,
  ) {}

  readonly getStatus = (): ModelFileStatus => this.status;

  /** Calls `listener` after each change of the status. Returns the function that unsubscribes. */
  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the stored state, and continues a download that the user has not paused. */
  async loadState(): Promise<void> {
    await this.enqueueTask(async () => {
      const { files, repository } = this.services;
      const state = await repository.getState(this.model);
      const byteCount = await files.getByteCount(getModelFilePath(this.model));
      if (state === 'absent' || (state === 'ready' && byteCount !== this.model.sizeBytes)) {
        await files.deletePath(getModelFileDirectory(this.model));
      } else {
        await this.publishState(state);
      }
    });
    if (this.status.state === 'downloading') {
      await this.startDownload();
    }
  }

  /** Starts, resumes or retries the download. Resolves when it has ended in any state. */
  startDownload(): Promise<void> {
    if (this.downloadController) {
      return this.lastTask;
    }
    const controller = new AbortController();
    this.downloadController = controller;
    return this.enqueueTask(async () => {
      try {
        await this.runDownload(controller.signal);
      } finally {
        if (this.downloadController === controller) {
          this.downloadController = null;
        }
      }
    });
  }

  /** Resumes the download if a lost connection paused it. */
  async resumeAfterReconnection(): Promise<void> {
    if (this.status.interruption === 'connectionLost') {
      await this.startDownload();
    }
  }

  pauseDownload(): Promise<void> {
    this.abortDownload();
    return this.enqueueTask(async () => {
      if (this.status.state === 'downloading') {
        await this.publishState('paused');
        await this.services.repository.saveState(this.model, 'paused');
      }
    });
  }

  deleteFile(): Promise<void> {
    this.abortDownload();
    return this.enqueueTask(() => this.discardFile('absent'));
  }

  /** Ends the transfer and leaves the stored state, so that the next `loadState` continues it. */
  abortDownload(): void {
    this.downloadController?.abort();
    this.downloadController = null;
  }

  private async runDownload(signal: AbortSignal): Promise<void> {
    if (this.status.state === 'ready') {
      return;
    }
    const { repository } = this.services;
    await this.publishState('downloading');
    try {
      await repository.saveState(this.model, 'downloading');
      const isVerified = await downloadModelFile(this.services, this.model, {
        signal,
        onProgress: (receivedByteCount) => this.setStatus({ ...this.status, receivedByteCount }),
      });
      if (isVerified) {
        await repository.saveState(this.model, 'ready');
        await this.publishState('ready');
      } else {
        await this.discardFile('failed');
      }
    } catch (error) {
      if (!signal.aborted) {
        // The record stays `downloading`, so the next launch tries again.
        const isStorageFull = error instanceof StorageFullError;
        await this.publishState('paused', isStorageFull ? 'storageFull' : 'connectionLost');
      }
    }
  }

  private async discardFile(state: 'absent' | 'failed'): Promise<void> {
    await this.services.files.deletePath(getModelFileDirectory(this.model));
    await this.services.repository
      .saveState(this.model, state)
      .finally(() => this.publishState(state));
  }

  private async publishState(
    state: ModelFileState,
    interruption: ModelFileStatus['interruption'] = null,
  ): Promise<void> {
    const byteCount = await this.services.files.getByteCount(getModelFilePath(this.model));
    this.setStatus({ state, receivedByteCount: byteCount ?? 0, interruption });
  }

  private setStatus(status: ModelFileStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener());
  }

  /** A failure is only logged: the status shows what the files hold, and `loadState` checks them. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask.then(task).catch((error: unknown) => {
      console.warn(`Could not update the model file ${this.model.id}`, error);
    });
    return this.lastTask;
  }
}
