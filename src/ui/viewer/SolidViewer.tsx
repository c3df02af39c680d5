import { useLingui } from '@lingui/react/macro';
import { GLView } from 'expo-gl';
import Box from 'lucide-react-native/icons/box';
import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { computeBoundingRadius } from '../../core/geometry/vector3';
import { DEFAULT_CAMERA_ANGLES, type CameraAngles } from '../../core/rendering/camera';
import type { DisplayMesh } from '../../core/rendering/displayMesh';
import { DimensionedCanvas } from '../canvas/DimensionedCanvas';
import type { DimensionGeometries } from '../canvas/dimensions/dimension';
import { useCanvasFrame } from '../canvas/useCanvasFrame';
import { Icon } from '../components/Icon';
import { InlineNotice } from '../components/InlineNotice';
import { LoadingState } from '../components/LoadingState';
import { Text } from '../components/Text';
import type { PanelInsets } from '../components/ToolPanel';
import { spacing, useLayout, useTheme } from '../theme';
import { VIEWER_ACTIONS } from './cameraCommands';
import type { CameraController } from './CameraController';
import { createOrbitGesture } from './createOrbitGesture';
import { listFramedPoints, projectDimensions, type ModelDimension } from './projectDimensions';
import { RenderLoop } from './RenderLoop';
import type { SolidMarkings } from './SolidScene';
import { ViewerStatus } from './ViewerStatus';

/** The side margins hold the labels of the outermost dimensions. */
const MARGINS = {
  regular: { top: 26, right: 34, bottom: 22, left: 48 },
  smallPhone: { top: 10, right: 32, bottom: 14, left: 44 },
};
const PLACEHOLDER_ICON_SIZE = 40;
const NO_DIMENSIONS: readonly ModelDimension[] = [];

interface SolidViewerProps extends SolidMarkings {
  readonly camera: CameraController;
  readonly mesh: DisplayMesh | null;
  /** Shows a spinner while there is no mesh. */
  readonly isLoading: boolean;
  /** True while a slider reshapes the mesh: the view then follows it without easing. */
  readonly isSliding?: boolean;
  /** From `ToolPanel`. The model is fitted between the top bar and the panel. */
  readonly panelInsets: PanelInsets | null;
  /** States the model's overall size. */
  readonly accessibilityLabel: string;
  /** Memoise it: a new array fits the view again. */
  readonly dimensions?: readonly ModelDimension[];
  /** The dimensions that the fitted view has room for. It defaults to `dimensions`. */
  readonly framedDimensions?: readonly ModelDimension[];
  /** A constant: the space around the fitted model, for a screen that needs more than the default. */
  readonly margins?: typeof MARGINS;
  /** A constant. Another object turns the view to its angles. */
  readonly homeAngles?: CameraAngles;
}

/** The full-bleed 3D view of an editor. Its parent is a `Screen`. */
export function SolidViewer({
  camera,
  mesh,
  isLoading,
  isSliding = false,
  panelInsets,
  accessibilityLabel,
  dimensions = NO_DIMENSIONS,
  framedDimensions = dimensions,
  margins = MARGINS,
  homeAngles = DEFAULT_CAMERA_ANGLES,
  layerMm,
  openEdges,
  showsBackFaces,
  repairedTriangles,
}: SolidViewerProps): ReactNode {
  const { t } = useLingui();
  const { scheme } = useTheme();
  const { width, height } = useLayout();
  const area = useCanvasFrame(panelInsets, margins);
  const geometries = useSharedValue<DimensionGeometries>({});
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const loop = useMemo(() => new RenderLoop(camera, setHasFailed), [camera]);
  const gesture = useMemo(() => createOrbitGesture(camera), [camera]);

  useEffect(() => loop.startLoop(), [loop]);

  useLayoutEffect(() => {
    if (mesh && area) {
      const extraPoints = listFramedPoints(framedDimensions, computeBoundingRadius(mesh.bounds));
      camera.setFraming({ mesh, extraPoints, area, homeAngles }, { isImmediate: isSliding });
    }
  }, [camera, mesh, framedDimensions, area, homeAngles, isSliding]);

  const scene = useMemo(
    () => ({ mesh, scheme, width, height, layerMm, openEdges, showsBackFaces, repairedTriangles }),
    [mesh, scheme, width, height, layerMm, openEdges, showsBackFaces, repairedTriangles],
  );
  const bottom = area ? area.y + area.height : height;
  useLayoutEffect(() => {
    loop.setScene(scene, (frameCamera) => {
      const view = scene.mesh && {
        ...scene,
        camera: frameCamera,
        bounds: scene.mesh.bounds,
        bottom,
      };
      geometries.set(view ? projectDimensions(dimensions, view) : {});
    });
  }, [loop, scene, dimensions, geometries, bottom]);

  const surface = useMemo(
    () => (
      <GLView
        // A native context keeps the size that it was created with.
        key={[width, height, attemptIndex].join()}
        testID="solid-surface"
        onContextCreate={loop.attachContext}
        onLayout={loop.requestFrame}
        style={styles.surface}
      />
    ),
    [loop, width, height, attemptIndex],
  );

  function renderStatus(): ReactNode {
    if (hasFailed) {
      return (
        <InlineNotice
          tone="error"
          title={t`The 3D view couldn’t be drawn`}
          message={t`You can still edit and export the part.`}
          action={{ label: t`Try again`, onPress: () => setAttemptIndex(attemptIndex + 1) }}
        />
      );
    }
    return isLoading ? (
      <LoadingState accessibilityLabel={t`Building the model`} />
    ) : (
      <View style={styles.placeholder}>
        <Icon icon={Box} color="borderStrong" size={PLACEHOLDER_ICON_SIZE} strokeWidth={1.25} />
        <Text color="textSecondary">{t`No model to show`}</Text>
      </View>
    );
  }

  return (
    <>
      <View style={[StyleSheet.absoluteFill, { direction: 'ltr' }]}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            accessibilityLabel={accessibilityLabel}
            accessibilityActions={VIEWER_ACTIONS.map(({ name, label }) => ({
              name,
              label: t(label),
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              VIEWER_ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.runCommand(camera)
            }
            style={StyleSheet.absoluteFill}
          >
            {surface}
          </View>
        </GestureDetector>
        {!hasFailed && <DimensionedCanvas dimensions={dimensions} geometries={geometries} />}
      </View>
      {panelInsets && (hasFailed || !mesh) && (
        <ViewerStatus panelInsets={panelInsets}>{renderStatus()}</ViewerStatus>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  placeholder: { alignItems: 'center', gap: spacing.sm },
});
