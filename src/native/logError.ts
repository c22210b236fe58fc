/** Writes to the system log in debug builds only, because a message can name a medicine. */
export function logError(error: unknown): void {
  if (__DEV__) console.error(error)
}
