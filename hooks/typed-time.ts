import { z } from 'zod';

import { parseTimeOfDay } from '@/core/times';
import { i18n } from '@/services/i18n';

/** A text field that holds a time of day as people type it. */
export const typedTime = z
  .string()
  .transform(parseTimeOfDay)
  .pipe(z.string(i18n.t('today.sheet.unreadableTime')));
