import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  Camera,
  CameraPermission,
  CameraPreviewProps,
} from '../../src/platform/camera/Camera';
import type { SourcePhoto } from '../../src/platform/photos/SourcePhoto';
import { readSamplePhoto } from './readPhoto';

/** A camera whose state a test sets. Its preview has the test id `camera-preview`. */
export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  /** The permission after the user answers the system's prompt. */
  promptAnswer: CameraPermission = 'granted';
  /** When set, a preview that mounts reports it instead of becoming ready. */
  startError: Error | null = null;
  isTorchOn = false;

  readonly capturePhoto = jest.fn(async (): Promise<SourcePhoto> => readSamplePhoto());

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'requestable') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  readonly Preview = ({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) => {
    useImperativeHandle(ref, () => ({ capturePhoto: this.capturePhoto }));
    useEffect(() => {
      this.isTorchOn = isTorchOn;
    }, [isTorchOn]);
    useEffect(() => (this.startError ? onError(this.startError) : onReady()), []);
    return <View testID="camera-preview" />;
  };
}
