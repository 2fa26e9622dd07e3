export const privacy = {
  title: 'Privacy',
  link: 'How your data is used',
  promise: 'No ads, no analytics',
  text: 'Sprigday uses what you log to show your own trends and keep your devices in step.',
  sections: {
    kept: 'What is kept',
    shared: 'Who else receives data',
    yours: 'Yours to take or delete',
  },
  points: {
    device: {
      title: 'On this device',
      note: "Every profile's journal, so that it works offline. A PIN hides a profile from others who use the device, but does not encrypt it.",
    },
    server: {
      title: 'On the server',
      note: 'Your email address, Premium status, journals and chats go to {{host}}, encrypted on the way. Whoever runs it can read them. Attachments, imported files and workout routes are never stored there.',
    },
    health: {
      title: 'From Apple Health or Health Connect',
      note: "Only if you turn it on: steps, sleep, heart rate, resting heart rate and HRV. Each day's values join one profile's journal, here and on the server. Nothing is written back.",
    },
    ai: {
      title: 'The AI provider',
      note: "Only with Premium and your consent, and only when you ask: one profile's last 90 days, synced values included, with recent messages, your question and its attachment.",
    },
    training: {
      title: 'Intervals.icu, Polar and Hevy',
      note: 'While connected, they get requests to read. They get nothing of your journal.',
    },
    mail: {
      title: 'The mail service',
      note: "Your address and the link, when you sign in by email. To reset a PIN, also the profile's name.",
    },
    crashes: {
      title: 'Sentry, if crash reports are on',
      note: "Where in the code an error arose, from your device's IP address. Never a health value or anything you wrote.",
    },
    export: {
      title: 'Export',
      note: 'In Settings, Export gives you a zip of JSON and CSV files at any time.',
    },
    delete: {
      title: 'Delete',
      note: 'In Settings, delete a profile or the whole account. It leaves the server at once, and its backups within 30 days. That cannot reach an export, or what the AI provider has kept.',
    },
  },
};
