import { renderHook } from '@testing-library/react-native';
import { ReduceMotion } from 'react-native-reanimated';

import { duration, useFadeTiming, useHeightTransition, useTiming } from './motion';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

describe('with reduced motion', () => {
  test('an entrance takes 120 ms', () => {
    const { result } = renderHook(() => useFadeTiming(duration.panel));

    expect(result.current).toMatchObject({ duration: 120, reduceMotion: ReduceMotion.Never });
  });

  test('a change of height has no transition', () => {
    const { result } = renderHook(useHeightTransition);

    expect(result.current).toBeNull();
  });

  test('a movement leaves Reanimated to skip it', () => {
    const { result } = renderHook(() => useTiming(duration.panel));

    expect(result.current.reduceMotion).toBeUndefined();
  });
});
