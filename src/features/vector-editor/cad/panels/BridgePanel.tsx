import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { bridgeNodes, type BridgeKind } from '../../../../core/geometry/editing/bridge';
import { SegmentedControl } from '../../../../ui/components/SegmentedControl';
import { findSelectedNode } from '../../document/selection';
import { applyBridge, findAppliedBridge } from '../bridgeActions';
import type { BridgeTool } from '../cadTool';
import { ToolHeading } from './ToolHeading';
import type { ToolPanelProps } from './toolPanelProps';

export function BridgePanel({ editor, cadTools, tool }: ToolPanelProps<BridgeTool>): ReactNode {
  const { t } = useLingui();
  const bridge = findAppliedBridge(editor, tool);
  const kinds: { value: BridgeKind; label: string }[] = [
    { value: 'line', label: t`Line` },
    { value: 'arc', label: t`Arc` },
    { value: 'corner', label: t`Corner` },
  ];

  function getStep(): string {
    if (bridge) {
      return t`Bridged. Pick another shape, or the next gap.`;
    }
    return findSelectedNode(editor.paths, editor.selection)
      ? t`Tap the first good node after the damage.`
      : t`Tap the last good node before the damage.`;
  }

  return (
    <>
      <ToolHeading cadTools={cadTools} title={t`Bridge a gap`} detail={getStep()} />
      <SegmentedControl
        accessibilityLabel={t`Shape of the bridge`}
        segments={kinds.filter(
          ({ value }) => !bridge || bridgeNodes(bridge.source, ...bridge.nodeIndices, value),
        )}
        value={bridge?.kind ?? null}
        isDisabled={bridge === null}
        onChange={(kind) => bridge && cadTools.setTool(applyBridge(editor, { ...bridge, kind }))}
      />
    </>
  );
}
