import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Images from 'lucide-react-native/icons/images';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Printer from 'lucide-react-native/icons/printer';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findView } from '../../core/mesh/meshDesign';
import { TopBarBacking } from '../../ui/canvas/TopBarBacking';
import { Badge } from '../../ui/components/Badge';
import { Button } from '../../ui/components/Button';
import { CanvasToolbar } from '../../ui/components/CanvasToolbar';
import type { IconComponent } from '../../ui/components/Icon';
import { ManifoldBadge } from '../../ui/components/ManifoldBadge';
import { Screen } from '../../ui/components/Screen';
import type { PanelInsets } from '../../ui/components/ToolPanel';
import { ToolTabBar } from '../../ui/components/ToolTabBar';
import { TopBar, useTopBarHeight } from '../../ui/components/TopBar';
import { spacing, useLayout } from '../../ui/theme';
import { CameraPanel } from '../../ui/viewer/CameraPanel';
import { useCameraController } from '../../ui/viewer/useCameraController';
import { EditorPanel, SaveFailureNotice, UnsavedChangesGuard } from '../editing';
import { PrintEstimateTable, useEstimateSlots } from '../print-estimate';
import { BuildFailureNotice } from './BuildFailureNotice';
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
  /**
   * Why the design has no solid of its own: its build is running, was cancelled or gave none. An
   * earlier solid stays on screen, and is neither exported, checked nor estimated.
   */
  readonly pendingStatus?: ReactNode;
  readonly overlays?: ReactNode;
}

/** The 3D view, the manifold badge and the tool panel of every mode. */
export function MeshWorkspace({
  session,
  origin,
  modeTabs,
  isBuilding,
  pendingStatus = null,
  overlays,
}: MeshWorkspaceProps): ReactNode {
  const { t } = useLingui();
  const { panelPadding } = useLayout();
  const topBarHeight = useTopBarHeight();
  const camera = useCameraController();
  const [panelInsets, setPanelInsets] = useState<PanelInsets | null>(null);
  const { isCameraPanelOpen, setIsCameraPanelOpen } = session;
  const { project, navigation, design, history, autosave, unit, source, preview } = session;

  const hasSolid = source !== null && preview.error === null && session.meshCheck.error === null;
  const isPending = pendingStatus !== null;
  // A rebuild is usually quick, so the tabs keep the last solid's figures until it ends.
  const hasFigures = hasSolid && (!isPending || isBuilding);
  const status = pendingStatus ?? <BuildFailureNotice session={session} />;
  const tabContents: readonly TabContent[] = [
    ...modeTabs,
    { tab: 'check', rows: hasFigures ? <CheckPanel session={session} /> : status },
    { tab: 'print', rows: hasFigures ? <MeshPrintPanel session={session} /> : status },
  ];
  const { tab, rows, toolbarAction } =
    tabContents.find((content) => content.tab === session.chosenTab) ?? tabContents[0];
  const isModeTab = modeTabs.some((content) => content.tab === tab);
  const hasFront = findView(design.views, 'front') !== undefined;
  const needsCalibration = unit === 'px' && hasFront;
  const { canUndo, canRedo, undoEdit, redoEdit } = history;

  const showsEstimates = tab === 'print' && unit !== 'px' && hasFigures;
  const estimateSlots = useEstimateSlots(
    <PrintEstimateTable
      geometry={preview.solid?.printGeometry ?? null}
      settings={session.printHelper.settings}
    />,
  );
  const toolbar = (
    <CanvasToolbar
      history={{ canUndo, canRedo, onUndo: undoEdit, onRedo: redoEdit }}
      viewToggle={
        preview.solid
          ? { isOn: isCameraPanelOpen, onToggle: () => setIsCameraPanelOpen(!isCameraPanelOpen) }
          : undefined
      }
      onZoomToFit={camera.zoomToFit}
    >
      {!isCameraPanelOpen && toolbarAction}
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
        showsLayers={showsEstimates}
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
            isDisabled={!hasSolid || isBuilding || isPending}
            onPress={navigation.onExport}
          />
        }
      />
      {(hasSolid || preview.solid) && !showsEstimates && (
        <View style={[styles.badgeRow, { paddingHorizontal: panelPadding }]}>
          {hasFigures ? (
            <ManifoldBadge
              result={isBuilding ? null : (session.meshCheck.check?.metrics ?? null)}
              onPress={() => session.selectTab('check')}
            />
          ) : (
            <Badge
              size="large"
              tone="warning"
              icon={TriangleAlert}
              label={t`Showing last valid model`}
            />
          )}
        </View>
      )}
      <EditorPanel
        entry={session.entry}
        onCloseEntry={() => session.setEntry(null)}
        {...(showsEstimates ? estimateSlots : { toolbar })}
        tabBar={!isCameraPanelOpen && tabBar}
        onInsetsChange={setPanelInsets}
      >
        <SaveFailureNotice autosave={autosave} />
        {isModeTab && !hasSolid && !isPending && <BuildFailureNotice session={session} />}
        {isCameraPanelOpen ? (
          <CameraPanel camera={camera} onClose={() => setIsCameraPanelOpen(false)} />
        ) : (
          rows
        )}
      </EditorPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badgeRow: { alignItems: 'flex-start', paddingTop: spacing.xxs, pointerEvents: 'box-none' },
});
