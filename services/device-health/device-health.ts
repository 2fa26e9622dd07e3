import dayjs from 'dayjs';

import type { DateSpan } from '@/core/dates';
import type { HealthReadings } from '@/core/device-health';

/** The health store of the device that the app runs on. */
export interface DeviceHealth {
  kind: 'appleHealth' | 'healthConnect';
  /** How many days the first sync may ask for. */
  historyDays: number;
  isAvailable: () => Promise<boolean>;
  /** Shows the platform's prompt. What was granted shows only in what `read` returns. */
  requestAccess: () => Promise<void>;
  /** Null when access is denied. */
  read: (span: DateSpan) => Promise<HealthReadings | null>;
  openSettings: () => Promise<void>;
}

/** A span's bounds in local time. Sleep is read from the noon before, so that no night is cut. */
export const queryBounds = ({ from, to }: DateSpan) => ({
  start: dayjs(from).toDate(),
  sleepStart: dayjs(from).subtract(12, 'hour').toDate(),
  end: dayjs(to).add(1, 'day').toDate(),
});
