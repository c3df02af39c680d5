import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/components/Button';
import { ProgressStatus } from '../../../ui/components/ProgressStatus';
import type { InitialTrace } from '../useInitialTrace';
import { PanelHeading } from './PanelHeading';
import { TraceFailureNotice } from './TraceFailureNotice';

interface InitialTracePanelProps {
  readonly initialTrace: InitialTrace;
  /** Called when a failed trace is started again. */
  readonly onRetry?: () => void;
}

/** The panel until there is an outline: progress, or the reason why there is none. */
export function InitialTracePanel({
  initialTrace: { state, cancelTrace, restartTrace },
  onRetry,
}: InitialTracePanelProps): ReactNode {
  const { t } = useLingui();

  function retryTrace(): void {
    onRetry?.();
    restartTrace();
  }

  switch (state?.status) {
    case 'running':
      return (
        <ProgressStatus
          title={t`Tracing outlines…`}
          detail={t`Working on this phone`}
          progress={state.progress}
          onCancel={cancelTrace}
        />
      );
    case 'cancelled':
      return (
        <>
          <PanelHeading
            title={t`Tracing cancelled`}
            detail={t`Your photo and its scale are saved.`}
          />
          <Button label={t`Trace outlines`} onPress={restartTrace} />
        </>
      );
    case 'failed':
      return <TraceFailureNotice error={state.error} onRetry={retryTrace} />;
    default:
      return null;
  }
}
