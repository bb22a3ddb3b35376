import { updatePhoneState } from '../phoneState';
import { usePhoneState } from '../usePhoneState';
import { sendCommand } from './devApiClient';
import { PHONE_FRAME_NAME } from './PhoneFrame';
import { OnOffPill } from './StatusPill';

export function PhoneCard() {
  const { airplaneMode, keepAwake, microphoneActive, backgroundServiceRunning } = usePhoneState();
  return (
    <section className="card stack" aria-label="Phone">
      <div>
        <h2>Phone</h2>
        <p>Leave the app, then cause motion on a camera to get a notification.</p>
      </div>
      <div className="row">
        <button onClick={() => updatePhoneState({ foreground: 'home' })}>Home screen</button>
        <button onClick={() => window.open('/home.html', PHONE_FRAME_NAME)}>Close app</button>
        <button onClick={() => updatePhoneState({ foreground: 'settings' })}>Permissions</button>
        <button
          aria-pressed={airplaneMode}
          onClick={() => sendCommand({ type: 'setAirplaneMode', enabled: !airplaneMode })}
        >
          Airplane mode
        </button>
      </div>
      <div className="row">
        <OnOffPill name="Keep awake" on={keepAwake} />
        <OnOffPill name="Microphone" on={microphoneActive} />
        <OnOffPill name="Background service" on={backgroundServiceRunning} />
      </div>
    </section>
  );
}
