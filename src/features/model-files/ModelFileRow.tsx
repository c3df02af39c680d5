import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '../../ui/components/IconButton';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Text } from '../../ui/components/Text';
import { spacing } from '../../ui/theme';
import type { ModelFile } from './ModelFilesProvider';
import { ModelFileStatusLine } from './ModelFileStatusLine';

interface ModelFileRowProps {
  readonly file: ModelFile;
  readonly title?: string;
  readonly detail: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** A model file's status, and the actions that its state allows. */
export function ModelFileRow({ file, title, detail, style }: ModelFileRowProps): ReactNode {
  const { t } = useLingui();
  const { manager, status } = file;

  return (
    <View style={[styles.container, style]}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          {title !== undefined && <Text variant="headline">{title}</Text>}
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
          <ModelFileStatusLine file={file} />
        </View>
        <ModelFileAction file={file} />
      </View>
      {status.state === 'downloading' && (
        <View style={styles.progress}>
          <ProgressBar
            accessibilityLabel={t`Downloading`}
            progress={status.receivedByteCount / manager.model.sizeBytes}
          />
        </View>
      )}
    </View>
  );
}

function ModelFileAction({ file: { manager, status } }: { readonly file: ModelFile }): ReactNode {
  const { t } = useLingui();
  const startDownload = (): void => void manager.startDownload();
  const deleteButton = (
    <IconButton
      variant="muted"
      icon={Trash2}
      accessibilityLabel={t`Delete`}
      onPress={() => void manager.deleteFile()}
    />
  );
  switch (status.state) {
    case 'absent':
      return (
        <IconButton
          variant="muted"
          icon={Download}
          accessibilityLabel={t`Download`}
          onPress={startDownload}
        />
      );
    case 'downloading':
      return (
        <IconButton
          variant="muted"
          icon={Pause}
          accessibilityLabel={t`Pause`}
          onPress={() => void manager.pauseDownload()}
        />
      );
    case 'paused':
      // Resume takes the position of Pause, so that a double tap deletes nothing.
      return (
        <View style={styles.actions}>
          {status.receivedByteCount > 0 && deleteButton}
          <IconButton
            variant="muted"
            icon={Download}
            accessibilityLabel={t`Resume`}
            onPress={startDownload}
          />
        </View>
      );
    case 'failed':
      return (
        <IconButton
          variant="muted"
          icon={RotateCw}
          accessibilityLabel={t`Try again`}
          onPress={startDownload}
        />
      );
    case 'ready':
      return deleteButton;
  }
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  progress: { paddingEnd: spacing.xxs },
});
