import { getPhoneState, setPermission, updatePhoneState } from './phoneState';
import { emitScriptedAlarm } from './scriptedPushChannel';

const automation = { getPhoneState, updatePhoneState, setPermission, emitScriptedAlarm };

declare global {
  interface Window {
    automation: typeof automation;
  }
}

/** Lets journeys operate the simulated phone through `page.evaluate`. */
export function exposeAutomation(): void {
  window.automation = automation;
}
