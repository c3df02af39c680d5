import { Dimensions } from 'react-native';

import { LARGE_TEXT_FONT_SCALE, MAX_FONT_SCALE } from '../../src/ui/theme';
import type { Scenario } from '../scenario';

declare global {
  interface Window {
    /** Changes the simulated text size while the app runs. */
    setTextSize: (textSize: Scenario['text']) => void;
  }
}

/** react-native-web gives each outermost Text this attribute. */
const TEXT_SELECTOR = '[dir="auto"]';
const LIMITED_CONTAINER_SELECTOR = [
  '[role="tab"]',
  '[data-testid="top-bar"]',
  '[data-testid="canvas-toolbar"]',
  '[data-testid="print-estimates"]',
  '[data-testid="metric-table"]',
  '[data-testid="capture-hint"]',
  '[data-testid="badge"]',
  '[data-testid="camera-controls"]',
  '[data-testid="view-slots"]',
  '[data-testid="tap-prompt"]',
  // A sheet's artwork.
  '[role="dialog"] [aria-hidden="true"]',
  // The canvases and sliders, which are the views that never mirror.
  '[data-testid="app-root"] [style*="direction: ltr"]',
].join();

const LARGE_TEXT_CSS = `
  ${TEXT_SELECTOR} { zoom: ${MAX_FONT_SCALE}; }
  :is(${LIMITED_CONTAINER_SELECTOR}) ${TEXT_SELECTOR} { zoom: ${LARGE_TEXT_FONT_SCALE}; }
  /* Zoom would also scale the offsets of the slider's numbers. */
  [role="slider"] ${TEXT_SELECTOR} { zoom: 1 !important; }`;

/**
 * Approximates the phone's text size setting, which a browser lacks. `maxFontSizeMultiplier` does
 * not reach the page, so only text in `LIMITED_CONTAINER_SELECTOR` stops at its lower limit.
 */
export function simulateTextSize(initialTextSize: Scenario['text']): void {
  let fontScale = 1;
  const styleElement = document.head.appendChild(document.createElement('style'));
  Dimensions.addEventListener('change', ({ window: metrics }) => {
    metrics.fontScale = fontScale;
  });

  window.setTextSize = (textSize) => {
    fontScale = textSize === 'large' ? MAX_FONT_SCALE : 1;
    styleElement.textContent = textSize === 'large' ? LARGE_TEXT_CSS : '';
    // React Native Web reports this event as a change of the window's metrics.
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
  // The first read initialises the metrics, which would reset the scale if it came later.
  Dimensions.get('window');
  window.setTextSize(initialTextSize);
}
