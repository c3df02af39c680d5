import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Screen } from '../../ui/components/Screen';
import { TopBar } from '../../ui/components/TopBar';

interface ExportFrameProps {
  readonly projectName?: string;
  readonly overlays?: ReactNode;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** The background and top bar that every state of the export screen shares. */
export function ExportFrame({
  projectName,
  overlays,
  onClose,
  children,
}: ExportFrameProps): ReactNode {
  const { t } = useLingui();

  return (
    <Screen overlays={overlays}>
      <TopBar title={t`Export`} subtitle={projectName} backIcon="close" onBack={onClose} />
      {children}
    </Screen>
  );
}
