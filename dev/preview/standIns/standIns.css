.video-surface {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
  pointer-events: none;
}

.pager {
  display: flex;
  flex: 1;
  min-height: 0;
  touch-action: pan-y;
  transition: transform 200ms ease-out;

  & > div {
    display: grid;
    grid-template: 100% / 100%;
    flex: 0 0 100%;
    min-width: 0;
  }

  @media (prefers-reduced-motion) {
    transition: none;
  }
}

.refresh-control {
  position: relative;
  display: flex;
  flex: 1 1 auto;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.refresh-indicator {
  position: absolute;
  left: 50%;
  padding: 10px;
  border-radius: 50%;
  background: var(--color-surface);
  box-shadow: var(--elevation-floating);
  translate: -50% -50%;
  pointer-events: none;
}

.date-time-input {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: var(--radius-tile);
  background: var(--color-surfaceMuted);
  color: var(--color-ink);
  font: 15px var(--font-medium);
}

.qr-scanner {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template: 100% / 100%;
  place-items: center;
  overflow: hidden;
  background: var(--color-stageRaised);

  &[data-torch='true'] {
    background: var(--color-textSecondary);
  }

  & > * {
    grid-area: 1 / 1;
  }

  & video {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  & img {
    width: 50%;
    height: 50%;
    object-fit: contain;
  }

  & label {
    position: relative;
    padding: 13px 18px;
    border-radius: var(--radius-pill);
    background: var(--color-glass);
    color: var(--color-textInverse);
    font: 14px / 18px var(--font-medium);

    &:focus-within {
      outline: 2px solid var(--color-primaryOnStage);
    }
  }

  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
  }
}
