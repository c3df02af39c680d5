import { useLingui } from '@lingui/react/macro';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { LARGE_TEXT_FONT_SCALE, spacing } from '../../ui/theme';
import { ShutterButton } from './ShutterButton';

interface CameraControlsProps {
  readonly isCameraReady: boolean;
  readonly isCaptureDisabled: boolean;
  readonly isCapturing: boolean;
  readonly isTorchOn: boolean;
  readonly onCapture: () => void;
  readonly onOpenGallery: () => void;
  readonly onToggleTorch: () => void;
}

export function CameraControls({
  isCameraReady,
  isCaptureDisabled,
  isCapturing,
  isTorchOn,
  onCapture,
  onOpenGallery,
  onToggleTorch,
}: CameraControlsProps): ReactNode {
  const { t } = useLingui();
  return (
    <View testID="camera-controls" style={styles.row}>
      <LabelledIconButton
        icon={Images}
        accessibilityLabel={t`Gallery`}
        isDisabled={isCaptureDisabled}
        onPress={onOpenGallery}
      />
      <ShutterButton
        isCapturing={isCapturing}
        isDisabled={!isCameraReady || isCaptureDisabled}
        onPress={onCapture}
      />
      <LabelledIconButton
        icon={isTorchOn ? Flashlight : FlashlightOff}
        accessibilityLabel={t`Torch`}
        isSelected={isTorchOn}
        isDisabled={!isCameraReady}
        onPress={onToggleTorch}
      />
    </View>
  );
}

function LabelledIconButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return (
    <View style={styles.labelledButton}>
      <IconButton variant="muted" {...props} />
      <Text
        aria-hidden
        variant="label"
        weight={400}
        align="center"
        color={props.isSelected ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
      >
        {props.accessibilityLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxs,
  },
  labelledButton: { width: 92, flexShrink: 1, alignItems: 'center', gap: 3 },
});
