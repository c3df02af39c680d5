import './polyfills';

import { setupI18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { useMemo, type ReactNode } from 'react';

import { createFormat } from './createFormat';
import { resolveLanguage, selectLanguageTag } from './languages';
import { FormatContext } from './useFormat';

interface LocalizationProviderProps {
  /** BCP 47 tags, most preferred first. */
  readonly preferredLanguageTags: readonly string[];
  readonly children: ReactNode;
}

/** Provides the messages and formats of the first preferred language that has a catalog. */
export function LocalizationProvider({
  preferredLanguageTags,
  children,
}: LocalizationProviderProps): ReactNode {
  const languageTag = selectLanguageTag(preferredLanguageTags);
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
