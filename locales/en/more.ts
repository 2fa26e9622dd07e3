export const more = {
  profiles: 'Switch or add a profile',
  journal: 'Your journal',
  training: 'Training and devices',
  account: 'Account',
  links: {
    metrics: { title: 'Metrics', note: 'Choose what you log each day' },
    habits: { title: 'Habits', note: 'Schedules, streaks and reminders' },
    experiments: { title: 'Experiments', note: 'Try a change and see if it shows' },
    events: { title: 'Events', note: 'Illness, travel and other days' },
    workouts: { title: 'Workouts', note: 'Laps, pace and heart-rate zones' },
    connections: { title: 'Connections', note: 'Health and training apps' },
    settings: { title: 'Settings', note: 'PIN, units, export and deletion' },
    privacy: { title: 'Privacy', note: 'What is kept, and who receives it' },
    export: { title: 'Export', note: 'A zip of JSON and CSV files' },
    import: { title: 'Import', note: 'History from another app' },
    passkeys: { title: 'Passkeys', note: 'Sign in without an email' },
  },
};
