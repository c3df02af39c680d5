import { useLingui } from '@lingui/react/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { spacing } from '../../../ui/theme';
import type { RegionTool } from '../tools';
import { CutOutPanel } from './CutOutPanel';
import { PanelHeading } from './PanelHeading';
import type { PanelProps } from './panelProps';

interface RegionPanelProps extends PanelProps {
  readonly tool: RegionTool;
  /** Null closes the panel. */
  readonly onToolChange: (tool: RegionTool | null) => void;
}

/** The corrections for a photo that the automatic trace gets wrong. */
export function RegionPanel({
  editor,
  vectorDocument: { traceSummary },
  tool,
  onToolChange,
}: RegionPanelProps): ReactNode {
  const { t } = useLingui();
  const { settings, applySettings } = editor.retrace;
  if (tool === 'cutOut') {
    return <CutOutPanel editor={editor} onClose={() => onToolChange('keep')} />;
  }
  const hints: Record<typeof tool, string> = {
    keep: t`Tap an area to include it.`,
    drop: t`Tap an area to leave it out.`,
    add: t`Paint over what is missing.`,
    erase: t`Paint over what doesn’t belong.`,
  };

  return (
    <>
      <PanelHeading title={t`Fix the trace`} detail={hints[tool]}>
        {settings.corrections.length > 0 && (
          <IconButton
            variant="muted"
            icon={RotateCcw}
            accessibilityLabel={t`Remove all fixes`}
            onPress={() => applySettings({ corrections: [] })}
          />
        )}
        <Button variant="secondary" isCompact label={t`Done`} onPress={() => onToolChange(null)} />
      </PanelHeading>
      <SegmentedControl
        accessibilityLabel={t`Tool`}
        segments={[
          { value: 'keep', label: t`Keep` },
          { value: 'drop', label: t`Drop` },
          { value: 'add', label: t`Add` },
          { value: 'erase', label: t`Erase` },
        ]}
        value={tool}
        onChange={onToolChange}
      />
      <View style={styles.row}>
        <SegmentedControl
          accessibilityLabel={t`What the photo shows`}
          style={styles.subject}
          segments={[
            { value: 'part', label: t`Part` },
            { value: 'sketch', label: t`Sketch` },
          ]}
          value={settings.subject ?? traceSummary.subject}
          // Each subject has its own foreground map, so values chosen for the other do not carry over.
          onChange={(subject) => applySettings({ subject, threshold: null, minAreaPx2: null })}
        />
        <Button
          variant="secondary"
          isCompact
          icon={Scissors}
          label={t`Smart cut-out`}
          style={styles.cutOut}
          onPress={() => onToolChange('cutOut')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A long label moves the button to its own line.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  subject: { flexGrow: 1, flexBasis: 130 },
  cutOut: { flexGrow: 1 },
});
