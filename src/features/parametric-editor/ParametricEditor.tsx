import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';

import type { NumericParameterName } from '../../core/presets/parameter';
import { usePreferences } from '../../storage/StorageContext';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { Screen } from '../../ui/components/Screen';
import type { PanelInsets } from '../../ui/components/ToolPanel';
import { useStableCallback } from '../../ui/components/useStableCallback';
import { useCameraController } from '../../ui/viewer/useCameraController';
import {
  EditorPanel,
  SaveFailureNotice,
  UnsavedChangesGuard,
  useSolidPreview,
  type EntryRequest,
} from '../editing';
import { PrintEstimateTable, PrintPanel, usePrintHelper } from '../print-estimate';
import { DimensionsPanel } from './DimensionsPanel';
import { DimensionsToolbar } from './DimensionsToolbar';
import { EditorTabBar, type EditorTab } from './EditorTabBar';
import { EditorTopBar } from './EditorTopBar';
import { ModelViewer } from './ModelViewer';
import { PresetPanel } from './PresetPanel';
import { useParametricAutosave } from './useParametricAutosave';
import { useParametricDesign } from './useParametricDesign';
import type { ParametricProject } from './useParametricProject';

export interface ParametricEditorNavigation {
  readonly onBack: () => void;
  /** Called once the project is saved. */
  readonly onExport: (projectId: string) => void;
}

interface ParametricEditorProps extends ParametricEditorNavigation {
  readonly project: ParametricProject;
}

/** A drag renders it for every tick and every rebuild, so its children are memoised. */
export function ParametricEditor({ project, onBack, onExport }: ParametricEditorProps): ReactNode {
  const { t } = useLingui();
  const camera = useCameraController();
  const editor = useParametricDesign(project.initialContent.design);
  const printHelper = usePrintHelper(project.initialContent.printSettings);
  const [tab, setTab] = useState<EditorTab>(project.isNew ? 'preset' : 'dimensions');
  const [unit, setUnit] = useState(usePreferences().units);
  const [entry, setEntry] = useState<EntryRequest | null>(null);
  const [panelInsets, setPanelInsets] = useState<PanelInsets | null>(null);

  const { design } = editor;
  const { model } = design;
  const printSettings = printHelper.settings;
  const autosave = useParametricAutosave(project, { design, printSettings }, editor.isSliding, () =>
    onExport(project.id),
  );
  const source = useMemo(() => ({ kind: 'preset' as const, model }), [model]);
  const { solid, error, retryBuild } = useSolidPreview(source, editor.isSliding ? 'draft' : 'full');

  const requestExport = useStableCallback(autosave.requestExport);
  const selectTab = useStableCallback((nextTab: EditorTab) => {
    editor.discardRejectedEdit();
    setTab(nextTab);
  });
  const selectDimension = useStableCallback((name: NumericParameterName) => {
    editor.selectParameter(name);
    setEntry(null);
    setTab('dimensions');
  });

  const tabContents: Record<EditorTab, { toolbar?: ReactNode; rows: ReactNode }> = {
    preset: { rows: <PresetPanel value={model.preset} onChange={editor.selectPreset} /> },
    dimensions: {
      toolbar: (
        <DimensionsToolbar
          canUndo={editor.canUndo}
          canRedo={editor.canRedo}
          onUndo={editor.undoEdit}
          onRedo={editor.redoEdit}
          hasRejectedEdit={editor.rejectedEdit !== null}
          unit={unit}
          onUnitChange={setUnit}
          onZoomToFit={camera.zoomToFit}
        />
      ),
      rows: <DimensionsPanel editor={editor} unit={unit} openEntry={setEntry} />,
    },
    print: {
      toolbar: (
        <PrintEstimateTable geometry={solid?.printGeometry ?? null} settings={printSettings} />
      ),
      rows: <PrintPanel helper={printHelper} openEntry={setEntry} />,
    },
  };

  return (
    <Screen background="canvas" overlays={<UnsavedChangesGuard autosave={autosave} />}>
      <ModelViewer
        camera={camera}
        mesh={solid?.mesh ?? null}
        model={solid?.source.model ?? null}
        isLoading={error === null}
        isSliding={editor.isSliding && !editor.rejectedEdit}
        panelInsets={panelInsets}
        unit={unit}
        showsDimensions={tab !== 'print'}
        selectedName={tab === 'dimensions' && !editor.rejectedEdit ? editor.selectedName : null}
        onSelect={selectDimension}
        layerMm={tab === 'print' ? printSettings.layerMm : undefined}
      />
      <EditorTopBar
        name={autosave.isUntouched ? t`New part` : project.getName(model.preset)}
        preset={model.preset}
        tab={tab}
        onBack={onBack}
        onExport={requestExport}
      />
      <EditorPanel
        entry={entry}
        onCloseEntry={() => setEntry(null)}
        toolbar={tabContents[tab].toolbar}
        tabBar={<EditorTabBar value={tab} onChange={selectTab} />}
        onInsetsChange={setPanelInsets}
      >
        <SaveFailureNotice autosave={autosave} />
        {error !== null && (
          <InlineNotice
            tone="error"
            message={t`The preview couldn’t be updated. Your values are kept.`}
            action={{ label: t`Retry`, onPress: retryBuild }}
          />
        )}
        {tabContents[tab].rows}
      </EditorPanel>
    </Screen>
  );
}
