// Runs before the app's modules load, because they may read AppState and NetInfo as they do.
import { exposeAutomation } from './automation';
import { resetProcessState } from './phoneState';
import { renderRoot } from './renderRoot';
import { emulateSystemSignals } from './standIns/systemSignals';
import { SystemUi } from './systemUi/SystemUi';

resetProcessState('app');
emulateSystemSignals();
exposeAutomation();
renderRoot('system-ui', <SystemUi />);

// Under `npm run dev`, the app starts with the preview's own address as its remembered server.
const SERVER_URL_KEY = 'tiltwatch.serverUrl';
if (import.meta.env.MODE === 'development' && !localStorage.getItem(SERVER_URL_KEY)) {
  localStorage.setItem(SERVER_URL_KEY, location.origin);
}
