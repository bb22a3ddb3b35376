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
