import { Dimensions } from 'react-native';

import { LARGE_TEXT_FONT_SCALE, MAX_FONT_SCALE } from '../../src/ui/theme';

/** react-native-web gives each outermost Text this attribute. */
const TEXT_SELECTOR = '[dir="auto"]';
const LIMITED_CONTAINER_SELECTOR = [
  '[role="tab"]',
  '[data-testid="top-bar"]',
  '[data-testid="canvas-toolbar"]',
  '[data-testid="print-estimates"]',
  // The canvases and sliders, which are the views that never mirror.
  '[data-testid="app-root"] [style*="direction: ltr"]',
].join();

function reportFontScale(): void {
  Dimensions.get('window').fontScale = MAX_FONT_SCALE;
}

/**
 * Approximates the phone's largest text setting, which a browser lacks. `maxFontSizeMultiplier` does
 * not reach the page, so only text in `LIMITED_CONTAINER_SELECTOR` stops at its lower limit.
 */
export function simulateLargeText(): void {
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const styleElement = document.createElement('style');
  styleElement.textContent = `
    ${TEXT_SELECTOR} { zoom: ${MAX_FONT_SCALE}; }
    :is(${LIMITED_CONTAINER_SELECTOR}) ${TEXT_SELECTOR} { zoom: ${LARGE_TEXT_FONT_SCALE}; }
    /* Zoom would also scale the offsets of the slider's numbers. */
    [role="slider"] ${TEXT_SELECTOR} { zoom: 1 !important; }`;
  document.head.append(styleElement);
}
