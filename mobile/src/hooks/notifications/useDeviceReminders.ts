export function useDeviceReminders(): void {}
