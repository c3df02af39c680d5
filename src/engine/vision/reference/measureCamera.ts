import type { PhotoInfo, Reference } from '../../../core/calibration/calibration';
import type { CameraModel } from '../../../core/calibration/camera';
import { solveCamera } from '../../../core/calibration/solveCamera';
import type { RgbaImage } from '../../photos/RgbaImage';

export function measureCamera(
  _image: RgbaImage,
  reference: Reference,
  photoInfo: PhotoInfo,
): CameraModel | null {
  return solveCamera(reference, photoInfo);
}
