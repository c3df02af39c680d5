import { useLingui } from '@lingui/react/macro';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../../ui/components/Button';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { ProgressStatus } from '../../ui/components/ProgressStatus';
import { MAX_CONTENT_WIDTH, spacing, useLayout } from '../../ui/theme';
import { CameraControls } from './CameraControls';
import { CAMERA_OBSTACLES } from './cameraObstacles';
import { CaptureSurface } from './CaptureSurface';
import { SHUTTER_SIZE } from './ShutterButton';
import type { CameraControl } from './useCamera';
import type { PhotoImport } from './usePhotoImport';

export const MIN_PANEL_CONTENT_HEIGHT = SHUTTER_SIZE + 2 * spacing.xxs;

export interface CapturePanelSlots {
  /** Shown above the controls. */
  readonly panelHeader?: ReactNode;
  /** The progress of another task. It replaces the controls. */
  readonly busyStatus?: ReactNode;
  /** Disables the shutter and the gallery. `panelHeader` says why. */
  readonly isCaptureDisabled?: boolean;
}

interface CapturePanelProps extends CapturePanelSlots {
  readonly camera: CameraControl;
  readonly photoImport: PhotoImport;
  readonly isTorchOn: boolean;
  readonly onToggleTorch: () => void;
  readonly onHeightChange: (height: number) => void;
}

export function CapturePanel({
  panelHeader,
  busyStatus,
  onHeightChange,
  ...actionProps
}: CapturePanelProps): ReactNode {
  const { t } = useLingui();
  const { panelPadding } = useLayout();
  const { state, cancelImport } = actionProps.photoImport;

  return (
    <CaptureSurface onHeightChange={onHeightChange}>
      <View style={[styles.content, { paddingHorizontal: panelPadding }]}>
        {state.status === 'failed' && (
          <InlineNotice
            tone="error"
            title={t(state.failure.title)}
            message={t(state.failure.message)}
            action={state.retry && { label: t`Try again`, onPress: state.retry }}
          />
        )}
        {panelHeader}
        {state.status === 'importing' ? (
          <ProgressStatus
            title={t`Preparing the photo`}
            detail={t`It stays on this phone.`}
            progress={null}
            onCancel={cancelImport}
          />
        ) : (
          busyStatus || <CaptureActions {...actionProps} />
        )}
      </View>
    </CaptureSurface>
  );
}

function CaptureActions({
  camera,
  photoImport: { state, startImport },
  isTorchOn,
  isCaptureDisabled = false,
  onToggleTorch,
}: Omit<CapturePanelProps, 'onHeightChange'>): ReactNode {
  const { t } = useLingui();
  const { photoLibrary, haptics } = usePlatform();
  const openGallery = (): void =>
    startImport('file', (onPicked) => photoLibrary.pickPhoto(onPicked));

  function capturePhoto(): void {
    haptics.playFeedback('mediumImpact');
    startImport('camera', camera.capturePhoto);
  }

  if (camera.obstacle === null) {
    return (
      // A disabled button passes its press on to this view.
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isCaptureDisabled ? () => haptics.playFeedback('warning') : undefined}
      >
        <CameraControls
          isCameraReady={camera.isReady}
          isCaptureDisabled={isCaptureDisabled}
          isCapturing={state.status === 'loading' && state.origin === 'camera'}
          isTorchOn={isTorchOn}
          onCapture={capturePhoto}
          onOpenGallery={openGallery}
          onToggleTorch={onToggleTorch}
        />
      </Pressable>
    );
  }
  return (
    <>
      <Button
        label={t(CAMERA_OBSTACLES[camera.obstacle].actionLabel)}
        onPress={camera.resolveObstacle}
      />
      <Button
        variant="secondary"
        icon={Images}
        label={t`Import from gallery`}
        isDisabled={isCaptureDisabled}
        onPress={openGallery}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: MIN_PANEL_CONTENT_HEIGHT,
    alignSelf: 'center',
    gap: spacing.md,
  },
});
