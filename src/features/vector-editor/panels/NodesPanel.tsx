import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { deleteNode, insertNode } from '../../../core/geometry/editing/nodes';
import {
  getJoint,
  isNodeSmooth,
  sharpenNode,
  smoothNode,
} from '../../../core/geometry/editing/tangency';
import { IconButton } from '../../../ui/components/IconButton';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { spacing } from '../../../ui/theme';
import { findSelectedNode, getEditedSegmentIndex, type SelectedNode } from '../document/selection';
import type { OutlineEditorModel } from '../useOutlineEditor';
import { NodeFields } from './NodeFields';
import { NodeRepairs } from './NodeRepairs';
import { PanelHeading } from './PanelHeading';
import type { PanelProps } from './panelProps';

export function NodesPanel(props: PanelProps): ReactNode {
  const { editor } = props;
  const { t } = useLingui();
  const node = findSelectedNode(editor.paths, editor.selection);

  return (
    <>
      <NodeFields {...props} />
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

function NodeActions({ editor, node }: NodeActionsProps): ReactNode {
  const { path, nodeIndex } = node;
  const { t } = useLingui();
  const { editContour, setSelection } = editor;
  const { contour } = path;
  const contourWithoutNode = deleteNode(contour, nodeIndex);

  function addNode(): void {
    const segmentIndex = getEditedSegmentIndex(node);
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
