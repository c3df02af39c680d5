import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { Badge } from '../../ui/components/Badge';
import { CaptureHint } from '../../ui/components/CaptureHint';
import { CaptureLayout } from './CaptureLayout';
import { usePhotoImport } from './usePhotoImport';

interface CaptureScreenProps {
  /** The project whose photo is retaken. Without it, the photo starts a new project. */
  readonly projectId?: string;
  readonly isFocused: boolean;
  readonly onClose: () => void;
  readonly onImported: (projectId: string) => void;
}

/** Photographs or imports the photo of a vector project. It needs the dark theme. */
export function CaptureScreen({
  projectId,
  isFocused,
  onClose,
  onImported,
}: CaptureScreenProps): ReactNode {
  const { t } = useLingui();
  const photoImport = usePhotoImport({
    target: {
      projectId,
      projectType: 'vector',
      viewLabel: 'single',
      formatProjectName: (ordinal) => t`Part ${ordinal}`,
    },
    onImported,
  });

  function renderLevelBadge(isLevel: boolean | null): ReactNode {
    if (isLevel === null) {
      return null;
    }
    return isLevel ? (
      <Badge tone="accent" size="large" icon={Check} label={t`Level`} />
    ) : (
      <Badge tone="warning" size="large" icon={Smartphone} label={t`Hold flat`} />
    );
  }

  return (
    <CaptureLayout
      title={projectId === undefined ? t`New vector` : t`Retake photo`}
      isFocused={isFocused}
      photoImport={photoImport}
      renderBarAction={renderLevelBadge}
      bottomHint={
        <CaptureHint
          icon={CreditCard}
          message={t`Place card or ruler flat beside the part`}
          detail={t`Any gift or loyalty card works`}
        />
      }
      onClose={onClose}
    />
  );
}
