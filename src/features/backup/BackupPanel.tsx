import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../../ui/components/Button';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { ProgressStatus } from '../../ui/components/ProgressStatus';
import { useToast } from '../../ui/components/ToastProvider';
import { saveBackup, type BackupRequest } from './saveBackup';
import { useBackupTask, type TaskFailure } from './useBackupTask';

const FAILURE_MESSAGES: Readonly<Partial<Record<TaskFailure, MessageDescriptor>>> = {
  storageFull: msg`Not enough storage. Free up space and try again.`,
  tooLarge: msg`This is too much for one file. Back up projects one at a time, from their menus on Home.`,
  damaged: msg`A damaged project can’t be backed up.`,
};
const DEFAULT_FAILURE_MESSAGE = msg`Couldn’t save the backup. Try again.`;

interface BackupPanelProps {
  readonly request: BackupRequest;
  readonly hasPhotos: boolean;
  readonly onSaved?: () => void;
}

/** The notices and the button of Back up. Its parent spaces them. */
export function BackupPanel({ request, hasPhotos, onSaved }: BackupPanelProps): ReactNode {
  const { t } = useLingui();
  const { sharing } = usePlatform();
  const showToast = useToast();
  const { state, startTask, cancelTask } = useBackupTask(async (services, options) => {
    const result = await saveBackup({ ...services, sharing }, request, options);
    if (result.outcome === 'cancelled') {
      return null;
    }
    showToast({ tone: 'success', message: t`Backup saved` });
    onSaved?.();
    return result;
  });
  const damagedCount = state.kind === 'done' ? state.result.damagedCount : 0;

  return (
    <>
      {hasPhotos && (
        <InlineNotice
          tone="info"
          icon={ImageIcon}
          title={t`The backup contains your photos`}
          message={t`That includes any card in them. Keep the file somewhere private.`}
        />
      )}
      {state.kind === 'failed' && (
        <InlineNotice
          tone="error"
          message={t(FAILURE_MESSAGES[state.failure] ?? DEFAULT_FAILURE_MESSAGE)}
        />
      )}
      {damagedCount > 0 && (
        <InlineNotice
          tone="warning"
          message={t`${plural(damagedCount, {
            one: '# damaged project was left out.',
            other: '# damaged projects were left out.',
          })}`}
        />
      )}
      {state.kind === 'running' ? (
        <ProgressStatus title={t`Backing up`} progress={state.progress} onCancel={cancelTask} />
      ) : (
        <Button
          icon={Download}
          label={t`Save backup`}
          isDisabled={request.projectIds.length === 0}
          onPress={startTask}
        />
      )}
    </>
  );
}
