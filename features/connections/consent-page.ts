import { openAuthSessionAsync } from 'expo-web-browser';

import { APP_RETURN_URL } from '@/core/connections';

export const RETURN_TO: 'app' | 'web' = 'app';

/** Shows a provider's consent page. Resolves to its answer, or to null if it was closed. */
export async function openConsentPage(url: string): Promise<Record<string, string> | null> {
  const result = await openAuthSessionAsync(url, APP_RETURN_URL);
  return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null;
}
