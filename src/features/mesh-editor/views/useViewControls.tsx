import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { findView, replaceViews, type CapturedView } from '../../../core/mesh/meshDesign';
import {
  addQuarterTurn,
  VIEW_LABELS,
  type ViewLabel,
  type ViewStatuses,
} from '../../../core/mesh/views';
import type { PartGuide } from '../../../core/vector/partGuide';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { ViewSheet, ViewSlot, ViewSlotRow, type ViewSlotState } from '../../capture';
import { CutOutSheet } from '../../model-files';
import type { MeshSession } from '../useMeshSession';
import { RETAKE_TEXTS } from './retakeTexts';

interface ViewControls {
  /** For the panel. */
  readonly slots: ReactNode;
  /** For the screen's overlays. */
  readonly sheet: ReactNode;
}

/** Returns the five view slots and the sheet that they open. `statuses` is null until they are known. */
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
  const openStatus = openLabel && statuses?.[openLabel];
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
    switch (statuses?.[label]?.kind) {
      case 'used':
        // No view is used without the front one.
        return statuses.front?.kind === 'used'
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

  return {
    slots: <ViewSlotRow>{VIEW_LABELS.map(renderSlot)}</ViewSlotRow>,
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
