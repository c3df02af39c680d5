import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Calibration } from '../../src/core/calibration/calibration';
import type { LengthUnit } from '../../src/core/units';
import type { VectorDocument } from '../../src/core/vector/vectorDocument';
import { CalibrationScreen } from '../../src/features/calibration';
import { pressButton } from './controlActions';
import { readPhoto } from './readPhoto';
import { createTestServices, renderWithProviders } from './renderWithProviders';

// No layout runs under jest, so the canvas maps one photo pixel to one screen point.

const PROJECT_ID = 'project';
/** Two cards of 342 × 216 px, whose top left corners are at (100, 200) and (450, 800). */
export const TWO_CARDS = {
  file: 'test/fixtures/photos/two-cards.jpg',
  widthPx: 900,
  heightPx: 1200,
};
export const BLANK = { file: 'test/fixtures/photos/blank.jpg', widthPx: 600, heightPx: 800 };
export const PAPER = { file: 'dev/photos/paper.jpg', widthPx: 1512, heightPx: 2016 };
export const NO_REFERENCE = { file: 'dev/photos/no-reference.jpg', widthPx: 1512, heightPx: 2016 };

export const STORED_RULER: Calibration = {
  reference: {
    method: 'ruler',
    lengthMm: 100,
    endpoints: [
      { xPx: 100, yPx: 100 },
      { xPx: 500, yPx: 100 },
    ],
  },
  thicknessMm: null,
};

export async function renderCalibration(
  { file, ...size }: typeof TWO_CARDS,
  stored?: Calibration,
  { units = 'mm', outline }: { units?: LengthUnit; outline?: VectorDocument } = {},
) {
  const services = await createTestServices();
  await services.storage.preferences.updatePreferences({ units });
  const { projects, sourceImages, vectorDocuments } = services.storage;
  const photo = { ...size, focalLength35Mm: 27, path: sourceImages.createPhotoPath(PROJECT_ID) };
  await projects.createProject(
    { id: PROJECT_ID, name: 'Part', type: 'vector' },
    sourceImages.createPhotoChange(PROJECT_ID, 'single', photo, readPhoto(file).data),
    ...(stored ? [sourceImages.createCalibrationChange(PROJECT_ID, 'single', stored, 1)] : []),
    ...(outline ? [vectorDocuments.createDocumentChange(PROJECT_ID, outline)] : []),
  );
  const onSaved = jest.fn();
  const onBack = jest.fn();
  await renderWithProviders(
    <CalibrationScreen
      projectId={PROJECT_ID}
      viewLabel="single"
      onBack={onBack}
      onRetake={jest.fn()}
      onSaved={onSaved}
    />,
    services,
  );
  await screen.findByRole('button', { name: 'Continue' });

  const getStoredImage = () => sourceImages.getSourceImage(PROJECT_ID, 'single');

  async function saveWith(buttonName: string) {
    pressButton(buttonName);
    await waitFor(() => expect(onSaved).toHaveBeenCalled());
    return getStoredImage();
  }

  return { ...services, getStoredImage, saveWith, onBack };
}

/** Runs the accessibility actions of the handle `label` in order, as a screen reader does. */
export function runHandleActions(label: string, actionNames: readonly string[]) {
  for (const actionName of actionNames) {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  }
}
