import { z } from 'zod';

import { isPrivateInTransit } from '@/core/transport';

/** A setting that holds a web address, without its trailing slash. */
export const secureUrl = z
  .string()
  .refine(isPrivateInTransit, 'must be an https address (plain http is for loopback only)')
  .transform((address) => address.replace(/\/$/, ''));
