import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height that the on-screen keyboard covers, which is 0 while it is closed. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
