import {useSyncExternalStore, type ReactNode} from 'react';
import {PhoneStatusBar} from './PhoneStatusBar';

// The 390×844 screen plus the bezel that frame.css draws.
const FRAME_WIDTH = 414;
const FRAME_HEIGHT = 868;
const WINDOW_MARGIN = 16;

function subscribeToResize(onResize: () => void) {
  window.addEventListener('resize', onResize);
  return () => window.removeEventListener('resize', onResize);
}

function calculateScale(): number {
  return Math.min(1, (window.innerHeight - 2 * WINDOW_MARGIN) / FRAME_HEIGHT);
}

/** Scales down to fit the window. `children` always lays out at 390×844. */
export function PhoneFrame({children}: {children: ReactNode}) {
  const scale = useSyncExternalStore(subscribeToResize, calculateScale);
  return (
    <div style={{width: FRAME_WIDTH * scale, height: FRAME_HEIGHT * scale}}>
      <div className="phone-frame" style={{transform: `scale(${scale})`}}>
        <div className="phone-screen">
          {children}
          <PhoneStatusBar />
          <div className="phone-home-indicator" />
        </div>
      </div>
    </div>
  );
}
