export const reminders = {
  title: 'Habit reminders',
  note: 'On this phone, for this profile',
  badge: 'Notifications off',
  allow: 'Allow notifications',
  openSettings: 'Open settings',
  askable: {
    title: 'Notifications are off',
    text: 'Sprigday needs your permission to remind you.',
  },
  blocked: {
    title: 'Notifications are off',
    text: "Allow them for Sprigday in your phone's settings to get reminders.",
  },
  failed: {
    title: 'Reminders could not be set',
    text: 'Sprigday tries again the next time you open it.',
  },
  unsupported: {
    title: 'Reminders need the phone app',
    text: 'A browser cannot send them. The time is saved, and your phone will use it.',
  },
  notification: {
    lockedTitle: 'A habit is due',
    body: 'Tick it off when it is done.',
    bodyFor: 'For {{name}}. Tick it off when it is done.',
  },
};
