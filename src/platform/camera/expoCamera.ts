import { Camera as CameraPermissions, type PermissionResponse } from 'expo-camera';

import type { Camera, CameraPermission } from './Camera';
import { ExpoCameraPreview } from './ExpoCameraPreview';

function parsePermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

export const expoCamera: Camera = {
  getPermission: async () => parsePermission(await CameraPermissions.getCameraPermissionsAsync()),
  requestPermission: async () =>
    parsePermission(await CameraPermissions.requestCameraPermissionsAsync()),
  Preview: ExpoCameraPreview,
};
