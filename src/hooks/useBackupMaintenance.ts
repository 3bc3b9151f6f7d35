export function useBackupMaintenance(): void {}
