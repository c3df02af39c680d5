import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['handles back on the top screen', true, 1],
  ['passes back on below another screen', false, 0],
])('useAndroidBack %s', (_, isFocused, expectedCallCount) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(true, onBack), {
    wrapper: ({ children }) => (
      <NavigationContext value={{ isFocused: () => isFocused }}>{children}</NavigationContext>
    ),
  });
  const [[, listener]] = addEventListener.mock.calls;

  expect(listener()).toBe(isFocused);
  expect(onBack).toHaveBeenCalledTimes(expectedCallCount);
});
