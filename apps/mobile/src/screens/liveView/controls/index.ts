export { DeviceControls } from './DeviceControls';
