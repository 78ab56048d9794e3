/** Records the failure of background work that the player cannot act on. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}
