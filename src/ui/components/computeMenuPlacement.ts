import type { LayoutRectangle } from 'react-native';

const MENU_GAP = 10;

interface MenuGeometry {
  readonly previewFrame: LayoutRectangle;
  readonly menuSize: { readonly width: number; readonly height: number };
  /** The area that the preview and the menu must stay in. */
  readonly safeFrame: LayoutRectangle;
}

interface MenuPlacement {
  readonly previewY: number;
  readonly menuX: number;
  readonly menuY: number;
}

/**
 * Puts the menu below its preview, or above it when only that side has room. When neither has, the
 * preview moves up, or the menu goes beside it if the screen is too low for both.
 * The menu aligns with the preview's edge that is nearer to a side of the screen.
 */
export function computeMenuPlacement({
  previewFrame,
  menuSize,
  safeFrame,
}: MenuGeometry): MenuPlacement {
  const safeBottom = safeFrame.y + safeFrame.height;
  const isInLeftHalf = previewFrame.x + previewFrame.width / 2 <= safeFrame.x + safeFrame.width / 2;
  const alignedX = isInLeftHalf
    ? previewFrame.x
    : previewFrame.x + previewFrame.width - menuSize.width;
  const menuX = Math.max(
    safeFrame.x,
    Math.min(alignedX, safeFrame.x + safeFrame.width - menuSize.width),
  );

  const previewY = Math.max(
    safeFrame.y,
    Math.min(previewFrame.y, safeBottom - previewFrame.height),
  );
  const belowY = previewY + previewFrame.height + MENU_GAP;
  const aboveY = previewY - MENU_GAP - menuSize.height;
  const lowestY = safeBottom - menuSize.height;

  if (belowY <= lowestY) {
    return { previewY, menuX, menuY: belowY };
  }
  if (aboveY >= safeFrame.y) {
    return { previewY, menuX, menuY: aboveY };
  }
  const raisedPreviewY = previewY - (belowY - lowestY);
  const besideX = isInLeftHalf
    ? previewFrame.x + previewFrame.width + MENU_GAP
    : previewFrame.x - MENU_GAP - menuSize.width;
  const fitsBeside =
    besideX >= safeFrame.x && besideX + menuSize.width <= safeFrame.x + safeFrame.width;
  if (raisedPreviewY < safeFrame.y && fitsBeside) {
    return { previewY, menuX: besideX, menuY: Math.min(previewY, lowestY) };
  }
  return { previewY: raisedPreviewY, menuX, menuY: lowestY };
}
