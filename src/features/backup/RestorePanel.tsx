import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../../ui/components/Button';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { ProgressStatus } from '../../ui/components/ProgressStatus';
import { restoreBackup, type RestoreResult } from './restoreBackup';
import { useBackupTask, type TaskFailure } from './useBackupTask';

const FAILURE_MESSAGES: Readonly<Record<TaskFailure, MessageDescriptor>> = {
  notABackup: msg`This file isn’t a Photo CAD backup. Choose a ZIP file that you saved with Back up.`,
  damaged: msg`This backup is damaged or incomplete. Try another copy of it.`,
  newerVersion: msg`This backup is from a newer version of Photo CAD. Update the app and try again.`,
  tooLarge: msg`This file is too large to restore.`,
  storageFull: msg`Not enough storage. Free up space and try again.`,
  unknown: msg`Couldn’t read the file. Try again.`,
};

/** The outcome and the button of Restore. Its parent spaces them. */
export function RestorePanel({
  onShowProjects,
}: {
  readonly onShowProjects: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { filePicker } = usePlatform();
  const formatName = (name: string, ordinal: number): string =>
    ordinal === 1 ? t`${name} (restored)` : t`${name} (restored ${ordinal})`;
  const { state, startTask, cancelTask } = useBackupTask(async (services, options) => {
    const file = await filePicker.pickFile();
    return file && restoreBackup(services, file, { ...options, formatName });
  });

  if (state.kind === 'running') {
    return <ProgressStatus title={t`Restoring`} progress={state.progress} onCancel={cancelTask} />;
  }
  return (
    <>
      {state.kind === 'done' && (
        <RestoreSummary result={state.result} onShowProjects={onShowProjects} />
      )}
      {state.kind === 'failed' && (
        <InlineNotice
          tone="error"
          title={t`Nothing was restored`}
          message={t(FAILURE_MESSAGES[state.failure])}
        />
      )}
      <Button
        variant="secondary"
        icon={FolderOpen}
        label={t`Choose a backup`}
        onPress={startTask}
      />
    </>
  );
}

interface RestoreSummaryProps {
  readonly result: RestoreResult;
  readonly onShowProjects: () => void;
}

function RestoreSummary({ result, onShowProjects }: RestoreSummaryProps): ReactNode {
  const { t } = useLingui();
  const { restoredCount, unchangedCount } = result;
  const restoredText = t`${plural(restoredCount, { one: 'Restored # project', other: 'Restored # projects' })}`;
  const unchangedText = t`${plural(unchangedCount, {
    one: '# project was already on this phone.',
    other: '# projects were already on this phone.',
  })}`;

  return (
    <InlineNotice
      tone="success"
      title={restoredCount > 0 ? restoredText : t`Nothing new to restore`}
      message={unchangedCount > 0 ? unchangedText : t`Your other projects are unchanged.`}
      action={{ label: t`Show`, onPress: onShowProjects }}
    />
  );
}
