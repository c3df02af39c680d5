import { useLingui } from '@lingui/react/macro';
import Bandage from 'lucide-react-native/icons/bandage';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isCorner, roundCorner } from '../../../core/geometry/editing/roundCorner';
import { Button } from '../../../ui/components/Button';
import { ButtonRow } from '../../../ui/components/ButtonRow';
import { spacing, useLayout } from '../../../ui/theme';
import { BRIDGE_TOOL } from '../cad/cadTool';
import { findSelectedNode, type SelectedNode } from '../document/selection';
import type { PanelProps } from './panelProps';

/** The tools that start from the selected node. */
export function NodeRepairs({ editor, cadTools, lengthEntries }: PanelProps): ReactNode {
  const { t } = useLingui();
  const { isSmallPhone } = useLayout();
  const node = findSelectedNode(editor.paths, editor.selection);

  function typeRadius({ path, nodeIndex }: SelectedNode): void {
    lengthEntries.typePathLength({
      label: t`Corner radius`,
      lengthMm: null,
      hint: t`The corner becomes an exact arc.`,
      validate: (radiusMm) =>
        roundCorner(path.contour, nodeIndex, radiusMm)
          ? null
          : t`That doesn’t fit between the next nodes. Try a smaller radius.`,
      onApply: (radiusMm) => {
        editor.editContour(path, roundCorner(path.contour, nodeIndex, radiusMm) ?? path.contour);
        editor.setSelection(null);
      },
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        isCompact
        icon={isSmallPhone ? undefined : SquareRoundCorner}
        label={t`Round corner`}
        isDisabled={!node || !isCorner(node.path.contour, node.nodeIndex)}
        onPress={() => node && typeRadius(node)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        isCompact
        icon={isSmallPhone ? undefined : Bandage}
        label={t`Bridge a gap`}
        onPress={() => cadTools.setTool(BRIDGE_TOOL)}
        style={styles.button}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
