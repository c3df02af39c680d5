import { useLingui } from '@lingui/react/macro';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { StorageFullError } from '../platform/files/StorageFullError';
import { NewerDatabaseError } from '../storage/migrations';
import { Button } from '../ui/components/Button';
import { FailureScreen } from './FailureScreen';

interface StartupErrorScreenProps {
  readonly error: unknown;
  readonly onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  const { t } = useLingui();
  if (error instanceof NewerDatabaseError) {
    return (
      <FailureScreen
        icon={HardDrive}
        title={t`Update Photo CAD`}
        message={t`Your projects were saved by a newer version. They are untouched, and will open once you update the app.`}
      />
    );
  }
  const isStorageFull = error instanceof StorageFullError;
  return (
    <FailureScreen
      icon={HardDrive}
      title={isStorageFull ? t`Not enough storage` : t`Couldn’t open your projects`}
      message={
        isStorageFull
          ? t`Free up some space on your phone, then try again.`
          : t`Nothing was changed. Try again, or restart the phone.`
      }
      action={<Button label={t`Try again`} onPress={onRetry} />}
    />
  );
}
