import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { replaceViews, type MeshDesign } from '../../core/mesh/meshDesign';
import { useEngine } from '../../engine/client/EngineContext';
import { useStorage } from '../../storage/StorageContext';
import { useToast } from '../../ui/components/ToastProvider';
import { useAutosave, type Autosave } from '../editing';
import { MeshProjectStore, type MeshContent } from './MeshProjectStore';
import type { MeshProject } from './useMeshProject';

export type DesignEdit = (design: MeshDesign) => MeshDesign;

interface MeshPersistenceOptions extends MeshContent {
  readonly project: MeshProject;
  readonly isFocused: boolean;
  readonly isAdjusting: boolean;
  readonly editDesign: (edit: DesignEdit) => void;
}

/** Returns `design` with the views of `storedDesign`. A retaken front has no stored outline. */
function mergeStoredViews(design: MeshDesign, storedDesign: MeshDesign): MeshDesign {
  if (JSON.stringify(design.views) === JSON.stringify(storedDesign.views)) {
    return design;
  }
  const outline = storedDesign.outline && design.outline;
  return replaceViews({ ...design, outline }, storedDesign.views);
}

/**
 * Saves the project, and keeps the files that undo can restore. When the editor regains focus, what
 * Capture and Calibration have stored becomes one undo entry.
 */
export function useMeshPersistence({
  project,
  design,
  source,
  printSettings,
  isFocused,
  isAdjusting,
  editDesign,
}: MeshPersistenceOptions): { readonly autosave: Autosave; readonly store: MeshProjectStore } {
  const { t } = useLingui();
  const storage = useStorage();
  const engine = useEngine();
  const showToast = useToast();
  const [store] = useState(
    () => new MeshProjectStore(storage, engine, project.id, project.initialDesign),
  );
  const content = useMemo(
    () => ({ design, source, printSettings }),
    [design, source, printSettings],
  );
  const autosave = useAutosave(content, store.saveContent);
  const { flushSave } = autosave;
  const wasFocusedRef = useRef(isFocused);

  useEffect(() => store.setSummaryPaused(isAdjusting), [store, isAdjusting]);
  useEffect(() => store.retainFiles(design), [store, design]);
  // The last save may refer to a retained file, so it comes first.
  useEffect(() => () => void flushSave().then(() => store.releaseFiles()), [store, flushSave]);

  const saveMissingSummary = useEffectEvent(() => {
    if (!project.hasThumbnails) {
      store.saveSummary(content);
    }
  });
  useEffect(() => saveMissingSummary(), []);

  const reloadViews = useEffectEvent(async () => {
    try {
      const storedDesign = await store.reloadDesign();
      editDesign((current) => mergeStoredViews(current, storedDesign));
    } catch (error) {
      console.warn(`Could not reload the views of project ${project.id}`, error);
      showToast({ tone: 'error', message: t`Couldn’t load the views. Open the project again.` });
    }
  });
  useEffect(() => {
    if (isFocused && !wasFocusedRef.current) {
      void reloadViews();
    }
    wasFocusedRef.current = isFocused;
  }, [isFocused]);

  return { autosave, store };
}
