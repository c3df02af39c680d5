import type { CSSProperties, ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

const SCREEN_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 10;
const SCREEN_RADIUS = 48;
const WINDOW_MARGIN = 20;
/** A narrower window shows the app itself, at the window's size. */
const MIN_FRAMED_WINDOW_WIDTH = 560;

/** True when the page should show the app in a phone frame. `?frame=none` turns the frame off. */
export function isWideWindow(): boolean {
  const isFrameDisabled = new URLSearchParams(window.location.search).get('frame') === 'none';
  return !isFrameDisabled && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;
}

/** Loads this page again in a phone-sized iframe, so that the app's window is the phone's screen. */
export function PhoneFrame(): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const isDark = useColorScheme() === 'dark';
  const scale = Math.min(
    1,
    (windowHeight - 2 * WINDOW_MARGIN) / (SCREEN_SIZE.height + 2 * BEZEL_WIDTH),
  );

  return (
    <div style={{ ...backdropStyle, background: isDark ? '#1A1C22' : '#D9D8D1' }}>
      <div style={{ ...bezelStyle, transform: `translate(-50%, -50%) scale(${scale})` }}>
        <iframe src={window.location.href} title="Photo CAD" style={screenStyle} />
      </div>
    </div>
  );
}

const backdropStyle: CSSProperties = { position: 'fixed', inset: 0 };

const bezelStyle: CSSProperties = {
  position: 'absolute',
  top: '50%',
  left: '50%',
  padding: BEZEL_WIDTH,
  borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
  background: '#050506',
  boxShadow: '0 0 0 1.5px #4A4D55, 0 24px 70px rgb(0 0 0 / 35%)',
};

const screenStyle: CSSProperties = {
  ...SCREEN_SIZE,
  display: 'block',
  border: 0,
  borderRadius: SCREEN_RADIUS,
};
