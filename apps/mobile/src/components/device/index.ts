export { BatteryIndicator } from './BatteryIndicator';
export { ConnectionStatus } from './ConnectionStatus';
export { DevicePicker } from './DevicePicker';
export { SignalIndicator } from './SignalIndicator';
