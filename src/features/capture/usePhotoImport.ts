import { useEffect, useRef, useState } from 'react';

import { useEngine } from '../../engine/client/EngineContext';
import type { SourcePhoto } from '../../platform/photos/SourcePhoto';
import { usePlatform } from '../../platform/PlatformContext';
import { useStorage } from '../../storage/StorageContext';
import {
  describeImportFailure,
  describeLoadFailure,
  type ImportFailure,
  type PhotoOrigin,
} from './importFailures';
import { importPhoto, type ImportTarget } from './importPhoto';

export type ImportState =
  | { readonly status: 'idle' | 'importing' }
  /** The camera or the picker has not yet given a photo. */
  | { readonly status: 'loading'; readonly origin: PhotoOrigin }
  /** `retry` imports the same photo again, so that a failed save does not lose it. */
  | { readonly status: 'failed'; readonly failure: ImportFailure; readonly retry?: () => void };

/** Gives null when the user cancels. Calling `onPicked` shows the progress before it resolves. */
type PhotoLoader = (onPicked: () => void) => Promise<SourcePhoto | null>;

interface PhotoImportOptions {
  readonly target: ImportTarget;
  readonly onImported: (projectId: string) => void;
  readonly onFailure?: (failure: ImportFailure) => void;
}

export interface PhotoImport {
  readonly state: ImportState;
  /** A call during another import is ignored. */
  readonly startImport: (origin: PhotoOrigin, loadPhoto: PhotoLoader) => void;
  readonly cancelImport: () => void;
}

/** Takes a photo from its source to a stored project. Unmounting cancels the import. */
export function usePhotoImport({ target, onImported, onFailure }: PhotoImportOptions): PhotoImport {
  const services = { platform: usePlatform(), engine: useEngine(), storage: useStorage() };
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const runningImport = useRef<AbortController | null>(null);

  useEffect(() => () => runningImport.current?.abort(), []);

  async function runImport(
    origin: PhotoOrigin,
    loadPhoto: PhotoLoader,
    signal: AbortSignal,
  ): Promise<ImportState> {
    let source: SourcePhoto | null = null;
    try {
      source = await loadPhoto(() => setState({ status: 'importing' }));
      if (source !== null && !signal.aborted) {
        setState({ status: 'importing' });
        const projectId = await importPhoto(services, source, target, signal);
        if (!signal.aborted) {
          onImported(projectId);
        }
      }
      return { status: 'idle' };
    } catch (error) {
      if (signal.aborted) {
        return { status: 'idle' };
      }
      const failure = source ? describeImportFailure(error) : describeLoadFailure(error, origin);
      const retry = (): void =>
        startImport(origin, async (onPicked) => source ?? loadPhoto(onPicked));
      services.platform.haptics.playFeedback('error');
      onFailure?.(failure);
      return { status: 'failed', failure, retry: failure.isRetryable ? retry : undefined };
    }
  }

  function startImport(origin: PhotoOrigin, loadPhoto: PhotoLoader): void {
    if (runningImport.current) {
      return;
    }
    runningImport.current = new AbortController();
    setState({ status: 'loading', origin });
    void runImport(origin, loadPhoto, runningImport.current.signal).then((finalState) => {
      runningImport.current = null;
      setState(finalState);
    });
  }

  return { state, startImport, cancelImport: () => runningImport.current?.abort() };
}
