import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import { InlineNotice } from '../../ui/components/InlineNotice';
import type { MeshSession } from './useMeshSession';

export function BuildFailureNotice({ session }: { readonly session: MeshSession }): ReactNode {
  const { t } = useLingui();

  function retryBuild(): void {
    session.preview.retryBuild();
    session.meshCheck.retryCheck();
  }

  if (hasEngineErrorCode(session.preview.error, 'fileUnreadable')) {
    const message = t`This project’s STL file is missing. Replace it with your own copy.`;
    return <InlineNotice tone="error" message={message} />;
  }
  return (
    <InlineNotice
      tone="error"
      message={t`The model couldn’t be built. Try again, or undo your last change.`}
      action={{ label: t`Try again`, onPress: retryBuild }}
    />
  );
}
