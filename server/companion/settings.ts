import { z } from 'zod';

export const companionSettings = z.object({});
