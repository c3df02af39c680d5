import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { findView } from '../../../core/mesh/meshDesign';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { ProgressStatus } from '../../../ui/components/ProgressStatus';
import { useDelayedFlag } from '../../../ui/components/useDelayedFlag';
import type { MeshSession } from '../useMeshSession';
import type { ReconstructionControl } from './useReconstruction';

interface ReconstructionStatusProps {
  readonly session: MeshSession;
  readonly reconstruction: ReconstructionControl;
  readonly onEnterDepth: () => void;
}

/** The progress of a reconstruction, or why it gave no solid. Renders nothing after a success. */
export function ReconstructionStatus({
  session: { design, source, navigation },
  reconstruction: { outcome, task, cancelTask, restartTask },
  onEnterDepth,
}: ReconstructionStatusProps): ReactNode {
  const { t } = useLingui();
  const isSlow = useDelayedFlag(task?.status === 'running');

  if (task?.status === 'running') {
    return (
      (isSlow || !source) && (
        <ProgressStatus
          title={t`Combining the views…`}
          detail={t`Working on this phone`}
          progress={task.progress}
          onCancel={cancelTask}
        />
      )
    );
  }

  switch (task?.status ?? outcome?.status) {
    case 'cancelled':
      return (
        <InlineNotice
          tone="info"
          message={t`The views haven’t been combined.`}
          action={{ label: t`Combine`, onPress: restartTask }}
        />
      );
    case 'failed':
      return (
        <InlineNotice
          tone="error"
          message={t`The views couldn’t be combined.`}
          action={{ label: t`Try again`, onPress: restartTask }}
        />
      );
    case 'frontNeeded': {
      const hasFront = findView(design.views, 'front') !== undefined;
      return (
        <InlineNotice
          tone="warning"
          title={hasFront ? t`Retake the front view` : t`Add the front view`}
          message={t`It sets the scale for the other views.`}
          action={{
            label: hasFront ? t`Retake` : t`Add`,
            onPress: () => navigation.onCapture('front'),
          }}
        />
      );
    }
    case 'depthNeeded':
      return (
        <InlineNotice
          tone="info"
          title={t`How deep is the part?`}
          message={t`Measure it front to back, or add a side or top view.`}
          action={{ label: t`Enter depth`, onPress: onEnterDepth }}
        />
      );
    case 'noOverlap':
      return (
        <InlineNotice
          tone="error"
          title={t`These views don’t overlap`}
          message={t`Check that each shows its own side of the same part, upright.`}
        />
      );
    default:
      return null;
  }
}
