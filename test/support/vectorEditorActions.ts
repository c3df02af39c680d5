import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../../src/core/geometry/point';
import { renderApp } from './renderApp';
import type { TestServices } from './renderWithProviders';

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function selectTab(name: string): void {
  fireEvent.press(screen.getByRole('tab', { name }));
}

/** Opens the keyboard of the field `label`, which must be selected, and applies `text`. */
export function typeValue(label: string, text: string): void {
  pressButton(label);
  fireEvent.changeText(screen.getByLabelText(label), text);
  pressButton('Apply');
}

/** Waits for the canvas, and returns the overall size that it announces. */
export async function findOutlineSize(): Promise<{ width: number; height: number }> {
  const canvas = await screen.findByLabelText(/^Outline, /);
  const [width, height] = canvas.props.accessibilityLabel.match(/[\d.]+/g).map(Number);
  return { width, height };
}

/** Launches the app and opens its only project, which is named Plate. */
export async function openPlateProject({ platform }: TestServices): Promise<void> {
  await renderApp({ platform });
  fireEvent.press(await screen.findByRole('button', { name: /^Plate/ }));
}

export function getFieldValue(label: string): string {
  return screen.getAllByLabelText(label)[0].props.accessibilityValue.text;
}

/** Gesture callbacks and derived values reach the UI runtime a frame after the render. */
async function waitForUiRuntime(): Promise<void> {
  await act(() => new Promise((resolve) => requestAnimationFrame(() => setImmediate(resolve))));
}

/** Drags on the canvas. Without a layout, its screen points are drawing points with y negated. */
export async function dragOnCanvas(points: readonly Point[]): Promise<void> {
  const events = points.map(({ x, y }) => ({ x, y: -y, numberOfPointers: 1 }));
  await waitForUiRuntime();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('canvas-pan'), [
      { ...events[0], state: State.BEGAN },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...events[events.length - 1], state: State.END },
    ]),
  );
}

export async function tapCanvas({ x, y }: Point): Promise<void> {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ x, y: -y, state }));
  await waitForUiRuntime();
  await act(async () => fireGestureHandler(getByGestureTestId('canvas-tap'), events));
}
