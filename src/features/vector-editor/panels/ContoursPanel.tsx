import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import type { VectorPath } from '../../../core/vector/vectorDocument';
import { IconButton } from '../../../ui/components/IconButton';
import { Switch } from '../../../ui/components/Switch';
import { findHolePath } from '../document/holeEdits';
import { setPathEnabled } from '../document/pathEdits';
import { ContourList } from './ContourList';
import { KerfSideRow } from './KerfSideRow';
import { PanelHeading } from './PanelHeading';
import type { PanelProps } from './panelProps';

export function ContoursPanel({ editor, cadTools }: PanelProps): ReactNode {
  const { t } = useLingui();
  const { paths, drawing, cut, selection, unit, editDocument } = editor;
  const path = paths.find(({ id }) => id === selection?.pathId);
  const holePath = findHolePath(editor, path?.id);

  function getTitle(selectedPath: VectorPath): string {
    const number = paths.indexOf(selectedPath) + 1;
    const titles = {
      outline: t`Contour ${number} · outline`,
      hole: t`Contour ${number} · hole`,
      open: t`Contour ${number} · open line`,
    };
    const role = drawing.cutPaths.find(({ pathId }) => pathId === selectedPath.id)?.role;
    return role ? titles[role] : t`Contour ${number}`;
  }

  function getStatus({ id, enabled }: VectorPath): string {
    if (!enabled) {
      return t`Left out of the export`;
    }
    return cut.collapsedPathIds.has(id)
      ? t`Too small for this kerf, so it is left out`
      : t`Included in the export`;
  }

  return (
    <>
      <ContourList editor={editor} />
      {path ? (
        <PanelHeading title={getTitle(path)} detail={getStatus(path)}>
          {holePath && (
            <IconButton
              variant="muted"
              icon={Pencil}
              accessibilityLabel={t`Edit hole`}
              onPress={() => cadTools.openHole(holePath)}
            />
          )}
          <Switch
            accessibilityLabel={t`Include in the export`}
            isOn={path.enabled}
            onChange={(enabled) =>
              editDocument((current) =>
                setPathEnabled(current, path.id, enabled, editor.contourCache),
              )
            }
          />
        </PanelHeading>
      ) : (
        <PanelHeading
          title={t`Pick a contour`}
          detail={t`Tap it on the drawing or in the strip.`}
        />
      )}
      {unit !== 'px' && <KerfSideRow editor={editor} path={path} />}
    </>
  );
}
