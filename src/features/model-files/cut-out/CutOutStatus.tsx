import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../i18n/useFormat';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { ProgressStatus } from '../../../ui/components/ProgressStatus';
import { spacing } from '../../../ui/theme';
import { ModelFileRow } from '../ModelFileRow';
import type { CutOut } from './useCutOut';

/** The download, the progress or the failure of Smart cut-out. Empty while it waits for a tap. */
export function CutOutStatus({ cutOut }: { readonly cutOut: CutOut }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { modelFile, state } = cutOut;
  const size = format.formatByteCount(modelFile.manager.model.sizeBytes);
  const downloadDetail = t`It runs on this phone; your photos are never sent.`;

  if (modelFile.status.state === 'absent') {
    return (
      <InlineNotice
        tone="info"
        icon={Download}
        title={t`Download required (${size})`}
        message={downloadDetail}
        action={{ label: t`Download`, onPress: () => void modelFile.manager.startDownload() }}
      />
    );
  }
  if (modelFile.status.state !== 'ready') {
    return <ModelFileRow file={modelFile} detail={downloadDetail} style={styles.row} />;
  }
  switch (state.kind) {
    case 'idle':
      return null;
    case 'running':
      return (
        <ProgressStatus
          title={t`Finding the part`}
          detail={t`This takes a few seconds.`}
          progress={state.progress}
          onCancel={cutOut.cancelSearch}
        />
      );
    case 'notFound':
      return (
        <InlineNotice
          tone="warning"
          title={t`No part found there`}
          message={t`Tap a solid area near the middle of the part.`}
        />
      );
    case 'failed':
      return (
        <InlineNotice tone="error" message={t`Smart cut-out stopped. Tap the part to try again.`} />
      );
  }
}

const styles = StyleSheet.create({
  row: { paddingStart: spacing.xxs, paddingBottom: spacing.xxs },
});
