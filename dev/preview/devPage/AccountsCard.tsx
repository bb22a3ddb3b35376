import type { AccountSummary } from '../../environment/devApiContract';
import { TEST_LOGIN_PASSWORD } from '../../environment/testLogins';
import { sendCommand } from './devApiClient';

export function AccountsCard({ accounts }: { accounts: AccountSummary[] }) {
  return (
    <section className="card" aria-label="Test logins">
      <h2>Test logins</h2>
      <p>
        The password is <code>{TEST_LOGIN_PASSWORD}</code>
      </p>
      {accounts.map(({ username, hasCameras, deviceCount }) => (
        <div key={username} className="account" role="group" aria-label={username}>
          <code>{username}</code>
          <p>{deviceCount === 1 ? '1 camera' : `${deviceCount} cameras`}</p>
          {!hasCameras && (
            <button onClick={() => sendCommand({ type: 'assignCamera', username })}>Assign</button>
          )}
          <button onClick={() => sendCommand({ type: 'resetAccount', username })}>Reset</button>
        </div>
      ))}
    </section>
  );
}
