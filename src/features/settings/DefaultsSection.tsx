import { useLingui } from '@lingui/react/macro';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Contrast from 'lucide-react-native/icons/contrast';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { usePreferences } from '../../storage/StorageContext';
import { SettingsRow } from '../../ui/components/SettingsRow';
import { UnitsRow } from '../../ui/components/UnitsRow';
import { APPEARANCE_LABELS } from './appearanceLabels';
import { PreferenceFailureNotice } from './PreferenceFailureNotice';
import { SettingsSection } from './SettingsSection';
import type { PreferenceEditor } from './usePreferenceEditor';

export function DefaultsSection({ editor }: { readonly editor: PreferenceEditor }): ReactNode {
  const { t } = useLingui();
  const { formatLength } = useFormat();
  const { nativeName } = useLanguage();
  const { appearance, units, defaultKerfMm } = usePreferences();

  return (
    <>
      <SettingsSection title={t`Defaults`}>
        <SettingsRow
          icon={Languages}
          title={t`Language`}
          value={nativeName}
          onPress={() => editor.showSheet('language')}
        />
        <SettingsRow
          icon={Contrast}
          title={t`Appearance`}
          value={t(APPEARANCE_LABELS[appearance])}
          onPress={() => editor.showSheet('appearance')}
        />
        <UnitsRow
          icon={Ruler}
          value={units}
          onChange={(unit) => editor.savePreferences({ units: unit })}
        />
        <SettingsRow
          icon={CircleDotDashed}
          title={t`Default kerf`}
          value={formatLength(defaultKerfMm, units, 'fine')}
          onPress={() => editor.showSheet('kerf')}
        />
      </SettingsSection>
      {editor.sheet === null && <PreferenceFailureNotice failure={editor.failure} />}
    </>
  );
}
