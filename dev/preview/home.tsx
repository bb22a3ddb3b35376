// The phone while the app is closed.
import { exposeAutomation } from './automation';
import { getPhoneState, resetProcessState, subscribeToPhoneState } from './phoneState';
import { renderRoot } from './renderRoot';
import { SystemUi } from './systemUi/SystemUi';

resetProcessState('home');
exposeAutomation();
subscribeToPhoneState(() => {
  if (getPhoneState().foreground === 'app') location.replace('/app.html');
});
renderRoot('system-ui', <SystemUi />);
