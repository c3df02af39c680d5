import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { FieldMessage } from '../../../../ui/components/FieldMessage';
import type { CadTool } from '../cadTool';
import { BridgePanel } from './BridgePanel';
import { HolePanel } from './HolePanel';
import { MeasurePanel } from './MeasurePanel';
import { MirrorPanel } from './MirrorPanel';
import { OrientPanel } from './OrientPanel';
import { ToolHeading } from './ToolHeading';
import { ToolMenu } from './ToolMenu';
import type { ToolPanelProps } from './toolPanelProps';

/** The panel of the open CAD tool. */
export function CadPanel({ tool, ...props }: ToolPanelProps<CadTool>): ReactNode {
  const { t } = useLingui();
  const { holePath } = props.cadTools;

  switch (tool.kind) {
    case 'menu':
      return <ToolMenu {...props} />;
    case 'measure':
      return <MeasurePanel {...props} />;
    case 'mirror':
      return <MirrorPanel {...props} tool={tool} />;
    case 'bridge':
      return <BridgePanel {...props} tool={tool} />;
    case 'orient':
      return <OrientPanel {...props} />;
    case 'hole':
      return holePath && <HolePanel {...props} tool={tool} holePath={holePath} />;
    case 'addHole':
      return (
        <>
          <ToolHeading
            cadTools={props.cadTools}
            title={tool.shape === 'slot' ? t`Add slot` : t`Add hole`}
            detail={t`Tap the part where it goes.`}
            closeLabel={t`Cancel`}
          />
          {tool.hasMissed && <FieldMessage message={t`That is off the part.`} isError />}
        </>
      );
  }
}
