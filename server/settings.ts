import { z } from 'zod';

import { companionSettings } from './companion/settings';
import { connectionSettings } from './connections/settings';
import { secureUrl } from './http/secure-url';
import { passkeySettings } from './passkeys/settings';

export const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverSettings = databaseSettings.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().optional(),
  PUBLIC_URL: secureUrl,
  /** Where the web app is served, when that is not this server. */
  APP_URL: secureUrl.optional(),
  SECRET_KEY: z.string().regex(/^[\da-f]{64}$/i, 'must be 64 hex digits'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: z.string().default('loopback,uniquelocal'),
  /** The crash-report address that the web app was built with; the content policy must allow it. */
  EXPO_PUBLIC_SENTRY_DSN: secureUrl.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

const allSettings = serverSettings
  .and(companionSettings)
  .and(connectionSettings)
  .and(passkeySettings)
  .transform((settings) => ({ ...settings, APP_URL: settings.APP_URL ?? settings.PUBLIC_URL }));

export type Settings = z.infer<typeof allSettings>;
export type Environment = Record<string, string | undefined>;

/** Throws one message that names every setting at fault. An empty value counts as not set. */
export function parseSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, code, message }) => {
    const name = path.join('.');
    return `${name} ${code === 'invalid_type' && !(name in given) ? 'is not set' : message}`;
  });
  throw new Error(`Check the settings: ${faults.join('; ')}.`);
}

export const readSettings = (environment: Environment): Settings =>
  parseSettings(allSettings, environment);
