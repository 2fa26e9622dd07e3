import { z } from 'zod';

import { ANSWER_WITHIN_S } from '@/core/chat';
import { secureUrl } from '@/server/http/secure-url';

export const companionSettings = z
  .object({
    /** An OpenAI-compatible API. Without it the companion is off: there is no default vendor. */
    AI_BASE_URL: secureUrl.optional(),
    AI_API_KEY: z.string().optional(),
    AI_MODEL: z.string().optional(),
    // Providers that call themselves compatible still disagree on these three.
    AI_PDF_PART: z.enum(['file', 'document_url', 'none']).default('file'),
    AI_LENGTH_FIELD: z
      .enum(['max_completion_tokens', 'max_tokens'])
      .default('max_completion_tokens'),
    AI_STORE_FIELD: z.enum(['false', 'omit']).default('false'),
    AI_MAX_TOKENS: z.coerce.number().int().min(100).default(4000),
    AI_TIMEOUT_SECONDS: z.coerce.number().positive().max(ANSWER_WITHIN_S).default(ANSWER_WITHIN_S),
    AI_CALLS_PER_HOUR: z.coerce.number().int().min(1).default(30),
  })
  .superRefine((settings, context) => {
    const together = ['AI_BASE_URL', 'AI_API_KEY', 'AI_MODEL'] as const;
    const given = together.find((name) => settings[name]);
    for (const name of together.filter((other) => given && !settings[other])) {
      context.addIssue({ code: 'custom', path: [name], message: `is needed with ${given}` });
    }
  });
