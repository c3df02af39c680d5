import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { InlineNotice } from '../../../ui/components/InlineNotice';
import { ProgressStatus } from '../../../ui/components/ProgressStatus';
import type { StlImport } from './useStlImport';

interface StlImportStatusProps {
  readonly stlImport: StlImport;
}

export function StlFailureNotice({ stlImport: { state } }: StlImportStatusProps): ReactNode {
  const { t } = useLingui();
  return (
    state.status === 'failed' && (
      <InlineNotice
        tone="error"
        title={t(state.failure.title)}
        message={t(state.failure.message)}
      />
    )
  );
}

export function StlImportProgress({
  stlImport: { state, cancelImport },
}: StlImportStatusProps): ReactNode {
  const { t } = useLingui();
  return (
    state.status === 'importing' && (
      <ProgressStatus
        title={t`Reading the model…`}
        detail={state.fileName}
        progress={state.progress}
        onCancel={cancelImport}
      />
    )
  );
}
