export function useAlarmRouting(): void {}
