import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { PHOTO_JPEG_QUALITY } from '../../core/photoLimits';
import { consumeTemporaryFile } from '../files/fileOperations';
import type { CameraPreviewProps } from './Camera';
import { readExifFocalLength } from './readExifFocalLength';

const SENSOR_ASPECT_RATIO = 4 / 3;

/**
 * Returns the smallest size of the sensor's shape that covers `parent`. iOS crops each photo to the
 * view's shape, which would discard pixels and invalidate the 35 mm equivalent focal length.
 */
function computeViewSize(parent: LayoutRectangle): { width: number; height: number } {
  const aspectRatio = parent.width > parent.height ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO;
  const width = Math.max(parent.width, parent.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

export function ExpoCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [parentLayout, setParentLayout] = useState<LayoutRectangle | null>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({
        quality: PHOTO_JPEG_QUALITY,
        exif: true,
      });
      if (!picture) {
        throw new Error('capturePhoto was called before the camera was ready');
      }
      return {
        data: await consumeTemporaryFile(picture.uri),
        focalLength35Mm: readExifFocalLength(picture.exif),
      };
    },
  }));

  return (
    <View style={styles.container} onLayout={(event) => setParentLayout(event.nativeEvent.layout)}>
      {parentLayout && (
        <CameraView
          ref={cameraRef}
          style={computeViewSize(parentLayout)}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={onReady}
          onMountError={({ message }) => onError(new Error(message))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
