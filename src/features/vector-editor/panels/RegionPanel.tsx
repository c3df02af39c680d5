import { useLingui } from '@lingui/react/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import type { RegionTool } from '../tools';
import { PanelHeading } from './PanelHeading';
import type { PanelProps } from './panelProps';

interface RegionPanelProps extends PanelProps {
  readonly tool: RegionTool;
  /** Null closes the panel. */
  readonly onToolChange: (tool: RegionTool | null) => void;
}

/** The corrections for a photo that the automatic trace gets wrong. */
export function RegionPanel({
  editor: { retrace },
  vectorDocument: { traceSummary },
  tool,
  onToolChange,
}: RegionPanelProps): ReactNode {
  const { t } = useLingui();
  const { settings, applySettings } = retrace;
  const hints: Record<RegionTool, string> = {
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
      <SegmentedControl
        accessibilityLabel={t`What the photo shows`}
        segments={[
          { value: 'part', label: t`Part` },
          { value: 'sketch', label: t`Sketch` },
        ]}
        value={settings.subject ?? traceSummary.subject}
        // Each subject has its own foreground map, so values chosen for the other do not carry over.
        onChange={(subject) => applySettings({ subject, threshold: null, minAreaPx2: null })}
      />
    </>
  );
}
