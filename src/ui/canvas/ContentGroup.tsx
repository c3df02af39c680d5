import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Viewport } from './useViewport';

interface ContentGroupProps {
  readonly viewport: Viewport;
  readonly children: ReactNode;
}

/** Skia group whose children are in the content space of `viewport`. */
export function ContentGroup({ viewport: { transform }, children }: ContentGroupProps): ReactNode {
  const groupTransform = useDerivedValue(() => {
    const { scale, offsetX, offsetY, ySign } = transform.get();
    return [
      { translateX: offsetX },
      { translateY: offsetY },
      { scaleX: scale },
      { scaleY: scale * ySign },
    ];
  });
  return <Group transform={groupTransform}>{children}</Group>;
}
