import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';

import gasketPhoto from '../../assets/samples/gasket.jpg';
import type {
  Camera,
  CameraPermission,
  CameraPreviewProps,
} from '../../src/platform/camera/Camera';
import bracketPhoto from '../photos/bracket.jpg';
import noReferencePhoto from '../photos/no-reference.jpg';
import paperPhoto from '../photos/paper.jpg';
import type { Scenario } from '../scenario';
import { fetchPhotoAsset } from './browserPhotos';

const PHOTOS: readonly { name: Scenario['photo']; assetModule: number }[] = [
  { name: 'bracket', assetModule: bracketPhoto },
  { name: 'gasket', assetModule: gasketPhoto },
  { name: 'paper', assetModule: paperPhoto },
  { name: 'no-reference', assetModule: noReferencePhoto },
];

const INITIAL_PERMISSIONS: Record<Scenario['camera'], CameraPermission> = {
  granted: 'granted',
  prompt: 'requestable',
  'prompt-denied': 'requestable',
  'prompt-dismissed': 'requestable',
  denied: 'denied',
  failing: 'granted',
};

interface SampleCamera {
  readonly camera: Camera;
  /** Does what the camera switch in the system settings does. */
  readonly grantPermission: () => void;
}

function FailingPreview({ onError }: CameraPreviewProps): null {
  const reportError = useEffectEvent(onError);
  useEffect(() => reportError(new Error('Simulated camera failure')), []);
  return null;
}

/** A camera that sees sample photos. A click on its preview shows the next one. */
export function createSampleCamera(scenario: Scenario): SampleCamera {
  let permission = INITIAL_PERMISSIONS[scenario.camera];

  function SamplePreview({ ref, isTorchOn, onReady }: CameraPreviewProps): ReactElement {
    const [photoIndex, setPhotoIndex] = useState(
      PHOTOS.findIndex(({ name }) => name === scenario.photo),
    );
    const { assetModule } = PHOTOS[photoIndex];
    useImperativeHandle(ref, () => ({ capturePhoto: () => fetchPhotoAsset(assetModule) }));

    return (
      <img
        src={Asset.fromModule(assetModule).uri}
        alt=""
        onLoad={onReady}
        onClick={() => setPhotoIndex((photoIndex + 1) % PHOTOS.length)}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          filter: isTorchOn ? 'brightness(1.15)' : undefined,
        }}
      />
    );
  }

  return {
    camera: {
      getPermission: async () => permission,
      requestPermission: async () => {
        if (permission === 'requestable' && scenario.camera !== 'prompt-dismissed') {
          permission = scenario.camera === 'prompt' ? 'granted' : 'denied';
        }
        return permission;
      },
      Preview: scenario.camera === 'failing' ? FailingPreview : SamplePreview,
    },
    grantPermission: () => {
      permission = 'granted';
    },
  };
}
