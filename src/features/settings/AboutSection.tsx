import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import ownerConfig from '../../../owner.config.json';
import { usePlatform } from '../../platform/PlatformContext';
import { SettingsRow } from '../../ui/components/SettingsRow';
import { useUrlOpener } from '../../ui/components/useUrlOpener';
import { SettingsSection } from './SettingsSection';

export function AboutSection({
  onOpenLicences,
}: {
  readonly onOpenLicences: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { system } = usePlatform();
  const openUrl = useUrlOpener();

  return (
    <SettingsSection title={t`About`}>
      <SettingsRow
        icon={Lock}
        title={t`Privacy policy`}
        onPress={() => openUrl(ownerConfig.privacyUrl)}
      />
      <SettingsRow icon={ScrollText} title={t`Open-source licences`} onPress={onOpenLicences} />
      <SettingsRow icon={Tag} title={t`Version`} value={system.getAppVersion()} />
    </SettingsSection>
  );
}
