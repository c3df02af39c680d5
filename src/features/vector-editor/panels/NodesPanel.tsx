import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countSegments } from '../../../core/geometry/contour';
import { deleteNode, insertNode, moveNode } from '../../../core/geometry/editing/nodes';
import {
  getJoint,
  isNodeSmooth,
  sharpenNode,
  smoothNode,
} from '../../../core/geometry/editing/tangency';
import { convertFromUnit, convertToUnit } from '../../../core/units';
import { getLengthFractionDigits } from '../../../i18n/measurementUnits';
import { IconButton } from '../../../ui/components/IconButton';
import { NumericField } from '../../../ui/components/NumericField';
import { NumericFieldRow } from '../../../ui/components/NumericFieldRow';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { spacing } from '../../../ui/theme';
import { findSelectedNode, type SelectedNode } from '../document/selection';
import type { OutlineEditorModel } from '../useOutlineEditor';
import { NodeRepairs } from './NodeRepairs';
import { PanelHeading } from './PanelHeading';
import type { PanelProps } from './panelProps';

/** Largest typed coordinate in each unit. It only catches typing mistakes. */
const MAX_COORDINATE = { mm: 5000, in: 200, px: 10_000 };

export function NodesPanel(props: PanelProps): ReactNode {
  const { editor, openEntry } = props;
  const { t } = useLingui();
  const { paths, selection, unit, editContour } = editor;
  const node = findSelectedNode(paths, selection);
  const vertex = node?.path.contour.vertices[node.nodeIndex];
  const fractionDigits = getLengthFractionDigits(unit, 'fine');
  const labels = { x: t`X`, y: t`Y` };

  function typeCoordinate({ path, nodeIndex }: SelectedNode, axis: 'x' | 'y'): void {
    const point = path.contour.vertices[nodeIndex];
    openEntry({
      label: labels[axis],
      value: convertToUnit(point[axis], unit),
      unit,
      fractionDigits,
      min: -MAX_COORDINATE[unit],
      max: MAX_COORDINATE[unit],
      hint:
        axis === 'x' ? t`Larger values move the node right.` : t`Larger values move the node up.`,
      onApply: (value) => {
        const target = { ...point, [axis]: convertFromUnit(value, unit) };
        editContour(path, moveNode(path.contour, nodeIndex, target));
      },
    });
  }

  return (
    <>
      <NumericFieldRow>
        {(['x', 'y'] as const).map((axis) => (
          <NumericField
            key={axis}
            label={labels[axis]}
            value={vertex ? convertToUnit(vertex[axis], unit) : null}
            unit={unit}
            fractionDigits={fractionDigits}
            onPress={node ? () => typeCoordinate(node, axis) : undefined}
          />
        ))}
      </NumericFieldRow>
      {node ? (
        <NodeActions editor={editor} node={node} />
      ) : (
        <PanelHeading title={t`Pick a node`} detail={t`Tap or drag a square, or use the arrows.`} />
      )}
      <NodeRepairs {...props} />
    </>
  );
}

interface NodeActionsProps {
  readonly editor: OutlineEditorModel;
  readonly node: SelectedNode;
}

function NodeActions({ editor, node: { path, nodeIndex } }: NodeActionsProps): ReactNode {
  const { t } = useLingui();
  const { editContour, setSelection } = editor;
  const { contour } = path;
  const contourWithoutNode = deleteNode(contour, nodeIndex);

  function addNode(): void {
    const segmentIndex = Math.min(nodeIndex, countSegments(contour) - 1);
    editContour(path, insertNode(contour, segmentIndex));
    setSelection({ pathId: path.id, nodeIndex: segmentIndex + 1 });
  }

  function removeNode(): void {
    if (contourWithoutNode) {
      editContour(path, contourWithoutNode);
      setSelection({ pathId: path.id, nodeIndex: Math.max(0, nodeIndex - 1) });
    }
  }

  return (
    <View style={styles.row}>
      <SegmentedControl
        accessibilityLabel={t`Node type`}
        segments={[
          { value: 'smooth', label: t`Smooth` },
          { value: 'corner', label: t`Corner` },
        ]}
        value={isNodeSmooth(contour, nodeIndex) ? 'smooth' : 'corner'}
        isDisabled={getJoint(contour, nodeIndex) === null}
        onChange={(type) =>
          editContour(path, (type === 'smooth' ? smoothNode : sharpenNode)(contour, nodeIndex))
        }
        style={styles.types}
      />
      <IconButton variant="muted" icon={Plus} accessibilityLabel={t`Add node`} onPress={addNode} />
      <IconButton
        variant="muted"
        icon={Trash2}
        accessibilityLabel={t`Delete node`}
        isDisabled={contourWithoutNode === null}
        onPress={removeNode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  types: { flex: 1 },
});
