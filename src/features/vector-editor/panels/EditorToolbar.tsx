import { useLingui } from '@lingui/react/macro';
import Brush from 'lucide-react-native/icons/brush';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaleBar } from '../../../ui/canvas/ScaleBar';
import type { Viewport } from '../../../ui/canvas/useViewport';
import { CanvasToolbar } from '../../../ui/components/CanvasToolbar';
import { IconButton } from '../../../ui/components/IconButton';
import { Spinner } from '../../../ui/components/Spinner';
import { radius, spacing, useLayout, useTheme } from '../../../ui/theme';
import type { EditorTab } from '../tools';
import type { OutlineEditorModel } from '../useOutlineEditor';
import { KerfLegend } from './KerfLegend';
import { NodeStepper } from './NodeStepper';
import { ToolsButton } from './ToolsButton';

interface Toggle {
  readonly isOn: boolean;
  readonly onToggle: () => void;
}

interface EditorToolbarProps {
  readonly editor: OutlineEditorModel;
  readonly viewport: Viewport;
  /** Null while a CAD tool is open. */
  readonly tab: EditorTab | null;
  readonly onOpenTools: () => void;
  /** Both are absent when the photo is unreadable. */
  readonly photoToggle?: Toggle;
  readonly onOpenRegions?: () => void;
  /** Present while a tool waits for a tap. */
  readonly cursorToggle?: Toggle;
}

export function EditorToolbar({
  editor,
  viewport,
  tab,
  onOpenTools,
  photoToggle,
  onOpenRegions,
  cursorToggle,
}: EditorToolbarProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isSmallPhone } = useLayout();
  const { history, retrace, unit, cut } = editor;
  const hasRegionButton = tab === 'trace' && onOpenRegions !== undefined && !cursorToggle;

  function renderCenter(): ReactNode {
    if (retrace.pending?.status === 'running' && !retrace.isAdjusting) {
      return (
        <View
          accessible
          role="progressbar"
          accessibilityLabel={t`Tracing again`}
          style={[styles.spinner, { backgroundColor: colors.canvas }]}
        >
          <Spinner color="textSecondary" />
        </View>
      );
    }
    if (tab === 'contours') {
      return <ToolsButton onPress={onOpenTools} />;
    }
    if (tab === 'nodes') {
      return <NodeStepper editor={editor} />;
    }
    if (tab === 'kerf' && cut.drawing) {
      return <KerfLegend />;
    }
    const hasRoom = !(isSmallPhone && (hasRegionButton || cursorToggle));
    return unit !== 'px' && hasRoom && <ScaleBar viewport={viewport} unit={unit} />;
  }

  return (
    <CanvasToolbar
      history={{
        // A setting that is still being traced is the latest change, so Undo discards only that.
        canUndo: history.canUndo || retrace.pending !== null,
        canRedo: history.canRedo && retrace.pending === null,
        onUndo: retrace.pending ? retrace.discardPendingTrace : history.undoEdit,
        onRedo: history.redoEdit,
      }}
      photoToggle={photoToggle}
      onZoomToFit={viewport.zoomToFit}
    >
      <View style={styles.row}>
        <View style={styles.center}>{renderCenter()}</View>
        {cursorToggle && (
          <IconButton
            icon={Crosshair}
            accessibilityLabel={t`Pick with buttons`}
            isSelected={cursorToggle.isOn}
            onPress={cursorToggle.onToggle}
          />
        )}
        {hasRegionButton && (
          <IconButton icon={Brush} accessibilityLabel={t`Fix the trace`} onPress={onOpenRegions} />
        )}
      </View>
    </CanvasToolbar>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    pointerEvents: 'box-none',
  },
  spinner: { padding: spacing.sm, borderRadius: radius.full },
  center: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
