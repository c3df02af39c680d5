import { deflateSync } from 'node:zlib';

import { screen } from '@testing-library/react-native';

import { createPngChunk } from '../../src/engine/photos/pngContainer';
import { pressButton, selectTab } from '../support/controlActions';
import { createTestServices } from '../support/renderWithProviders';
import { RULER_CALIBRATION } from '../support/storedVectorProject';
import { findOutlineSize, openPlateProject } from '../support/vectorEditorActions';

const SIDE_PX = 1200;
const MARGIN_PX = 180;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** Returns a greyscale PNG of a black plate on white, with white dots in a grid of `dotsPerSide` × `dotsPerSide`. */
function createDottedPhoto(dotsPerSide: number): Buffer {
  const pitchPx = (SIDE_PX - 2 * MARGIN_PX) / dotsPerSide;
  const getDistance = (px: number) => ((px - MARGIN_PX) % pitchPx) - pitchPx / 2;
  // Each row starts with its filter type, 0.
  const rows = Array.from({ length: SIDE_PX }, () => Buffer.alloc(SIDE_PX + 1, 255).fill(0, 0, 1));
  for (let y = MARGIN_PX; y < SIDE_PX - MARGIN_PX; y++) {
    for (let x = MARGIN_PX; x < SIDE_PX - MARGIN_PX; x++) {
      rows[y][x + 1] = Math.hypot(getDistance(x), getDistance(y)) < 0.3 * pitchPx ? 255 : 0;
    }
  }
  const header = Buffer.alloc(13);
  header.writeUInt32BE(SIDE_PX, 0);
  header.writeUInt32BE(SIDE_PX, 4);
  header.writeUInt8(8, 8);
  return Buffer.concat([
    PNG_SIGNATURE,
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflateSync(Buffer.concat(rows))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Traces the photo in the editor, and returns the number of views on its Contours tab. */
async function openDottedPhoto(dotsPerSide: number) {
  const services = await createTestServices();
  const { projects, sourceImages, vectorDocuments } = services.storage;
  const path = sourceImages.createPhotoPath('dots');
  const photo = { path, widthPx: SIDE_PX, heightPx: SIDE_PX, focalLength35Mm: null };
  const data = createDottedPhoto(dotsPerSide).toString('base64');
  await projects.createProject(
    { id: 'dots', name: 'Plate', type: 'vector' },
    sourceImages.createPhotoChange('dots', 'single', photo, data),
    sourceImages.createCalibrationChange('dots', 'single', RULER_CALIBRATION, 0.1),
  );
  await openPlateProject(services);
  await findOutlineSize();
  selectTab('Contours');
  const viewCount = screen.root.findAll(({ type }) => typeof type === 'string').length;
  pressButton('Back');
  await screen.findByRole('button', { name: /^Plate/ });
  screen.unmount();
  return { viewCount, contourCount: (await vectorDocuments.getDocument('dots')).paths.length };
}

let noisy: Awaited<ReturnType<typeof openDottedPhoto>>;

beforeAll(async () => {
  noisy = await openDottedPhoto(60);
});

test('a photo of 3,600 dots gives thousands of contours, and at most 3,000', () => {
  expect(noisy.contourCount).toBeGreaterThan(2000);
  expect(noisy.contourCount).toBeLessThanOrEqual(3000);
});

test('thousands of contours take no more views than 101', async () => {
  const plain = await openDottedPhoto(10);

  expect(plain.contourCount).toBe(101);
  expect(noisy.viewCount).toBeLessThanOrEqual(plain.viewCount);
});
