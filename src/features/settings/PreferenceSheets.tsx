import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { convertFromUnit, convertToUnit } from '../../core/units';
import { MAX_KERF_MM } from '../../core/vector/vectorDocument';
import { LANGUAGES, resolveLanguage, selectLanguageTag } from '../../i18n/languages';
import { getLengthFractionDigits } from '../../i18n/measurementUnits';
import { usePlatform } from '../../platform/PlatformContext';
import { usePreferences } from '../../storage/StorageContext';
import { BottomSheet } from '../../ui/components/BottomSheet';
import { NumericEntry } from '../../ui/components/NumericEntry';
import { Text } from '../../ui/components/Text';
import { spacing } from '../../ui/theme';
import { APPEARANCE_LABELS, APPEARANCES } from './appearanceLabels';
import { ChoiceList, type Choice } from './ChoiceList';
import { PreferenceFailureNotice } from './PreferenceFailureNotice';
import type { PreferenceEditor } from './usePreferenceEditor';

export function PreferenceSheets({ editor }: { readonly editor: PreferenceEditor }): ReactNode {
  const { t } = useLingui();
  const { system } = usePlatform();
  const { language, appearance, units, defaultKerfMm } = usePreferences();
  const { sheet, failure, showSheet, savePreferences } = editor;
  const closeSheet = (): void => showSheet(null);

  const languageChoices: Choice<string | null>[] = [
    {
      value: null,
      label: t`Same as the phone`,
      detail: resolveLanguage(selectLanguageTag(system.getLocales())).nativeName,
    },
    ...LANGUAGES.map(({ code, nativeName }) => ({ value: code, label: nativeName })),
  ];

  return (
    <>
      <BottomSheet isOpen={sheet === 'language'} title={t`Language`} onClose={closeSheet}>
        <PreferenceFailureNotice failure={failure} />
        <ChoiceList
          choices={languageChoices}
          value={language}
          onChange={(value) => savePreferences({ language: value })}
        />
      </BottomSheet>
      <BottomSheet isOpen={sheet === 'appearance'} title={t`Appearance`} onClose={closeSheet}>
        <PreferenceFailureNotice failure={failure} />
        <ChoiceList
          choices={APPEARANCES.map((value) => ({ value, label: t(APPEARANCE_LABELS[value]) }))}
          value={appearance}
          onChange={(value) => savePreferences({ appearance: value })}
        />
      </BottomSheet>
      <BottomSheet isOpen={sheet === 'kerf'} title={t`Default kerf`} onClose={closeSheet}>
        {/* The field comes first, so that it stays in view above a keyboard in landscape. */}
        <NumericEntry
          label={t`Kerf width`}
          value={convertToUnit(defaultKerfMm, units)}
          unit={units}
          fractionDigits={getLengthFractionDigits(units, 'fine')}
          min={0}
          max={convertToUnit(MAX_KERF_MM, units)}
          onApply={(kerf) => savePreferences({ defaultKerfMm: convertFromUnit(kerf, units) })}
          onCancel={closeSheet}
        />
        <PreferenceFailureNotice failure={failure} />
        {failure === null && (
          <Text color="textSecondary" style={styles.explanation}>
            {t`New vector projects start with this kerf. Leave it at 0 if your cutting software adds its own.`}
          </Text>
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ explanation: { paddingHorizontal: spacing.xxs } });
