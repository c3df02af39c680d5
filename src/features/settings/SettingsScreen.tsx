import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Screen } from '../../ui/components/Screen';
import { ScrollColumn } from '../../ui/components/ScrollColumn';
import { TopBar } from '../../ui/components/TopBar';
import { AdConsentRow } from '../ads';
import { SubscriptionGroup, useIsPro } from '../subscription';
import { AboutSection } from './AboutSection';
import { DefaultsSection } from './DefaultsSection';
import { PreferenceSheets } from './PreferenceSheets';
import { SettingsNote } from './SettingsNote';
import { SettingsSection } from './SettingsSection';
import { usePreferenceEditor } from './usePreferenceEditor';

interface SettingsScreenProps {
  /** The rows of other features for "Data and privacy", each with a key. */
  readonly dataRows: readonly ReactNode[];
  readonly onOpenLicences: () => void;
  readonly onBack: () => void;
}

export function SettingsScreen({
  dataRows,
  onOpenLicences,
  onBack,
}: SettingsScreenProps): ReactNode {
  const { t } = useLingui();
  const editor = usePreferenceEditor();
  const isPro = useIsPro();

  return (
    <Screen overlays={<PreferenceSheets editor={editor} />}>
      <TopBar title={t`Settings`} onBack={onBack} />
      <ScrollColumn>
        <SubscriptionGroup />
        <DefaultsSection editor={editor} />
        <SettingsSection title={t`Data and privacy`}>
          {dataRows}
          <AdConsentRow isPro={isPro} />
        </SettingsSection>
        <SettingsNote
          icon={CloudOff}
          title={t`Not in your phone’s backup`}
          message={t`Projects stay on this phone and are left out of its automatic backups. Back them up to a file before you change phones.`}
        />
        <SettingsNote
          icon={Info}
          title={t`About accuracy`}
          message={t`Results depend on photo quality, lighting and camera angle. Check dimensions before cutting or printing.`}
        />
        <AboutSection onOpenLicences={onOpenLicences} />
      </ScrollColumn>
    </Screen>
  );
}
