import { useLingui } from '@lingui/react/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../../../platform/PlatformContext';
import { Button } from '../../../../ui/components/Button';
import { IconButton } from '../../../../ui/components/IconButton';
import { SegmentedControl } from '../../../../ui/components/SegmentedControl';
import { spacing } from '../../../../ui/theme';
import { mirrorDocument } from '../../document/mirrorDocument';
import { MIRROR_TOOL, type MirrorTool } from '../cadTool';
import { ToolHeading } from './ToolHeading';
import type { ToolPanelProps } from './toolPanelProps';

export function MirrorPanel({ editor, cadTools, tool }: ToolPanelProps<MirrorTool>): ReactNode {
  const { t } = useLingui();
  const { haptics } = usePlatform();
  const { setTool, openTool } = cadTools;
  const { foundAxes, axis, contours } = cadTools.mirror;
  const isAutomatic = tool.axisSource === 'found';
  const isSearching = isAutomatic && foundAxes === null;
  const steps = {
    found: isSearching ? t`Looking for the axis…` : t`No axis found. Place it yourself.`,
    between: t`Tap two holes or corners that mirror each other.`,
    through: t`Tap two points on the axis.`,
  };

  function applyMirror(): void {
    if (axis) {
      editor.editGeometry((current) => mirrorDocument(current, axis));
      haptics.playFeedback('success');
      openTool(null);
    }
  }

  return (
    <>
      <ToolHeading
        cadTools={cadTools}
        title={t`Mirror repair`}
        detail={axis ? t`The blue side is kept and copied across.` : steps[tool.axisSource]}
        closeLabel={t`Cancel`}
      />
      <SegmentedControl
        accessibilityLabel={t`Mirror axis`}
        segments={[
          { value: 'found', label: t`Find axis` },
          { value: 'between', label: t`From a pair` },
          { value: 'through', label: t`Two points` },
        ]}
        value={tool.axisSource}
        onChange={(axisSource) => setTool({ ...MIRROR_TOOL, axisSource })}
      />
      <View style={styles.row}>
        <IconButton
          variant="muted"
          icon={RefreshCw}
          accessibilityLabel={t`Another axis`}
          isDisabled={isAutomatic ? (foundAxes?.length ?? 0) < 2 : tool.taps.length === 0}
          onPress={() =>
            setTool({
              ...tool,
              taps: [],
              foundAxisIndex: tool.foundAxisIndex + 1,
              isSwapped: false,
            })
          }
        />
        <IconButton
          variant="muted"
          icon={ArrowLeftRight}
          accessibilityLabel={t`Keep the other side`}
          isDisabled={axis === null}
          onPress={() => setTool({ ...tool, isSwapped: !tool.isSwapped })}
        />
        <Button
          label={t`Mirror`}
          isLoading={isSearching}
          isDisabled={contours.length === 0}
          onPress={applyMirror}
          style={styles.confirm}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  confirm: { flex: 1 },
});
