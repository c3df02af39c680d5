import { memo, useState, type ReactNode } from 'react';

import type { NumericParameterName } from '../../core/presets/parameter';
import type { PresetId } from '../../core/presets/parametricModel';
import { Screen } from '../../ui/components/Screen';
import type { PanelInsets } from '../../ui/components/ToolPanel';
import { useStableCallback } from '../../ui/components/useStableCallback';
import { CameraPanel } from '../../ui/viewer/CameraPanel';
import { useCameraController } from '../../ui/viewer/useCameraController';
import {
  EditorPanel,
  SaveFailureNotice,
  UnsavedChangesGuard,
  type Autosave,
  type EntryRequest,
} from '../editing';
import { PrintPanel, useEstimateSlots, type PrintHelper } from '../print-estimate';
import { DimensionsPanel } from './DimensionsPanel';
import { DimensionsToolbar } from './DimensionsToolbar';
import { EditorTabBar, type EditorTab } from './EditorTabBar';
import { EditorTopBar } from './EditorTopBar';
import { ModelEstimateTable } from './ModelEstimateTable';
import { ModelViewer } from './ModelViewer';
import { PresetPanel } from './PresetPanel';
import { PreviewFailureNotice } from './PreviewFailureNotice';
import { useDisplayUnit } from './useDisplayUnit';
import type { DesignActions } from './useParametricDesign';

interface TabContent {
  readonly toolbar?: ReactNode;
  readonly footer?: ReactNode;
  readonly rows: ReactNode;
}

/** None of these changes from one tick of a drag to the next. */
interface EditorLayoutProps {
  readonly name: string;
  readonly preset: PresetId;
  readonly isNew: boolean;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly hasRejectedEdit: boolean;
  readonly actions: DesignActions;
  readonly autosave: Autosave;
  readonly printHelper: PrintHelper;
  readonly onBack: () => void;
  readonly onExport: () => void;
}

export const EditorLayout = memo(function EditorLayout({
  name,
  preset,
  isNew,
  canUndo,
  canRedo,
  hasRejectedEdit,
  actions,
  autosave,
  printHelper,
  onBack,
  onExport,
}: EditorLayoutProps): ReactNode {
  const camera = useCameraController();
  const [tab, setTab] = useState<EditorTab>(isNew ? 'preset' : 'dimensions');
  const { unit, saveUnit } = useDisplayUnit();
  const [isCameraPanelOpen, setIsCameraPanelOpen] = useState(false);
  const [entry, setEntry] = useState<EntryRequest | null>(null);
  const [panelInsets, setPanelInsets] = useState<PanelInsets | null>(null);

  const selectTab = useStableCallback((nextTab: EditorTab) => {
    actions.discardRejectedEdit();
    setTab(nextTab);
  });
  const selectDimension = useStableCallback((parameterName: NumericParameterName) => {
    actions.selectParameter(parameterName);
    setEntry(null);
    setIsCameraPanelOpen(false);
    setTab('dimensions');
  });
  const toggleCameraPanel = useStableCallback(() => setIsCameraPanelOpen(!isCameraPanelOpen));

  const estimateSlots = useEstimateSlots(<ModelEstimateTable settings={printHelper.settings} />);
  const tabContents: Record<EditorTab, TabContent> = {
    preset: { rows: <PresetPanel value={preset} onChange={actions.selectPreset} /> },
    dimensions: {
      toolbar: (
        <DimensionsToolbar
          canUndo={canUndo}
          canRedo={canRedo}
          onUndo={actions.undoEdit}
          onRedo={actions.redoEdit}
          hasRejectedEdit={hasRejectedEdit}
          unit={unit}
          onUnitChange={saveUnit}
          isCameraPanelOpen={isCameraPanelOpen}
          onToggleCameraPanel={toggleCameraPanel}
          onZoomToFit={camera.zoomToFit}
        />
      ),
      rows: <DimensionsPanel unit={unit} openEntry={setEntry} />,
    },
    print: {
      ...estimateSlots,
      rows: <PrintPanel helper={printHelper} openEntry={setEntry} />,
    },
  };

  return (
    <Screen background="canvas" overlays={<UnsavedChangesGuard autosave={autosave} />}>
      <ModelViewer
        camera={camera}
        panelInsets={panelInsets}
        unit={unit}
        tab={tab}
        onSelect={selectDimension}
        layerMm={tab === 'print' ? printHelper.settings.layerMm : undefined}
      />
      <EditorTopBar name={name} preset={preset} tab={tab} onBack={onBack} onExport={onExport} />
      <EditorPanel
        entry={entry}
        onCloseEntry={() => setEntry(null)}
        toolbar={tabContents[tab].toolbar}
        footer={tabContents[tab].footer}
        tabBar={!isCameraPanelOpen && <EditorTabBar value={tab} onChange={selectTab} />}
        onInsetsChange={setPanelInsets}
      >
        <SaveFailureNotice autosave={autosave} />
        <PreviewFailureNotice />
        {isCameraPanelOpen ? (
          <CameraPanel camera={camera} onClose={toggleCameraPanel} />
        ) : (
          tabContents[tab].rows
        )}
      </EditorPanel>
    </Screen>
  );
});
