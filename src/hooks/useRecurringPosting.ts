export function useRecurringPosting(): void {}
