import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { LARGE_TEXT_FONT_SCALE, MAX_FONT_SCALE, spacing } from './metrics';

const SMALL_PHONE_WIDTH = 375;
const SMALL_PHONE_HEIGHT = 700;
const TABLET_WIDTH = 700;

export interface Layout {
  readonly width: number;
  readonly height: number;
  readonly isSmallPhone: boolean;
  /** True for a small phone's height, and for any phone in landscape. */
  readonly isShort: boolean;
  /** Also true for a phone in landscape. */
  readonly isTablet: boolean;
  readonly isLargeText: boolean;
  readonly fontScale: number;
  readonly panelPadding: number;
  /** Distance from the bottom edge that keeps content clear of the home indicator. */
  readonly bottomPadding: number;
  /** Distance from both sides that keeps content clear of a notch or a system bar in landscape. */
  readonly sideInset: number;
}

/** Classifies the app's own frame, which can be smaller than the window. */
export function useLayout(): Layout {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isTablet = width >= TABLET_WIDTH || width > height;
  const isShort = height < SMALL_PHONE_HEIGHT;
  const isSmallPhone = !isTablet && (width < SMALL_PHONE_WIDTH || isShort);
  const panelPadding = isSmallPhone ? spacing.md : spacing.lg;

  return {
    width,
    height,
    isSmallPhone,
    isShort,
    isTablet,
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    panelPadding,
    bottomPadding: Math.max(insets.bottom, panelPadding),
    sideInset: Math.max(insets.left, insets.right),
  };
}
