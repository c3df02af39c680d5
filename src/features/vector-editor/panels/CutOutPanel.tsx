import { useLingui } from '@lingui/react/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { CutOutStatus } from '../../model-files';
import type { OutlineEditorModel } from '../useOutlineEditor';
import { PanelHeading } from './PanelHeading';

interface CutOutPanelProps {
  readonly editor: OutlineEditorModel;
  readonly onClose: () => void;
}

export function CutOutPanel({ editor: { cutOut, retrace }, onClose }: CutOutPanelProps): ReactNode {
  const { t } = useLingui();

  if (cutOut.state.kind === 'running') {
    return <CutOutStatus cutOut={cutOut} />;
  }
  const hasGuide = retrace.settings.guides.length > 0;
  const hint = hasGuide
    ? t`Tap another part to add it.`
    : t`Tap the part to separate it from the background.`;
  return (
    <>
      <PanelHeading
        title={t`Smart cut-out`}
        detail={cutOut.modelFile.status.state === 'ready' ? hint : t`For a cluttered background`}
      >
        {hasGuide && (
          <IconButton
            variant="muted"
            icon={RotateCcw}
            accessibilityLabel={t`Remove cut-out`}
            onPress={() => retrace.applySettings({ guides: [] })}
          />
        )}
        <Button variant="secondary" isCompact label={t`Done`} onPress={onClose} />
      </PanelHeading>
      <CutOutStatus cutOut={cutOut} />
    </>
  );
}
