import { useLingui } from '@lingui/react/macro';
import Bandage from 'lucide-react-native/icons/bandage';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import VerticalMirror from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import RectangleHorizontalPlus from 'lucide-react-native/icons/rectangle-horizontal-plus';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import type { ReactNode } from 'react';

import type { IconComponent } from '../../../../ui/components/Icon';
import type { PanelProps } from '../../panels/panelProps';
import { BRIDGE_TOOL, MEASURE_TOOL, MIRROR_TOOL, type CadTool } from '../cadTool';
import { ToolGrid } from './ToolGrid';
import { ToolHeading } from './ToolHeading';

export function ToolMenu({ cadTools }: PanelProps): ReactNode {
  const { t } = useLingui();
  const entries: { label: string; icon: IconComponent; tool: CadTool }[] = [
    { label: t`Measure`, icon: RulerDimensionLine, tool: MEASURE_TOOL },
    { label: t`Mirror repair`, icon: VerticalMirror, tool: MIRROR_TOOL },
    { label: t`Bridge a gap`, icon: Bandage, tool: BRIDGE_TOOL },
    { label: t`Flip and rotate`, icon: RotateCwSquare, tool: { kind: 'orient' } },
    { label: t`Add hole`, icon: CirclePlus, tool: { kind: 'addHole', shape: 'round' } },
    { label: t`Add slot`, icon: RectangleHorizontalPlus, tool: { kind: 'addHole', shape: 'slot' } },
  ];

  return (
    <>
      <ToolHeading
        cadTools={cadTools}
        title={t`Tools`}
        detail={t`Or tap a hole or a dimension to type it.`}
      />
      <ToolGrid
        columnCount={3}
        actions={entries.map(({ tool, ...entry }) => ({
          ...entry,
          onPress: () => cadTools.openTool(tool),
        }))}
      />
    </>
  );
}
