export function useUnreadAlarmCount(): number {
  return 0;
}
