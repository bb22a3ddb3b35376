export function DeviceSettingsScreen() {
  return null;
}
