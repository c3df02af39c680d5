import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FolderDown from 'lucide-react-native/icons/folder-down';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../ui/components/Button';
import { ButtonRow } from '../../ui/components/ButtonRow';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { ProgressStatus } from '../../ui/components/ProgressStatus';
import { useDelayedFlag } from '../../ui/components/useDelayedFlag';
import { spacing, useLayout } from '../../ui/theme';
import { ExportAllowance, useIsPro } from '../subscription';
import type { ExportFailure, ExportFlow } from './useExportFlow';

const FAILURE_TEXTS: Readonly<
  Record<ExportFailure, Record<'title' | 'message', MessageDescriptor>>
> = {
  storageFull: {
    title: msg`Not enough storage`,
    message: msg`Free up space and try again. Your project is as you last saved it, and no export was used.`,
  },
  create: {
    title: msg`Couldn’t create the file`,
    message: msg`Try again, or choose another format.`,
  },
  save: { title: msg`Couldn’t save the file`, message: msg`Try another folder, or use Share.` },
  share: { title: msg`Couldn’t share the file`, message: msg`Try again, or use Save to files.` },
};

/** Share of the screen's height above which the notices scroll, so that the options stay in reach. */
const MAX_NOTICE_HEIGHT_FRACTION = 0.27;

interface ExportActionsProps {
  readonly flow: ExportFlow;
  readonly hasFormat: boolean;
  readonly obstacle?: string;
}

/** The two export buttons with their errors and the allowance, or the progress of a slow export. */
export function ExportActions({ flow, hasFormat, obstacle }: ExportActionsProps): ReactNode {
  const { t } = useLingui();
  const { height, isSmallPhone, isLargeText } = useLayout();
  const isPro = useIsPro();
  const { state } = flow;
  const isSlow = useDelayedFlag(state.step === 'creating');

  if (state.step === 'creating' && isSlow) {
    return (
      <ProgressStatus
        title={t`Creating the file…`}
        detail={t`Working on this phone`}
        progress={state.progress}
        onCancel={flow.cancelExport}
      />
    );
  }

  const buttonStyle = isSmallPhone || isLargeText ? styles.fittedButton : styles.equalButton;
  const canExport = hasFormat && obstacle === undefined;
  const failure = state.step === 'idle' ? state.failure : undefined;
  const busyDestination =
    state.step === 'creating' || state.step === 'delivering' ? state.destination : null;

  return (
    <View style={styles.actions}>
      {(failure !== undefined || !canExport) && (
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight: height * MAX_NOTICE_HEIGHT_FRACTION }}
          contentContainerStyle={styles.actions}
        >
          {failure !== undefined && (
            <InlineNotice
              tone="error"
              icon={failure === 'storageFull' ? HardDrive : undefined}
              title={t(FAILURE_TEXTS[failure].title)}
              message={t(FAILURE_TEXTS[failure].message)}
            />
          )}
          {obstacle !== undefined && <InlineNotice tone="warning" message={obstacle} />}
          {!hasFormat && (
            <InlineNotice tone="info" message={t`Choose at least one format for the ZIP pack.`} />
          )}
        </ScrollView>
      )}
      {!isPro && <ExportAllowance />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={FolderDown}
          label={t`Save to files`}
          isLoading={busyDestination === 'save'}
          isDisabled={!canExport}
          onPress={() => flow.requestExport('save')}
          style={buttonStyle}
        />
        <Button
          icon={Share}
          label={t`Share`}
          isLoading={busyDestination === 'share'}
          isDisabled={!canExport}
          onPress={() => flow.requestExport('share')}
          style={buttonStyle}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  equalButton: { flex: 1 },
  fittedButton: { flexGrow: 1, flexShrink: 1 },
});
