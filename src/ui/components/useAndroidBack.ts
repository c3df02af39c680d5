import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's back action while `isEnabled`. The handler enabled last takes precedence. A
 * screen stays mounted below the next one, and its handlers then pass the action on.
 */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent((): boolean => {
    const isScreenOnTop = navigation?.isFocused() ?? true;
    if (isScreenOnTop) {
      onBack();
    }
    return isScreenOnTop;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
