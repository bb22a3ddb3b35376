export function AlarmDetailScreen() {
  return null;
}
