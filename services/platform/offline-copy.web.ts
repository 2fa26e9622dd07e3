const AFTER_LAUNCH_MS = 2000;

/** Has the browser keep the app's files, so that it opens without a connection. */
export function keepOfflineCopy(): void {
  // A private window may refuse; the app then works until its tab is closed.
  const register = () =>
    navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
  setTimeout(register, AFTER_LAUNCH_MS);
}
