import { castDraft, original } from 'immer';
import { useCallback, useMemo, useState } from 'react';

import { getModelUnit, type MeshDesign } from '../../core/mesh/meshDesign';
import type { ViewLabel } from '../../core/mesh/views';
import type { DrawingUnit } from '../../core/units';
import type { SolidSource } from '../../engine/protocol/solidApi';
import { usePreferences } from '../../storage/StorageContext';
import {
  useUndoHistory,
  type Autosave,
  type EditHistory,
  type EntryRequest,
  type SolidPreviewState,
} from '../editing';
import { usePrintHelper, type PrintHelper } from '../print-estimate';
import { useMeshCheck, type MeshCheckState } from './check/useMeshCheck';
import { createMeshSource } from './meshSource';
import { useMeshPersistence, type DesignEdit } from './useMeshPersistence';
import { useMeshPreview } from './useMeshPreview';
import type { MeshProject } from './useMeshProject';

export type MeshTab = 'depth' | 'views' | 'size' | 'check' | 'print';

/** Each callback but `onBack` is called once the project is saved. */
export interface MeshEditorNavigation {
  readonly isFocused: boolean;
  readonly onBack: () => void;
  readonly onCapture: (label: ViewLabel) => void;
  readonly onCalibrate: () => void;
  readonly onExport: () => void;
}

/** The state that the three modes of the editor share, and that outlasts a change of mode. */
export interface MeshSession {
  readonly project: MeshProject;
  readonly navigation: MeshEditorNavigation;
  readonly design: MeshDesign;
  readonly history: EditHistory<MeshDesign>;
  readonly editDesign: (edit: DesignEdit, groupId?: symbol) => void;
  /** Protects the files of a design that is about to be applied. */
  readonly retainFiles: (design: MeshDesign) => void;
  readonly autosave: Autosave;
  /** The display unit of the solid. */
  readonly unit: DrawingUnit;
  readonly source: SolidSource | null;
  readonly preview: SolidPreviewState<SolidSource>;
  readonly meshCheck: MeshCheckState;
  /** While true, the preview is a draft and the check waits. */
  readonly setIsAdjusting: (isAdjusting: boolean) => void;
  readonly printHelper: PrintHelper;
  /** A tab that the mode lacks stands for its first one. */
  readonly chosenTab: MeshTab | null;
  readonly selectTab: (tab: MeshTab) => void;
  readonly isCameraPanelOpen: boolean;
  readonly setIsCameraPanelOpen: (isOpen: boolean) => void;
  readonly entry: EntryRequest | null;
  readonly setEntry: (entry: EntryRequest | null) => void;
}

export function useMeshSession(
  project: MeshProject,
  navigation: MeshEditorNavigation,
): MeshSession {
  const { units } = usePreferences();
  const history = useUndoHistory(project.initialDesign);
  const printHelper = usePrintHelper(project.initialPrintSettings);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [chosenTab, setChosenTab] = useState<MeshTab | null>(null);
  const [isCameraPanelOpen, setIsCameraPanelOpen] = useState(false);
  const [entry, setEntry] = useState<EntryRequest | null>(null);
  const { state: design, applyEdit } = history;
  const { importedFile, outline, typedLengths, reconstructedSolid } = design;

  const source = useMemo(
    () => createMeshSource({ importedFile, outline, typedLengths, reconstructedSolid }),
    [importedFile, outline, typedLengths, reconstructedSolid],
  );
  const modelUnit = getModelUnit(design);
  const preview = useMeshPreview(source, modelUnit, isAdjusting ? 'draft' : 'full');
  const meshCheck = useMeshCheck(isAdjusting ? null : source);

  const editDesign = useCallback(
    (edit: DesignEdit, groupId?: symbol) =>
      applyEdit((draft) => {
        const current = original(draft) ?? draft;
        const edited = edit(current);
        return edited === current ? undefined : castDraft(edited);
      }, groupId),
    [applyEdit],
  );
  const selectTab = useCallback((tab: MeshTab) => {
    setChosenTab(tab);
    setIsCameraPanelOpen(false);
    setEntry(null);
  }, []);

  const { autosave, store } = useMeshPersistence({
    project,
    design,
    source,
    printSettings: printHelper.settings,
    isFocused: navigation.isFocused,
    isAdjusting,
    editDesign,
  });

  function runAfterSave(navigate: () => void): void {
    void autosave.flushSave().then((isSaved) => isSaved && navigate());
  }

  return {
    project,
    navigation: {
      ...navigation,
      onCapture: (label) => runAfterSave(() => navigation.onCapture(label)),
      onCalibrate: () => runAfterSave(navigation.onCalibrate),
      onExport: () => runAfterSave(navigation.onExport),
    },
    design,
    history,
    editDesign,
    retainFiles: (nextDesign) => store.retainFiles(nextDesign),
    autosave,
    unit: modelUnit === 'px' ? 'px' : units,
    source,
    preview,
    meshCheck,
    setIsAdjusting,
    printHelper,
    chosenTab,
    selectTab,
    isCameraPanelOpen,
    setIsCameraPanelOpen,
    entry,
    setEntry,
  };
}
