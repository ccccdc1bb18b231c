const SECOND_MS = 1000;

let offsetMs = 0;

export function synchronizeClock(dateHeader: string): void {
  offsetMs = Date.parse(dateHeader) - Date.now();
}

/**
 * The server's time, so that a wrong clock on an editor's computer cannot postpone a closure. It is
 * rounded down like the Date header, so a later reply never puts it in the future.
 */
export function getServerTime(): Date {
  return new Date(Math.floor((Date.now() + offsetMs) / SECOND_MS) * SECOND_MS);
}
