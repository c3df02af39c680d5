import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BYTES_PER_MEGABYTE } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import type { IconComponent } from '../../ui/components/Icon';
import { LeadingIcon } from '../../ui/components/LeadingIcon';
import { Text } from '../../ui/components/Text';
import { useAnnouncement } from '../../ui/components/useAnnouncement';
import { spacing } from '../../ui/theme';
import type { ModelFile } from './ModelFilesProvider';

interface StatusLine {
  readonly text: string;
  readonly color: 'textSecondary' | 'accent' | 'success' | 'warning' | 'danger';
  readonly icon?: IconComponent;
}

function useStatusLine({ manager, status }: ModelFile): StatusLine {
  const { t } = useLingui();
  const format = useFormat();
  const size = format.formatByteCount(manager.model.sizeBytes);
  const receivedSize = format.formatByteCount(status.receivedByteCount);
  const receivedNumber = format.formatNumber(status.receivedByteCount / BYTES_PER_MEGABYTE, 1);
  switch (status.interruption ?? status.state) {
    case 'absent':
      return { text: t`Not downloaded`, color: 'textSecondary' };
    case 'downloading':
      return { text: t`Downloading, ${receivedNumber} of ${size}`, color: 'accent' };
    case 'paused':
      return { text: t`Paused at ${receivedSize}`, color: 'textSecondary', icon: Pause };
    case 'connectionLost':
      return { text: t`Can’t reach the server`, color: 'warning', icon: WifiOff };
    case 'storageFull':
      return { text: t`Not enough storage`, color: 'danger', icon: CircleAlert };
    case 'ready':
      return { text: t`Ready`, color: 'success', icon: CircleCheck };
    case 'failed':
      return { text: t`Damaged download, file deleted`, color: 'danger', icon: CircleAlert };
  }
}

export function ModelFileStatusLine({ file }: { readonly file: ModelFile }): ReactNode {
  const { t } = useLingui();
  const { text, color, icon } = useStatusLine(file);
  // The progress bar announces the figures.
  useAnnouncement(file.status.state === 'downloading' ? t`Downloading` : text);

  return (
    <View style={styles.line}>
      {icon && <LeadingIcon textVariant="dimension" icon={icon} color={color} size={16} />}
      <Text variant="dimension" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  text: { flexShrink: 1 },
});
