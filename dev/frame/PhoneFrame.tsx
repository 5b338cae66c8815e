import type {ReactNode} from 'react';
import {PhoneStatusBar} from './PhoneStatusBar';

export function PhoneFrame({children}: {children: ReactNode}) {
  return (
    <div className="phone-frame">
      <div className="phone-screen">
        {children}
        <PhoneStatusBar />
        <div className="phone-home-indicator" />
      </div>
    </div>
  );
}
