import { z } from 'zod';

const fingerprint = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be 32 hex pairs joined by colons');

/** Which phone apps may use this domain's passkeys and open its links. */
export const passkeySettings = z.object({
  APP_ID: z.string().default('app.sprigday'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 capitals and digits')
    .optional(),
  /** Comma-separated, since debug and store builds are signed with different certificates. */
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprint))
    .default([]),
});
