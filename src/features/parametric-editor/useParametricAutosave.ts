import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useEngine } from '../../engine/client/EngineContext';
import { useStorage } from '../../storage/StorageContext';
import { useAutosave, type Autosave } from '../editing';
import { createContentSaver } from './createContentSaver';
import type { ParametricContent, ParametricProject } from './useParametricProject';

/** Thumbnails occupy the engine for up to a second, so they wait for a pause longer than a swipe's. */
const SUMMARY_DELAY_MS = 2500;

interface ParametricAutosave {
  readonly autosave: Autosave;
  /** Whether the project is new and has nothing to keep yet. */
  readonly isUntouched: boolean;
  /** Stores the project, also when it is untouched, and then calls `onExport`. */
  readonly requestExport: () => void;
}

export function useParametricAutosave(
  project: ParametricProject,
  { design, printSettings }: ParametricContent,
  isSliding: boolean,
  onExport: () => void,
): ParametricAutosave {
  const storage = useStorage();
  const engine = useEngine();
  const [{ saveContent, updateSummary }] = useState(() =>
    createContentSaver(storage, engine, project),
  );
  const [exportRequestCount, setExportRequestCount] = useState(0);
  // The first export of a new project counts as a change, which is what makes autosave create it.
  const mustExist = !project.isNew || exportRequestCount > 0;
  const content = useMemo(
    () => ({ design, printSettings, mustExist }),
    [design, printSettings, mustExist],
  );
  const [initialContent] = useState(content);
  const autosave = useAutosave(content, saveContent);
  const { flushSave } = autosave;
  const isIdle = !isSliding && !autosave.hasUnsavedChanges;

  useEffect(() => {
    const timeoutId = isIdle ? setTimeout(updateSummary, SUMMARY_DELAY_MS) : undefined;
    return () => clearTimeout(timeoutId);
  }, [isIdle, updateSummary]);
  useEffect(() => () => void flushSave().then(updateSummary), [flushSave, updateSummary]);

  const saveAndExport = useEffectEvent(async () => {
    if (await flushSave()) {
      onExport();
    }
  });
  useEffect(() => {
    if (exportRequestCount > 0) {
      void saveAndExport();
    }
  }, [exportRequestCount]);

  return {
    autosave,
    isUntouched: project.isNew && content === initialContent,
    requestExport: () => setExportRequestCount(exportRequestCount + 1),
  };
}
