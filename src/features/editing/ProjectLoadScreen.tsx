import { useLingui } from '@lingui/react/macro';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { DamagedProjectError } from '../../storage/DamagedProjectError';
import { Button } from '../../ui/components/Button';
import { LoadingState } from '../../ui/components/LoadingState';
import { Screen } from '../../ui/components/Screen';
import { ScreenMessage } from '../../ui/components/ScreenMessage';
import { TopBar } from '../../ui/components/TopBar';

interface ProjectLoadScreenProps {
  /** Null while the project loads. */
  readonly error: Error | null;
  readonly onRetry: () => void;
  readonly onBack: () => void;
}

/** What an editor shows until its project has loaded. */
export function ProjectLoadScreen({ error, onRetry, onBack }: ProjectLoadScreenProps): ReactNode {
  const { t } = useLingui();
  const isDamaged = error instanceof DamagedProjectError;

  return (
    <Screen background="canvas">
      <TopBar title="" onBack={onBack} />

      {error ? (
        <ScreenMessage
          icon={FileX}
          title={t`This project can’t be opened`}
          message={
            isDamaged
              ? t`Its saved data is damaged. Your other projects aren’t affected.`
              : t`Nothing was changed. Try again.`
          }
          action={
            isDamaged ? (
              <Button label={t`Back to projects`} onPress={onBack} />
            ) : (
              <Button label={t`Try again`} onPress={onRetry} />
            )
          }
        />
      ) : (
        <LoadingState accessibilityLabel={t`Opening the project`} />
      )}
    </Screen>
  );
}
