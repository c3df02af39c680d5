import { useEffect, useRef, useState, type RefObject } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission, CameraPreviewHandle } from '../../platform/camera/Camera';
import type { SourcePhoto } from '../../platform/photos/SourcePhoto';
import { usePlatform } from '../../platform/PlatformContext';

/** The reasons for which the screen explains the camera instead of showing it. */
export type CameraObstacle = 'requestable' | 'denied' | 'failed';

export interface CameraControl {
  readonly obstacle: CameraObstacle | null;
  /** True while the preview should be mounted. */
  readonly isRunning: boolean;
  readonly isReady: boolean;
  readonly previewRef: RefObject<CameraPreviewHandle | null>;
  readonly reportReady: () => void;
  readonly reportError: (error: unknown) => void;
  /** Does what can remove the current obstacle: it prompts, opens the settings or restarts. */
  readonly resolveObstacle: () => void;
  readonly capturePhoto: () => Promise<SourcePhoto | null>;
}

/** Asks for the camera, and runs it only while `isScreenFocused` and the app is in the foreground. */
export function useCamera(isScreenFocused: boolean): CameraControl {
  const { camera, system } = usePlatform();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const [isInBackground, setIsInBackground] = useState(false);
  const [previewStatus, setPreviewStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const previewRef = useRef<CameraPreviewHandle>(null);

  function reportError(error: unknown): void {
    console.warn('The camera is unavailable', error);
    setPreviewStatus('failed');
  }

  useEffect(() => {
    const promptIfPossible = async (): Promise<void> => {
      const currentPermission = await camera.getPermission();
      setPermission(currentPermission);
      if (currentPermission === 'requestable') {
        setPermission(await camera.requestPermission());
      }
    };
    promptIfPossible().catch(reportError);

    const subscription = AppState.addEventListener('change', (appState) => {
      setIsInBackground(appState === 'background');
      if (appState === 'active') {
        camera.getPermission().then(setPermission, reportError);
      }
    });
    return () => subscription.remove();
  }, [camera]);

  const canRun = permission === 'granted' && isScreenFocused && !isInBackground;
  if (!canRun && permission === 'granted' && previewStatus !== 'starting') {
    // The next preview is a new camera session, whatever became of the last one.
    setPreviewStatus('starting');
  }
  const permissionObstacle = permission === 'granted' ? null : permission;
  const obstacle = previewStatus === 'failed' ? 'failed' : permissionObstacle;

  function resolveObstacle(): void {
    setPreviewStatus('starting');
    if (obstacle === 'denied') {
      system.openSettings().catch(reportError);
    } else {
      camera.requestPermission().then(setPermission, reportError);
    }
  }

  return {
    obstacle,
    isRunning: canRun && obstacle === null,
    isReady: canRun && previewStatus === 'ready',
    previewRef,
    reportReady: () => setPreviewStatus('ready'),
    reportError,
    resolveObstacle,
    capturePhoto: async () => previewRef.current?.capturePhoto() ?? null,
  };
}
