import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration.js';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';

import type { LocalDate } from '@/core/dates';

dayjs.extend(duration);
dayjs.extend(utc);
dayjs.extend(timezone);

export const dateInZone = (instant: number, timeZone: string): LocalDate =>
  dayjs(instant).tz(timeZone).format('YYYY-MM-DD');

export const instantInZone = (wallClock: string, timeZone: string): number =>
  dayjs.tz(wallClock, timeZone).valueOf();

export const timeZoneName = z
  .string()
  .max(64)
  .refine((timeZone) => {
    try {
      return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
    } catch {
      return false;
    }
  }, 'must be a time zone such as Europe/Berlin');

/** A time with its offset, as milliseconds since 1970. */
export const isoInstant = z.iso.datetime({ offset: true }).transform(Date.parse);

/** What the person's clock showed. Its first ten characters are the local date. */
export const wallClock = z.iso
  .datetime({ local: true })
  .transform((time) => time.replace(/Z$/, ''));

/** An ISO 8601 duration, as seconds. */
export const isoSeconds = z.iso.duration().transform((text) => dayjs.duration(text).asSeconds());
