import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { SettingsRow } from '../../ui/components/SettingsRow';

export function BackupSettingsRow({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useLingui();

  return <SettingsRow icon={Archive} title={t`Back up and restore`} onPress={onPress} />;
}
