import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

function readAppDirection(): 'ltr' | 'rtl' {
  const appRoot = document.querySelector<HTMLElement>('[data-testid="app-root"]');
  return appRoot?.style.direction === 'rtl' ? 'rtl' : 'ltr';
}

/**
 * Copies the app's `direction` style to a `dir` prop. A phone resolves start and end styles from the
 * style, but react-native-web does so only from the prop.
 */
export function DirectionProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [direction, setDirection] = useState(readAppDirection);

  useEffect(() => {
    const observer = new MutationObserver(() => setDirection(readAppDirection()));
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
    return () => observer.disconnect();
  }, []);

  return (
    <View {...{ dir: direction }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
