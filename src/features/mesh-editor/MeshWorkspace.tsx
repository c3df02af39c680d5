import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Images from 'lucide-react-native/icons/images';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Printer from 'lucide-react-native/icons/printer';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findView } from '../../core/mesh/meshDesign';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import { TopBarBacking } from '../../ui/canvas/TopBarBacking';
import { Button } from '../../ui/components/Button';
import { CanvasToolbar } from '../../ui/components/CanvasToolbar';
import type { IconComponent } from '../../ui/components/Icon';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { ManifoldBadge } from '../../ui/components/ManifoldBadge';
import { Screen } from '../../ui/components/Screen';
import type { PanelInsets } from '../../ui/components/ToolPanel';
import { ToolTabBar } from '../../ui/components/ToolTabBar';
import { TopBar, useTopBarHeight } from '../../ui/components/TopBar';
import { spacing, useLayout } from '../../ui/theme';
import { useCameraController } from '../../ui/viewer/useCameraController';
import { EditorPanel, SaveFailureNotice, UnsavedChangesGuard } from '../editing';
import { PrintEstimateTable } from '../print-estimate';
import { CheckPanel } from './check/CheckPanel';
import { MeshPrintPanel } from './MeshPrintPanel';
import { MeshViewer } from './MeshViewer';
import type { MeshSession, MeshTab } from './useMeshSession';

const TAB_ITEMS: Readonly<Record<MeshTab, { label: MessageDescriptor; icon: IconComponent }>> = {
  depth: { label: msg`Depth`, icon: MoveVertical },
  views: { label: msg`Views`, icon: Images },
  size: { label: msg`Size`, icon: Ruler },
  check: {
    label: msg({ message: 'Check', context: 'tab: the manifold check' }),
    icon: ShieldCheck,
  },
  print: { label: msg`Print`, icon: Printer },
};

export interface TabContent {
  readonly tab: MeshTab;
  readonly rows: ReactNode;
  /** A control in the middle of the canvas toolbar. */
  readonly toolbarAction?: ReactNode;
}

interface MeshWorkspaceProps {
  readonly session: MeshSession;
  /** What the mesh is made from, for the subtitle. */
  readonly origin: string;
  /** The mode's own tabs. Check and Print follow them. */
  readonly modeTabs: readonly TabContent[];
  /** True while the solid is about to be replaced. */
  readonly isBuilding: boolean;
  /** True while the solid predates the design: its rebuild is running, was cancelled or failed. */
  readonly isSolidStale?: boolean;
  readonly overlays?: ReactNode;
}

/** The 3D view, the manifold badge and the tool panel of every mode. */
export function MeshWorkspace({
  session,
  origin,
  modeTabs,
  isBuilding,
  isSolidStale = false,
  overlays,
}: MeshWorkspaceProps): ReactNode {
  const { t } = useLingui();
  const { panelPadding } = useLayout();
  const topBarHeight = useTopBarHeight();
  const camera = useCameraController();
  const [panelInsets, setPanelInsets] = useState<PanelInsets | null>(null);
  const { project, navigation, design, history, autosave, unit, source, preview } = session;

  const tabContents: readonly TabContent[] = [
    ...modeTabs,
    { tab: 'check', rows: <CheckPanel session={session} /> },
    { tab: 'print', rows: <MeshPrintPanel session={session} /> },
  ];
  const { tab, rows, toolbarAction } =
    tabContents.find((content) => content.tab === session.chosenTab) ?? tabContents[0];
  const hasSolid = source !== null && preview.error === null && session.meshCheck.error === null;
  const hasFront = findView(design.views, 'front') !== undefined;
  const needsCalibration = unit === 'px' && hasFront;
  const { canUndo, canRedo, undoEdit, redoEdit } = history;

  const toolbar =
    tab === 'print' && unit !== 'px' ? (
      <PrintEstimateTable
        geometry={hasSolid ? (preview.solid?.printGeometry ?? null) : null}
        settings={session.printHelper.settings}
      />
    ) : (
      <CanvasToolbar
        history={{ canUndo, canRedo, onUndo: undoEdit, onRedo: redoEdit }}
        onZoomToFit={camera.zoomToFit}
      >
        {toolbarAction}
      </CanvasToolbar>
    );
  const tabBar = (
    <ToolTabBar
      tabs={tabContents.map(({ tab: value }) => ({
        value,
        label: t(TAB_ITEMS[value].label),
        icon: TAB_ITEMS[value].icon,
      }))}
      value={tab}
      onChange={session.selectTab}
    />
  );

  return (
    <Screen
      background="canvas"
      overlays={
        <>
          {overlays}
          <UnsavedChangesGuard autosave={autosave} />
        </>
      }
    >
      <MeshViewer
        session={session}
        tab={tab}
        camera={camera}
        isLoading={isBuilding || hasSolid}
        panelInsets={panelInsets}
      />
      <TopBarBacking topBarHeight={topBarHeight} />
      <TopBar
        title={project.name}
        subtitle={needsCalibration ? t`Uncalibrated` : t`Mesh · ${origin}`}
        subtitleTone={needsCalibration ? 'warning' : 'default'}
        onSubtitlePress={hasFront ? navigation.onCalibrate : undefined}
        onBack={navigation.onBack}
        action={
          <Button
            isCompact
            label={t`Export`}
            isDisabled={!hasSolid || isBuilding || isSolidStale}
            onPress={navigation.onExport}
          />
        }
      />
      {hasSolid && (
        <View style={[styles.badgeRow, { paddingHorizontal: panelPadding }]}>
          <ManifoldBadge
            result={isBuilding ? null : (session.meshCheck.check?.metrics ?? null)}
            onPress={() => session.selectTab('check')}
          />
        </View>
      )}
      <EditorPanel
        entry={session.entry}
        onCloseEntry={() => session.setEntry(null)}
        toolbar={toolbar}
        tabBar={tabBar}
        onInsetsChange={setPanelInsets}
      >
        <SaveFailureNotice autosave={autosave} />
        {source !== null && !hasSolid && <BuildFailureNotice session={session} />}
        {rows}
      </EditorPanel>
    </Screen>
  );
}

function BuildFailureNotice({ session }: { readonly session: MeshSession }): ReactNode {
  const { t } = useLingui();

  function retryBuild(): void {
    session.preview.retryBuild();
    session.meshCheck.retryCheck();
  }

  if (hasEngineErrorCode(session.preview.error, 'fileUnreadable')) {
    const message = t`This project’s STL file is missing. Replace it with your own copy.`;
    return <InlineNotice tone="error" message={message} />;
  }
  return (
    <InlineNotice
      tone="error"
      message={t`The model couldn’t be built. Try again, or undo your last change.`}
      action={{ label: t`Retry`, onPress: retryBuild }}
    />
  );
}

const styles = StyleSheet.create({
  badgeRow: { paddingTop: spacing.xxs, pointerEvents: 'box-none' },
});
