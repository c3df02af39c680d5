import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import type { ViewLabel } from '../../../core/mesh/views';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { VIEW_TEXTS } from '../../capture';

interface UnreadablePhotoNoticeProps {
  readonly label: ViewLabel;
  readonly onRetake: (label: ViewLabel) => void;
}

export function UnreadablePhotoNotice({ label, onRetake }: UnreadablePhotoNoticeProps): ReactNode {
  const { t } = useLingui();

  return (
    <InlineNotice
      tone="warning"
      icon={ImageOff}
      title={t(VIEW_TEXTS[label].title)}
      message={t`Its photo is missing or damaged.`}
      action={{ label: t`Retake`, onPress: () => onRetake(label) }}
    />
  );
}
