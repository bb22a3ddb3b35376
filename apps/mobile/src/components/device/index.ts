export { BatteryIndicator } from './BatteryIndicator';
export { ConnectionStatus } from './ConnectionStatus';
export { SignalIndicator } from './SignalIndicator';
