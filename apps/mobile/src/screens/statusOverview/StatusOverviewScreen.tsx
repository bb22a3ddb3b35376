export function StatusOverviewScreen() {
  return null;
}
