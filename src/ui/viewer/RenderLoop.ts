import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { AppState } from 'react-native';

import type { OrbitCamera } from '../../core/rendering/camera';
import { duration } from '../theme';
import type { CameraController } from './CameraController';
import { SolidRenderer } from './gl/SolidRenderer';
import type { SolidScene } from './SolidScene';

/** Receives the camera of each frame, so that an overlay can stay in step with it. */
type FrameListener = (camera: OrbitCamera) => void;

/** Draws a frame when the scene, the camera or the GL context has changed, and at no other time. */
export class RenderLoop {
  private gl: ExpoWebGLRenderingContext | null = null;
  private renderer: SolidRenderer | null = null;
  private content: { readonly scene: SolidScene; readonly onFrame: FrameListener } | null = null;
  private frameId: number | null = null;
  private repairTimeoutId?: ReturnType<typeof setTimeout>;
  /** Null while the repaired faces are fully opaque, which needs no further frame. */
  private repairFadeStartMs: number | null = null;
  /** iOS stops expo-gl's thread while the app is not active, and a blocking call would hang. */
  private isPaused = true;

  constructor(
    private readonly camera: CameraController,
    private readonly onFailureChange: (hasFailed: boolean) => void,
  ) {}

  /** Returns the function that stops the loop. */
  startLoop(): () => void {
    const removeCameraListener = this.camera.addListener(this.requestFrame);
    const subscription = AppState.addEventListener('change', (appState) =>
      this.setPaused(appState !== 'active'),
    );
    this.setPaused(AppState.currentState === 'background' || AppState.currentState === 'inactive');
    return () => {
      removeCameraListener();
      subscription.remove();
      clearTimeout(this.repairTimeoutId);
      this.setPaused(true);
    };
  }

  /** Takes the first context, and each one that replaces a lost context or a destroyed surface. */
  readonly attachContext = (gl: ExpoWebGLRenderingContext): void => {
    this.gl = gl;
    this.renderer = null;
    this.onFailureChange(false);
    this.requestFrame();
  };

  setScene(scene: SolidScene, onFrame: FrameListener): void {
    if (
      scene.repairedTriangles &&
      scene.repairedTriangles !== this.content?.scene.repairedTriangles
    ) {
      this.startRepairHighlight();
    }
    this.content = { scene, onFrame };
    this.requestFrame();
  }

  readonly requestFrame = (): void => {
    if (this.frameId === null && !this.isPaused) {
      this.frameId = requestAnimationFrame(() => this.drawFrame());
    }
  };

  private setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (this.frameId !== null) {
      cancelAnimationFrame(this.frameId);
      this.frameId = null;
    }
    this.requestFrame();
  }

  private startRepairHighlight(): void {
    clearTimeout(this.repairTimeoutId);
    this.repairFadeStartMs = null;
    this.repairTimeoutId = setTimeout(() => {
      this.repairFadeStartMs = Date.now();
      this.requestFrame();
    }, duration.repairHighlight);
  }

  private computeRepairOpacity(): number {
    const fadeMs = this.repairFadeStartMs === null ? 0 : Date.now() - this.repairFadeStartMs;
    return 1 - fadeMs / duration.repairFade;
  }

  private drawFrame(): void {
    this.frameId = null;
    const { gl, content } = this;
    if (!gl || !content || gl.isContextLost()) {
      return;
    }
    const repairOpacity = this.computeRepairOpacity();
    const isFading = this.repairFadeStartMs !== null && repairOpacity > 0;
    // Read before the camera, so that the last frame of an animation shows its end.
    const isAnimating = this.camera.isAnimating() || isFading;
    const camera = this.camera.getCamera();
    try {
      this.renderer ??= new SolidRenderer(gl);
      this.renderer.drawFrame(content.scene, camera, repairOpacity);
    } catch (error) {
      console.warn('Could not draw the 3D view', error);
      this.gl = null;
      this.onFailureChange(true);
      return;
    }
    if (camera) {
      content.onFrame(camera);
    }
    if (isAnimating) {
      this.requestFrame();
    }
  }
}
