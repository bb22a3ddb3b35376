export function useDeviceMembership(): void {}
