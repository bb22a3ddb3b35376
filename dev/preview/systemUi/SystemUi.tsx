import markUrl from '../../../apps/mobile/assets/mark.svg';
import { updatePhoneState } from '../phoneState';
import { usePhoneState } from '../usePhoneState';
import { NotificationTray } from './NotificationTray';
import { PermissionSettings } from './PermissionSettings';
import './systemUi.css';

function openApp(): void {
  updatePhoneState({ foreground: 'app' });
}

function HomeScreen() {
  return (
    <section className="system-screen" aria-label="Home screen">
      <button className="app-icon" onClick={openApp}>
        <img src={markUrl} alt="" width={64} height={64} />
        Open Tiltwatch
      </button>
    </section>
  );
}

function SettingsScreen() {
  return (
    <section className="system-screen" aria-label="Phone settings">
      <h2>Phone settings</h2>
      <div className="card">
        <PermissionSettings />
      </div>
      <button onClick={openApp}>Return to Tiltwatch</button>
    </section>
  );
}

function ShareSheet({ text }: { text: string }) {
  return (
    <section className="card share-sheet" aria-label="Share sheet">
      <p>{text}</p>
      <button onClick={() => void navigator.clipboard.writeText(text)}>Copy</button>
      <button onClick={() => updatePhoneState({ sharedText: null })}>Done</button>
    </section>
  );
}

/** What a phone draws outside the app. */
export function SystemUi() {
  const { foreground, sharedText } = usePhoneState();
  return (
    <>
      {foreground === 'home' && <HomeScreen />}
      {foreground === 'settings' && <SettingsScreen />}
      {sharedText !== null && <ShareSheet text={sharedText} />}
      <NotificationTray />
    </>
  );
}
