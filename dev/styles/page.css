:root {
  --accent: #1976d2;
  --backdrop: #eef3f9;
  --surface: #ffffff;
  --border: #d9e1ea;
  --text: #212121;
  --secondary-text: #566270;
  --status-bar-height: 47px;
  --home-indicator-height: 34px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: #10161d;
    --surface: #1b242e;
    --border: #2c3947;
    --text: #e8e8e8;
    --secondary-text: #a3afbc;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  font-family: Inter-Regular, sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

.launch-status {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 32px;
  background: var(--accent);
  color: white;
  text-align: center;

  strong {
    font: 20px Inter-SemiBold;
  }

  progress {
    accent-color: white;
  }

  p {
    margin: 0;
    font-variant-numeric: tabular-nums;
    line-height: 1.5;
    overflow-wrap: anywhere;
  }
}
