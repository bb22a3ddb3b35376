import { formatPairingCode } from '@tiltwatch/contracts';
import type { CameraChange, CameraSummary } from '../../environment/devApiContract';
import { sendCommand } from './devApiClient';
import { PairingLabel } from './PairingLabel';
import { OnOffPill, StatusPill } from './StatusPill';

function Gauge({ label, value, min = 0 }: { label: string; value: number; min?: number }) {
  return (
    <label className="gauge">
      {label}
      <meter min={min} max={1} value={value} />
      <code>{value.toFixed(2)}</code>
    </label>
  );
}

function CameraReadings({ camera }: { camera: CameraSummary }) {
  const { offline, device, hub, outputs, position } = camera;
  return (
    <>
      <div className="row">
        <StatusPill label={offline ? 'Offline' : 'Online'} tone={offline ? 'danger' : 'good'} />
        {hub?.asleep && <StatusPill label="Asleep" />}
        {device?.assigned === false && <StatusPill label="On no account" tone="primary" />}
        {outputs && <OnOffPill name="Siren" on={outputs.siren} tone="danger" />}
        {outputs && <OnOffPill name="Light" on={outputs.light} tone="warning" />}
      </div>
      <div>
        {position && <Gauge label="Pan" value={position.pan} min={-1} />}
        {position && <Gauge label="Tilt" value={position.tilt} min={-1} />}
        {position && <Gauge label="Zoom" value={position.zoom} />}
        {outputs && <Gauge label="Talk" value={outputs.talkLevel} />}
      </div>
    </>
  );
}

interface HubControlsProps {
  hub: NonNullable<CameraSummary['hub']>;
  onChange(change: CameraChange['hub']): void;
}

function HubControls({ hub: { batteryPct, charging, sdStatus }, onChange }: HubControlsProps) {
  const hasCard = sdStatus !== 'none';
  return (
    <>
      <label className="gauge">
        Battery
        <input
          type="range"
          defaultValue={batteryPct}
          onChange={({ target }) => onChange({ batteryPct: target.valueAsNumber })}
        />
        <code>{batteryPct}%</code>
      </label>
      <div className="row">
        <button aria-pressed={charging} onClick={() => onChange({ charging: !charging })}>
          Charging
        </button>
        <button
          aria-pressed={hasCard}
          onClick={() => onChange({ sdStatus: hasCard ? 'none' : 'ok' })}
        >
          SD card
        </button>
      </div>
    </>
  );
}

export function CameraCard({ camera }: { camera: CameraSummary }) {
  const { serialNumber, name, device, hub, offline, stalled } = camera;
  const changeCamera = (change: CameraChange) =>
    sendCommand({ type: 'changeCamera', serialNumber, change });

  return (
    <section className="card stack" aria-label={name}>
      <div className="camera-summary">
        <div className="stack">
          <div>
            <h3>
              {name} <small>{device?.model ?? 'Erased from the server'}</small>
            </h3>
            {device && <code>{formatPairingCode(device.pairingCode)}</code>}
          </div>
          <CameraReadings camera={camera} />
          {hub && <HubControls hub={hub} onChange={(change) => changeCamera({ hub: change })} />}
        </div>
        {device && <PairingLabel pairingCode={device.pairingCode} />}
      </div>
      <div className="row">
        <button onClick={() => changeCamera({ trigger: 'motion' })}>Motion</button>
        <button onClick={() => changeCamera({ trigger: 'sensor' })}>Sensor</button>
        <button aria-pressed={offline} onClick={() => changeCamera({ offline: !offline })}>
          Offline
        </button>
        <button aria-pressed={stalled} onClick={() => changeCamera({ stalled: !stalled })}>
          Stall
        </button>
      </div>
      <details>
        <summary>Address and login</summary>
        <code>{camera.url}</code>
        <br />
        <code>{camera.username}</code> / <code>{camera.password}</code>
      </details>
    </section>
  );
}
