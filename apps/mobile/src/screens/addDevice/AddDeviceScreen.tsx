export function AddDeviceScreen() {
  return null;
}
