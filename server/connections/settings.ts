import { z } from 'zod';

import { secureUrl } from '@/server/http/secure-url';

const optionalText = z.string().optional();
const offUnlessSet = z.stringbool({ error: 'must be true or false' }).default(false);
const count = z.coerce.number().int().min(1);

export const connectionSettings = z
  .object({
    INTERVALS_CLIENT_ID: optionalText,
    INTERVALS_CLIENT_SECRET: optionalText,
    INTERVALS_PERSONAL_KEYS: offUnlessSet,
    INTERVALS_URL: secureUrl.default('https://intervals.icu'),
    INTERVALS_CALLS_PER_SECOND: count.default(5),

    POLAR_CLIENT_ID: optionalText,
    POLAR_CLIENT_SECRET: optionalText,
    POLAR_API_URL: secureUrl.default('https://www.polaraccesslink.com'),
    POLAR_CONSENT_URL: secureUrl.default('https://flow.polar.com'),
    POLAR_TOKEN_URL: secureUrl.default('https://polarremote.com'),
    POLAR_CALLS_PER_MINUTE: count.default(100),

    HEVY_CLIENT_ID: optionalText,
    HEVY_CLIENT_SECRET: optionalText,
    HEVY_PERSONAL_KEYS: offUnlessSet,
    HEVY_API_URL: secureUrl.default('https://api.hevyapp.com'),
    HEVY_OAUTH_URL: secureUrl.default('https://hevy.com'),
    HEVY_CALLS_PER_MINUTE: count.default(160),

    PROVIDER_TIMEOUT_MS: count.max(60_000).default(30_000),
  })
  .superRefine((settings, context) => {
    for (const provider of ['INTERVALS', 'POLAR', 'HEVY'] as const) {
      const pair = [`${provider}_CLIENT_ID`, `${provider}_CLIENT_SECRET`] as const;
      const path = pair.filter((name) => !settings[name]);
      if (path.length === 1) context.addIssue({ code: 'custom', path, message: 'is not set' });
    }
  });

export type ConnectionSettings = z.infer<typeof connectionSettings>;
