import type { Settings } from '@/server/settings';

const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** The domain that passkeys belong to, and the origins that a browser, iOS and Android report. */
export function relyingParty({ APP_URL, ANDROID_CERT_SHA256 }: Settings) {
  const { hostname, origin } = new URL(APP_URL);
  return {
    id: hostname,
    origins: [origin, `https://${hostname}`, ...ANDROID_CERT_SHA256.map(androidOrigin)],
  };
}
