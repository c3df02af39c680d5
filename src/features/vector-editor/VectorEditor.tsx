import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Box from 'lucide-react-native/icons/box';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SKIPPED_CALIBRATION } from '../../core/calibration/calibration';
import { getSimilarityScale } from '../../core/geometry/matrix3';
import { useEngine } from '../../engine/client/EngineContext';
import { useFormat } from '../../i18n/useFormat';
import { useStorage } from '../../storage/StorageContext';
import { Button } from '../../ui/components/Button';
import { IconButton } from '../../ui/components/IconButton';
import { Screen } from '../../ui/components/Screen';
import { TopBar } from '../../ui/components/TopBar';
import { spacing, useLayout } from '../../ui/theme';
import { SaveFailureNotice, UnsavedChangesGuard, useAutosave, useUndoHistory } from '../editing';
import { createDocumentSaver } from './createDocumentSaver';
import { OutlineEditor } from './OutlineEditor';
import { RetraceSheet } from './RetraceSheet';
import type { EditorTab } from './tools';
import { useOutlineEditor } from './useOutlineEditor';
import type { VectorProject } from './useVectorProject';

const TABS: readonly EditorTab[] = ['trace', 'contours', 'nodes', 'kerf'];

export interface VectorEditorNavigation {
  readonly onBack: () => void;
  readonly onCalibrate: () => void;
  /** Called once the document is saved. */
  readonly onExport: () => void;
  /** Opens `make3DSheet`. Called once the document is saved. */
  readonly onMake3D: () => void;
  readonly make3DSheet: ReactNode;
}

interface VectorEditorProps extends VectorEditorNavigation {
  readonly project: VectorProject;
}

/** Connects outline editing to a loaded vector project: its title, its saves and Export. */
export function VectorEditor({
  project,
  onBack,
  onCalibrate,
  onExport,
  onMake3D,
  make3DSheet,
}: VectorEditorProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { isSmallPhone, isLargeText } = useLayout();
  const saveDocument = createDocumentSaver(useStorage(), useEngine(), project.id);
  const history = useUndoHistory(project.initialDocument);
  const autosave = useAutosave(history.state, saveDocument);
  const { photo, calibration, mmPerPx: tracedMmPerPx } = project.sourceImage;
  const editor = useOutlineEditor({
    photo,
    calibration: calibration ?? SKIPPED_CALIBRATION,
    history,
  });
  const { unit, vectorDocument, drawing, cut, retrace, cutOut } = editor;
  const contourCount = Math.max(0, drawing.contours.length - cut.collapsedPathIds.size);

  function getSubtitle(): string {
    if (unit === 'px') {
      return t`Uncalibrated`;
    }
    // Without a reference, a trace measures 1 unit to the pixel.
    const typedFactor = vectorDocument ? getSimilarityScale(vectorDocument.traceToDrawing) : 1;
    const mmPerPx = (tracedMmPerPx ?? 1) * typedFactor;
    const { valueText, unitText } = format.formatScale(mmPerPx, unit);
    const scale = `${valueText} ${unitText}`;
    return vectorDocument && !isSmallPhone && !isLargeText
      ? t`${scale} · ${plural(contourCount, { one: '# contour', other: '# contours' })}`
      : scale;
  }

  /** Drops a pending trace or cut-out, so that the outline stays as the user last saw it. */
  async function runAfterSave(action: () => void): Promise<void> {
    retrace.discardPendingTrace();
    cutOut.cancelSearch();
    if (await autosave.flushSave()) {
      action();
    }
  }

  const openCalibration = (): void => void runAfterSave(onCalibrate);

  const topBar = (
    <TopBar
      title={project.name}
      subtitle={getSubtitle()}
      subtitleTone={unit === 'px' ? 'warning' : 'default'}
      onSubtitlePress={openCalibration}
      onBack={onBack}
      action={
        <View style={styles.actions}>
          <IconButton
            icon={Box}
            accessibilityLabel={t`Make 3D`}
            isDisabled={drawing.closedContours.length === 0}
            onPress={() => void runAfterSave(onMake3D)}
          />
          <Button
            isCompact
            label={t`Export`}
            isDisabled={contourCount === 0}
            onPress={() => void runAfterSave(onExport)}
            style={isSmallPhone && styles.narrowButton}
          />
        </View>
      }
    />
  );

  return (
    <Screen
      background="canvas"
      overlays={
        <>
          <RetraceSheet editor={editor} />
          {make3DSheet}
          <UnsavedChangesGuard autosave={autosave} />
        </>
      }
    >
      <OutlineEditor
        editor={editor}
        tabs={TABS}
        topBar={topBar}
        notice={<SaveFailureNotice autosave={autosave} />}
        onCalibrate={openCalibration}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  narrowButton: { paddingHorizontal: spacing.md },
});
