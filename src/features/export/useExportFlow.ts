import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';

import type { CallOptions } from '../../engine/client/EngineClient';
import { StorageFullError } from '../../platform/files/StorageFullError';
import { usePlatform } from '../../platform/PlatformContext';
import type { OutgoingFile, SharingOutcome } from '../../platform/sharing/FileSharing';
import type { Project } from '../../storage/ProjectRepository';
import { useStorage } from '../../storage/StorageContext';
import { useToast } from '../../ui/components/ToastProvider';
import { useExportInterstitial } from '../ads';
import { readRemainingExportCount, usePaywallOpener } from '../subscription';
import { deleteStagedExport } from './stagedExport';

type ExportDestination = 'save' | 'share';

export type ExportFailure = 'storageFull' | 'create' | ExportDestination;

type ExportState =
  | { readonly step: 'idle'; readonly failure?: ExportFailure }
  | { readonly step: 'reminder' | 'delivering'; readonly destination: ExportDestination }
  | {
      readonly step: 'creating';
      readonly destination: ExportDestination;
      readonly progress: number | null;
    };

export interface ExportFlow {
  readonly state: ExportState;
  /**
   * Starts an export. It opens the Paywall instead when the allowance is used up, and shows the
   * accuracy reminder before the project's first export.
   */
  requestExport(destination: ExportDestination): void;
  confirmReminder(): void;
  /** Closes the reminder, or stops the creation of the file. */
  cancelExport(): void;
}

export type FileCreator = (options: CallOptions) => Promise<OutgoingFile>;

/** Takes an export of any format from the button press to the log row, one export at a time. */
export function useExportFlow(project: Project, createFile: FileCreator): ExportFlow {
  const { t } = useLingui();
  const { sharing, haptics } = usePlatform();
  const storage = useStorage();
  const { projects, exportLog, writer } = storage;
  const showToast = useToast();
  const openPaywall = usePaywallOpener();
  const showDueInterstitial = useExportInterstitial();
  const [state, setState] = useState<ExportState>({ step: 'idle' });
  // The reminder is about measuring from photos, and a parametric part has none.
  const [hasSeenReminder, setHasSeenReminder] = useState(
    project.hasSeenAccuracyReminder || project.type === 'parametric',
  );
  // A ref, unlike state, is already set when the second press of a double tap arrives.
  const runningExport = useRef<AbortController | null>(null);

  useEffect(() => () => runningExport.current?.abort(), []);

  /** Sharing a file that was just saved is the same export, so it needs no allowance or log row. */
  function shareSavedFile(file: OutgoingFile): void {
    sharing.shareFile(file).catch((error: unknown) => {
      console.warn(`Could not share ${file.fileName}`, error);
      showToast({ tone: 'error', message: t`Couldn’t share the file` });
    });
  }

  async function deliverFile(
    file: OutgoingFile,
    destination: ExportDestination,
  ): Promise<SharingOutcome> {
    const { fileName } = file;
    const outcome = await (destination === 'save'
      ? sharing.saveFile(file)
      : sharing.shareFile(file));
    if (outcome === 'cancelled') {
      return outcome;
    }
    // The user has the file, so a failure to log it must not be reported as a failed export.
    await exportLog
      .recordExport(project.id, fileName.slice(fileName.lastIndexOf('.') + 1))
      .catch((error: unknown) => console.warn(`Could not log the export of ${fileName}`, error));
    if (destination === 'save') {
      haptics.playFeedback('success');
    }
    // The export does not wait for the ad. Its toast does, because the ad would cover it.
    void showDueInterstitial().then(() => {
      if (destination === 'save') {
        showToast({
          tone: 'success',
          message: t`Saved “${fileName}”`,
          action: { label: t`Share`, onPress: () => shareSavedFile(file) },
        });
      }
    });
    return outcome;
  }

  /** Only a saved file stays staged, for the Share action of its toast. */
  async function consumeStagedFile(
    file: OutgoingFile,
    destination: ExportDestination,
    signal: AbortSignal,
  ): Promise<void> {
    let isSaved = false;
    try {
      if (!signal.aborted) {
        setState({ step: 'delivering', destination });
        const outcome = await deliverFile(file, destination);
        isSaved = destination === 'save' && outcome === 'completed';
      }
    } finally {
      if (!isSaved) {
        await deleteStagedExport(writer);
      }
    }
  }

  async function runExport(destination: ExportDestination, needsReminder: boolean): Promise<void> {
    if (runningExport.current !== null) {
      return;
    }
    runningExport.current = new AbortController();
    const { signal } = runningExport.current;
    let currentStep: ExportFailure = 'create';
    try {
      if ((await readRemainingExportCount(storage)) === 0) {
        setState({ step: 'idle' });
        openPaywall();
        return;
      }
      if (needsReminder) {
        setState({ step: 'reminder', destination });
        return;
      }
      setState({ step: 'creating', destination, progress: null });
      const file = await createFile({
        signal,
        onProgress: (progress) => setState({ step: 'creating', destination, progress }),
      });
      currentStep = destination;
      await consumeStagedFile(file, destination, signal);
      setState({ step: 'idle' });
    } catch (error) {
      setState({
        step: 'idle',
        failure: signal.aborted ? undefined : reportFailure(error, currentStep),
      });
    } finally {
      runningExport.current = null;
    }
  }

  function reportFailure(error: unknown, failedStep: ExportFailure): ExportFailure {
    haptics.playFeedback('error');
    if (error instanceof StorageFullError) {
      return 'storageFull';
    }
    console.warn(`The export of project ${project.id} failed in step "${failedStep}"`, error);
    return failedStep;
  }

  return {
    state,
    requestExport: (destination) => void runExport(destination, !hasSeenReminder),
    confirmReminder: () => {
      if (state.step !== 'reminder') {
        return;
      }
      setHasSeenReminder(true);
      projects
        .markAccuracyReminderSeen(project.id)
        .catch((error: unknown) =>
          console.warn(`Could not store the reminder of project ${project.id}`, error),
        );
      void runExport(state.destination, false);
    },
    cancelExport: () => {
      if (runningExport.current === null) {
        setState({ step: 'idle' });
      } else {
        runningExport.current.abort();
      }
    },
  };
}
