import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/components/IconButton';
import { radius, useTheme } from '../../../ui/theme';
import { findAdjacentNode } from '../document/selection';
import type { OutlineEditorModel } from '../useOutlineEditor';

/** Selects nodes in order, for screen readers and for nodes too close together to tap. */
export function NodeStepper({ editor }: { readonly editor: OutlineEditorModel }): ReactNode {
  const { t } = useLingui();
  const { colors, elevation } = useTheme();
  const { paths, selection, setSelection } = editor;

  function selectAdjacentNode(direction: 1 | -1): void {
    const node = findAdjacentNode(paths, selection, direction);
    if (node) {
      setSelection({ pathId: node.path.id, nodeIndex: node.nodeIndex });
      const nodeNumber = node.nodeIndex + 1;
      const contourNumber = paths.indexOf(node.path) + 1;
      AccessibilityInfo.announceForAccessibility(t`Node ${nodeNumber} of contour ${contourNumber}`);
    }
  }

  return (
    <View style={[styles.group, elevation.control, { backgroundColor: colors.surface }]}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        accessibilityLabel={t`Previous node`}
        isDirectional
        onPress={() => selectAdjacentNode(-1)}
      />
      <IconButton
        variant="plain"
        icon={ChevronRight}
        accessibilityLabel={t`Next node`}
        isDirectional
        onPress={() => selectAdjacentNode(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: radius.full },
});
