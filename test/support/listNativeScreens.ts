import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Returns the native view of each screen in the navigation stack, from the first to the top one. */
export function listNativeScreens(): ReactTestInstance[] {
  return screen.UNSAFE_root.findAll(({ type }) => String(type) === 'RNSScreen');
}
