import { readPhoto } from './readPhoto';
import { createTestServices } from './renderWithProviders';
import { RULER_CALIBRATION } from './storedVectorProject';

export const SQUARE_PHOTO_DATA = readPhoto('test/fixtures/photos/square-100mm.jpg').data;

/** Stores a vector project named Plate, whose calibrated photo has not been traced. */
export async function storePhotoProject(
  calibration = RULER_CALIBRATION,
  photoData = SQUARE_PHOTO_DATA,
) {
  const services = await createTestServices();
  const { projects, sourceImages, writer } = services.storage;
  const id = writer.createUuid();
  const photoPath = sourceImages.createPhotoPath(id);
  const photo = { path: photoPath, widthPx: 1200, heightPx: 900, focalLength35Mm: 26 };
  await projects.createProject(
    { id, name: 'Plate', type: 'vector' },
    sourceImages.createPhotoChange(id, 'single', photo, photoData),
    sourceImages.createCalibrationChange(id, 'single', calibration, 0.1),
  );
  return { ...services, id, photoPath };
}
