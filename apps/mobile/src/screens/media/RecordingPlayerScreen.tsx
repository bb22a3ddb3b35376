export function RecordingPlayerScreen() {
  return null;
}
