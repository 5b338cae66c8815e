/** Decoration: a fixed time, a camera cutout, and signal and battery icons. */
export function PhoneStatusBar() {
  return (
    <div className="phone-status-bar" aria-hidden>
      <span>9:41</span>
      <div className="phone-camera" />
      <svg width="52" height="13" viewBox="0 0 52 13" fill="currentColor">
        <rect x="0" y="8" width="3" height="4" rx="1" />
        <rect x="5" y="6" width="3" height="6" rx="1" />
        <rect x="10" y="3.5" width="3" height="8.5" rx="1" />
        <rect x="15" y="1" width="3" height="11" rx="1" />
        <rect x="26" y="0.5" width="23" height="12" rx="4" opacity="0.4" />
        <rect x="28" y="2.5" width="15" height="8" rx="2" />
        <rect x="50" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.5" />
      </svg>
    </div>
  );
}
