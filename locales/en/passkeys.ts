export const passkeys = {
  title: 'Passkeys',
  about:
    'A passkey signs you in with your face, fingerprint or screen lock. Email links keep working too.',
  signIn: 'Sign in with a passkey',
  add: 'Add a passkey',
  added: 'Passkey added.',
  yours: 'Your passkeys',
  addedOn: 'Added {{date}}',
  usedOn: 'Last used {{date}}',
  unsupported: 'This device cannot make passkeys.',
  notListed: 'Your passkeys could not be fetched',
  empty: { title: 'No passkeys yet', text: 'Those you add appear here, from every device.' },
  offer: {
    title: 'Skip the email next time',
    text: 'Sign in with your face, fingerprint or screen lock.',
    decline: 'Not now',
  },
  devices: {
    android: 'Android device',
    browser: 'Web browser',
    browserOn: '{{browser}} on {{system}}',
  },
  remove: {
    named: 'Remove {{name}}',
    title: 'Remove this passkey?',
    text: '“{{name}}” will no longer sign you in. Devices that are signed in stay so.',
    action: 'Remove passkey',
  },
  notUsed: {
    add: 'No passkey was added.',
    signIn: 'No passkey was used. If you have none yet, sign in by email.',
  },
  failures: {
    failed: 'The passkey did not work. Try again.',
    unknown: 'That passkey was removed from its account. Sign in by email instead.',
    exists: 'This device already has a passkey for your account.',
    noScreenLock: 'Turn on Face ID or Touch ID on this device first.',
    tooMany: 'Your account has as many passkeys as it can hold. Remove one first.',
  },
};
