import { screen } from '@testing-library/react-native';

import type { Point } from '../../src/core/geometry/point';
import type { VectorDocument } from '../../src/core/vector/vectorDocument';
import { dragThroughScreenPoints, tapScreenPoint } from './canvasGestures';
import { pressButton, pressEnabledButton, selectTab } from './controlActions';
import { renderApp } from './renderApp';
import { createTestServices, type TestServices } from './renderWithProviders';
import { storeVectorProject } from './storedVectorProject';

export function openCadTool(name: string): void {
  selectTab('Contours');
  pressButton('Tools');
  pressButton(name);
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
  await pressEnabledButton(/^Plate/);
}

/** Stores a project named Plate, opens it and waits for its outline. */
export async function openVectorEditor(
  vectorDocument?: VectorDocument,
  photoData?: string,
): Promise<TestServices> {
  const services = await createTestServices();
  await storeVectorProject(services.storage, { vectorDocument, photoData });
  await openPlateProject(services);
  await findOutlineSize();
  return services;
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
