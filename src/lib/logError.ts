/** Logs a failure that needs no action from the user. The log never leaves the device. */
export function logError(error: unknown): void {
  console.warn(error);
}
