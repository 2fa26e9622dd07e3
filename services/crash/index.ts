/** Null without a DSN, and when the library cannot be fetched; the next crash tries again. */
async function reporter() {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return null;
  const sentry = await import('./sentry').catch(() => null);
  sentry?.start(dsn);
  return sentry;
}

/** From here on, uncaught errors are reported too. */
export async function startCrashReports(): Promise<void> {
  await reporter();
}

export async function reportCrash(error: unknown): Promise<void> {
  (await reporter())?.captureException(error);
}
