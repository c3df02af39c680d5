import { useLingui } from '@lingui/react/macro';
import Printer from 'lucide-react-native/icons/printer';
import Shapes from 'lucide-react-native/icons/shapes';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback, useMemo, useState, type ReactNode } from 'react';

import type { NumericParameterName } from '../../core/presets/parameter';
import { usePreferences } from '../../storage/StorageContext';
import { TopBarBacking } from '../../ui/canvas/TopBarBacking';
import { Button } from '../../ui/components/Button';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { Screen } from '../../ui/components/Screen';
import type { PanelInsets } from '../../ui/components/ToolPanel';
import { ToolTabBar } from '../../ui/components/ToolTabBar';
import { TopBar, useTopBarHeight } from '../../ui/components/TopBar';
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
import { PRESET_LABELS } from './labels';
import { ModelViewer } from './ModelViewer';
import { PresetPanel } from './PresetPanel';
import { useParametricAutosave } from './useParametricAutosave';
import { useParametricDesign } from './useParametricDesign';
import type { ParametricProject } from './useParametricProject';

type EditorTab = 'preset' | 'dimensions' | 'print';

export interface ParametricEditorNavigation {
  readonly onBack: () => void;
  /** Called once the project is saved. */
  readonly onExport: (projectId: string) => void;
}

interface ParametricEditorProps extends ParametricEditorNavigation {
  readonly project: ParametricProject;
}

export function ParametricEditor({ project, onBack, onExport }: ParametricEditorProps): ReactNode {
  const { t } = useLingui();
  const topBarHeight = useTopBarHeight();
  const camera = useCameraController();
  const editor = useParametricDesign(project.initialContent.design);
  const printHelper = usePrintHelper(project.initialContent.printSettings);
  const [tab, setTab] = useState<EditorTab>(project.isNew ? 'preset' : 'dimensions');
  const [unit, setUnit] = useState(usePreferences().units);
  const [entry, setEntry] = useState<EntryRequest | null>(null);
  const [panelInsets, setPanelInsets] = useState<PanelInsets | null>(null);

  const { design, selectParameter } = editor;
  const { model } = design;
  const printSettings = printHelper.settings;
  const autosave = useParametricAutosave(project, { design, printSettings }, () =>
    onExport(project.id),
  );
  const source = useMemo(() => ({ kind: 'preset' as const, model }), [model]);
  const { solid, error, retryBuild } = useSolidPreview(source, editor.isSliding ? 'draft' : 'full');

  const selectDimension = useCallback(
    (name: NumericParameterName) => {
      selectParameter(name);
      setEntry(null);
      setTab('dimensions');
    },
    [selectParameter],
  );

  function getHeading(): { title: string; subtitle: string } {
    const presetLabel = t(PRESET_LABELS[model.preset]);
    const name = autosave.isUntouched ? t`New part` : project.getName(model.preset);
    if (tab === 'print') {
      return { title: t`Print helper`, subtitle: name };
    }
    const subtitle = name.startsWith(presetLabel) ? t`Parametric` : t`Parametric · ${presetLabel}`;
    return { title: name, subtitle };
  }

  const tabContents: Record<EditorTab, { toolbar?: ReactNode; rows: ReactNode }> = {
    preset: { rows: <PresetPanel value={model.preset} onChange={editor.selectPreset} /> },
    dimensions: {
      toolbar: (
        <DimensionsToolbar
          editor={editor}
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

  const tabBar = (
    <ToolTabBar<EditorTab>
      tabs={[
        { value: 'preset', label: t`Preset`, icon: Shapes },
        { value: 'dimensions', label: t`Dimensions`, icon: SlidersHorizontal },
        { value: 'print', label: t`Print`, icon: Printer },
      ]}
      value={tab}
      onChange={(nextTab) => {
        editor.discardRejectedEdit();
        setTab(nextTab);
      }}
    />
  );

  return (
    <Screen background="canvas" overlays={<UnsavedChangesGuard autosave={autosave} />}>
      <ModelViewer
        camera={camera}
        mesh={solid?.mesh ?? null}
        model={solid?.source.model ?? null}
        isLoading={error === null}
        panelInsets={panelInsets}
        unit={unit}
        showsDimensions={tab !== 'print'}
        selectedName={tab === 'dimensions' && !editor.rejectedEdit ? editor.selectedName : null}
        onSelect={selectDimension}
        layerMm={tab === 'print' ? printSettings.layerMm : undefined}
      />
      <TopBarBacking topBarHeight={topBarHeight} />
      <TopBar
        {...getHeading()}
        onBack={onBack}
        action={<Button isCompact label={t`Export`} onPress={autosave.requestExport} />}
      />
      <EditorPanel
        entry={entry}
        onCloseEntry={() => setEntry(null)}
        toolbar={tabContents[tab].toolbar}
        tabBar={tabBar}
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
