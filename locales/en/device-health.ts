export const deviceHealth = {
  title: 'This device',
  text: 'Steps, sleep, heart rate and HRV fill in by themselves each time you open Sprigday. What you type always wins.',
  free: 'Free, for this profile only',
  working: 'Reading…',
  synced: 'Last synced: {{day}}, {{time}}',
  denied: 'Sync is off: no access',
  openSettings: 'Open system settings',
  failed: 'Your health data could not be read.',
  needsPhone: {
    title: 'This needs the phone app',
    text: 'A browser cannot read health data. Turn it on in Sprigday on your phone, and it shows here too.',
  },
  taken: {
    title: 'In use by another profile',
    text: "A device's health data belongs to one person. Turn it off in that profile first.",
  },
  appleHealth: {
    name: 'Apple Health',
    missing: 'Apple Health is not available on this device.',
    denied:
      'Apple Health has no data, or Sprigday may not read it. Allow it under Sharing, then Apps, and turn this on again.',
  },
  healthConnect: {
    name: 'Health Connect',
    missing: 'Install or update Health Connect from Google Play, then come back here.',
    denied: 'Allow Sprigday under App permissions in Health Connect, and turn this on again.',
  },
};
