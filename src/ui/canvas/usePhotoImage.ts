import { Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { usePlatform } from '../../platform/PlatformContext';

interface PhotoImage {
  /** Null while loading and after a failure. */
  readonly image: SkImage | null;
  /** True when the file is missing or cannot be decoded. */
  readonly isUnreadable: boolean;
  readonly reloadImage: () => void;
}

/** Loads the stored photo at `path` for drawing with Skia. */
export function usePhotoImage(path: string): PhotoImage {
  const { files } = usePlatform();
  const [loaded, setLoaded] = useState<{ path: string; image: SkImage | null } | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const setImage = (image: SkImage | null): void => {
      if (isCurrent) {
        setLoaded({ path, image });
      }
    };
    files
      .readFile(path)
      .then((data) => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(data)))
      .then(setImage, () => setImage(null));
    return () => {
      isCurrent = false;
    };
  }, [files, path, attemptCount]);

  const isLoaded = loaded?.path === path;
  return {
    image: isLoaded ? loaded.image : null,
    isUnreadable: isLoaded && !loaded.image,
    reloadImage: () => setAttemptCount((count) => count + 1),
  };
}
