export function MediaScreen() {
  return null;
}
