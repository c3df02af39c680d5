import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCHED_INSETS = { top: 48, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
/** Lower screens are those of phones with a home button. */
const MIN_NOTCHED_HEIGHT = 700;

/** Gives the app a phone's safe area, and draws the system bars that occupy it. */
export function PhoneScreen({ children }: { readonly children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        {children}
        {createPortal(
          <div aria-hidden style={systemBarsStyle}>
            <div style={{ ...statusBarStyle, height: insets.top, paddingTop: insets.top / 8 }}>
              10:24
              <StatusIcons />
            </div>
            {insets.bottom > 0 && <div style={homeIndicatorStyle} />}
          </div>,
          document.body,
        )}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

function StatusIcons(): ReactElement {
  return (
    <svg width={52} height={13} fill="currentColor">
      {[4, 6.5, 9, 11.5].map((barHeight, index) => (
        <rect key={index} x={index * 5} y={12 - barHeight} width={3} height={barHeight} rx={1} />
      ))}
      <rect x={26} y={0.5} width={22} height={12} rx={3.5} fill="none" stroke="currentColor" />
      <rect x={28} y={2.5} width={15} height={8} rx={2} />
      <rect x={49.5} y={4.5} width={1.5} height={4} rx={0.75} />
    </svg>
  );
}

// The difference blend makes the bars dark on a light screen and light on a dark one.
const systemBarsStyle: CSSProperties = {
  position: 'fixed',
  inset: 0,
  zIndex: 10_000,
  pointerEvents: 'none',
  color: 'white',
  mixBlendMode: 'difference',
};

const statusBarStyle: CSSProperties = {
  boxSizing: 'border-box',
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'space-between',
  paddingInline: '38px 28px',
  font: '600 15px system-ui, sans-serif',
};

const homeIndicatorStyle: CSSProperties = {
  position: 'absolute',
  bottom: 8,
  left: 'calc(50% - 67px)',
  width: 134,
  height: 5,
  borderRadius: 3,
  background: 'currentColor',
};
