import { useLingui } from '@lingui/react/macro';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Layers from 'lucide-react-native/icons/layers';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Spline from 'lucide-react-native/icons/spline';
import { useState, type ReactNode } from 'react';

import type { VectorDocument } from '../../core/vector/vectorDocument';
import { TopBarBacking } from '../../ui/canvas/TopBarBacking';
import { usePhotoImage } from '../../ui/canvas/usePhotoImage';
import { InlineNotice } from '../../ui/components/InlineNotice';
import type { PanelInsets } from '../../ui/components/ToolPanel';
import { ToolTabBar } from '../../ui/components/ToolTabBar';
import { useTopBarHeight } from '../../ui/components/TopBar';
import { useAndroidBack } from '../../ui/components/useAndroidBack';
import { EditorPanel, type EntryRequest } from '../editing';
import type { CadTool } from './cad/cadTool';
import { CadPanel } from './cad/panels/CadPanel';
import { useCadTools } from './cad/useCadTools';
import { useLengthEntries, type EntryOpener } from './cad/useLengthEntries';
import { EditorCanvas } from './canvas/EditorCanvas';
import { useEditorViewport, useRevealedPoint } from './canvas/useEditorViewport';
import { useRegionTool } from './canvas/useRegionTool';
import { PositionControls } from './cursor/PositionControls';
import { StopControls } from './cursor/StopControls';
import { useCursor } from './cursor/useCursor';
import { findSelectedNode } from './document/selection';
import { ContoursPanel } from './panels/ContoursPanel';
import { EditorToolbar } from './panels/EditorToolbar';
import { InitialTracePanel } from './panels/InitialTracePanel';
import { KerfPanel } from './panels/KerfPanel';
import { NodesPanel } from './panels/NodesPanel';
import { RegionPanel } from './panels/RegionPanel';
import { TraceNotice } from './panels/TraceNotice';
import { TracePanel, type TraceParameterName } from './panels/TracePanel';
import type { EditorTab, RegionTool } from './tools';
import type { OutlineEditorModel } from './useOutlineEditor';

interface OutlineEditorProps {
  readonly editor: OutlineEditorModel;
  /** The tabs to offer. An outline that is extruded instead of cut omits `kerf`. */
  readonly tabs: readonly EditorTab[];
  readonly topBar: ReactNode;
  /** Shown above the controls of every tab. */
  readonly notice?: ReactNode;
  readonly onCalibrate: () => void;
}

interface OpenEntry {
  readonly request: EntryRequest;
  readonly dimensionId?: string;
}

/** Returns the tab whose canvas `tool` works on. A hole is edited on the canvas where it was tapped. */
function getCanvasTab(tab: EditorTab, tool: CadTool | null): EditorTab {
  if (!tool || tool.kind === 'hole') {
    return tab;
  }
  return tool.kind === 'bridge' ? 'nodes' : 'contours';
}

