import { useLingui } from '@lingui/react/macro';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { SettingsRow } from '../../ui/components/SettingsRow';
import { useStoredByteCount } from './ModelFilesProvider';

export function ModelFilesSettingsRow({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const byteCount = useStoredByteCount();

  return (
    <SettingsRow
      icon={Package}
      title={t`Model files`}
      value={byteCount > 0 ? format.formatByteCount(byteCount) : undefined}
      onPress={onPress}
    />
  );
}
