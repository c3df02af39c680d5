import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorScheme } from '../core/rendering/colors';
import { prioritizeLanguage } from '../i18n/languages';
import { LocalizationProvider } from '../i18n/LocalizationProvider';
import { useLayoutDirection } from '../i18n/useLayoutDirection';
import { usePlatform } from '../platform/PlatformContext';
import { ThemeProvider, useTheme } from '../ui/theme';
import { usePhoneLanguageTags } from './usePhoneLanguageTags';

interface AppearanceProviderProps {
  /** Without it, the app follows the system. */
  readonly scheme?: ColorScheme;
  /** Without it, the app follows the phone's languages. */
  readonly languageCode?: string | null;
  readonly children: ReactNode;
}

/** Provides the language, the layout direction and the theme. */
export function AppearanceProvider({
  scheme,
  languageCode = null,
  children,
}: AppearanceProviderProps): ReactElement {
  const { system } = usePlatform();
  const phoneLanguageTags = usePhoneLanguageTags();
  useEffect(() => system.setColorScheme(scheme ?? null), [scheme, system]);

  return (
    <LocalizationProvider
      preferredLanguageTags={prioritizeLanguage(phoneLanguageTags, languageCode)}
    >
      <ThemeProvider scheme={scheme}>
        <RootView>{children}</RootView>
      </ThemeProvider>
    </LocalizationProvider>
  );
}

function RootView({ children }: { readonly children: ReactNode }): ReactElement {
  const direction = useLayoutDirection();
  const { colors } = useTheme();
  return (
    <View testID="app-root" style={{ flex: 1, direction, backgroundColor: colors.background }}>
      {children}
    </View>
  );
}
