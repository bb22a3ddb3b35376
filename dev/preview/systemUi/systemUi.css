/* Chromium honours text-size-adjust only while it emulates a mobile device. */
body {
  text-size-adjust: var(--font-scale);
}

/* react-native-web ignores the maxFontSizeMultiplier of TabButton. */
[role='tab'] {
  text-size-adjust: min(var(--font-scale), 130%);
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
  user-select: none;
}

.system-screen {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  gap: 16px;
  align-content: center;
  padding: 24px;
  background: linear-gradient(160deg, var(--color-gradientEnd), var(--color-primaryOnStage));

  & .app-icon {
    display: grid;
    gap: 8px;
    justify-items: center;
    justify-self: center;
    padding: 12px;
    background: none;
  }
}

.share-sheet {
  position: fixed;
  inset: auto 12px 12px;
  z-index: 10000;
  display: grid;
  gap: 12px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.notification-tray {
  position: fixed;
  inset: 0 12px auto;
  z-index: 10001;
  max-height: 40%;
  overflow-y: auto;
  pointer-events: none;

  & summary {
    width: fit-content;
    margin: auto;
    padding: 2px 12px;
    border-radius: 0 0 var(--radius-tile) var(--radius-tile);
    background: var(--color-stage);
    color: var(--color-textInverse);
    font-size: 12px;
    cursor: pointer;
    pointer-events: auto;
  }

  & button {
    display: grid;
    gap: 2px;
    width: 100%;
    margin-top: 8px;
    padding: 12px 16px;
    border: 1px solid var(--color-hairline);
    background: var(--color-surface);
    text-align: left;
    pointer-events: auto;
  }
}
