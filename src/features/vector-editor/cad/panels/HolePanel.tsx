import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { isSlot } from '../../../../core/geometry/hole';
import { findClearanceSizes } from '../../../../core/vector/clearanceSizes';
import { useFormat } from '../../../../i18n/useFormat';
import { IconButton } from '../../../../ui/components/IconButton';
import { Switch } from '../../../../ui/components/Switch';
import { deleteHole, type HolePath } from '../../document/holeEdits';
import { PanelHeading } from '../../panels/PanelHeading';
import { SizeChoices } from '../../panels/SizeChoices';
import type { HoleTool } from '../cadTool';
import { HoleFields } from './HoleFields';
import { ToolHeading } from './ToolHeading';
import type { ToolPanelProps } from './toolPanelProps';

interface HolePanelProps extends ToolPanelProps<HoleTool> {
  readonly holePath: HolePath;
}

export function HolePanel(props: HolePanelProps): ReactNode {
  const { editor, vectorDocument, cadTools, lengthEntries, tool, holePath } = props;
  const { t } = useLingui();
  const { formatLength, formatLatinText } = useFormat();
  const { unit, editGeometry } = editor;
  const { pathId, hole } = holePath;
  const isTyped = vectorDocument.typedPathIds.includes(pathId);
  const clearanceSizes = unit === 'px' ? [] : findClearanceSizes(hole.diameter);
  const otherCount = tool.equalPathIds.length - 1;

  function setAppliesToEqual(appliesToEqual: boolean): void {
    const nextTool = { ...tool, appliesToEqual };
    cadTools.setTool(nextTool);
    if (appliesToEqual && isTyped) {
      const { diameter, length } = hole;
      lengthEntries.applyHoleSize(holePath, nextTool, { diameter, length });
    }
  }

  function removeHole(): void {
    editGeometry((current) => deleteHole(current, pathId));
    cadTools.openTool(null);
  }

  return (
    <>
      <ToolHeading
        cadTools={cadTools}
        title={isSlot(hole) ? t`Slot` : t`Round hole`}
        detail={isTyped ? t`Exact size, kept when you rescale` : t`Size as traced`}
      >
        <IconButton
          variant="muted"
          icon={Trash2}
          accessibilityLabel={t`Delete hole`}
          onPress={removeHole}
        />
      </ToolHeading>
      <HoleFields {...props} />
      {clearanceSizes.length > 0 && (
        <SizeChoices
          accessibilityLabel={t`Clearance for a screw`}
          choices={clearanceSizes
            .filter(({ diameterMm }) => !isSlot(hole) || diameterMm < hole.length)
            .map(({ diameterMm, ...size }) => {
              const screwName = formatLatinText(size.screwName);
              const diameter = formatLength(diameterMm, unit, 'fine');
              return { label: t`${screwName} screw · ${diameter}`, sizeMm: diameterMm };
            })}
          sizeMm={hole.diameter}
          onChange={(diameter) => lengthEntries.applyHoleSize(holePath, tool, { diameter })}
        />
      )}
      {otherCount > 0 && (
        <PanelHeading
          title={t`All equal holes`}
          detail={t`${plural(otherCount, {
            one: 'Gives # other hole the same size',
            other: 'Gives # other holes the same size',
          })}`}
        >
          <Switch
            accessibilityLabel={t`All equal holes`}
            isOn={tool.appliesToEqual}
            onChange={setAppliesToEqual}
          />
        </PanelHeading>
      )}
    </>
  );
}
