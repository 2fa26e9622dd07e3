import type { LocalDate } from '@/core/dates';
import type { TimeOfDay } from '@/core/times';

/** `blocked` can only be changed in the phone's settings. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked' | 'unsupported';

export interface PlannedNotification {
  profileId: string;
  habitId: string;
  title: string;
  body: string;
  date: LocalDate;
  time: TimeOfDay;
}

/** The platform's scheduled notifications. */
export interface Notifier {
  permission: () => Promise<NotificationPermission>;
  askPermission: () => Promise<NotificationPermission>;
  /** Makes these the only pending notifications. */
  replaceAll: (planned: readonly PlannedNotification[]) => Promise<void>;
  /** Takes delivered notifications off the screen, but for those of these profiles. */
  dismissExcept: (profileIds: readonly string[]) => Promise<void>;
  /** Reports each tap, and the one that launched the app. Returns the function that ends it. */
  onTap: (listener: (profileId: string) => void) => () => void;
}
