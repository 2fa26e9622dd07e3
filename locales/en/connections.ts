export const connections = {
  title: 'Connections',
  services: 'Training services',
  servicesNote: 'What they send goes into this profile only. Sprigday changes nothing there.',
  providers: {
    training_platform: {
      name: 'Intervals.icu',
      brings: 'Workouts with laps and planned paces, sleep, HRV and steps',
      before: 'Brings in up to ten years, apart from activities that reached it through Strava.',
      forbidden: 'Connect again, and leave every permission ticked.',
    },
    activity_platform: {
      name: 'Polar',
      brings: 'Workouts with laps, sleep, HRV and steps',
      before: 'Polar passes on only the workouts that you upload after connecting.',
      forbidden: 'Accept the required consents in your Polar account, then try again.',
    },
    strength_logger: {
      name: 'Hevy',
      brings: 'Gym sessions with every set, and body measurements',
      before: 'Brings in your whole history, and follows later edits to workouts.',
      forbidden: 'Check your plan at Hevy, then connect again.',
    },
  },
  status: {
    connected: 'Connected',
    syncing: 'Syncing',
    error: 'Sync failed',
    paused_no_premium: 'Paused',
  },
  lastSync: 'Last sync: {{day}}, {{time}}',
  neverSynced: 'Not synced yet',
  firstImport: 'Your history is coming in. It carries on if you leave this screen.',
  notConfigured: 'This server is not set up for {{name}}. Ask whoever runs it to turn it on.',
  connect: 'Connect',
  reconnect: 'Connect again',
  syncNow: 'Sync now',
  disconnect: 'Disconnect',
  seeWorkouts: 'See your workouts',
  offline: 'What has been imported is still here. Connecting and syncing need the internet.',
  free: {
    title: 'These come with Premium',
    text: 'Premium brings in your workouts, sleep and HRV by itself.',
    action: 'See Premium',
  },
  lapsed: {
    title: 'Premium has ended',
    text: 'Everything imported stays. Renew, and syncing picks up where it stopped.',
    action: 'Renew Premium',
  },
  problems: {
    unauthorized: {
      title: '{{name}} has ended this connection',
      text: 'Connect again to carry on. Nothing imported is lost.',
    },
    forbidden: { title: '{{name}} refused access' },
    rate_limited: {
      title: '{{name}} asked for a pause',
      text: 'There is nothing to do. Syncing carries on by itself.',
    },
    unavailable: {
      title: 'The last sync did not finish',
      text: 'It will be tried again by itself, or you can sync now.',
    },
  },
  partialAccess: {
    title: 'Only part is shared',
    text: 'You left some permissions unticked. Connect again to change that.',
  },
  withheld: {
    title_one: '{{count}} activity came through Strava',
    title_other: '{{count}} activities came through Strava',
    text: 'Strava does not let {{name}} pass these on. Link your watch to {{name}} directly, or add the FIT files under Workouts.',
  },
  unreadable: {
    title_one: '{{count}} record could not be read',
    title_other: '{{count}} records could not be read',
    text: 'Everything else came in. If you miss something, check its date and values at {{name}}.',
  },
  finishing: 'Finishing the connection…',
  connected: '{{name}} is connected',
  refusals: {
    title: 'Not connected',
    denied: 'Access was not allowed, so nothing has changed.',
    consent_expired:
      'That request has expired, or was not started from this profile. Press Connect to start again.',
    provider_refused:
      'The service did not accept the request. Check that its terms and consents are accepted in your account there, then try again.',
    provider_unavailable: 'The service is not answering. Try again in a few minutes.',
    not_configured: 'This server is no longer set up for that service.',
    not_connected: 'This has already been disconnected.',
    premium_required: 'This needs Premium.',
  },
  key: {
    title: 'Connect {{name}}',
    text: 'Paste your personal API key. It is stored encrypted and used only to read.',
    label: 'API key',
    hints: {
      training_platform: 'You find it at intervals.icu/settings.',
      strength_logger: 'You find it at developers.hevy.com/api-key. It needs Hevy Pro.',
    },
    refused: '{{name}} did not accept this key. Copy it again, in full.',
  },
  leave: {
    title: 'Disconnect {{name}}?',
    text: 'Syncing stops. Everything already imported stays in your journal.',
    done: '{{name}} is disconnected',
    notRevoked:
      'Sprigday has deleted its copy of your access. To end it there too, remove the app or the key in your {{name}} settings.',
  },
};
