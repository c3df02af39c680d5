import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Button } from '../../../../ui/components/Button';
import { useAnnouncement } from '../../../../ui/components/useAnnouncement';
import { PanelHeading } from '../../panels/PanelHeading';
import type { CadTools } from '../useCadTools';

interface ToolHeadingProps {
  readonly cadTools: CadTools;
  readonly title: string;
  /** The next step. */
  readonly detail: string;
  /** Replaces Done for a tool that changes nothing until it is confirmed. */
  readonly closeLabel?: string;
  readonly children?: ReactNode;
}

export function ToolHeading({
  cadTools,
  title,
  detail,
  closeLabel,
  children,
}: ToolHeadingProps): ReactNode {
  const { t } = useLingui();
  useAnnouncement(detail);

  return (
    <PanelHeading title={title} detail={detail}>
      {children}
      <Button
        variant="secondary"
        isCompact
        label={closeLabel ?? t`Done`}
        onPress={() => cadTools.openTool(null)}
      />
    </PanelHeading>
  );
}
