import type { Notifier } from './types';

/** A browser cannot schedule a notification for a time when its page is closed. */
export const notifier: Notifier = {
  permission: async () => 'unsupported',
  askPermission: async () => 'unsupported',
  replaceAll: async () => undefined,
  dismissExcept: async () => undefined,
  onTap: () => () => undefined,
};
