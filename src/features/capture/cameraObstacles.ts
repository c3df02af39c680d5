import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';

import type { IconComponent } from '../../ui/components/Icon';
import type { CameraObstacle } from './useCamera';

interface ObstacleDescription {
  readonly icon: IconComponent;
  readonly title: MessageDescriptor;
  readonly message: MessageDescriptor;
  readonly actionLabel: MessageDescriptor;
}

export const CAMERA_OBSTACLES: Readonly<Record<CameraObstacle, ObstacleDescription>> = {
  requestable: {
    icon: Camera,
    title: msg`Photograph your part`,
    message: msg`Photo CAD needs the camera to trace a part. Photos are processed here and never uploaded.`,
    actionLabel: msg`Use the camera`,
  },
  denied: {
    icon: CameraOff,
    title: msg`Camera access is off`,
    message: msg`Allow the camera in your phone’s settings to photograph a part. Photos are processed here and never uploaded.`,
    actionLabel: msg`Open settings`,
  },
  failed: {
    icon: CameraOff,
    title: msg`The camera didn’t start`,
    message: msg`Close other apps that use the camera and try again, or import a photo.`,
    actionLabel: msg`Try again`,
  },
};
