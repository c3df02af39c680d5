import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { Badge } from '../../ui/components/Badge';
import { CaptureHint } from '../../ui/components/CaptureHint';
import { EmptyState } from '../../ui/components/EmptyState';
import { Screen } from '../../ui/components/Screen';
import { TopBar, useTopBarHeight } from '../../ui/components/TopBar';
import { radius, spacing, useLayout } from '../../ui/theme';
import { CAMERA_OBSTACLES } from './cameraObstacles';
import { CapturePanel, MIN_PANEL_CONTENT_HEIGHT } from './CapturePanel';
import { LevelIndicator } from './LevelIndicator';
import { useCamera, type CameraObstacle } from './useCamera';
import { useLevel } from './useLevel';
import { usePhotoImport } from './usePhotoImport';
import { Viewfinder } from './Viewfinder';

interface CaptureScreenProps {
  /** The project whose photo is retaken. Without it, the photo starts a new project. */
  readonly projectId?: string;
  /** False while another screen covers this one, which stops the camera. */
  readonly isFocused: boolean;
  readonly onClose: () => void;
  readonly onImported: (projectId: string) => void;
}

/** Photographs or imports the photo of a vector project. It needs the dark theme. */
export function CaptureScreen({
  projectId,
  isFocused,
  onClose,
  onImported,
}: CaptureScreenProps): ReactNode {
  const { t } = useLingui();
  const { Preview } = usePlatform().camera;
  const { panelPadding, bottomPadding } = useLayout();
  const topBarHeight = useTopBarHeight();
  // The preview keeps this size when a notice makes the panel taller.
  const minPanelHeight = panelPadding + MIN_PANEL_CONTENT_HEIGHT + bottomPadding;
  const [panelHeight, setPanelHeight] = useState(minPanelHeight);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const camera = useCamera(isFocused);
  const { obstacle, isRunning, isReady, previewRef, reportReady, reportError } = camera;
  const photoImport = usePhotoImport({
    target: {
      projectId,
      projectType: 'vector',
      viewLabel: 'single',
      formatProjectName: (ordinal) => t`Part ${ordinal}`,
    },
    onImported,
  });
  const isAiming = isReady && photoImport.state.status !== 'importing';
  const level = useLevel(isAiming);

  return (
    <Screen>
      {isRunning && (
        <View
          style={[styles.preview, { top: topBarHeight, bottom: minPanelHeight - radius.panel }]}
        >
          <Preview
            ref={previewRef}
            isTorchOn={isTorchOn}
            onReady={reportReady}
            onError={reportError}
          />
        </View>
      )}
      <TopBar
        title={projectId === undefined ? t`New vector` : t`Retake photo`}
        backIcon="close"
        onBack={onClose}
        action={level.isLevel && <Badge tone="accent" size="large" icon={Check} label={t`Level`} />}
      />
      <View style={[styles.overlay, { marginBottom: panelHeight }]}>
        <Viewfinder isDimmed={!isReady}>
          {obstacle !== null && <ObstacleExplanation obstacle={obstacle} />}
          {level.isLevel !== null && <LevelIndicator level={level} />}
        </Viewfinder>
        {obstacle === null && (
          <View style={[styles.hint, { paddingHorizontal: panelPadding }]}>
            <CaptureHint
              icon={CreditCard}
              message={t`Place card or ruler flat beside the part`}
              detail={t`Any gift or loyalty card works`}
            />
          </View>
        )}
      </View>
      <CapturePanel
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
  preview: { position: 'absolute', start: 0, end: 0 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  hint: { paddingBottom: spacing.md, pointerEvents: 'none' },
  explanation: { flexGrow: 1, justifyContent: 'center' },
});
