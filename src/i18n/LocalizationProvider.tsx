import './polyfills';

import { setupI18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';

import { createFormat } from './createFormat';
import { resolveLanguage, selectLanguageTag } from './languages';
import { FormatContext } from './useFormat';

/** Provides the messages and formats of the first of the phone's languages that has a catalog. */
export function LocalizationProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const languageTag = selectLanguageTag(useLocales().map((locale) => locale.languageTag));
  const i18n = useMemo(
    () =>
      setupI18n({
        locale: languageTag,
        messages: { [languageTag]: resolveLanguage(languageTag).messages },
      }),
    [languageTag],
  );
  const format = useMemo(() => createFormat(i18n), [i18n]);

  return (
    <I18nProvider i18n={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nProvider>
  );
}
