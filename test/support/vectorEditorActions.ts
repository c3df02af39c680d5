import { fireEvent, screen } from '@testing-library/react-native';

import type { Point } from '../../src/core/geometry/point';
import { dragThroughScreenPoints, tapScreenPoint } from './canvasGestures';
import { renderApp } from './renderApp';
import type { TestServices } from './renderWithProviders';

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function selectTab(name: string): void {
  fireEvent.press(screen.getByRole('tab', { name }));
}

export function openCadTool(name: string): void {
  selectTab('Contours');
  pressButton('Tools');
  pressButton(name);
}

/** Applies `text` in the open entry `label`. */
export function applyEntry(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
  pressButton('Apply');
}

/** Opens the keyboard of the field `label`, which must be selected, and applies `text`. */
export function typeValue(label: string, text: string): void {
  pressButton(label);
  applyEntry(label, text);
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
  const { props } = screen.getAllByLabelText(label)[0];
  // A read-only field is a View, whose mock does not translate the aria prop.
  return props['aria-valuetext'] ?? props.accessibilityValue.text;
}

/** Without a layout, the screen point of a drawing point only has its y negated. */
function convertToScreenPoint({ x, y }: Point): Point {
  return { x, y: -y };
}

export function dragOnCanvas(points: readonly Point[]): Promise<void> {
  return dragThroughScreenPoints(points.map(convertToScreenPoint));
}

export function tapCanvas(point: Point): Promise<void> {
  return tapScreenPoint(convertToScreenPoint(point));
}
