.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 16px var(--home-indicator-height);
  border: 0;
  border-radius: 16px 16px 0 0;
  background: var(--surface);
  color: var(--text);

  &::backdrop {
    background: #00000080;
  }

  h2 {
    margin: 0;
    font: 18px Inter-SemiBold;
  }

  p {
    margin: 4px 0 0;
    color: var(--secondary-text);
    font-size: 13px;
  }

  pre {
    padding: 12px;
    border-radius: 10px;
    background: var(--backdrop);
    font: 14px/1.5 Inter-Regular;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  button {
    width: 100%;
    height: 48px;
    border: 0;
    border-radius: 8px;
    background: var(--accent);
    color: white;
    font: 16px Inter-SemiBold;
    cursor: pointer;
  }
}

.time-picker {
  align-self: center;
  margin: 8px;
  padding: 12px 16px;
  border: 1px solid light-dark(#d0d0d0, #484848);
  border-radius: 8px;
  background: transparent;
  font: 20px Inter-Medium;
}
