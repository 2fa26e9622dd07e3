export { ReminderBadge, ReminderNotice } from './reminder-notice';
export { ReminderScheduler } from './reminder-scheduler';
export { ReminderSettingsRow } from './reminder-settings-row';
