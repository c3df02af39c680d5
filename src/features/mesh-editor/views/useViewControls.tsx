import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { findView, replaceViews, type CapturedView } from '../../../core/mesh/meshDesign';
import {
  addQuarterTurn,
  VIEW_LABELS,
  type ViewLabel,
  type ViewStatus,
  type ViewStatuses,
} from '../../../core/mesh/views';
import type { PartGuide } from '../../../core/vector/partGuide';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { VIEW_TEXTS, ViewSheet, ViewSlot, ViewSlotRow, type ViewSlotState } from '../../capture';
import { CutOutSheet } from '../../model-files';
import { PanelNote } from '../PanelNote';
import type { MeshSession } from '../useMeshSession';
import { RETAKE_TEXTS } from './retakeTexts';
import { UnreadablePhotoNotice } from './UnreadablePhotoNotice';
import { useUnreadableLabels } from './useUnreadableLabels';

const UNREADABLE: ViewStatus = { kind: 'retake', reason: 'photoUnreadable' };

interface ViewControls {
  /** For the panel: the slots, and the reason for each retake. */
  readonly rows: ReactNode;
  readonly needsRetake: boolean;
  /** For the screen's overlays. */
  readonly sheet: ReactNode;
}

/** Returns the five view slots and their sheets. `statuses` is null until they are known. */
export function useViewControls(
  { design: { views }, editDesign, navigation }: MeshSession,
  statuses: Partial<ViewStatuses> | null,
): ViewControls {
  const { t } = useLingui();
  const [openLabel, setOpenLabel] = useState<ViewLabel | null>(null);
  const [cutOutTarget, setCutOutTarget] = useState<{ label: ViewLabel; isOpen: boolean } | null>(
    null,
  );
  const cutOutView = cutOutTarget && findView(views, cutOutTarget.label);
  const unreadableLabels = useUnreadableLabels(views, statuses);
  const getStatus = (label: ViewLabel): ViewStatus | undefined =>
    unreadableLabels.includes(label) ? UNREADABLE : statuses?.[label];
  const openStatus = openLabel && getStatus(openLabel);
  const retakeText = openStatus?.kind === 'retake' ? RETAKE_TEXTS[openStatus.reason] : null;

  function editViews(edit: (currentViews: readonly CapturedView[]) => CapturedView[]): void {
    editDesign((design) => replaceViews(design, edit(design.views)));
  }

  function rotateView(label: ViewLabel): void {
    editViews((currentViews) =>
      currentViews.map((view) =>
        view.label === label
          ? { ...view, quarterTurnCount: addQuarterTurn(view.quarterTurnCount) }
          : view,
      ),
    );
  }

  function setGuide(label: ViewLabel, guide: PartGuide | undefined): void {
    editViews((currentViews) =>
      currentViews.map((view) => (view.label === label ? { ...view, guide } : view)),
    );
  }

  function describeSlot(label: ViewLabel): { state: ViewSlotState; statusText: string } {
    if (!findView(views, label)) {
      return { state: 'empty', statusText: t`Add` };
    }
    const pendingSlot = { state: 'pending', statusText: t`Waiting` } as const;
    switch (getStatus(label)?.kind) {
      case 'used':
        // No view is used without the front one.
        return statuses?.front?.kind === 'used'
          ? { state: 'ready', statusText: t`Used` }
          : pendingSlot;
      case 'retake':
        return { state: 'retake', statusText: t`Retake` };
      default:
        return pendingSlot;
    }
  }

  function renderSlot(label: ViewLabel): ReactNode {
    const view = findView(views, label);
    return (
      <ViewSlot
        {...describeSlot(label)}
        key={label}
        label={label}
        view={view}
        showsStatusText
        onPress={() => (view ? setOpenLabel(label) : navigation.onCapture(label))}
      />
    );
  }

  function renderRetakeNote(label: ViewLabel): ReactNode {
    const status = getStatus(label);
    if (status?.kind !== 'retake') {
      return null;
    }
    if (status.reason === 'photoUnreadable') {
      return <UnreadablePhotoNotice key={label} label={label} onRetake={navigation.onCapture} />;
    }
    const view = t(VIEW_TEXTS[label].title);
    const cause = t(RETAKE_TEXTS[status.reason].cause);
    return <PanelNote key={label} tone="warning" message={t`${view}: ${cause}.`} />;
  }

  return {
    rows: (
      <>
        <ViewSlotRow>{VIEW_LABELS.map(renderSlot)}</ViewSlotRow>
        {VIEW_LABELS.map(renderRetakeNote)}
      </>
    ),
    needsRetake: VIEW_LABELS.some((label) => getStatus(label)?.kind === 'retake'),
    sheet: (
      <>
        <ViewSheet
          view={openLabel ? findView(views, openLabel) : undefined}
          notice={
            retakeText && (
              <InlineNotice
                tone="warning"
                title={t(retakeText.cause)}
                message={t(retakeText.advice)}
              />
            )
          }
          onRotate={views.length > 1 ? rotateView : undefined}
          onCutOut={
            views.length > 1 ? (label) => setCutOutTarget({ label, isOpen: true }) : undefined
          }
          onRetake={navigation.onCapture}
          onRemove={(label) =>
            editViews((currentViews) => currentViews.filter((view) => view.label !== label))
          }
          onClose={() => setOpenLabel(null)}
        />
        {cutOutView && (
          <CutOutSheet
            isOpen={cutOutTarget.isOpen}
            photo={cutOutView.photo}
            reference={cutOutView.calibration?.reference ?? null}
            guide={cutOutView.guide}
            onChange={(guide) => setGuide(cutOutView.label, guide)}
            onClose={() => setCutOutTarget({ ...cutOutTarget, isOpen: false })}
          />
        )}
      </>
    ),
  };
}
