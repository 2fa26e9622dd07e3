import { z } from 'zod';

export const passkeySettings = z.object({});
