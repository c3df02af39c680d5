import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorScheme } from '../../core/rendering/colors';
import { createRequiredContext } from '../../platform/createRequiredContext';
import { THEMES, type Theme } from './themes';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

interface ThemeProviderProps {
  /** Forces a scheme on the subtree. Without it, the subtree follows the system. */
  readonly scheme?: ColorScheme;
  readonly children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[scheme ?? systemScheme]}>{children}</ThemeContext>;
}
