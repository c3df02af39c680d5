import { useLingui } from '@lingui/react/macro';
import Spline from 'lucide-react-native/icons/spline';
import { useEffect, useState, type ReactNode } from 'react';

import { SKIPPED_CALIBRATION } from '../../../core/calibration/calibration';
import type { CapturedView } from '../../../core/mesh/meshDesign';
import type { ViewStatus } from '../../../core/mesh/views';
import { isPhotoError } from '../../../engine/protocol/EngineError';
import { Button } from '../../../ui/components/Button';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { Screen } from '../../../ui/components/Screen';
import { TopBar } from '../../../ui/components/TopBar';
import { useAndroidBack } from '../../../ui/components/useAndroidBack';
import { SaveFailureNotice, UnsavedChangesGuard } from '../../editing';
import {
  InitialTracePanel,
  OutlineEditor,
  RetraceSheet,
  useOutlineEditor,
  type OutlineEditorModel,
} from '../../vector-editor';
import { MeshWorkspace } from '../MeshWorkspace';
import { PanelNote } from '../PanelNote';
import { ToolbarButton } from '../ToolbarButton';
import type { MeshSession } from '../useMeshSession';
import { UnreadablePhotoNotice } from '../views/UnreadablePhotoNotice';
import { useViewControls } from '../views/useViewControls';
import { DepthPanel } from './DepthPanel';
import { useOutlineHistory } from './useOutlineHistory';
import { useSkippedCard } from './useSkippedCard';

const OUTLINE_TABS = ['trace', 'contours', 'nodes'] as const;

interface ExtrusionEditorProps {
  readonly session: MeshSession;
  readonly front: CapturedView;
}

/** The editor of a project with one photo: its outline, extruded. */
export function ExtrusionEditor({ session, front }: ExtrusionEditorProps): ReactNode {
  const { t } = useLingui();
  const [isCorrectingOutline, setIsCorrectingOutline] = useState(false);
  const calibration = front.calibration ?? SKIPPED_CALIBRATION;
  const skippedCard = useSkippedCard(front.photo, calibration, session.design.outline);
  const editor = useOutlineEditor({
    photo: front.photo,
    calibration,
    history: useOutlineHistory(session, skippedCard.corners),
    // Capture and Calibration write to the project, and a late autosave would overwrite that.
    isPaused: !session.navigation.isFocused || skippedCard.isSearching,
  });
  const { vectorDocument: outline, initialTrace } = editor;
  const { source, navigation } = session;
  const isPhotoUnreadable =
    initialTrace.state?.status === 'failed' && isPhotoError(initialTrace.state.error);
  const viewControls = useViewControls(session, { front: getFrontStatus() });

  function getFrontStatus(): ViewStatus | undefined {
    if (!outline) {
      return isPhotoUnreadable ? { kind: 'retake', reason: 'photoUnreadable' } : undefined;
    }
    return source ? { kind: 'used' } : { kind: 'retake', reason: 'noOutline' };
  }

  if (isCorrectingOutline) {
    return (
      <OutlineCorrection
        session={session}
        editor={editor}
        onDone={() => setIsCorrectingOutline(false)}
      />
    );
  }

  function renderPendingStatus(): ReactNode {
    if (isPhotoUnreadable) {
      return <UnreadablePhotoNotice label="front" onRetake={navigation.onCapture} />;
    }
    if (!outline) {
      return <InitialTracePanel initialTrace={initialTrace} />;
    }
    return source ? null : (
      <InlineNotice
        tone="warning"
        title={t`No closed outline to extrude`}
        message={t`Edit the outline, or retake the photo on a plain background.`}
        action={{ label: t`Retake`, onPress: () => navigation.onCapture('front') }}
      />
    );
  }

  const pendingStatus = renderPendingStatus();
  const depthRows =
    pendingStatus ?? (outline && <DepthPanel session={session} outline={outline} />);
  const toolbarAction = outline && (
    <ToolbarButton
      icon={Spline}
      label={t`Edit outline`}
      onPress={() => setIsCorrectingOutline(true)}
    />
  );
  const viewRows = (
    <>
      {viewControls.rows}
      {!viewControls.needsRetake && (
        <PanelNote tone="info" message={t`Not a flat part? Add a side and the top view.`} />
      )}
    </>
  );

  return (
    <MeshWorkspace
      session={session}
      origin={t`1 photo`}
      modeTabs={[
        { tab: 'depth', rows: depthRows, toolbarAction },
        { tab: 'views', rows: viewRows },
      ]}
      isBuilding={initialTrace.state?.status === 'running'}
      pendingStatus={pendingStatus}
      overlays={viewControls.sheet}
    />
  );
}

interface OutlineCorrectionProps {
  readonly session: MeshSession;
  readonly editor: OutlineEditorModel;
  readonly onDone: () => void;
}

/** The Vector Editor's tools, without kerf. */
function OutlineCorrection({ session, editor, onDone }: OutlineCorrectionProps): ReactNode {
  const { t } = useLingui();
  const { project, autosave, navigation, setIsAdjusting } = session;

  useEffect(() => {
    setIsAdjusting(true);
    return () => setIsAdjusting(false);
  }, [setIsAdjusting]);

  function finishCorrection(): void {
    // The outline stays as the user last saw it.
    editor.retrace.discardPendingTrace();
    onDone();
  }

  function openCalibration(): void {
    // A trace that finished later would autosave over the new calibration.
    editor.retrace.discardPendingTrace();
    navigation.onCalibrate();
  }

  useAndroidBack(navigation.isFocused, finishCorrection);

  return (
    <Screen
      background="canvas"
      overlays={
        <>
          <RetraceSheet editor={editor} />
          <UnsavedChangesGuard autosave={autosave} />
        </>
      }
    >
      <OutlineEditor
        editor={editor}
        tabs={OUTLINE_TABS}
        topBar={
          <TopBar
            title={t`Edit outline`}
            subtitle={project.name}
            onBack={finishCorrection}
            action={<Button isCompact label={t`Done`} onPress={finishCorrection} />}
          />
        }
        notice={<SaveFailureNotice autosave={autosave} />}
        onCalibrate={openCalibration}
      />
    </Screen>
  );
}
