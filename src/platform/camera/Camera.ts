import type { ComponentType, Ref } from 'react';

import type { SourcePhoto } from '../photos/SourcePhoto';

/** `requestable`: the system will show its prompt. `denied`: only its settings can grant access. */
export type CameraPermission = 'granted' | 'requestable' | 'denied';

export interface CameraPreviewHandle {
  /** Takes a photo at the sensor's full size. Call it only after `onReady`. */
  capturePhoto(): Promise<SourcePhoto>;
}

export interface CameraPreviewProps {
  readonly ref: Ref<CameraPreviewHandle>;
  readonly isTorchOn: boolean;
  readonly onReady: () => void;
  /** Called when the camera cannot start, for example while another app holds it. */
  readonly onError: (error: Error) => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent with the back camera's image. The camera runs only while this is mounted. */
  readonly Preview: ComponentType<CameraPreviewProps>;
}
