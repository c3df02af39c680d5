import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { EmptyState } from '../../ui/components/EmptyState';
import { Screen } from '../../ui/components/Screen';
import { TopBar, useTopBarHeight } from '../../ui/components/TopBar';
import { useMeasuredHeight } from '../../ui/components/useMeasuredHeight';
import { radius, spacing, useLayout } from '../../ui/theme';
import { CAMERA_OBSTACLES } from './cameraObstacles';
import { CapturePanel, MIN_PANEL_CONTENT_HEIGHT, type CapturePanelSlots } from './CapturePanel';
import { useSidePanelWidth } from './CaptureSurface';
import { LevelIndicator } from './LevelIndicator';
import { useCamera, type CameraObstacle } from './useCamera';
import { useLevel } from './useLevel';
import type { PhotoImport } from './usePhotoImport';
import { Viewfinder } from './Viewfinder';

interface CaptureLayoutProps extends CapturePanelSlots {
  readonly title: string;
  /** False while another screen covers this one, which stops the camera. */
  readonly isFocused: boolean;
  readonly photoImport: PhotoImport;
  /** `isLevel` is null while the level guide is off. */
  readonly renderBarAction: (isLevel: boolean | null) => ReactNode;
  /** Both hints are shown only over a camera image, while a photo can be taken. */
  readonly topHint?: ReactNode;
  readonly bottomHint: ReactNode;
  /** The height that `panelHeader` adds to the panel at rest. */
  readonly panelHeaderHeight?: number;
  readonly overlays?: ReactNode;
  readonly onClose: () => void;
}

/** The camera, its level guide and its controls, for any project type. It needs the dark theme. */
export function CaptureLayout({
  title,
  isFocused,
  photoImport,
  renderBarAction,
  topHint,
  bottomHint,
  panelHeaderHeight = 0,
  overlays,
  onClose,
  ...panelSlots
}: CaptureLayoutProps): ReactNode {
  const { Preview } = usePlatform().camera;
  const { panelPadding, bottomPadding, sideInset } = useLayout();
  const topBarHeight = useTopBarHeight();
  // The preview keeps this size when a notice makes the panel taller.
  const minPanelHeight =
    panelPadding + panelHeaderHeight + MIN_PANEL_CONTENT_HEIGHT + bottomPadding;
  const [panelHeight, setPanelHeight] = useState(minPanelHeight);
  const sidePanelWidth = useSidePanelWidth();
  // The preview reaches behind the panel's rounded corners.
  const previewInsets =
    sidePanelWidth > 0
      ? { end: sidePanelWidth - radius.panel }
      : { bottom: minPanelHeight - radius.panel };
  const overlayMargins =
    sidePanelWidth > 0
      ? { marginStart: sideInset, marginEnd: sidePanelWidth, marginBottom: bottomPadding }
      : { marginBottom: panelHeight };
  const [topHintHeight, measureTopHint] = useMeasuredHeight();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const camera = useCamera(isFocused);
  const { obstacle, isRunning, isReady, previewRef, reportReady, reportError } = camera;
  const isBusy = photoImport.state.status === 'importing' || Boolean(panelSlots.busyStatus);
  const canCapture = !isBusy && !panelSlots.isCaptureDisabled;
  const level = useLevel(isReady && canCapture);
  const hintStyle = [styles.hint, { paddingHorizontal: panelPadding }];

  return (
    <Screen overlays={overlays}>
      {isRunning && (
        <View style={[styles.preview, { top: topBarHeight }, previewInsets]}>
          <Preview
            ref={previewRef}
            isTorchOn={isTorchOn}
            onReady={reportReady}
            onError={reportError}
          />
        </View>
      )}
      <TopBar
        title={title}
        backIcon="close"
        onBack={onClose}
        action={renderBarAction(level.isLevel)}
      />
      <View style={[styles.overlay, overlayMargins]}>
        <Viewfinder isDimmed={!isReady}>
          {obstacle !== null && <ObstacleExplanation obstacle={obstacle} />}
          {level.isLevel !== null && (
            <>
              {/* Equal spacers centre the ring, until it would reach the top hint. */}
              <View style={[styles.spacer, { minHeight: topHintHeight }]} />
              <LevelIndicator level={level} />
              <View style={styles.spacer} />
            </>
          )}
        </Viewfinder>
        {obstacle === null && canCapture && (
          <>
            <View onLayout={measureTopHint} style={[hintStyle, styles.topHint]}>
              {topHint}
            </View>
            <View style={[hintStyle, styles.bottomHint]}>{bottomHint}</View>
          </>
        )}
      </View>
      <CapturePanel
        {...panelSlots}
        camera={camera}
        photoImport={photoImport}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onHeightChange={setPanelHeight}
      />
    </Screen>
  );
}

function ObstacleExplanation({ obstacle }: { readonly obstacle: CameraObstacle }): ReactNode {
  const { t } = useLingui();
  const { icon, title, message } = CAMERA_OBSTACLES[obstacle];
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.explanation}>
      <EmptyState icon={icon} title={t(title)} message={t(message)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', start: 0, end: 0, bottom: 0 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  hint: { pointerEvents: 'none' },
  topHint: { position: 'absolute', top: spacing.lg, start: 0, end: 0, paddingBottom: spacing.xxs },
  bottomHint: { paddingBottom: spacing.md },
  spacer: { flex: 1, pointerEvents: 'none' },
  explanation: { flexGrow: 1, justifyContent: 'center' },
});
