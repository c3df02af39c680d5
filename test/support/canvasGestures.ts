import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ScreenPoint } from '../../src/ui/canvas/viewTransform';

/** Gesture callbacks and derived values reach the UI runtime a frame after the render. */
export async function waitForUiRuntime(): Promise<void> {
  await act(() => new Promise((resolve) => requestAnimationFrame(() => setImmediate(resolve))));
}

export async function fireGesture(
  testId: string,
  events: Parameters<typeof fireGestureHandler>[1],
): Promise<void> {
  await waitForUiRuntime();
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Drags one finger through `points` on the canvas that is showing. */
export async function dragThroughScreenPoints(points: readonly ScreenPoint[]): Promise<void> {
  const events = points.map((point) => ({ ...point, numberOfPointers: 1 }));
  await fireGesture('canvas-pan', [
    { ...events[0], state: State.BEGAN },
    ...events.map((event) => ({ ...event, state: State.ACTIVE })),
    { ...events[events.length - 1], state: State.END },
  ]);
}

export async function tapScreenPoint(point: ScreenPoint): Promise<void> {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state }));
  await fireGesture('canvas-tap', events);
}
