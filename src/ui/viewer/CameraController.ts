import { clampValue } from '../../core/clampValue';
import type { CameraAngles, OrbitCamera } from '../../core/rendering/camera';
import type { ScreenPoint } from '../canvas/viewTransform';
import { EASING } from '../theme';
import {
  computeFittedCamera,
  interpolateCamera,
  orbitCamera,
  panCamera,
  retargetCamera,
  zoomCamera,
  type Framing,
} from './cameraMotion';

/** Zoom limits, as multiples of the fitted size. */
const MIN_ZOOM = 0.3;
const MAX_ZOOM = 30;

const easeFraction = EASING.factory();

/**
 * The camera of a viewer. It lives outside React, so that moving it renders no component, and on
 * the JavaScript thread, which is where expo-gl draws.
 */
export class CameraController {
  private framing: Framing | null = null;
  /** Where the camera is, or where the running animation ends. */
  private endCamera: OrbitCamera | null = null;
  private animation: { readonly startCamera: OrbitCamera; readonly startMs: number } | null = null;
  /** True until the user zooms or pans. While true, the view follows the framing. */
  private isFitted = true;
  private fittedFocalLength = 1;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly animationMs: number) {}

  /** Calls `listener` when the camera moves or an animation starts. Returns the unsubscriber. */
  addListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the camera at this moment, or null before the first framing. */
  getCamera(): OrbitCamera | null {
    const { animation, endCamera } = this;
    if (!animation || !endCamera || !this.isAnimating()) {
      return endCamera;
    }
    const fraction = easeFraction((Date.now() - animation.startMs) / this.animationMs);
    return interpolateCamera(animation.startCamera, endCamera, fraction);
  }

  isAnimating(): boolean {
    return this.animation !== null && Date.now() - this.animation.startMs < this.animationMs;
  }

  /**
   * Follows a new mesh or area, without easing when `isImmediate`. New home angles also end the
   * user's zoom, pan and orbit.
   */
  setFraming(framing: Framing, { isImmediate = false } = {}): void {
    const hasNewHome = framing.homeAngles !== this.framing?.homeAngles;
    this.framing = framing;
    if (hasNewHome || !this.endCamera) {
      this.zoomToFit();
    } else if (this.isFitted) {
      this.animateToFit(framing, this.endCamera);
      this.animation = isImmediate ? null : this.animation;
    } else {
      this.moveCamera((camera) => retargetCamera(camera, framing.mesh.bounds));
    }
  }

  readonly zoomToFit = (): void => {
    if (this.framing) {
      this.fitFromAngles(this.framing.homeAngles);
    }
  };

  fitFromAngles(angles: CameraAngles): void {
    if (this.framing) {
      this.isFitted = true;
      this.animateToFit(this.framing, angles);
    }
  }

  /** Eases into the result of `move`. It continues from where a running animation would end. */
  animateStep(move: () => void): void {
    const startCamera = this.getCamera();
    this.animation = null;
    move();
    this.animation = startCamera && { startCamera, startMs: Date.now() };
  }

  orbitBy(change: ScreenPoint): void {
    this.moveCamera((camera) => orbitCamera(camera, change));
  }

  panBy(change: ScreenPoint): void {
    this.isFitted = false;
    this.moveCamera((camera) => panCamera(camera, change));
  }

  /** Without a `focus`, the middle of the framed area stays in place. */
  zoomBy(factor: number, focus = this.getAreaCenter()): void {
    this.isFitted = false;
    this.moveCamera((camera) => {
      const zoom = camera.focalLength / this.fittedFocalLength;
      const nextZoom = clampValue(zoom * factor, MIN_ZOOM, MAX_ZOOM);
      return zoomCamera(camera, nextZoom / zoom, focus);
    });
  }

  private getAreaCenter(): ScreenPoint {
    const { x = 0, y = 0, width = 0, height = 0 } = this.framing?.area ?? {};
    return { x: x + width / 2, y: y + height / 2 };
  }

  private animateToFit(framing: Framing, angles: CameraAngles): void {
    const camera = this.getCamera();
    this.animation = camera && {
      startCamera: retargetCamera(camera, framing.mesh.bounds),
      startMs: Date.now(),
    };
    this.endCamera = computeFittedCamera(framing, angles);
    this.fittedFocalLength = this.endCamera.focalLength;
    this.listeners.forEach((listener) => listener());
  }

  private moveCamera(computeCamera: (camera: OrbitCamera) => OrbitCamera): void {
    const camera = this.getCamera();
    if (camera) {
      this.animation = null;
      this.endCamera = computeCamera(camera);
      this.listeners.forEach((listener) => listener());
    }
  }
}
