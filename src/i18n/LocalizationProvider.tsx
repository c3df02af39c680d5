import { I18nProvider } from '@lingui/react';
import { useMemo, type ReactNode } from 'react';

import { createFormat } from './createFormat';
import { createI18n } from './createI18n';
import { selectLanguageTag } from './languages';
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
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
  const format = useMemo(() => createFormat(i18n), [i18n]);

  return (
    <I18nProvider i18n={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nProvider>
  );
}
