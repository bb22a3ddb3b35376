html,
body {
  height: 100%;
  margin: 0;
  background: var(--color-background);
  overscroll-behavior: none;
}

/* Only the preview's own interface: nothing here may reach the app. */
.preview-ui {
  color: var(--color-ink);
  font: 14px / 20px var(--font-regular);

  & * {
    box-sizing: border-box;
  }

  & :where(h1, h2, h3, strong) {
    margin: 0;
    font-family: var(--font-semiBold);
    font-weight: normal;
  }

  & :where(p) {
    margin: 0;
    color: var(--color-textSecondary);
  }

  & :where(button, select) {
    min-height: 32px;
    padding: 0 12px;
    border: 0;
    border-radius: var(--radius-tile);
    background: var(--color-surfaceMuted);
    color: inherit;
    font: 13px var(--font-medium);
    cursor: pointer;

    &:hover {
      background: var(--color-primaryTint);
    }

    &:active,
    &[aria-pressed='true'] {
      background: var(--color-primary);
      color: var(--color-textInverse);
    }

    &:disabled {
      opacity: 0.45;
      cursor: not-allowed;
    }
  }
}

.card {
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--elevation-card);
}

.setting {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 40px;
}
