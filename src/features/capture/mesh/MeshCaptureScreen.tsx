import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileBox from 'lucide-react-native/icons/file-box';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useState, type ReactNode } from 'react';

import { findView } from '../../../core/mesh/meshDesign';
import { MAX_VIEW_COUNT, VIEW_LABELS, type ViewLabel } from '../../../core/mesh/views';
import { usePlatform } from '../../../platform/PlatformContext';
import { Button } from '../../../ui/components/Button';
import { CaptureHint } from '../../../ui/components/CaptureHint';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { spacing, useLayout } from '../../../ui/theme';
import { CaptureLayout } from '../CaptureLayout';
import { usePhotoImport } from '../usePhotoImport';
import { StlFailureNotice, StlImportProgress } from './StlImportStatus';
import { useCapturedViews } from './useCapturedViews';
import { useNewStlProject } from './useNewStlProject';
import { ViewSheet } from './ViewSheet';
import { useViewSlotHeight, ViewSlot, ViewSlotRow } from './ViewSlot';
import { VIEW_TEXTS } from './viewTexts';

interface MeshCaptureScreenProps {
  /** Read once. Without it, the first photo or an STL file starts a new project. */
  readonly projectId?: string;
  /** The view that the next photo adds or replaces. It defaults to the first missing one. */
  readonly chosenLabel?: ViewLabel;
  readonly isFocused: boolean;
  readonly onChooseLabel: (label: ViewLabel | undefined) => void;
  readonly onContinue: (projectId: string, step: 'calibration' | 'editor') => void;
  readonly onClose: () => void;
}

/** Collects up to five labelled views, or an STL file. It needs the dark theme. */
export function MeshCaptureScreen({
  projectId: initialProjectId,
  chosenLabel,
  isFocused,
  onChooseLabel,
  onContinue,
  onClose,
}: MeshCaptureScreenProps): ReactNode {
  const { t } = useLingui();
  const { haptics } = usePlatform();
  const { isSmallPhone, isLargeText } = useLayout();
  const isCompact = isSmallPhone || isLargeText;
  const slotHeight = useViewSlotHeight();
  const { projectId, setProjectId, isNewProject, views, isLoading, retryLoad, removeView } =
    useCapturedViews(initialProjectId);
  const [openLabel, setOpenLabel] = useState<ViewLabel | null>(null);
  const currentLabel = chosenLabel ?? VIEW_LABELS.find((label) => !findView(views, label));
  const front = findView(views, 'front');
  const viewCount = views.length;

  const stlImport = useNewStlProject((id) => onContinue(id, 'editor'));
  const photoImport = usePhotoImport({
    target: {
      projectId,
      projectType: 'mesh',
      viewLabel: currentLabel ?? 'front',
      formatProjectName: (ordinal) => t`Part ${ordinal}`,
    },
    onImported: (id) => {
      setProjectId(id);
      onChooseLabel(undefined);
    },
  });
  const isImporting =
    ['loading', 'importing'].includes(photoImport.state.status) ||
    stlImport.state.status === 'importing';

  function selectSlot(label: ViewLabel): void {
    if (isImporting) {
      return;
    }
    haptics.playFeedback('selection');
    if (findView(views, label)) {
      onChooseLabel(undefined);
      setOpenLabel(label);
    } else {
      onChooseLabel(label);
    }
  }

  function renderBarAction(): ReactNode {
    return projectId === undefined ? (
      <Button
        isCompact
        variant="secondary"
        icon={isSmallPhone ? undefined : FileBox}
        label={t`Open STL`}
        isDisabled={isImporting}
        onPress={stlImport.startImport}
      />
    ) : (
      <Button
        isCompact
        label={t`Continue`}
        isDisabled={!front || isImporting}
        onPress={() => onContinue(projectId, front?.calibration ? 'editor' : 'calibration')}
      />
    );
  }

  function renderNotice(): ReactNode {
    if (photoImport.state.status === 'failed') {
      return null;
    }
    if (retryLoad) {
      const action = { label: t`Try again`, onPress: retryLoad };
      return <InlineNotice tone="error" message={t`Couldn’t load your views.`} action={action} />;
    }
    if (projectId === undefined) {
      return <StlFailureNotice stlImport={stlImport} />;
    }
    if (currentLabel === undefined) {
      const message = t`Maximum of ${MAX_VIEW_COUNT} views reached. Tap a view to retake or remove it.`;
      return <InlineNotice tone="info" message={message} />;
    }
    if (front && viewCount === 1 && !isCompact) {
      const message = t`One view is enough for a flat part. Add more for a 3D shape.`;
      return <InlineNotice tone="info" message={message} />;
    }
    const message = t`Add the front view to continue. It sets the scale.`;
    return viewCount > 0 && !front && <InlineNotice tone="warning" message={message} />;
  }

  function renderSlot(label: ViewLabel): ReactNode {
    const view = findView(views, label);
    const restingState = view ? 'ready' : 'empty';
    return (
      <ViewSlot
        key={label}
        label={label}
        view={view}
        state={label === currentLabel ? 'current' : restingState}
        statusText={view ? t`Captured` : t`Missing`}
        onPress={() => selectSlot(label)}
      />
    );
  }

  function getTitle(): string {
    if (!isNewProject || (isCompact && viewCount > 0)) {
      return t`Views · ${viewCount} of ${MAX_VIEW_COUNT}`;
    }
    return viewCount === 0 ? t`New mesh` : t`New mesh · ${viewCount} of ${MAX_VIEW_COUNT}`;
  }

  return (
    <CaptureLayout
      title={getTitle()}
      isFocused={isFocused}
      photoImport={photoImport}
      renderBarAction={renderBarAction}
      topHint={
        currentLabel && (
          <CaptureHint icon={ArrowUp} message={t(VIEW_TEXTS[currentLabel].orientation)} />
        )
      }
      bottomHint={currentLabel && <ViewInstruction label={currentLabel} />}
      panelHeader={
        <>
          {renderNotice()}
          <ViewSlotRow>{VIEW_LABELS.map(renderSlot)}</ViewSlotRow>
        </>
      }
      panelHeaderHeight={slotHeight + spacing.md}
      busyStatus={
        stlImport.state.status === 'importing' && <StlImportProgress stlImport={stlImport} />
      }
      isCaptureDisabled={currentLabel === undefined || isLoading || retryLoad !== undefined}
      overlays={
        <ViewSheet
          view={openLabel ? findView(views, openLabel) : undefined}
          onRetake={onChooseLabel}
          onRemove={removeView}
          onClose={() => setOpenLabel(null)}
        />
      }
      onClose={onClose}
    />
  );
}

function ViewInstruction({ label }: { readonly label: ViewLabel }): ReactNode {
  const { t } = useLingui();
  const isFront = label === 'front';
  return (
    <CaptureHint
      icon={isFront ? CreditCard : Rotate3d}
      message={t(VIEW_TEXTS[label].instruction)}
      detail={
        isFront ? t`Any gift or loyalty card works` : t`Shoot from above. The card is optional.`
      }
    />
  );
}
