.dev-page {
  display: flex;
  gap: 32px;
  align-items: start;
  min-height: 100vh;
  padding: 0 32px;
  background: linear-gradient(135deg, var(--color-gradientStart), var(--color-gradientEnd)) fixed;

  & h1 {
    font-size: 24px;
    line-height: 30px;
    letter-spacing: -0.5px;
  }
  & :is(h2, h3) {
    font-size: 17px;
    line-height: 24px;
  }
  & :is(small, summary) {
    color: var(--color-textSecondary);
    font: 13px / 24px var(--font-regular);
  }
  & a {
    color: var(--color-primary);
  }
  & code {
    color: var(--color-ink);
    font: 13px var(--font-mono);
    overflow-wrap: anywhere;
    user-select: all;
  }

  & [data-tone='neutral'] {
    background: var(--color-surfaceMuted);
    color: var(--color-textSecondary);
  }
  & [data-tone='primary'] {
    background: var(--color-primaryTint);
    color: var(--color-primary);
  }
  & [data-tone='good'] {
    background: var(--color-goodTint);
    color: var(--color-good);
  }
  & [data-tone='warning'] {
    background: var(--color-warningTint);
    color: var(--color-warning);
  }
  & [data-tone='danger'] {
    background: var(--color-dangerTint);
    color: var(--color-danger);
  }
}

.stage {
  position: sticky;
  top: 0;
  display: grid;
  flex: none;
  gap: 12px;
  place-content: center;
  justify-items: center;
  height: 100vh;

  & .bezel {
    box-sizing: content-box;
    overflow: clip;
    border: 8px solid var(--color-stage);
    border-radius: 32px;
    box-shadow: var(--elevation-floating);
  }

  & iframe {
    display: block;
    border: 0;
    transform-origin: 0 0;
  }
}

.panel {
  display: grid;
  flex: 1;
  gap: 16px;
  min-width: 0;
  padding: 24px 0;

  & > header {
    flex-wrap: nowrap;
    gap: 12px;
  }
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(370px, 100%), 1fr));
  gap: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
}
.stack {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 10px;
  min-width: 0;
}
.pill {
  padding: 3px 9px;
  border-radius: var(--radius-pill);
  font: 12px / 16px var(--font-semiBold);
}

.account {
  display: flex;
  gap: 6px;
  align-items: center;
  margin-top: 6px;

  & code {
    flex: 0 0 104px;
  }
  & p {
    flex: 1;
  }
}

.camera-summary {
  display: flex;
  flex: 1;
  gap: 12px;
  align-items: start;
}

.pairing-label {
  display: grid;
  gap: 4px;

  & img {
    width: 96px;
  }
}

.gauge {
  display: grid;
  grid-template-columns: 48px 1fr 40px;
  gap: 8px;
  align-items: center;
  color: var(--color-textSecondary);

  & :is(meter, input) {
    width: 100%;
    margin: 0;
    accent-color: var(--color-primary);
  }
  & meter::-webkit-meter-bar {
    border: 0;
    background: var(--color-surfaceMuted);
  }
  & meter::-webkit-meter-optimum-value {
    background: var(--color-primary);
  }
  & code {
    text-align: right;
    white-space: nowrap;
  }
}

@media (width < 900px) {
  .dev-page {
    flex-direction: column;
    align-items: stretch;
    padding: 0 16px;
  }
  .stage {
    position: static;
  }
}
