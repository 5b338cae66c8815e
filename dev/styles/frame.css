.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 100vw - 704px, 80px);
  overflow: clip;
  background: radial-gradient(circle at 40% 45%, #1976d229, transparent 55%)
    var(--backdrop);
  color: var(--text);
}

.phone-frame {
  width: fit-content;
  padding: 12px;
  border-radius: 56px;
  background: #0b0d10;
  box-shadow:
    inset 0 0 0 2px #454c56,
    0 24px 64px #0a1e3c4d;
  transform-origin: top left;
}

.phone-screen {
  position: relative;
  width: 390px;
  height: 844px;
  overflow: hidden;
  border-radius: 44px;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.phone-status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: var(--status-bar-height);
  color: white;
  font: 15px Inter-SemiBold;
  pointer-events: none;
}

.phone-camera {
  width: 108px;
  height: 28px;
  border-radius: 14px;
  background: #0b0d10;
}

.phone-home-indicator {
  position: absolute;
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

.preview-controls {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 264px;

  h1 {
    margin: 8px 0 0;
    font: 32px Inter-Bold;
    letter-spacing: -0.02em;
  }

  h2 {
    margin: 24px 0 4px;
    color: var(--secondary-text);
    font: 13px Inter-SemiBold;
  }

  p,
  small {
    margin: 0;
    color: var(--secondary-text);
    line-height: 1.5;
  }

  button {
    display: grid;
    gap: 2px;
    padding: 12px 16px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--surface);
    color: var(--secondary-text);
    font: 13px Inter-Regular;
    text-align: left;
    cursor: pointer;

    &:hover {
      border-color: var(--accent);
    }

    &:active {
      background: var(--border);
    }

    strong {
      color: var(--text);
      font: 15px Inter-SemiBold;
    }
  }
}
