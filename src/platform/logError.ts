/** Logs the failure of a background `operation` that no screen reports. */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed:`, error);
}