/** The canvas and the tool panel of outline editing. Its parent is a `Screen`. */
export function OutlineEditor({
  editor,
  tabs,
  topBar,
  notice,
  onCalibrate,
}: OutlineEditorProps): ReactNode {
  const { t } = useLingui();
  const { vectorDocument, paths, tab, selection, retrace } = editor;
  const [traceParameter, setTraceParameter] = useState<TraceParameterName>('threshold');
  const [chosenRegionTool, setRegionTool] = useState<RegionTool | null>(null);
  const [isPhotoOn, setIsPhotoOn] = useState(false);
  const [isAdviceDismissed, setIsAdviceDismissed] = useState(false);
  const [entry, setEntry] = useState<OpenEntry | null>(null);
  const [panelInsets, setPanelInsets] = useState<PanelInsets | null>(null);
  const { image, isUnreadable, reloadImage } = usePhotoImage(editor.photo.path);
  const topBarHeight = useTopBarHeight();
  const openEntry: EntryOpener = (request, dimensionId) => setEntry({ request, dimensionId });
  const lengthEntries = useLengthEntries(editor, openEntry);
  const cadTools = useCadTools(editor);
  const { tool, holePath, mirror } = cadTools;
  const canvasTab = getCanvasTab(tab, tool);
  const routerPaths = tab === 'kerf' && vectorDocument?.router ? editor.cut.drawing : null;
  const viewport = useEditorViewport(
    editor,
    panelInsets,
    canvasTab,
    mirror.axis ? mirror.contours : routerPaths?.contours,
  );
  const regionTool = vectorDocument ? chosenRegionTool : null;
  const regionControls = useRegionTool(editor, viewport, regionTool);
  const cursorControls = useCursor(editor, cadTools, regionTool && regionControls.correctRegionAt);
  const { cursor, pickCursor } = cursorControls;
  const node = findSelectedNode(paths, selection);
  const nodePoint = node?.path.contour.vertices[node.nodeIndex];
  useRevealedPoint(viewport, cursor?.point ?? nodePoint ?? holePath?.hole.center, panelInsets);
  useAndroidBack(regionTool !== null, () => setRegionTool(null));

  const tabItems = {
    trace: { label: t`Trace`, icon: ScanLine },
    contours: { label: t`Contours`, icon: Layers },
    nodes: { label: t`Nodes`, icon: Spline },
    kerf: { label: t`Kerf`, icon: CircleDotDashed },
  };

  function selectTab(nextTab: EditorTab): void {
    editor.setTab(nextTab);
    if (retrace.pending?.status === 'failed') {
      retrace.discardPendingTrace();
    }
    if (nextTab === 'contours') {
      editor.setSelection({ pathId: selection?.pathId ?? paths[0].id, nodeIndex: null });
    } else if (nextTab !== 'nodes') {
      editor.setSelection(null);
    }
  }

  function renderTabPanel(currentDocument: VectorDocument): ReactNode {
    const props = {
      editor,
      vectorDocument: currentDocument,
      cadTools,
      lengthEntries,
      openEntry,
      onCalibrate,
    };
    if (tool) {
      return <CadPanel {...props} tool={tool} />;
    }
    switch (tab) {
      case 'contours':
        return <ContoursPanel {...props} />;
      case 'nodes':
        return <NodesPanel {...props} />;
      case 'kerf':
        return <KerfPanel {...props} />;
      case 'trace':
        return (
          <>
            <TraceNotice
              {...props}
              isPhotoUnreadable={isUnreadable}
              showsAdvice={!isAdviceDismissed && !regionTool}
              onDismissAdvice={() => setIsAdviceDismissed(true)}
            />
            {regionTool ? (
              <RegionPanel {...props} tool={regionTool} onToolChange={setRegionTool} />
            ) : (
              !isUnreadable && (
                <TracePanel {...props} selectedName={traceParameter} onSelect={setTraceParameter} />
              )
            )}
          </>
        );
    }
  }

  const photoActions = !isUnreadable && {
    photoToggle: { isOn: isPhotoOn, onToggle: () => setIsPhotoOn(!isPhotoOn) },
    onOpenRegions: () => {
      editor.setTab('trace');
      setRegionTool('keep');
    },
  };
  const toolbar = vectorDocument && (
    <EditorToolbar
      editor={editor}
      viewport={viewport}
      tab={tool ? null : tab}
      onOpenTools={() => cadTools.openTool({ kind: 'menu' })}
      cursorToggle={cursorControls.toggle}
      {...photoActions}
    />
  );
  const footer =
    cursor?.kind === 'position' ? (
      <PositionControls
        cursor={cursor}
        editor={editor}
        lengthEntries={lengthEntries}
        onPick={pickCursor}
      />
    ) : (
      cursor && <StopControls cursor={cursor} unit={editor.unit} onPick={pickCursor} />
    );
  const tabBar = !tool && !regionTool && (
    <ToolTabBar
      tabs={tabs.map((value) => ({ value, ...tabItems[value] }))}
      value={tab}
      onChange={selectTab}
      isDisabled={paths.length === 0}
    />
  );

  return (
    <>
      <EditorCanvas
        editor={editor}
        viewport={viewport}
        tab={canvasTab}
        regionTool={regionTool}
        regionControls={regionControls}
        cursorPoint={cursor?.point}
        cadTools={cadTools}
        lengthEntries={lengthEntries}
        typedDimensionId={entry?.dimensionId}
        image={image}
        isPhotoOn={isPhotoOn}
        panelHeight={panelInsets?.bottom ?? 0}
        isLocked={entry !== null}
      />
      <TopBarBacking topBarHeight={topBarHeight} />
      {topBar}
      <EditorPanel
        entry={vectorDocument && entry && entry.request}
        onCloseEntry={() => setEntry(null)}
        toolbar={toolbar}
        tabBar={tabBar}
        footer={footer}
        onInsetsChange={setPanelInsets}
      >
        {notice}
        {editor.cut.crossings.length > 0 && (
          <InlineNotice tone="error" message={t`Lines cross at the red marks. Undo or fix this.`} />
        )}
        {vectorDocument ? (
          renderTabPanel(vectorDocument)
        ) : (
          <InitialTracePanel initialTrace={editor.initialTrace} onRetry={reloadImage} />
        )}
      </EditorPanel>
    </>
  );
}
