export const settings = {
  title: 'Settings',
  groups: { profile: 'This profile', data: 'Your data', account: 'Account', deletion: 'Deletion' },
  editProfile: 'Edit name and birth year',
  signedInAs: 'Signed in as {{email}}',
  version: 'Sprigday {{version}}',
  hideStreaks: { title: 'Hide streaks', note: 'They keep counting, unseen' },
  units: {
    title: 'Units',
    metric: { name: 'Metric', examples: 'kg, cm, km and ml' },
    imperial: { name: 'Imperial', examples: 'lb, in, miles and fl oz' },
  },
  deletion: {
    word: 'DELETE',
    label: 'Type {{word}} to confirm',
    mistyped: 'Nothing is deleted until you type {{word}}.',
    exportFirst: 'To keep a copy, export first.',
  },
  deleteProfile: {
    title: 'Delete profile',
    note: 'This journal alone',
    question: 'Delete the profile {{name}}?',
    text: 'Its entries, habits, workouts, chats and connections go from every device and from the server. This cannot be undone.',
    offline: 'It goes from this device now, and from the server when you reconnect.',
    confirm: 'Delete this profile',
    done: 'Profile deleted.',
  },
  lastProfile: {
    title: 'This is the only profile',
    text: 'The last profile goes only with the account. To start afresh instead, add another profile first.',
    action: 'Delete the account instead',
  },
  deleteAccount: {
    title: 'Delete account',
    note: 'Every profile, on every device',
    question: 'Delete your account?',
    text_one:
      'Your journal, passkeys and connections go from the server and this device at once, and from your other devices when they next connect. This cannot be undone.',
    text_other:
      'Your {{count}} profiles, passkeys and connections go from the server and this device at once, and from your other devices when they next connect. This cannot be undone.',
    subscription: 'This does not cancel Premium. Cancel it in the store where you subscribed.',
    confirm: 'Delete my account',
  },
};
