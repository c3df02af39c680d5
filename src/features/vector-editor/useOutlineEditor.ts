import { useCallback, useMemo, useState } from 'react';

import type { Calibration, Photo } from '../../core/calibration/calibration';
import type { Contour } from '../../core/geometry/contour';
import { createContourCache, type ContourCache } from '../../core/geometry/ContourCache';
import type { DrawingUnit } from '../../core/units';
import { hasScale, type VectorDocument, type VectorPath } from '../../core/vector/vectorDocument';
import { usePlatform } from '../../platform/PlatformContext';
import { usePreferences } from '../../storage/StorageContext';
import { useCutOut, type CutOut } from '../model-files';
import { useCutPlan, type Cut } from './cut/useCutPlan';
import { createRecipe } from './document/createRecipe';
import { classifyPaths, createDrawing, type Drawing } from './document/drawing';
import { setContour } from './document/pathEdits';
import type { Selection } from './document/selection';
import type { EditorTab } from './tools';
import { useInitialTrace, type InitialTrace, type OutlineHistory } from './useInitialTrace';
import { useRetrace, type Retrace } from './useRetrace';

const NO_PATHS: readonly VectorPath[] = [];

interface OutlineEditorOptions {
  readonly photo: Photo;
  /** The photo's current calibration. A new identity restarts a trace that is running. */
  readonly calibration: Calibration;
  readonly history: OutlineHistory;
  /** Aborts the initial trace, which starts again once this is false. */
  readonly isPaused?: boolean;
}

/** The state and the operations of outline editing. It knows neither the project nor storage. */
export interface OutlineEditorModel {
  readonly photo: Photo;
  readonly history: OutlineHistory;
  readonly unit: DrawingUnit;
  readonly tab: EditorTab;
  readonly setTab: (tab: EditorTab) => void;
  readonly contourCache: ContourCache;
  /** Null while `initialTrace` has a state. */
  readonly vectorDocument: VectorDocument | null;
  readonly paths: readonly VectorPath[];
  /** The enabled paths, without kerf. */
  readonly drawing: Drawing;
  readonly cut: Cut;
  readonly initialTrace: InitialTrace;
  readonly retrace: Retrace;
  readonly cutOut: CutOut;
  readonly selection: Selection | null;
  readonly setSelection: (selection: Selection | null) => void;
  readonly editDocument: (
    edit: (vectorDocument: VectorDocument) => VectorDocument,
    groupId?: symbol,
  ) => void;
  /** Like `editDocument`, for an edit of the paths. It drops a pending trace. */
  readonly editGeometry: OutlineEditorModel['editDocument'];
  /** Applies a manual edit to a path as one undo entry. */
  readonly editContour: (path: VectorPath, contour: Contour) => void;
}

export function useOutlineEditor({
  photo,
  calibration,
  history,
  isPaused = false,
}: OutlineEditorOptions): OutlineEditorModel {
  const { haptics } = usePlatform();
  const { units } = usePreferences();
  const [contourCache] = useState(createContourCache);
  const [chosenTab, setTab] = useState<EditorTab>('trace');
  const initialTrace = useInitialTrace(photo, calibration, history, isPaused);
  const retrace = useRetrace(photo, history, contourCache);
  const cutOut = useCutOut({
    photo,
    reference: calibration.reference,
    onFound: (guide) =>
      retrace.applySettings({
        guides: [...retrace.settings.guides, guide],
        subject: 'part',
        threshold: null,
      }),
  });
  const [selection, setStoredSelection] = useState<Selection | null>(null);
  const vectorDocument = initialTrace.state ? null : history.state;
  const paths = vectorDocument?.paths ?? NO_PATHS;
  const drawing = useMemo(
    () => createDrawing(classifyPaths(paths, contourCache), contourCache),
    [paths, contourCache],
  );
  // Without a contour, only the Trace tab has something to offer.
  const tab = paths.length > 0 ? chosenTab : 'trace';
  const cut = useCutPlan(vectorDocument, tab === 'kerf');
  const isCalibrated = vectorDocument
    ? hasScale(vectorDocument)
    : calibration.reference.method !== 'none';
  const { applyEdit } = history;
  const { discardPendingTrace } = retrace;

  const setSelection = useCallback(
    (nextSelection: Selection | null) => {
      if (nextSelection) {
        haptics.playFeedback('selection');
      }
      setStoredSelection(nextSelection);
    },
    [haptics],
  );

  const editGeometry = useCallback<OutlineEditorModel['editGeometry']>(
    (edit, groupId) => {
      // A trace that arrived after this edit would replace it without asking.
      discardPendingTrace();
      applyEdit(createRecipe(edit), groupId);
    },
    [applyEdit, discardPendingTrace],
  );

  const editContour = useCallback(
    (path: VectorPath, contour: Contour) => {
      if (contour !== path.contour) {
        editGeometry((current) => setContour(current, path.id, contour));
      }
    },
    [editGeometry],
  );

  return {
    photo,
    history,
    unit: isCalibrated ? units : 'px',
    tab,
    setTab,
    contourCache,
    vectorDocument,
    paths,
    drawing,
    cut,
    initialTrace,
    retrace,
    cutOut,
    selection,
    setSelection,
    editDocument: (edit, groupId) => applyEdit(createRecipe(edit), groupId),
    editGeometry,
    editContour,
  };
}
