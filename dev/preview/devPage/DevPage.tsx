import { useEffect } from 'react';
import markUrl from '../../../apps/mobile/assets/mark.svg';
import { updatePhoneState } from '../phoneState';
import { AccountsCard } from './AccountsCard';
import { CameraCard } from './CameraCard';
import { useDevState } from './devApiClient';
import { PhoneCard } from './PhoneCard';
import { PhoneFrame } from './PhoneFrame';

export function DevPage() {
  const { data: state, isError } = useDevState();
  const airplaneMode = state?.airplaneMode;

  // The preview server cuts the connection, so it decides whether the phone is in airplane mode.
  useEffect(() => {
    if (airplaneMode !== undefined) updatePhoneState({ airplaneMode });
  }, [airplaneMode]);

  return (
    <main className="dev-page">
      <PhoneFrame />
      <div className="panel">
        <header className="row">
          <img src={markUrl} alt="" width={44} height={44} />
          <div>
            <h1>Tiltwatch preview</h1>
            <p>The real app and server, with simulated cameras.</p>
          </div>
        </header>
        {isError && (
          <p className="card" role="alert" data-tone="danger">
            The dev server does not answer. Start it again with <code>npm run dev</code>.
          </p>
        )}
        <div className="card-grid">
          <AccountsCard accounts={state?.accounts ?? []} />
          <PhoneCard />
        </div>
        <h2>Simulated cameras</h2>
        <div className="card-grid">
          {state?.cameras.map((camera) => (
            <CameraCard key={camera.serialNumber} camera={camera} />
          ))}
        </div>
      </div>
    </main>
  );
}
