import { Dimensions } from 'react-native';
import { getPhoneState, subscribeToPhoneState } from '../phoneState';

declare global {
  interface Navigator {
    /** Chromium's Network Information API, whose `change` event NetInfo listens to. */
    connection?: EventTarget;
  }
}

function watchValue(getValue: () => unknown, onChange: () => void): void {
  let previousValue = getValue();
  subscribeToPhoneState(() => {
    if (getValue() === previousValue) return;
    previousValue = getValue();
    onChange();
  });
}

function emulateAppState(): void {
  const isAppInForeground = () => getPhoneState().foreground === 'app';
  Object.defineProperty(document, 'visibilityState', {
    get: () => (isAppInForeground() && !document.hidden ? 'visible' : 'hidden'),
  });
  watchValue(isAppInForeground, () =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
}

function emulateAirplaneMode(): void {
  const isOnline = () => !getPhoneState().airplaneMode;
  Object.defineProperty(navigator, 'onLine', { get: isOnline });
  watchValue(isOnline, () => {
    window.dispatchEvent(new Event(isOnline() ? 'online' : 'offline'));
    navigator.connection?.dispatchEvent(new Event('change'));
  });
}

function emulateFontScale(): void {
  const getFontScale = () => getPhoneState().fontScale;
  function applyFontScale() {
    Dimensions.get('window').fontScale = getFontScale();
    document.documentElement.style.setProperty('--font-scale', `${getFontScale() * 100}%`);
  }
  applyFontScale();
  // react-native-web resets fontScale on every resize. This listener runs before the app's.
  Dimensions.addEventListener('change', applyFontScale);
  watchValue(getFontScale, () => window.visualViewport?.dispatchEvent(new Event('resize')));
}

/** Feeds the phone state to the browser APIs that AppState, NetInfo and Dimensions read. */
export function emulateSystemSignals(): void {
  emulateAppState();
  emulateAirplaneMode();
  emulateFontScale();
}
