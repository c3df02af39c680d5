import { screen } from '@testing-library/react-native';

import type { Calibration } from '../../src/core/calibration/calibration';
import { EMPTY_MESH_DESIGN } from '../../src/core/mesh/meshDesign';
import type { ViewLabel } from '../../src/core/mesh/views';
import type { VectorDocument } from '../../src/core/vector/vectorDocument';
import { pressButton, pressEnabledButton } from './controlActions';
import { createPickedFile } from './createPickedFile';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { readPhoto } from './readPhoto';
import { renderApp } from './renderApp';
import { createTestServices } from './renderWithProviders';

/** The card in test/fixtures/views/front.jpg. */
const FRONT_CARD = {
  method: 'card',
  corners: [
    { xPx: 874.1, yPx: 218.8 },
    { xPx: 861.9, yPx: 507.1 },
    { xPx: 680.0, yPx: 499.2 },
    { xPx: 692.3, yPx: 210.9 },
  ],
} as const;

const VIEW_PHOTO_INFO = { widthPx: 1008, heightPx: 756, focalLength35Mm: 52 };

interface FrontOptions {
  readonly calibration?: Calibration;
  readonly outline?: VectorDocument | null;
}

/** Returns the path of a rendered view of a stepped block. */
export function getViewPhotoPath(label: ViewLabel): string {
  return `test/fixtures/views/${label}.jpg`;
}

/** Launches a fresh install and opens Capture for a new mesh project. */
export async function openMeshCapture(preparedPlatform?: TestPlatform): Promise<TestPlatform> {
  const { platform } = await renderApp({
    platform: preparedPlatform ?? (await createTestPlatform()),
  });
  await pressEnabledButton(/^Mesh/);
  await screen.findByText('New mesh');
  return platform;
}

/** Imports a photo into Capture's current slot, and waits until the project has `viewCount` views. */
export async function importView(
  platform: TestPlatform,
  viewCount: number,
  path = 'test/fixtures/photos/blank.jpg',
): Promise<void> {
  platform.photoLibrary.pickPhoto.mockResolvedValue(readPhoto(path));
  await pressEnabledButton(/gallery/i);
  await screen.findByText(new RegExp(`· ${viewCount} of 5$`));
}

/** Presses `buttonName`, and answers the file picker with `content`. */
export function pickStlFile(platform: TestPlatform, buttonName: string, content: string) {
  const file = createPickedFile(platform.files, 'Cube.stl', content);
  platform.filePicker.pickFile.mockResolvedValue(file);
  pressButton(buttonName);
  return file;
}

/** Starts a project from the STL file `content`, and waits for its model. */
export async function openStlProject(content: string): Promise<TestPlatform> {
  const platform = await openMeshCapture();
  pickStlFile(platform, 'Open STL', content);
  await screen.findByLabelText(/^3D model, /);
  return platform;
}

/** Launches the app and opens a stored project named Block, with the photo at each view's path. */
export async function openPhotoProject(
  pathsByLabel: Partial<Record<ViewLabel, string>>,
  { calibration = { reference: FRONT_CARD, thicknessMm: null }, outline = null }: FrontOptions = {},
) {
  const services = await createTestServices();
  const { writer, projects, meshes, sourceImages } = services.storage;
  const id = writer.createUuid();
  const entries = Object.entries(pathsByLabel) as [ViewLabel, string][];
  const newFiles = entries.map(([, path]) => ({
    path: sourceImages.createPhotoPath(id),
    data: readPhoto(path).data,
  }));
  const views = entries.map(([label], index) => ({
    label,
    photo: { ...VIEW_PHOTO_INFO, path: newFiles[index].path },
    calibration: label === 'front' ? calibration : null,
    mmPerPx: null,
    quarterTurnCount: 0 as const,
  }));
  const change = meshes.createDesignChange(id, { ...EMPTY_MESH_DESIGN, views, outline });
  await projects.createProject({ id, name: 'Block', type: 'mesh' }, { ...change, newFiles });
  await renderApp(services);
  await pressEnabledButton(/^Block/);
  await screen.findByRole('tab', { name: 'Check' });
  return { ...services, projectId: id };
}
