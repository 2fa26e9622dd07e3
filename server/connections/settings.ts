import { z } from 'zod';

export const connectionSettings = z.object({});
