import {
  ColorMatrix,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { PhotoInfo } from '../../core/calibration/calibration';
import type { Contour } from '../../core/geometry/contour';
import { IDENTITY_MATRIX, type Matrix3 } from '../../core/geometry/matrix3';
import { ContentGroup } from './ContentGroup';
import { useContourPath } from './useContourPath';
import type { Viewport } from './useViewport';

const NO_CONTOURS: readonly Contour[] = [];
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
/** Rec. 709 luma in each colour channel. */
const LUMA_ROW = [0.2126, 0.7152, 0.0722, 0, 0];
const GREYSCALE_MATRIX = [...LUMA_ROW, ...LUMA_ROW, ...LUMA_ROW, 0, 0, 0, 1, 0];

interface PhotoLayerProps {
  readonly viewport: Viewport;
  readonly image: SkImage;
  readonly photo: PhotoInfo;
  /** Maps photo pixels to the content space of `viewport`. */
  readonly imageToContent?: Matrix3;
  /** Shows the photo only inside these closed contours, by the even-odd rule. */
  readonly clipContours?: readonly Contour[];
  readonly opacity?: number | DerivedValue<number>;
  readonly isGreyscale?: boolean;
}

/** Skia layer that draws a photo through a projective transform. */
export function PhotoLayer({
  viewport,
  image,
  photo: { widthPx, heightPx },
  imageToContent = IDENTITY_MATRIX,
  clipContours,
  opacity = 1,
  isGreyscale = false,
}: PhotoLayerProps): ReactNode {
  const matrix = useMemo(() => {
    // A homography's sign is arbitrary, but Skia clips points with a negative weight.
    const centerWeight =
      (imageToContent[6] * widthPx + imageToContent[7] * heightPx) / 2 + imageToContent[8];
    return Skia.Matrix(imageToContent.map((entry) => entry / centerWeight));
  }, [imageToContent, widthPx, heightPx]);
  const clipPath = useContourPath(clipContours ?? NO_CONTOURS);

  return (
    <ContentGroup viewport={viewport}>
      <Group clip={clipContours && clipPath}>
        <Group matrix={matrix} opacity={opacity}>
          <Image
            image={image}
            fit="fill"
            x={0}
            y={0}
            width={widthPx}
            height={heightPx}
            sampling={SAMPLING}
          >
            {isGreyscale && <ColorMatrix matrix={GREYSCALE_MATRIX} />}
          </Image>
        </Group>
      </Group>
    </ContentGroup>
  );
}
