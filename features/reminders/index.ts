export const ReminderScheduler = () => null;
export const ReminderSettingsRow = () => null;
